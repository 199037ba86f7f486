import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { DeleteAllDialog } from '@/components/settings/DeleteAllDialog';
import { FAILURE_CONTENT } from '@/components/startup/failureContent';
import { RecoverButton } from '@/components/startup/RecoverButton';
import { StartAgainDialog } from '@/components/startup/StartAgainDialog';
import { StatusCard } from '@/components/startup/StatusCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { useAppState } from '@/store/selectors';
import { isPermanentFailure, type StorageFailure } from '@/usecases/lifecycle/storageFailure';

function OtherOptions({ failure }: { failure: StorageFailure }): ReactNode {
  const navigation = useNavigation();
  const [openDialog, setOpenDialog] = useState<'start-again' | 'delete-all' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <SectionCard gap="md">
      {isPermanentFailure(failure) && (
        <>
          <ListRow
            icon="backup-restore"
            title="Restore a backup"
            onPress={() => navigation.navigate('RestoreBackup')}
          />
          <ListRow icon="replay" title="Start again" onPress={() => setOpenDialog('start-again')} />
        </>
      )}
      {failure === 'key-missing' && (
        <ListRow
          icon="trash-can-outline"
          color="danger"
          title="Delete all data"
          onPress={() => setOpenDialog('delete-all')}
        />
      )}
      <ListRow
        icon="cog-outline"
        title="Technical details"
        onPress={() => navigation.navigate('TechnicalDetails')}
      />
      {openDialog === 'start-again' && <StartAgainDialog onClose={closeDialog} />}
      {openDialog === 'delete-all' && <DeleteAllDialog onClose={closeDialog} />}
    </SectionCard>
  );
}

export function StorageRecoveryScreen(): ReactNode {
  const failure = useAppState((state) => state.failure);
  const refreshSnapshot = useAppState((state) => state.refreshSnapshot);
  const [hasRetried, setHasRetried] = useState(false);
  if (!failure) return null;
  const { icon, title, advice } = FAILURE_CONTENT[failure];

  async function retryOpen(): Promise<void> {
    setHasRetried(false);
    await refreshSnapshot();
    setHasRetried(true);
  }

  return (
    <ScreenLayout hidesSnackbar header={<ScreenHeader title="Briskweek" />}>
      <StatusCard icon={icon} title={title}>
        <AppText>{advice}</AppText>
        <AppText color="textMuted">Briskweek has not changed or deleted anything.</AppText>
      </StatusCard>
      {failure === 'corrupt' && <RecoverButton />}
      <ActionButton
        variant={isPermanentFailure(failure) ? 'secondary' : 'primary'}
        icon="refresh"
        label="Try again"
        onPress={retryOpen}
      />
      {hasRetried && <InlineNotice tone="error" message="Your data still could not be opened." />}
      <OtherOptions failure={failure} />
    </ScreenLayout>
  );
}
