import type { HeartRateSummary } from './heartRate';
import type { WorkoutEntry } from './importEntry';
import { scoreWorkout, type Workout } from './workout';

export interface MergeOptions {
  /** Recalculates the zone minutes of an unchanged heart-rate series. */
  isHeartRateCorrection: boolean;
  /** The source has since rewritten the incoming record under another id. */
  isSuperseded: boolean;
}

function shouldReplaceHeartRate(
  stored: HeartRateSummary,
  incoming: HeartRateSummary,
  { isHeartRateCorrection, isSuperseded }: MergeOptions,
): boolean {
  if (incoming.hrSampleCount !== stored.hrSampleCount) {
    return incoming.hrSampleCount > stored.hrSampleCount;
  }
  // Samples are not stored, so count, average and peak identify a series.
  const isSameSeries = incoming.avgHr === stored.avgHr && incoming.peakHr === stored.peakHr;
  return isSameSeries ? isHeartRateCorrection : !isSuperseded;
}

function selectSourceValues(
  stored: Workout,
  { value: incoming, hasActiveDuration }: WorkoutEntry,
): Partial<Workout> {
  const { energyKcal, activeEnergyKcal } = incoming.energyKcal === null ? stored : incoming;
  // The stored offset is kept, so that a repeated read in another time zone moves nothing.
  const isSameInstant = Date.parse(incoming.start) === Date.parse(stored.start);
  return {
    externalId: incoming.externalId,
    start: isSameInstant ? stored.start : incoming.start,
    // Elapsed time is only an upper bound, so it must not undo a correction for pauses.
    durationMin: hasActiveDuration
      ? incoming.durationMin
      : Math.min(stored.durationMin, incoming.durationMin),
    energyKcal,
    activeEnergyKcal,
  };
}

/**
 * Returns `stored` with the newer measurements of `incoming`, except absent or sparser ones. The
 * activity type, override, weight and `hidden` are kept.
 */
export function mergeWorkout(stored: Workout, entry: WorkoutEntry, options: MergeOptions): Workout {
  const heartRate = shouldReplaceHeartRate(stored, entry.value, options) ? entry.value : stored;
  const { avgHr, peakHr, hrSampleCount, z4Min, z5Min } = heartRate;
  return scoreWorkout({
    ...stored,
    ...(!options.isSuperseded && selectSourceValues(stored, entry)),
    avgHr,
    peakHr,
    hrSampleCount,
    z4Min,
    z5Min,
  });
}
