import { findProfile } from '@/db/profileRepository';
import { getDeviceDate } from '@/domain/calendar/dates';
import { buildReport } from '@/domain/report/buildReport';
import { loadReportData } from '@/usecases/report/loadReportData';

/** A one-hour workout, so that `metHours` equals the MET. */
export function createWorkout(date, metHours, fields = {}) {
  return { start: `${date}T09:00:00+00:00`, durationMin: 60, metOverride: metHours, ...fields };
}

/** Builds the report at the current time of `context`, for 4 weeks by default. */
export async function buildStoredReport(context, options = {}) {
  const today = getDeviceDate(context.services.clock.getCurrentTime());
  const data = await loadReportData(context, await context.storage.read(findProfile), today);
  return buildReport(data, { weekCount: 4, includesProtocol: false, ...options });
}
