import type { Orm } from '@/db/database';
import { listImportGaps } from '@/db/importGapRepository';
import { findProfile } from '@/db/profileRepository';
import { listWeekBreaks } from '@/db/weekBreakRepository';
import { listTargetChanges } from '@/db/weeklyTargetRepository';
import { findFirstWorkoutDate, listWorkoutDatesOutside } from '@/db/workoutRepository';
import { getDeviceDate } from '@/domain/calendar/dates';
import { getWeekEndDate, getWeekStartDate } from '@/domain/calendar/weeks';
import { requireValue } from '@/domain/requireValue';
import { createTracking, type Tracking } from '@/domain/week/tracking';
import type { Clock } from '@/services/clock/types';

export async function readTracking(orm: Orm, clock: Clock): Promise<Tracking> {
  const { weekStart, trackingStartDate } = requireValue(await findProfile(orm), 'profile');
  const currentWeekStartDate = getWeekStartDate(getDeviceDate(clock.getCurrentTime()), weekStart);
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
