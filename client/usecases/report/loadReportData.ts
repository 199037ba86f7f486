import { getSettings } from '@/db/settingsRepository';
import { listSummaryWorkouts } from '@/db/workoutRepository';
import type { Profile } from '@/domain/profile/profile';
import { REPORT_WEEK_RANGE } from '@/domain/report/buildReport';
import type { ReportData } from '@/domain/report/types';
import { selectCountedWorkouts } from '@/domain/scoring/counting';
import { classifyWeeks, listWeekStartDates } from '@/domain/week/tracking';
import { listLevelWeekStartDates } from '@/domain/week/weekAverage';
import { summarizeWeeks } from '@/domain/week/weekSummary';
import type { AppContext } from '@/usecases/appContext';
import { readWeekOverview } from '@/usecases/week/loadWeekOverview';
import { readTracking } from '@/usecases/week/readTracking';

/** Loads the longest period, so that a change of period needs no further read. */
export function loadReportData(
  { storage }: AppContext,
  profile: Profile,
  today: string,
): Promise<ReportData> {
  return storage.read(async (orm) => {
    const tracking = await readTracking(orm, today);
    const { currentWeekStartDate } = tracking;
    const [settings, currentWeek, workouts] = await Promise.all([
      getSettings(orm),
      readWeekOverview(orm, currentWeekStartDate),
      listSummaryWorkouts(orm, currentWeekStartDate, REPORT_WEEK_RANGE.max),
    ]);
    const weekStartDates = listWeekStartDates(currentWeekStartDate, REPORT_WEEK_RANGE.max);
    return {
      today,
      profile,
      startingLevelMetH: settings.startingLevelMetH,
      currentWeek,
      weeks: classifyWeeks(tracking, summarizeWeeks(weekStartDates, workouts)),
      countedWorkouts: selectCountedWorkouts(workouts),
      firstAveragedWeekStartDate: listLevelWeekStartDates(tracking, 'first')[0] ?? null,
    };
  });
}
