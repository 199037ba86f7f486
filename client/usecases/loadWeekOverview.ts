import { listWorkoutsAroundWeeks } from '@/db/workoutRepository';
import { createWeekOverview, type WeekOverview } from '@/domain/weekSummary';

import type { AppContext } from './appContext';

export async function loadWeekOverview(
  { storage }: AppContext,
  weekStartDate: string,
): Promise<WeekOverview> {
  const workouts = await storage.read((orm) => listWorkoutsAroundWeeks(orm, weekStartDate, 2));
  return createWeekOverview(weekStartDate, workouts);
}
