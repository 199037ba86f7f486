import { useEffect, useEffectEvent, useState } from 'react';

import type { WorkoutDraft } from '@/domain/workout/workoutDraft';
import { isFormChanged, type WorkoutForm } from '@/domain/workout/workoutForm';
import { useAppContext } from '@/store/selectors';
import type { EditorSetup } from '@/usecases/workout/loadEditorSetup';
import { discardDraft, saveDraft } from '@/usecases/workout/workoutDrafts';

export type UpdateForm = (update: (form: WorkoutForm) => WorkoutForm) => void;

export interface DraftState {
  /** Null for an edit. */
  draftId: number | null;
  restoredForm: WorkoutForm | null;
  offeredDraft: WorkoutDraft | null;
  hasWriteFailed: boolean;
  acceptOffer: () => void;
  declineOffer: () => void;
  resetForm: () => void;
  discardOwnDraft: () => void;
}

interface WorkoutFormState {
  form: WorkoutForm;
  updateForm: UpdateForm;
  hasChanges: boolean;
  draft: DraftState;
}

/** Holds the form, and mirrors each change of a new workout to its draft row. */
export function useWorkoutForm(
  { workoutId, initialForm, draftSelection }: EditorSetup,
  now: Date,
): WorkoutFormState {
  const context = useAppContext();
  const openingForm = draftSelection?.restoredForm ?? initialForm;
  const [form, setForm] = useState(openingForm);
  const [draftId, setDraftId] = useState(draftSelection?.draftId ?? null);
  const [restoredForm, setRestoredForm] = useState(draftSelection?.restoredForm ?? null);
  const [offeredDraft, setOfferedDraft] = useState(draftSelection?.offeredDraft ?? null);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const hasChanges = restoredForm !== null || isFormChanged(form, initialForm, now);

  /** A draft that cannot be deleted loses nothing: the next editor displays it with a notice. */
  function deleteDraft(id: number | null): void {
    if (id !== null) discardDraft(context, id).catch(() => undefined);
  }

  // Setting an equal value can still render the editor, once more for each keystroke.
  const reportWriteResult = useEffectEvent((hasFailed: boolean) => {
    if (hasFailed !== hasWriteFailed) setHasWriteFailed(hasFailed);
  });
  const writeDraft = useEffectEvent(() => {
    if (draftId === null) return;
    if (!hasChanges) return deleteDraft(draftId);
    saveDraft(context, { workoutId, form, draftId }).then(
      () => reportWriteResult(false),
      () => reportWriteResult(true),
    );
  });

  useEffect(() => {
    if (form !== openingForm) writeDraft();
  }, [form, openingForm]);

  const draft: DraftState = {
    draftId,
    restoredForm,
    offeredDraft,
    hasWriteFailed,
    acceptOffer() {
      if (!offeredDraft) return;
      deleteDraft(draftId);
      setDraftId(offeredDraft.id);
      setForm(offeredDraft.form);
      setRestoredForm(offeredDraft.form);
      setOfferedDraft(null);
    },
    declineOffer() {
      deleteDraft(offeredDraft?.id ?? null);
      setOfferedDraft(null);
    },
    resetForm() {
      deleteDraft(draftId);
      setForm(initialForm);
      setRestoredForm(null);
    },
    discardOwnDraft: () => deleteDraft(draftId),
  };
  return { form, updateForm: setForm, hasChanges, draft };
}
