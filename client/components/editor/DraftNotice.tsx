import type { ReactNode } from 'react';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { useToday } from '@/store/selectors';

import { formatDiscardMessage, formatDraftSummary } from './editorText';
import type { EarlierDraft } from './useWorkoutForm';

interface DraftNoticeProps {
  draft: EarlierDraft;
  /** Asks first if the form has changes, which restoring the draft replaces. */
  confirmDiscard: (discardChanges: () => void) => void;
}

export function DraftNotice({
  draft: { form, workoutId, status, changeStatus },
  confirmDiscard,
}: DraftNoticeProps): ReactNode {
  const today = useToday();
  const isEdit = workoutId !== null;
  const summary = formatDraftSummary(form, today);
  const restoreForm = (): void => confirmDiscard(() => changeStatus('restored'));
  switch (status) {
    case 'restored':
      return (
        <InlineNotice
          message={
            isEdit
              ? 'Your unsaved changes are restored.'
              : `Your unsaved workout is restored: ${summary}`
          }
          actions={[{ label: 'Start again', onPress: () => changeStatus('reset') }]}
        />
      );
    case 'offered':
      return (
        <InlineNotice
          message={`You also have an unsaved workout: ${summary}`}
          actions={[
            { label: 'Restore it', onPress: restoreForm },
            { label: 'Discard it', onPress: () => changeStatus('declined') },
          ]}
        />
      );
    case 'reset':
    case 'declined':
      return (
        <InlineNotice
          message={formatDiscardMessage(form, isEdit, today)}
          actions={[
            {
              label: 'Undo',
              onPress: status === 'reset' ? restoreForm : () => changeStatus('offered'),
            },
          ]}
        />
      );
  }
}
