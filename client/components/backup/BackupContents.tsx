import type { ReactNode } from 'react';

import { formatStorageError } from '@/components/startup/failureContent';
import { StatusCard } from '@/components/startup/StatusCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { ValueRow } from '@/components/ui/ValueRow';
import { listVisibleWorkouts, type Backup } from '@/domain/backup/userData';
import { formatDate } from '@/domain/calendar/dateFormats';
import { formatCount } from '@/domain/plurals';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSetSnackbar } from '@/hooks/useSnackbar';
import { useAppContext, useAppState, useOptionalProfile } from '@/store/selectors';
import { restoreBackup } from '@/usecases/backup/restoreBackup';

import { formatBackupDate } from './formatBackupDate';

function ContentsCard({ backup }: { backup: Backup }): ReactNode {
  const dates = listVisibleWorkouts(backup)
    .map(({ localDate }) => localDate)
    .sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  const breakCount = backup.weekBreaks.filter(({ reason }) => reason).length;
  return (
    <StatusCard icon="backup-restore" title={`Backup of ${formatBackupDate(backup.createdAt)}`}>
      <ValueRow label="Workouts" value={String(dates.length)} />
      {firstDate && <ValueRow label="First workout" value={formatDate(firstDate)} />}
      {lastDate && <ValueRow label="Last workout" value={formatDate(lastDate)} />}
      {breakCount > 0 && <ValueRow label="Breaks" value={formatCount(breakCount, 'week')} />}
      <ValueRow
        label="Also"
        value={backup.targetChanges.length > 0 ? 'Profile and targets' : 'Profile'}
      />
    </StatusCard>
  );
}

interface BackupContentsProps {
  header: ReactNode;
  backup: Backup;
  onRestored: () => void;
}

export function BackupContents({ header, backup, onRestored }: BackupContentsProps): ReactNode {
  const context = useAppContext();
  const setSnackbar = useSetSnackbar();
  const isOnboarded = useOptionalProfile()?.onboarded;
  const failure = useAppState((state) => state.failure);
  const isImportOn = useAppState((state) => state.snapshot?.settings.healthImport);
  const needsConnection = !isImportOn && backup.settings.healthImport;
  const restoring = useAsyncAction('restoreBackup', async () => {
    const addedCount = await restoreBackup(context, backup, failure);
    const addedText =
      addedCount === 0 ? 'No workouts were missing' : `${formatCount(addedCount, 'workout')} added`;
    setSnackbar({ text: `Backup restored. ${addedText}.` });
    // A restore that ends onboarding or recovery replaces the whole navigation stack.
    if (isOnboarded) onRestored();
  });

  return (
    <ScreenLayout
      hidesSnackbar
      header={header}
      footer={
        <ActionButton
          label={restoring.isPending ? 'Restoring…' : 'Restore this backup'}
          disabled={restoring.isPending}
          onPress={() => restoring.runAction()}
        />
      }
    >
      {restoring.hasFailed && (
        <InlineNotice
          tone="error"
          message={formatStorageError('Nothing was restored or changed.')}
        />
      )}
      <ContentsCard backup={backup} />
      {isOnboarded && (
        <AppText>
          Your profile and the workouts on this phone are kept. No workout is added twice, and those
          that you deleted stay deleted.
        </AppText>
      )}
      {needsConnection && (
        <AppText>Afterwards, connect your watch again in Settings to get new workouts.</AppText>
      )}
    </ScreenLayout>
  );
}
