import type { Orm } from '@/db/database';
import { listImportGaps } from '@/db/importGapRepository';
import { findProfile } from '@/db/profileRepository';
import { listWeekBreaks } from '@/db/weekBreakRepository';
import { listTargetChanges } from '@/db/weeklyTargetRepository';
import { findFirstWorkoutDate, listWorkoutDatesOutside } from '@/db/workoutRepository';
import { getWeekEndDate, getWeekStartDate } from '@/domain/calendar/weeks';
import { requireValue } from '@/domain/requireValue';
import { createTracking, type Tracking } from '@/domain/week/tracking';

export async function readTracking(orm: Orm, today: string): Promise<Tracking> {
  const { weekStart, trackingStartDate } = requireValue(await findProfile(orm), 'profile');
  const currentWeekStartDate = getWeekStartDate(today, weekStart);
  const [firstWorkoutDate, outlyingDates, importGaps, breaks, targetChanges] = await Promise.all([
    findFirstWorkoutDate(orm),
    listWorkoutDatesOutside(orm, trackingStartDate, getWeekEndDate(currentWeekStartDate)),
    listImportGaps(orm),
    listWeekBreaks(orm),
    listTargetChanges(orm),
  ]);
  return createTracking({
    currentWeekStartDate,
    weekStart,
    trackingStartDate,
    firstWorkoutDate,
    outlyingDates,
    importGaps,
    breaks,
    targetChanges,
  });
}
