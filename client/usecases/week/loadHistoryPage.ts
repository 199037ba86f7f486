import { listSummaryWorkouts } from '@/db/workoutRepository';
import { createHistoryWeek, type HistoryPage } from '@/domain/week/history';
import { classifyWeeks, countWeeks, listTrackedWeekStartDates } from '@/domain/week/tracking';
import { summarizeWeeks } from '@/domain/week/weekSummary';
import type { AppContext } from '@/usecases/appContext';

import { readTracking } from './readTracking';

/** Loads the listed weeks from `startIndex` up to, but excluding, `endIndex`. 0 is the newest. */
export function loadHistoryPage(
  { storage }: AppContext,
  today: string,
  startIndex: number,
  endIndex: number,
): Promise<HistoryPage> {
  return storage.read(async (orm) => {
    const tracking = await readTracking(orm, today);
    const weekStartDates = listTrackedWeekStartDates(tracking).reverse();
    const pageDates = weekStartDates.slice(startIndex, endIndex);
    const [lastDate, firstDate] = [pageDates[0], pageDates.at(-1)];
    if (!firstDate || !lastDate) return { weekStartDates, weeks: [] };
    const workouts = await listSummaryWorkouts(orm, lastDate, countWeeks(firstDate, lastDate));
    return {
      weekStartDates,
      weeks: classifyWeeks(tracking, summarizeWeeks(pageDates, workouts)).map((week, index) =>
        createHistoryWeek(week, weekStartDates[startIndex + index + 1], workouts),
      ),
    };
  });
}
