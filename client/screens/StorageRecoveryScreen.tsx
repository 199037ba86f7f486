import { useState, type ReactNode } from 'react';

import { DeleteAllDialog } from '@/components/settings/DeleteAllDialog';
import { FAILURE_CONTENT } from '@/components/startup/failureContent';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { useAppState } from '@/store/selectors';
import { isPermanentFailure, type StorageFailure } from '@/usecases/lifecycle/storageFailure';

export function StorageRecoveryScreen({ failure }: { failure: StorageFailure }): ReactNode {
  const refreshSnapshot = useAppState((state) => state.refreshSnapshot);
  const [hasRetried, setHasRetried] = useState(false);
  const [isResetOpen, setIsResetOpen] = useState(false);
  const { icon, title, advice } = FAILURE_CONTENT[failure];

  async function retryOpen(): Promise<void> {
    setHasRetried(false);
    await refreshSnapshot();
    setHasRetried(true);
  }

  return (
    <ScreenLayout hidesSnackbar header={<ScreenHeader title="Briskweek" />}>
      <SectionCard isTinted gap="md">
        <IconBadge name={icon} />
        <AppText variant="heading" headingLevel={2}>
          {title}
        </AppText>
        <AppText>{advice}</AppText>
        <AppText color="textMuted">Nothing has been changed or deleted.</AppText>
      </SectionCard>
      <ActionButton icon="refresh" label="Try again" onPress={retryOpen} />
      {isPermanentFailure(failure) && (
        <ActionButton
          variant="danger"
          label="Delete and start again"
          onPress={() => setIsResetOpen(true)}
        />
      )}
      {hasRetried && <InlineNotice tone="error" message="Your data still could not be opened." />}
      {isResetOpen && <DeleteAllDialog onClose={() => setIsResetOpen(false)} />}
    </ScreenLayout>
  );
}
