import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { WorkoutDraft } from '@/domain/workout/workoutDraft';
import { isFormChanged } from '@/domain/workout/workoutForm';
import { useAppContext } from '@/store/selectors';
import type { EditorSetup } from '@/usecases/workout/loadEditorSetup';
import type { SaveRequest } from '@/usecases/workout/saveWorkout';
import { discardDraft, restoreDraft, saveDraft } from '@/usecases/workout/workoutDrafts';

import type { UpdateForm } from './types';

/**
 * The state of the draft that was stored when the editor opened. 'declined' is a discarded
 * 'offered' draft, and 'reset' a discarded 'restored' one.
 */
type DraftStatus = 'offered' | 'declined' | 'restored' | 'reset';

export interface EarlierDraft extends WorkoutDraft {
  status: DraftStatus;
  changeStatus: (status: DraftStatus) => void;
}

export interface WorkoutFormState {
  request: SaveRequest;
  updateForm: UpdateForm;
  hasChanges: boolean;
  hasDraftWriteFailed: boolean;
  earlierDraft: EarlierDraft | null;
  /** Treats the form as changed from now on, so that it has a draft even with its initial values. */
  keepDraft: () => void;
  discardOwnDraft: () => void;
}

/** Holds the form, and writes each change to its draft row. */
export function useWorkoutForm(setup: EditorSetup): WorkoutFormState {
  const { workoutId, originalWorkout, initialForm, draftSelection } = setup;
  const context = useAppContext();
  const [draft, setDraft] = useState(draftSelection.draft);
  const isRestored = draft?.id === draftSelection.draftId;
  const [status, setStatus] = useState<DraftStatus>(isRestored ? 'restored' : 'offered');
  const [form, setForm] = useState(isRestored ? draft.form : initialForm);
  const [draftId, setDraftId] = useState(draftSelection.draftId);
  const [isKept, setIsKept] = useState(false);
  const [hasDraftWriteFailed, setHasDraftWriteFailed] = useState(false);
  const hasChanges = isKept || status === 'restored' || isFormChanged(form, initialForm);
  const request = { workoutId, originalWorkout, form, draftId };

  // Setting an equal value can still render the editor, once more for each keystroke.
  const lastWriteFailedRef = useRef(false);
  function reportWriteResult(hasFailed: boolean): void {
    if (hasFailed !== lastWriteFailedRef.current) setHasDraftWriteFailed(hasFailed);
    lastWriteFailedRef.current = hasFailed;
  }

  function trackWrite(operation: string, write: Promise<void>): void {
    write.then(
      () => reportWriteResult(false),
      (error: unknown) => {
        context.services.diagnostics.recordEvent({ operation, trigger: 'user', error });
        reportWriteResult(true);
      },
    );
  }

  /** A draft that cannot be deleted loses nothing: it is offered again. */
  function deleteDraft(id: number): void {
    discardDraft(context, id, { isSilent: true }).catch((error: unknown) =>
      context.services.diagnostics.recordEvent({
        operation: 'discardDraft',
        trigger: 'user',
        error,
      }),
    );
  }

  const writtenFormRef = useRef(form);
  const writeDraft = useEffectEvent(() => {
    if (form === writtenFormRef.current) return;
    writtenFormRef.current = form;
    if (hasChanges) trackWrite('saveDraft', saveDraft(context, request));
    else deleteDraft(draftId);
  });
  useEffect(() => writeDraft(), [form]);

  function changeStatus(nextStatus: DraftStatus): void {
    if (!draft) return;
    setStatus(nextStatus);
    switch (nextStatus) {
      case 'offered':
        return trackWrite('restoreDraft', restoreDraft(context, draft));
      case 'declined':
        return deleteDraft(draft.id);
      case 'restored':
        if (draftId !== draft.id) deleteDraft(draftId);
        setDraftId(draft.id);
        return setForm(draft.form);
      case 'reset':
        // Undo also restores the changes made since the editor opened.
        setDraft({ ...draft, form });
        setIsKept(false);
        return setForm(initialForm);
    }
  }

  return {
    request,
    updateForm: setForm,
    hasChanges,
    hasDraftWriteFailed,
    earlierDraft: draft && { ...draft, status, changeStatus },
    keepDraft() {
      setIsKept(true);
      trackWrite('saveDraft', saveDraft(context, request));
    },
    discardOwnDraft: () => deleteDraft(draftId),
  };
}
