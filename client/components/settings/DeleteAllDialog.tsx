import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { TextField } from '@/components/ui/TextField';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSetSnackbar } from '@/hooks/useSnackbar';
import { useAppContext } from '@/store/selectors';
import { deleteAllData } from '@/usecases/lifecycle/deleteAllData';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllDialog({ onClose }: { onClose: () => void }): ReactNode {
  const context = useAppContext();
  const setSnackbar = useSetSnackbar();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isConfirmed = text.trim().toUpperCase() === CONFIRMATION_WORD;
  const deletion = useAsyncAction('deleteAllData', async () => {
    setIsSubmitted(true);
    if (!isConfirmed) return;
    // A pending Undo would write its workout into the new database.
    setSnackbar(null);
    await deleteAllData(context);
    onClose();
  });

  return (
    <ConfirmDialog
      hasTextField
      isDestructive
      title="Delete all data?"
      message="This removes your workouts, profile, settings and reports from this phone, and cannot be undone. Backups and reports that you have sent elsewhere are not deleted."
      confirmLabel="Delete everything"
      isConfirmDisabled={deletion.isPending}
      onConfirm={deletion.runAction}
      onCancel={onClose}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        value={text}
        error={isSubmitted && !isConfirmed ? `Type the word ${CONFIRMATION_WORD} first.` : null}
        onChangeText={setText}
      />
      {deletion.hasFailed && (
        <InlineNotice tone="error" message="Your data could not be deleted. Please try again." />
      )}
    </ConfirmDialog>
  );
}
