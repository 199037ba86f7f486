import { isActivityKey } from '@/domain/activity/activities';
import { getDeviceDate } from '@/domain/calendar/dates';

import { getFormDate, TEXT_FIELDS, type WorkoutForm } from './workoutForm';

export interface WorkoutDraft<Form = WorkoutForm> {
  id: number;
  form: Form;
  /** UTC ISO timestamp. */
  savedAt: string;
}

export interface DraftSelection {
  /** The row that this editor writes. It is never the row of a draft that is only offered. */
  draftId: number;
  /** Replaces the initial form when the editor opens. */
  restoredForm: WorkoutForm | null;
  /** Applied only at the user's request. */
  offeredDraft: WorkoutDraft | null;
}

/** False for JSON that this version of the form cannot display. */
function isReadableDraft(draft: WorkoutDraft<unknown>): draft is WorkoutDraft {
  const form: Record<string, unknown> = Object(draft.form);
  return (
    isActivityKey(String(form.activityType)) &&
    TEXT_FIELDS.every((field) => typeof form[field] === 'string') &&
    [form.date, form.start].every(
      (value) => value === null || !Number.isNaN(Date.parse(String(value))),
    )
  );
}

/** Keeps the date that the editor displayed when the draft was written. */
function resolveDraftDate(draft: WorkoutDraft): WorkoutDraft {
  return {
    ...draft,
    form: { ...draft.form, date: getFormDate(draft.form, new Date(draft.savedAt)) },
  };
}

/** Restores a draft from today unless the editor is prefilled. `storedDrafts` is newest first. */
export function selectDraft(
  storedDrafts: readonly WorkoutDraft<unknown>[],
  isPrefilled: boolean,
  now: Date,
): DraftSelection {
  const [draft = null] = storedDrafts.filter(isReadableDraft).map(resolveDraftDate);
  if (draft && !isPrefilled && getDeviceDate(new Date(draft.savedAt)) === getDeviceDate(now)) {
    return { draftId: draft.id, restoredForm: draft.form, offeredDraft: null };
  }
  const draftId = Math.max(0, ...storedDrafts.map(({ id }) => id)) + 1;
  return { draftId, restoredForm: null, offeredDraft: draft };
}
