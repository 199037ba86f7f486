import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { HomeNotice } from '@/components/home/types';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useAppContext, useSettings, useToday } from '@/store/selectors';
import { useStorageQuery } from '@/store/useStorageQuery';
import type { AppContext } from '@/usecases/appContext';
import { isBackupReminderDue } from '@/usecases/backup/isBackupReminderDue';
import { updateSettings } from '@/usecases/profile/updateSettings';

export function useBackupNotice(): HomeNotice | null {
  const navigation = useNavigation();
  const context = useAppContext();
  const today = useToday();
  const { lastBackupAt, backupReminderDismissedAt } = useSettings();
  const query = useStorageQuery(
    useCallback(
      (queryContext: AppContext) =>
        isBackupReminderDue(queryContext, { lastBackupAt, backupReminderDismissedAt }, today),
      [lastBackupAt, backupReminderDismissedAt, today],
    ),
  );
  const dismissReminder = useReportedAction('dismissBackupReminder', () =>
    updateSettings(context, {
      backupReminderDismissedAt: context.services.clock.getCurrentTime().toISOString(),
    }),
  );

  if (query.status !== 'ready' || !query.data) return null;
  return {
    title: 'No recent backup',
    icon: 'content-save-outline',
    message: 'Your latest workouts are only on this phone.',
    actions: [
      { label: 'Save a backup', onPress: () => navigation.navigate('SaveBackup') },
      { label: 'Not now', onPress: () => dismissReminder() },
    ],
  };
}
