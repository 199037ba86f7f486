import { getWeekStartDate } from '@/domain/calendar/weeks';
import type { Profile } from '@/domain/profile/profile';
import { REPORT_WEEK_RANGE } from '@/domain/report/buildReport';
import type { ReportData } from '@/domain/report/types';
import type { AppContext } from '@/usecases/appContext';
import { loadHistoryPage } from '@/usecases/week/loadHistoryPage';
import { loadWeekOverview } from '@/usecases/week/loadWeekOverview';

/** Loads the longest period, so that a change of options needs no further read. */
export async function loadReportData(
  context: AppContext,
  profile: Profile,
  today: string,
): Promise<ReportData> {
  const weekStartDate = getWeekStartDate(today, profile.weekStart);
  const [currentWeek, { weeks }] = await Promise.all([
    loadWeekOverview(context, weekStartDate),
    loadHistoryPage(context, weekStartDate, 1, REPORT_WEEK_RANGE.max),
  ]);
  return { today, profile, currentWeek, completedWeeks: weeks };
}
