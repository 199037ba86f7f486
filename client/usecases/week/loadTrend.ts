import { getSettings } from '@/db/settingsRepository';
import {
  createTrend,
  listRangeWeekStartDates,
  type Trend,
  type TrendRange,
} from '@/domain/week/trend';
import { isAveraged, LEVEL_WEEK_COUNT, listLevelWeekStartDates } from '@/domain/week/weekAverage';
import type { AppContext } from '@/usecases/appContext';

import { readTracking } from './readTracking';
import { readWeekTotals } from './readWeekTotals';

export function loadTrend(
  { storage }: AppContext,
  today: string,
  range: TrendRange,
): Promise<Trend> {
  return storage.read(async (orm) => {
    const [tracking, settings] = await Promise.all([readTracking(orm, today), getSettings(orm)]);
    const rangeDates = listRangeWeekStartDates(tracking, range);
    const dates = new Set([...listLevelWeekStartDates(tracking, 'last'), ...rangeDates]);
    const weeks = await readWeekTotals(orm, tracking, [...dates].sort());
    return createTrend(
      weeks.slice(-rangeDates.length),
      weeks.filter(isAveraged).slice(-LEVEL_WEEK_COUNT),
      settings.startingLevelMetH,
    );
  });
}
