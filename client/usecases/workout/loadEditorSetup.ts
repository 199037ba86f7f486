import type { Orm } from '@/db/database';
import { listDrafts } from '@/db/draftRepository';
import { findLastManualWorkout, listRecentWorkouts, findWorkout } from '@/db/workoutRepository';
import { addCalendarDays, getDeviceDate } from '@/domain/calendar/dates';
import { addCalendarWeeks } from '@/domain/calendar/weeks';
import type { Workout } from '@/domain/workout/workout';
import { selectDraft, type DraftSelection } from '@/domain/workout/workoutDraft';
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

export interface EditorSetup {
  /** Generated once per editor for a new workout, so that repeated saves write one row. */
  workoutId: string;
  /** Null for a new workout. */
  storedWorkout: Workout | null;
  initialForm: WorkoutForm;
  suggestions: WorkoutSuggestions;
  /** Null for an edit, which has no draft. */
  draftSelection: DraftSelection | null;
}

async function readSuggestions(orm: Orm, today: string): Promise<WorkoutSuggestions> {
  const firstDate = addCalendarDays(addCalendarWeeks(today, -SUGGESTION_WEEK_COUNT), 1);
  return createSuggestions(
    ...(await Promise.all([listRecentWorkouts(orm, firstDate), findLastManualWorkout(orm)])),
  );
}

/** Prepares an edit of `workoutId`, or a new workout when it is absent. */
export function loadEditorSetup(
  { services, storage }: AppContext,
  { workoutId, prefill }: { workoutId?: string; prefill?: WorkoutPrefill },
): Promise<EditorSetup> {
  const now = services.clock.getCurrentTime();
  return storage.read(async (orm) => {
    const suggestions = await readSuggestions(orm, getDeviceDate(now));
    if (workoutId === undefined) {
      return {
        workoutId: services.idGenerator.createId(),
        storedWorkout: null,
        initialForm: createNewForm(suggestions, prefill),
        suggestions,
        draftSelection: selectDraft(await listDrafts(orm), prefill !== undefined, now),
      };
    }
    const storedWorkout = await findWorkout(orm, workoutId);
    if (!storedWorkout) throw new Error('workoutId matches no stored workout');
    const initialForm = createEditForm(storedWorkout);
    return { workoutId, storedWorkout, initialForm, suggestions, draftSelection: null };
  });
}
