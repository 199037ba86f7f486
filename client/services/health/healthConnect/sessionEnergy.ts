import type { RecordResult } from 'react-native-health-connect';

import { MS_PER_MINUTE } from '@/domain/calendar/dates';
import { getLengthMs } from '@/domain/calendar/timeInterval';

import type { ExerciseSession } from './library';
import { getActiveMs, parseInterval } from './sessionTime';

type EnergyRecord = RecordResult<'TotalCaloriesBurned' | 'ActiveCaloriesBurned'>;

/** Includes per-minute records at the edges of a session, but not hourly or daily totals. */
export const ENERGY_EDGE_TOLERANCE_MS = MS_PER_MINUTE;
/** With less of the active time covered, the sum would understate the workout. */
const MIN_COVERAGE_FRACTION = 0.9;

/** Returns the kilocalories of `session`, or null unless `records` within it cover most of it. */
export function sumSessionEnergy(
  session: ExerciseSession,
  records: readonly EnergyRecord[],
): number | null {
  const sessionInterval = parseInterval(session);
  const candidates = records
    .map((record) => ({ ...parseInterval(record), kcal: record.energy.inKilocalories }))
    .filter(
      (candidate) =>
        candidate.kcal >= 0 &&
        candidate.startMs >= sessionInterval.startMs - ENERGY_EDGE_TOLERANCE_MS &&
        candidate.endMs <= sessionInterval.endMs + ENERGY_EDGE_TOLERANCE_MS &&
        getActiveMs(session, candidate) > 0,
    )
    .sort((left, right) => left.startMs - right.startMs || right.endMs - left.endMs);

  // A data source may write both a session total and its parts, so each instant counts only once.
  let cursorMs = sessionInterval.startMs;
  let coveredMs = 0;
  let totalKcal = 0;
  for (const candidate of candidates) {
    const uncounted = {
      startMs: Math.max(candidate.startMs, cursorMs),
      endMs: Math.min(candidate.endMs, sessionInterval.endMs),
    };
    if (getLengthMs(uncounted) <= 0) continue;
    totalKcal += candidate.kcal * (getLengthMs(uncounted) / getLengthMs(candidate));
    coveredMs += getActiveMs(session, uncounted);
    cursorMs = uncounted.endMs;
  }
  const isCovered = coveredMs >= MIN_COVERAGE_FRACTION * getActiveMs(session, sessionInterval);
  return isCovered && totalKcal > 0 ? totalKcal : null;
}
