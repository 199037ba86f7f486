import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Settings } from '@/domain/profile/settings';
import { useAppContext, useAppState } from '@/store/selectors';
import { useImportStatus } from '@/store/useImportStatus';
import { usePermissionStates } from '@/store/usePermissionStates';

import { formatTimestamp, type StatusEntry } from './diagnosticsText';

const STATE_LABELS = {
  available: 'Available',
  unavailable: 'Not available',
  'update-required': 'Missing or out of date',
  granted: 'Allowed',
  denied: 'Not allowed',
  undetermined: 'Not asked yet',
  hidden: 'Not shown to apps',
  unknown: 'Not known',
};

type AccessState = keyof typeof STATE_LABELS;

/** Only the outcome of an import tells whether the store can be read. */
function useReadAccess(settings: Settings | undefined): AccessState {
  const { reportsDenial } = useAppContext().services.healthSource;
  const failure = useImportStatus((status) => status.failure);
  if (failure === 'denied') return 'denied';
  if (!reportsDenial) return 'hidden';
  return settings?.healthImport && settings.lastImportAt && !failure ? 'granted' : 'unknown';
}

function useBackgroundAccess(hasBackgroundAccess: boolean | undefined): AccessState {
  const { reportsDenial } = useAppContext().services.healthSource;
  // HealthKit's background reads need the read permission, which it does not report.
  if (!reportsDenial) return 'hidden';
  if (hasBackgroundAccess === undefined) return 'unknown';
  return hasBackgroundAccess ? 'granted' : 'denied';
}

export function useStatusEntries(): StatusEntry[] {
  const storeName = useAppContext().services.healthSource.displayName;
  const settings = useAppState((state) => state.snapshot?.settings);
  const readAccess = useReadAccess(settings);
  const { healthAvailability, hasBackgroundAccess, notificationAccess } = usePermissionStates();
  const backgroundAccess = useBackgroundAccess(hasBackgroundAccess);
  const system = Platform.select({
    ios: `iOS ${Platform.Version}`,
    android: `Android API ${Platform.Version}`,
    default: Platform.OS,
  });
  const appEntries = [
    { label: 'Version', value: Constants.expoConfig?.version ?? STATE_LABELS.unknown },
    { label: 'System', value: system },
  ];
  // The recovery screen opens these details while no settings can be read.
  if (!settings) return appEntries;
  const { healthImport, lastImportAt, notify } = settings;
  return [
    ...appEntries,
    { label: storeName, value: STATE_LABELS[healthAvailability ?? 'unknown'] },
    { label: 'Import', value: healthImport ? 'On' : 'Off' },
    { label: 'Reading workouts', value: STATE_LABELS[readAccess] },
    { label: 'Background access', value: STATE_LABELS[backgroundAccess] },
    {
      label: 'Notifications',
      value:
        notificationAccess === 'granted' && !notify
          ? 'Turned off'
          : STATE_LABELS[notificationAccess ?? 'unknown'],
    },
    { label: 'Last check', value: lastImportAt ? formatTimestamp(lastImportAt) : 'None yet' },
  ];
}
