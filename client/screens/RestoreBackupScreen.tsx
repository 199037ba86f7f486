import type { ReactNode } from 'react';

import { BackupContents } from '@/components/backup/BackupContents';
import { BACKUP_FAILURE_MESSAGES } from '@/components/backup/failureMessages';
import { OpenBackupForm } from '@/components/backup/OpenBackupForm';
import { useBackupFile } from '@/components/backup/useBackupFile';
import { StatusCard } from '@/components/startup/StatusCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import type { RootScreenProps } from '@/navigation/routes';

export function RestoreBackupScreen({ navigation }: RootScreenProps<'RestoreBackup'>): ReactNode {
  const { state, picking, reading } = useBackupFile();
  const header = <ScreenHeader title="Restore a backup" onBack={navigation.goBack} />;
  const errorNotice = (picking.hasFailed || reading.hasFailed) && (
    <InlineNotice
      tone="error"
      message="The file could not be read. Check that it has finished downloading and that your phone has free space, then choose it again."
    />
  );

  /** The user can have gone back during the restore. */
  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  if (state.step === 'contents') {
    return <BackupContents header={header} backup={state.backup} onRestored={closeScreen} />;
  }
  if (state.step === 'password') {
    return (
      <OpenBackupForm
        header={header}
        errorNotice={errorNotice}
        rejectedPassword={state.rejectedPassword}
        isPending={reading.isPending || picking.isPending}
        onSubmit={(password) => reading.runAction(state.file, password)}
        onChooseFile={picking.runAction}
      />
    );
  }
  return (
    <ScreenLayout
      hidesSnackbar
      header={header}
      footer={
        <ActionButton
          label="Choose the file"
          disabled={picking.isPending}
          onPress={picking.runAction}
        />
      }
    >
      {errorNotice ||
        (state.failure && !picking.isPending && (
          <InlineNotice tone="error" message={BACKUP_FAILURE_MESSAGES[state.failure]} />
        ))}
      <StatusCard icon="backup-restore" title="Find your backup">
        <AppText>
          Its name starts with “briskweek-backup”. If it is in an email or a message, save it to
          this phone first.
        </AppText>
        <AppText color="textMuted">You will see what it holds before anything changes.</AppText>
      </StatusCard>
    </ScreenLayout>
  );
}
