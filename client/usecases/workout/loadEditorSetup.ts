import { getDeviceDate } from '@/domain/calendar/dates';
import type { Workout } from '@/domain/workout/workout';
import {
  selectEditDraft,
  selectNewWorkoutDraft,
  type DraftRequest,
  type DraftSelection,
} from '@/domain/workout/workoutDraft';
import {
  createEditForm,
  createNewForm,
  type WorkoutForm,
  type WorkoutPrefill,
} from '@/domain/workout/workoutForm';
import type { WorkoutSuggestions } from '@/domain/workout/workoutSuggestions';
import type { AppServices } from '@/services/types';
import type { AppContext } from '@/usecases/appContext';

import { getPrefetchedEditorData, readEditorData, type EditorData } from './editorData';
import { getVisibleWorkout } from './writeUserEdit';

export interface EditorRequest extends Omit<DraftRequest, 'isPrefilled'> {
  /** The workout to edit. Absent for a new workout. */
  workoutId?: string;
  prefill?: WorkoutPrefill;
}

export interface EditorSetup {
  /** Generated once per editor for a new workout, so that a repeated save adds no row. */
  workoutId: string;
  /** Null for a new workout. */
  originalWorkout: Workout | null;
  initialForm: WorkoutForm;
  suggestions: WorkoutSuggestions;
  draftSelection: DraftSelection;
}

function createNewSetup(
  { clock, idGenerator }: AppServices,
  { suggestions, drafts }: EditorData,
  { prefill, draftId, isAboveEditor }: EditorRequest,
): EditorSetup {
  const now = clock.getCurrentTime();
  const isPrefilled = prefill !== undefined;
  return {
    workoutId: idGenerator.createId(),
    originalWorkout: null,
    initialForm: createNewForm(suggestions, now, prefill),
    suggestions,
    draftSelection: selectNewWorkoutDraft(drafts, { draftId, isAboveEditor, isPrefilled }, now),
  };
}

/** Returns the result of `loadEditorSetup` without a read, or null when it needs one. */
export function createPrefetchedSetup(
  context: AppContext,
  request: EditorRequest,
): EditorSetup | null {
  const data = getPrefetchedEditorData(context);
  return data && request.workoutId === undefined
    ? createNewSetup(context.services, data, request)
    : null;
}

export function loadEditorSetup(
  { services, storage }: AppContext,
  request: EditorRequest,
): Promise<EditorSetup> {
  const { workoutId } = request;
  const now = services.clock.getCurrentTime();
  return storage.read(async (orm) => {
    const data = await readEditorData(orm, getDeviceDate(now));
    if (workoutId === undefined) return createNewSetup(services, data, request);
    const originalWorkout = await getVisibleWorkout(orm, workoutId);
    return {
      workoutId,
      originalWorkout,
      initialForm: createEditForm(originalWorkout),
      suggestions: data.suggestions,
      draftSelection: selectEditDraft(data.drafts, originalWorkout, now),
    };
  });
}
