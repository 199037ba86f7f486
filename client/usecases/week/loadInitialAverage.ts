import { getDeviceDate } from '@/domain/calendar/dates';
import {
  calculateAverage,
  listLevelWeekStartDates,
  type WeekAverage,
} from '@/domain/week/weekAverage';
import type { AppContext } from '@/usecases/appContext';

import { readTracking } from './readTracking';
import { readWeekTotals } from './readWeekTotals';

/** Returns the mean of the first four averaged weeks, of fewer if there are no more, or null. */
export function loadInitialAverage({ storage, services }: AppContext): Promise<WeekAverage | null> {
  return storage.read(async (orm) => {
    const tracking = await readTracking(orm, getDeviceDate(services.clock.getCurrentTime()));
    const weekStartDates = listLevelWeekStartDates(tracking, 'first');
    return calculateAverage(await readWeekTotals(orm, tracking, weekStartDates));
  });
}
