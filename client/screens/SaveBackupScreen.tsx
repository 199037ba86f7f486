import { useState, type ReactNode } from 'react';

import { NewPasswordForm } from '@/components/backup/NewPasswordForm';
import { StatusCard } from '@/components/startup/StatusCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useReportedAction } from '@/hooks/useReportedAction';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppContext } from '@/store/selectors';
import { createBackup, recordSentBackup, type BackupFile } from '@/usecases/backup/createBackup';

export function SaveBackupScreen({ navigation }: RootScreenProps<'SaveBackup'>): ReactNode {
  const context = useAppContext();
  const [backupFile, setBackupFile] = useState<BackupFile | null>(null);
  const sharing = useAsyncAction('shareBackup', (file: BackupFile) =>
    context.services.backupFiles.shareFile(file.uri),
  );
  const saving = useAsyncAction('createBackup', async (password: string) => {
    const file = await createBackup(context, password);
    setBackupFile(file);
    if (navigation.isFocused()) await sharing.runAction(file);
  });
  const confirmSending = useReportedAction('recordSentBackup', (file: BackupFile) => {
    navigation.goBack();
    return recordSentBackup(context, file);
  });
  const header = <ScreenHeader title="Save a backup" onBack={navigation.goBack} />;

  if (!backupFile) return <NewPasswordForm header={header} saving={saving} />;
  return (
    <ScreenLayout
      hidesSnackbar
      header={header}
      footer={<ActionButton label="I have sent it" onPress={() => confirmSending(backupFile)} />}
    >
      {sharing.hasFailed && (
        <InlineNotice tone="error" message="The backup may not have been sent. Please try again." />
      )}
      <StatusCard icon="lock-outline" title="Check that it arrived">
        <AppText>
          Briskweek cannot see where you sent your backup. Keep it somewhere other than this phone,
          such as your email or a cloud drive.
        </AppText>
        <AppText variant="caption" color="textMuted">
          {backupFile.fileName}
        </AppText>
      </StatusCard>
      <ActionButton
        variant="secondary"
        label="Send it again"
        disabled={sharing.isPending}
        onPress={() => sharing.runAction(backupFile)}
      />
    </ScreenLayout>
  );
}
