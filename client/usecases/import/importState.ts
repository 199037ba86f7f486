import { shallow } from 'zustand/vanilla/shallow';

import type { Orm } from '@/db/database';
import {
  endOpenImportGap,
  listImportGaps,
  truncateImportGaps,
  upsertImportGap,
} from '@/db/importGapRepository';
import { findProfile } from '@/db/profileRepository';
import { getSettings, upsertSettings } from '@/db/settingsRepository';
import { hasImportedWorkout } from '@/db/workoutRepository';
import { getDeviceDate } from '@/domain/calendar/dates';
import type { WorkoutQueryResult } from '@/services/health/types';

import type { ImportContext } from './importContext';

/** The next import reconciles, and notifies as a backfill. */
export async function enableImport(orm: Orm): Promise<void> {
  await upsertSettings(orm, {
    healthImport: true,
    lastImportAt: null,
    lastReconciliationAt: null,
    isBackfillSummarized: false,
  });
}

/** Keeps the workouts, the anchor and the gaps, so that a reconnection reads what was missed. */
export async function disableImport(orm: Orm, today: string): Promise<void> {
  await upsertSettings(orm, { healthImport: false, importFailingSince: null });
  await endOpenImportGap(orm, today);
}

/** Compares dates for inequality, so that a clock corrected in either direction also reconciles. */
export function isReconciliationDue(context: ImportContext): boolean {
  const { lastReconciliationAt } = context.initialSettings;
  return (
    context.isUserCheck ||
    context.isHeartRateCorrection ||
    lastReconciliationAt === null ||
    getDeviceDate(new Date(lastReconciliationAt)) !== getDeviceDate(context.startTime)
  );
}

export async function writeImportSuccess(
  orm: Orm,
  context: ImportContext,
  { nextAnchor, coveredStartMs }: WorkoutQueryResult,
): Promise<void> {
  const timestamp = context.startTime.toISOString();
  // A correction made during this import has not reached the earlier batches.
  const isCorrectionComplete =
    context.isHeartRateCorrection && shallow(await findProfile(orm), context.initialProfile);
  await upsertSettings(orm, {
    lastImportAnchor: nextAnchor,
    lastImportAt: timestamp,
    importFailingSince: null,
    isBackfillSummarized: false,
    ...(isReconciliationDue(context) && { lastReconciliationAt: timestamp }),
    ...(isCorrectionComplete && { hrCorrectionPending: false }),
  });
  await endOpenImportGap(orm, getDeviceDate(context.startTime));
  // A result without an anchor can be a denied HealthKit read, which covers no date.
  if (nextAnchor !== null) await truncateImportGaps(orm, getDeviceDate(new Date(coveredStartMs)));
}

/** Returns `now` for a null `timestamp`, and for one stored while the clock was ahead. */
function getEarlierTime(timestamp: string | null, now: Date): Date {
  return timestamp !== null && new Date(timestamp) < now ? new Date(timestamp) : now;
}

export async function writeImportFailure(orm: Orm, now: Date): Promise<void> {
  const { importFailingSince, lastImportAt } = await getSettings(orm);
  await upsertSettings(orm, {
    importFailingSince: getEarlierTime(importFailingSince, now).toISOString(),
  });
  const hasOpenGap = (await listImportGaps(orm)).some(({ endDate }) => endDate === null);
  if (hasOpenGap || !(await hasImportedWorkout(orm))) return;
  const startDate = getDeviceDate(getEarlierTime(lastImportAt, now));
  await upsertImportGap(orm, { startDate, endDate: null });
}
