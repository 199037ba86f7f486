import { useNavigation } from '@react-navigation/native';

import type { HomeNotice } from '@/components/home/types';
import { formatDayAndMonth } from '@/domain/calendar/dateFormats';
import { getDeviceDate, MS_PER_DAY } from '@/domain/calendar/dates';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useSetSnackbar } from '@/hooks/useSnackbar';
import { useAppContext, useAppState, useSettings } from '@/store/selectors';
import { useImportStatus } from '@/store/useImportStatus';
import { useStorageQuery } from '@/store/useStorageQuery';
import { dismissSilenceHint, loadHealthSilence } from '@/usecases/import/healthAccess';
import { importWorkouts } from '@/usecases/import/importWorkouts';

import { getCheckResultMessage } from './importText';
import { useAccessRemedy } from './useAccessRemedy';

/** Applies after a day of failures. `HealthAccessNotice` reports the others at once. */
function useFailureNotice(): HomeNotice | null {
  const context = useAppContext();
  const { clock, healthSource } = context.services;
  const navigation = useNavigation();
  const setSnackbar = useSetSnackbar();
  const { importFailingSince, lastImportAt } = useSettings();
  const failure = useImportStatus((status) => status.failure);
  // A full disk also rejects the write of `importFailingSince`.
  const failingSince = importFailingSince ?? (failure === 'storage-error' ? lastImportAt : null);
  // The selector runs again with each snapshot, so on every return to the foreground.
  const isOverdue = useAppState(
    () => clock.getCurrentTime().getTime() - Date.parse(failingSince ?? '') >= MS_PER_DAY,
  );

  async function retryImport(): Promise<void> {
    const result = await importWorkouts(context, 'user');
    setSnackbar({ text: getCheckResultMessage(result, healthSource.displayName) });
  }

  const isFailing = failure === 'query-error' || failure === 'storage-error';
  if (!isFailing || !failingSince || !isOverdue) return null;
  const day = formatDayAndMonth(getDeviceDate(new Date(failingSince)));
  return {
    title: 'Import is not working',
    icon: 'alert-outline',
    message: `Every check since ${day} has failed, so workouts from your watch may be missing.`,
    actions: [
      { label: 'Try again', onPress: retryImport },
      { label: 'Technical details', onPress: () => navigation.navigate('TechnicalDetails') },
    ],
  };
}

function useSilenceNotice(): HomeNotice | null {
  const context = useAppContext();
  const query = useStorageQuery(loadHealthSilence);
  const { message, actions } = useAccessRemedy('silent');
  const dismissHint = useReportedAction('dismissSilenceHint', () => dismissSilenceHint(context));

  if (query.status !== 'ready' || query.data?.kind !== 'silent' || query.data.isDismissed) {
    return null;
  }
  return {
    title: 'Nothing new from your watch',
    icon: 'watch',
    message,
    actions: [...actions, { label: 'Dismiss', onPress: dismissHint }],
  };
}

export function useImportNotice(): HomeNotice | null {
  const failureNotice = useFailureNotice();
  const silenceNotice = useSilenceNotice();
  return failureNotice ?? silenceNotice;
}
