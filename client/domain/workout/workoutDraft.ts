import { isActivityKey } from '@/domain/activity/activities';
import { getDeviceDate } from '@/domain/calendar/dates';

import type { Workout } from './workout';
import {
  createEditForm,
  DEFAULT_CHOICES,
  getFormChanges,
  TEXT_FIELDS,
  type WorkoutForm,
} from './workoutForm';
import type { WorkoutEntry } from './workoutSavePlan';

export interface WorkoutDraft<Form = WorkoutForm> {
  id: number;
  form: Form;
  /** UTC ISO timestamp. */
  savedAt: string;
  /** The edited workout. Null for a new workout. */
  workoutId: string | null;
}

export interface DraftSelection {
  /** The row that this editor writes. */
  draftId: number;
  /** Replaces the initial form when its id is `draftId`. Otherwise it is only offered. */
  draft: WorkoutDraft | null;
}

export interface DraftRequest {
  /** The draft to restore, whatever its age. */
  draftId?: number;
  isPrefilled: boolean;
  /** True selects no draft but `draftId`: an editor lower in the stack may be writing any other. */
  isAboveEditor?: boolean;
}

/** Returns the JSON of a draft row. An edit stores only its changed fields. */
export function createDraftContent({ originalWorkout, form }: WorkoutEntry): Partial<WorkoutForm> {
  return originalWorkout ? getFormChanges(form, createEditForm(originalWorkout)) : form;
}

/** False for JSON that this version of the form cannot display. */
function isReadableForm(content: unknown): content is WorkoutForm {
  const form: Record<string, unknown> = Object(content);
  return (
    isActivityKey(String(form.activityType)) &&
    TEXT_FIELDS.every((field) => typeof form[field] === 'string') &&
    [form.date, form.start].every(
      (value) => value === null || !Number.isNaN(Date.parse(String(value))),
    )
  );
}

function readForm(content: unknown, defaults: Partial<WorkoutForm>): WorkoutForm | null {
  const form: unknown = { ...defaults, ...Object(content) };
  return isReadableForm(form) ? form : null;
}

/** Starts from the time, so that the id of a discarded draft stays free for its Undo. */
export function getUnusedDraftId(
  storedDrafts: readonly WorkoutDraft<unknown>[],
  now: Date,
): number {
  return Math.max(now.getTime(), ...storedDrafts.map(({ id }) => id)) + 1;
}

/** Returns the readable drafts of new workouts, in their given order. */
export function listUnsavedWorkouts(
  storedDrafts: readonly WorkoutDraft<unknown>[],
): WorkoutDraft[] {
  return storedDrafts.flatMap((draft) => {
    const form = readForm(draft.form, { ...DEFAULT_CHOICES, enteredAt: draft.savedAt });
    return form && draft.workoutId === null ? { ...draft, form } : [];
  });
}

/** Restores a draft from today unless the editor is prefilled. `storedDrafts` is newest first. */
export function selectNewWorkoutDraft(
  storedDrafts: readonly WorkoutDraft<unknown>[],
  { draftId, isPrefilled, isAboveEditor }: DraftRequest,
  now: Date,
): DraftSelection {
  const drafts = listUnsavedWorkouts(storedDrafts).filter(
    ({ id }) => !isAboveEditor || id === draftId,
  );
  const draft = drafts.find(({ id }) => id === draftId) ?? drafts[0] ?? null;
  const isFromToday = draft && getDeviceDate(new Date(draft.savedAt)) === getDeviceDate(now);
  const isRestored = draft && (draft.id === draftId || (isFromToday && !isPrefilled));
  return { draftId: isRestored ? draft.id : getUnusedDraftId(storedDrafts, now), draft };
}

/** Restores the unsaved changes of `workout` on top of its current values. */
export function selectEditDraft(
  storedDrafts: readonly WorkoutDraft<unknown>[],
  workout: Workout,
  now: Date,
): DraftSelection {
  const draft = storedDrafts.find(({ workoutId }) => workoutId === workout.id);
  if (!draft) return { draftId: getUnusedDraftId(storedDrafts, now), draft: null };
  const form = readForm(draft.form, createEditForm(workout));
  return { draftId: draft.id, draft: form && { ...draft, form } };
}
