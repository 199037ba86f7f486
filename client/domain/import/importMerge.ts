import { scoreWorkout, type Workout } from '@/domain/workout/workout';

import type { WorkoutEntry } from './importEntry';

export interface MergeOptions {
  /** Recalculates the zone minutes of an unchanged heart-rate series. */
  isHeartRateCorrection: boolean;
  /** The source has since rewritten the incoming record under another id. */
  isSuperseded: boolean;
}

/** A smaller difference between two versions of a record is rounding by the source. */
const DURATION_CORRECTION_MINUTES = 1;

function shouldReplaceHeartRate(
  stored: Workout,
  { value: incoming, elapsedMinutes }: WorkoutEntry,
  { isHeartRateCorrection, isSuperseded }: MergeOptions,
): boolean {
  if (incoming.hrSampleCount !== stored.hrSampleCount) {
    // A trimmed record has fewer samples without being sparser.
    const trimmedMinutes = stored.durationMin - Math.max(elapsedMinutes, incoming.durationMin);
    const isTrimmed = !isSuperseded && trimmedMinutes >= DURATION_CORRECTION_MINUTES;
    return incoming.hrSampleCount > (isTrimmed ? 0 : stored.hrSampleCount);
  }
  // Samples are not stored, so count, average and peak identify a series.
  const isSameSeries = incoming.avgHr === stored.avgHr && incoming.peakHr === stored.peakHr;
  return isSameSeries ? isHeartRateCorrection : !isSuperseded;
}

function selectSourceValues(
  stored: Workout,
  { value: incoming, hasOwnOffset }: WorkoutEntry,
): Partial<Workout> {
  const { energyKcal, activeEnergyKcal } = incoming.energyKcal === null ? stored : incoming;
  // The device's offset replaces no stored one, so a read in another time zone moves nothing.
  const isStartKept = !hasOwnOffset && Date.parse(incoming.start) === Date.parse(stored.start);
  // Elapsed time is only an upper bound, so it must not undo a correction for pauses.
  const durationMin =
    stored.hasActiveDuration && !incoming.hasActiveDuration
      ? Math.min(stored.durationMin, incoming.durationMin)
      : incoming.durationMin;
  const isDurationCorrected =
    Math.abs(durationMin - stored.durationMin) >= DURATION_CORRECTION_MINUTES &&
    !incoming.hasFutureEnd;
  // Also true for a row of format version 1, which did not record who set its type.
  const isTypeUserSet = stored.activityType !== stored.sourceActivityType;
  return {
    externalId: incoming.externalId,
    activityType: isTypeUserSet ? stored.activityType : incoming.activityType,
    sourceActivityType: incoming.activityType,
    start: isStartKept ? stored.start : incoming.start,
    durationMin,
    hasActiveDuration: stored.hasActiveDuration || incoming.hasActiveDuration,
    hasFutureEnd: stored.hasFutureEnd && !isDurationCorrected,
    isDeletedAtSource: false,
    energyKcal,
    activeEnergyKcal,
  };
}

/**
 * Returns `stored` with the newer measurements of `entry`, except absent or sparser ones. The weight
 * and everything that the user has set are kept.
 */
export function mergeWorkout(stored: Workout, entry: WorkoutEntry, options: MergeOptions): Workout {
  const heartRate = shouldReplaceHeartRate(stored, entry, options) ? entry.value : stored;
  const { avgHr, peakHr, hrSampleCount, z4Min, z5Min, isVigorous } = heartRate;
  return scoreWorkout({
    ...stored,
    ...(!options.isSuperseded && selectSourceValues(stored, entry)),
    avgHr,
    peakHr,
    hrSampleCount,
    z4Min,
    z5Min,
    isVigorous,
  });
}
