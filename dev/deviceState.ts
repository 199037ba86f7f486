import { create } from 'zustand/react';

import type { LocalNotification, NotificationAccess } from '@/services/notifier/types';

export type AccessStatus = 'granted' | 'denied';

/** The simulated phone's settings. They survive a reload, as a phone's survive a restart. */
interface DeviceState {
  clockOffsetMs: number;
  fontScale: number;
  healthAccess: AccessStatus;
  notificationAccess: NotificationAccess;
  isSharingAvailable: boolean;
  isKeychainLocked: boolean;
  failedLaunchCount: number;
  /** The preview keeps only the current generation and its key. */
  databaseGeneration: number;
  databaseKey: string | null;
  hasDatabase: boolean;
  isDatabaseCorrupt: boolean;
}

/** What the simulated operating system displays. */
interface OverlayState {
  notifications: LocalNotification[];
  sharedReport: { fileName: string; html: string } | null;
  sharedBackup: { fileName: string; url: string } | null;
  isAppMounted: boolean;
  isShareSheetOpen: boolean;
  settingsPage: 'healthAccess' | 'notificationAccess' | null;
}

const DEVICE_STATE_KEY = 'briskweek-preview-device';

export const useDeviceState = create<DeviceState>(() => ({
  clockOffsetMs: 0,
  fontScale: 1,
  healthAccess: 'granted',
  notificationAccess: 'undetermined',
  isSharingAvailable: true,
  isKeychainLocked: false,
  failedLaunchCount: 0,
  databaseGeneration: 0,
  databaseKey: null,
  hasDatabase: false,
  isDatabaseCorrupt: false,
  ...JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}'),
}));

useDeviceState.subscribe((state) => localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)));

export const useOverlayState = create<OverlayState>(() => ({
  notifications: [],
  sharedReport: null,
  sharedBackup: null,
  isAppMounted: true,
  isShareSheetOpen: false,
  settingsPage: null,
}));
