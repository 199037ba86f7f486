import type { Orm } from '@/db/database';
import { listDrafts } from '@/db/draftRepository';
import { findLastManualWorkout, listRecentWorkouts } from '@/db/workoutRepository';
import { addCalendarDays, getDeviceDate } from '@/domain/calendar/dates';
import { addCalendarWeeks } from '@/domain/calendar/weeks';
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
import {
  createSuggestions,
  SUGGESTION_WEEK_COUNT,
  type WorkoutSuggestions,
} from '@/domain/workout/workoutSuggestions';
import type { AppContext } from '@/usecases/appContext';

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

async function readSuggestions(orm: Orm, today: string): Promise<WorkoutSuggestions> {
  const firstDate = addCalendarDays(addCalendarWeeks(today, -SUGGESTION_WEEK_COUNT), 1);
  return createSuggestions(
    ...(await Promise.all([listRecentWorkouts(orm, firstDate), findLastManualWorkout(orm)])),
  );
}

export function loadEditorSetup(
  { services, storage }: AppContext,
  { workoutId, prefill, ...draftRequest }: EditorRequest,
): Promise<EditorSetup> {
  const now = services.clock.getCurrentTime();
  return storage.read(async (orm) => {
    const [suggestions, drafts] = await Promise.all([
      readSuggestions(orm, getDeviceDate(now)),
      listDrafts(orm),
    ]);
    if (workoutId === undefined) {
      const isPrefilled = prefill !== undefined;
      return {
        workoutId: services.idGenerator.createId(),
        originalWorkout: null,
        initialForm: createNewForm(suggestions, now, prefill),
        suggestions,
        draftSelection: selectNewWorkoutDraft(drafts, { ...draftRequest, isPrefilled }, now),
      };
    }
    const originalWorkout = await getVisibleWorkout(orm, workoutId);
    return {
      workoutId,
      originalWorkout,
      initialForm: createEditForm(originalWorkout),
      suggestions,
      draftSelection: selectEditDraft(drafts, originalWorkout, now),
    };
  });
}
