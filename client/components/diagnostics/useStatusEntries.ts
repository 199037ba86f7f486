import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/profile/settings';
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

/** The recovery screen opens these details while no settings can be read. */
function useStoredSettings(): Settings {
  return useAppState((state) => state.snapshot?.settings ?? DEFAULT_SETTINGS);
}

/** Only the outcome of an import tells whether the store can be read. */
function useReadAccess(): AccessState {
  const { reportsDenial } = useAppContext().services.healthSource;
  const { healthImport, lastImportAt } = useStoredSettings();
  const failure = useImportStatus((status) => status.failure);
  if (failure === 'denied') return 'denied';
  if (!reportsDenial) return 'hidden';
  return healthImport && lastImportAt && !failure ? 'granted' : 'unknown';
}

export function useStatusEntries(): StatusEntry[] {
  const storeName = useAppContext().services.healthSource.displayName;
  const { healthImport, lastImportAt, notify } = useStoredSettings();
  const readAccess = useReadAccess();
  const { healthAvailability, hasBackgroundAccess, notificationAccess } = usePermissionStates();
  const backgroundAccess = hasBackgroundAccess ? 'granted' : 'denied';
  const system = Platform.select({
    ios: `iOS ${Platform.Version}`,
    android: `Android API ${Platform.Version}`,
    default: Platform.OS,
  });
  const appEntries = [
    { label: 'Version', value: Constants.expoConfig?.version ?? STATE_LABELS.unknown },
    { label: 'System', value: system },
  ];
  if (useAppState((state) => state.snapshot === null)) return appEntries;
  return [
    ...appEntries,
    { label: storeName, value: STATE_LABELS[healthAvailability ?? 'unknown'] },
    { label: 'Import', value: healthImport ? 'On' : 'Off' },
    { label: 'Reading workouts', value: STATE_LABELS[readAccess] },
    {
      label: 'Background access',
      value: STATE_LABELS[hasBackgroundAccess === undefined ? 'unknown' : backgroundAccess],
    },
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
