import { findFirstWorkoutDate, listSummaryWorkouts } from '@/db/summaryRepository';
import { countTrackedWeeks, type HistoryPage } from '@/domain/history';
import { addCalendarWeeks } from '@/domain/weeks';
import { summarizeWeeks } from '@/domain/weekSummary';

import type { AppContext } from './appContext';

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
