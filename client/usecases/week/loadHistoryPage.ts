import { findFirstWorkoutDate, listSummaryWorkouts } from '@/db/workoutRepository';
import { addCalendarWeeks } from '@/domain/calendar/weeks';
import { countTrackedWeeks, type HistoryPage } from '@/domain/week/history';
import { summarizeWeeks } from '@/domain/week/weekSummary';
import type { AppContext } from '@/usecases/appContext';

/** Loads the tracked weeks from `startIndex` up to, but excluding, `endIndex`. */
export async function loadHistoryPage(
  { storage }: AppContext,
  currentWeekStartDate: string,
  startIndex: number,
  endIndex: number,
): Promise<HistoryPage> {
  const lastWeekStartDate = addCalendarWeeks(currentWeekStartDate, -startIndex);
  const [firstWorkoutDate, workouts] = await storage.read((orm) =>
    Promise.all([
      findFirstWorkoutDate(orm),
      listSummaryWorkouts(orm, lastWeekStartDate, endIndex - startIndex),
    ]),
  );
  const trackedWeekCount = countTrackedWeeks(firstWorkoutDate, currentWeekStartDate);
  const weekCount = Math.max(0, Math.min(endIndex, trackedWeekCount) - startIndex);
  return {
    startIndex,
    weeks: summarizeWeeks(lastWeekStartDate, weekCount, workouts),
    trackedWeekCount,
  };
}
