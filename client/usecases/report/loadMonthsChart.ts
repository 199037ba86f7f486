import { createMonthsChart, type TotalsChart } from '@/domain/week/totalsChart';
import { countWeeks, listWeekStartDates } from '@/domain/week/tracking';
import { listLevelWeekStartDates } from '@/domain/week/weekAverage';
import type { AppContext } from '@/usecases/appContext';
import { readTracking } from '@/usecases/week/readTracking';
import { readWeekTotals } from '@/usecases/week/readWeekTotals';

/** Charts the months from the first averaged week to the last, or returns null when there is none. */
export function loadMonthsChart(
  { storage }: AppContext,
  today: string,
): Promise<TotalsChart | null> {
  return storage.read(async (orm) => {
    const tracking = await readTracking(orm, today);
    const firstDate = listLevelWeekStartDates(tracking, 'first')[0];
    const lastDate = listLevelWeekStartDates(tracking, 'last').at(-1);
    if (!firstDate || !lastDate) return null;
    const weeks = await readWeekTotals(
      orm,
      tracking,
      listWeekStartDates(lastDate, countWeeks(firstDate, lastDate)),
    );
    // The printed chart is too small for targets and breaks.
    return createMonthsChart(
      weeks.map((week) => ({ ...week, targetMetH: null, breakReason: null })),
    );
  });
}
