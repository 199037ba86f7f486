import type { Orm } from '@/db/database';
import { listDrafts } from '@/db/draftRepository';
import type { Storage } from '@/db/storage';
import { findLastManualWorkout, listRecentWorkouts } from '@/db/workoutRepository';
import { addCalendarDays, getDeviceDate } from '@/domain/calendar/dates';
import { addCalendarWeeks } from '@/domain/calendar/weeks';
import type { WorkoutDraft } from '@/domain/workout/workoutDraft';
import {
  createSuggestions,
  SUGGESTION_WEEK_COUNT,
  type WorkoutSuggestions,
} from '@/domain/workout/workoutSuggestions';
import type { AppContext } from '@/usecases/appContext';

/** The stored data with which every editor opens. */
export interface EditorData {
  suggestions: WorkoutSuggestions;
  /** Newest first. */
  drafts: WorkoutDraft<unknown>[];
}

interface CacheEntry {
  data: EditorData;
  today: string;
  revision: number;
}

const cacheEntriesByStorage = new WeakMap<Storage, CacheEntry>();

export async function readEditorData(orm: Orm, today: string): Promise<EditorData> {
  const firstDate = addCalendarDays(addCalendarWeeks(today, -SUGGESTION_WEEK_COUNT), 1);
  const [recentWorkouts, lastManualWorkout, drafts] = await Promise.all([
    listRecentWorkouts(orm, firstDate),
    findLastManualWorkout(orm),
    listDrafts(orm),
  ]);
  return { suggestions: createSuggestions(recentWorkouts, lastManualWorkout), drafts };
}

/** Returns null once a write has been requested or the date has changed since the prefetch began. */
export function getPrefetchedEditorData({ services, storage }: AppContext): EditorData | null {
  const entry = cacheEntriesByStorage.get(storage);
  const today = getDeviceDate(services.clock.getCurrentTime());
  return entry?.revision === storage.getRevision() && entry.today === today ? entry.data : null;
}

/** Never rejects: after a failure, the editor reads the data itself. */
export async function prefetchEditorData(context: AppContext): Promise<void> {
  if (getPrefetchedEditorData(context)) return;
  const { services, storage } = context;
  const today = getDeviceDate(services.clock.getCurrentTime());
  const revision = storage.getRevision();
  try {
    const data = await storage.read((orm) => readEditorData(orm, today));
    cacheEntriesByStorage.set(storage, { data, today, revision });
  } catch (error) {
    services.diagnostics.recordEvent({ operation: 'prefetchEditorData', error });
  }
}
