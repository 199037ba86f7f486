import type { Orm } from '@/db/database';
import { listWorkoutsAroundWeeks } from '@/db/workoutRepository';
import { createWeekOverview, type WeekOverview } from '@/domain/week/weekSummary';
import type { AppContext } from '@/usecases/appContext';

export async function readWeekOverview(orm: Orm, weekStartDate: string): Promise<WeekOverview> {
  return createWeekOverview(weekStartDate, await listWorkoutsAroundWeeks(orm, weekStartDate, 2));
}

export function loadWeekOverview(
  { storage }: AppContext,
  weekStartDate: string,
): Promise<WeekOverview> {
  return storage.read((orm) => readWeekOverview(orm, weekStartDate));
}
