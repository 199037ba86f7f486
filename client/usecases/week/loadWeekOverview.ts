import type { Orm } from '@/db/database';
import { listWeekBreaks } from '@/db/weekBreakRepository';
import { listTargetChanges } from '@/db/weeklyTargetRepository';
import { listWorkoutsAroundWeeks } from '@/db/workoutRepository';
import { getWeekPlan, type PlannedWeek } from '@/domain/week/weekPlan';
import { createWeekOverview } from '@/domain/week/weekSummary';
import type { AppContext } from '@/usecases/appContext';

export async function readWeekOverview(orm: Orm, weekStartDate: string): Promise<PlannedWeek> {
  const [workouts, changes, breaks] = await Promise.all([
    listWorkoutsAroundWeeks(orm, weekStartDate, 2),
    listTargetChanges(orm),
    listWeekBreaks(orm),
  ]);
  return {
    ...createWeekOverview(weekStartDate, workouts),
    ...getWeekPlan(weekStartDate, changes, breaks),
  };
}

export function loadWeekOverview(
  { storage }: AppContext,
  weekStartDate: string,
): Promise<PlannedWeek> {
  return storage.read((orm) => readWeekOverview(orm, weekStartDate));
}
