import { getSettings } from '@/db/settingsRepository';
import type { HealthAvailability } from '@/services/health/types';

import type { AppContext } from './appContext';
import { importWorkouts } from './importWorkouts';
import { updateSettings } from './updateSettings';

export type ConnectOutcome = 'connected' | 'denied' | Exclude<HealthAvailability, 'available'>;

/** `storeName` is `healthSource.displayName`. */
export function getConnectMessage(outcome: ConnectOutcome | 'error', storeName: string): string {
  return {
    connected: `Import is on. Workouts that ${storeName} shares will appear by themselves.`,
    denied: `Briskweek is not allowed to read your workouts from ${storeName}. You can still add them by hand.`,
    unavailable: `${storeName} is not available on this phone. You can still add workouts by hand.`,
    'update-required': `Install or update ${storeName} in your phone’s app store, then try again.`,
    error: `Briskweek could not connect to ${storeName} just now. Please try again.`,
  }[outcome];
}

/**
 * `settings.notify` is the user's preference and is stored whatever the prompt's answer, so that a
 * later grant in the system settings takes effect. Sending needs both.
 */
export async function enableNotifications(context: AppContext): Promise<void> {
  await context.services.notifier.requestAccess();
  await updateSettings(context, { notify: true });
}

/**
 * Call it from a user action. A denial also turns import on: Home then offers the system settings,
 * and a grant made there takes effect on return. Rejects when the store or the database fails.
 */
export async function connectHealthSource(context: AppContext): Promise<ConnectOutcome> {
  const { healthSource } = context.services;
  const availability = await healthSource.getAvailability();
  if (availability !== 'available') return availability;

  const isDenied = (await healthSource.requestPermission()) === 'denied';
  // A reconnection keeps the user's choice about notifications.
  const { lastImportAt, lastImportAnchor } = await context.storage.read(getSettings);
  const isFirstConnection = lastImportAt === null && lastImportAnchor === null;
  if (!isDenied && isFirstConnection) await enableNotifications(context).catch(() => undefined);
  await updateSettings(context, { healthImport: true, lastImportAt: null });
  void importWorkouts(context);
  return isDenied ? 'denied' : 'connected';
}

/** Keeps the workouts and the anchor, so that a reconnection reads what was missed. */
export async function disconnectHealthSource(context: AppContext): Promise<void> {
  await updateSettings(context, { healthImport: false });
  context.importQueue.cancelImports();
}
