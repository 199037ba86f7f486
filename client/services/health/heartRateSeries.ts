import type { TimeInterval } from '@/domain/calendar/timeInterval';
import type { HeartRateSample } from '@/domain/scoring/heartRate';

export interface SourcedSample {
  sourceId: string | undefined;
  timeMs: number;
  bpm: number;
}

/**
 * Returns the sorted samples of one source within `interval`: `workoutSourceId` if it has any, else
 * the source with the most. Two sensors disagree, so merged samples would alternate between zones.
 */
export function selectHeartRateSeries(
  samples: readonly SourcedSample[],
  interval: TimeInterval,
  workoutSourceId: string | undefined,
): HeartRateSample[] {
  const seriesBySourceId = new Map<string | undefined, SourcedSample[]>();
  for (const sample of samples) {
    // Both comparisons are false for NaN.
    if (!(sample.timeMs >= interval.startMs && sample.timeMs <= interval.endMs)) continue;
    const series = seriesBySourceId.get(sample.sourceId) ?? [];
    series.push(sample);
    seriesBySourceId.set(sample.sourceId, series);
  }
  const [densestSeries = []] = [...seriesBySourceId.values()].sort(
    (left, right) => right.length - left.length,
  );
  return (seriesBySourceId.get(workoutSourceId) ?? densestSeries)
    .sort((left, right) => left.timeMs - right.timeMs)
    .map(({ timeMs, bpm }) => ({ time: new Date(timeMs).toISOString(), bpm }));
}
