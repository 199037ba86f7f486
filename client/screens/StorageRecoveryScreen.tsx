import { useState, type ReactNode } from 'react';

import { DeleteAllDialog } from '@/components/settings/DeleteAllDialog';
import { ActionButton } from '@/components/ui/ActionButton';
import type { IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { useAppState } from '@/store/selectors';
import type { StorageFailure } from '@/usecases/lifecycle/loadSnapshot';

const FAILURE_CONTENT: Record<StorageFailure, { icon: IconName; title: string; advice: string }> = {
  'key-unavailable': {
    icon: 'lock-outline',
    title: 'Your data is locked for now',
    advice:
      'Your phone did not hand over the key that protects your workouts. Unlock or restart your phone, then try again.',
  },
  unreadable: {
    icon: 'database-alert-outline',
    title: 'Your data cannot be opened',
    advice:
      'The file is damaged or its key is missing, which can happen after a move to a new phone. If trying again does not help, you can delete it and start again.',
  },
  'newer-schema': {
    icon: 'update',
    title: 'Please update Briskweek',
    advice:
      'Your workouts were saved by a newer version of the app. Install the latest version to open them.',
  },
  'storage-error': {
    icon: 'harddisk',
    title: 'Storage is not available',
    advice:
      'Your phone may be out of space. Free some space or restart your phone, then try again.',
  },
};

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
      {failure === 'unreadable' && (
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
