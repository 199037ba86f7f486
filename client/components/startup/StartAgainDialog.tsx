import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppContext } from '@/store/selectors';
import { createEmptyDatabase } from '@/usecases/lifecycle/replaceDatabase';

import { formatStorageError } from './failureContent';

export function StartAgainDialog({ onClose }: { onClose: () => void }): ReactNode {
  const context = useAppContext();
  const creation = useAsyncAction('createEmptyDatabase', async () => {
    await createEmptyDatabase(context);
    onClose();
  });
  return (
    <ConfirmDialog
      isDestructive
      title="Start again?"
      message="Briskweek will open with no workouts, and you can still restore a backup later. The old file stays on this phone, unused, until you choose Delete all data."
      confirmLabel="Start with no workouts"
      isConfirmDisabled={creation.isPending}
      onConfirm={creation.runAction}
      onCancel={onClose}
    >
      {creation.hasFailed && (
        <InlineNotice
          tone="error"
          message={formatStorageError('Briskweek could not start again.')}
        />
      )}
    </ConfirmDialog>
  );
}
