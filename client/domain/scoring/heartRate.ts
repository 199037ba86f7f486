import { MS_PER_MINUTE } from '@/domain/calendar/dates';
import type { TimeInterval } from '@/domain/calendar/timeInterval';
import { HEART_RATE_RANGE_BPM, isInRange } from '@/domain/input/limits';
import type { Profile } from '@/domain/profile/profile';

import { quantizeValue, roundHalfUp, roundUp } from './rounding';

export interface HeartRateSample {
  /** ISO timestamp. */
  time: string;
  bpm: number;
}

export interface HeartRateProfile {
  restingHr: number;
  maxHr: number;
}

export interface ZoneMinutes {
  z4Min: number;
  z5Min: number;
}

export interface HeartRateSummary extends ZoneMinutes {
  avgHr: number | null;
  peakHr: number | null;
  hrSampleCount: number;
}

export type HeartRateFields = Pick<Profile, 'birthYear' | 'restingHr' | 'maxHr' | 'maxHrSource'>;

interface HeartRateThresholds {
  z4Bpm: number;
  z5Bpm: number;
}

interface ParsedSample {
  timeMs: number;
  bpm: number;
}

export const DEFAULT_RESTING_HR = 70;
export const MAX_HR_AT_BIRTH = 220;
export const VIGOROUS_RESERVE_FRACTION = 0.6;
export const ZONE_4_RESERVE_FRACTION = 0.8;
export const ZONE_5_RESERVE_FRACTION = 0.9;
export const MAX_SAMPLE_GAP_MINUTES = 5;

export function estimateMaxHeartRate(birthYear: number, currentYear: number): number {
  return MAX_HR_AT_BIRTH - (currentYear - birthYear);
}

export function getHeartRateProfile(
  profile: HeartRateFields,
  currentYear: number,
): HeartRateProfile {
  const isAgeBased = profile.maxHrSource === 'age';
  const maxHr = isAgeBased ? estimateMaxHeartRate(profile.birthYear, currentYear) : profile.maxHr;
  return { restingHr: profile.restingHr, maxHr };
}

function calculateReserveBpm({ restingHr, maxHr }: HeartRateProfile, fraction: number): number {
  return quantizeValue(restingHr + fraction * (maxHr - restingHr));
}

/** Returns the inclusive, unrounded lower bounds of zones 4 and 5 by heart-rate reserve. */
export function getHeartRateThresholds(profile: HeartRateProfile): HeartRateThresholds {
  return {
    z4Bpm: calculateReserveBpm(profile, ZONE_4_RESERVE_FRACTION),
    z5Bpm: calculateReserveBpm(profile, ZONE_5_RESERVE_FRACTION),
  };
}

export function isVigorousHeartRate(avgHr: number | null, profile: HeartRateProfile): boolean {
  return avgHr !== null && avgHr >= calculateReserveBpm(profile, VIGOROUS_RESERVE_FRACTION);
}

/** Returns the lowest whole heart rate of zones 4 and 5. */
export function getZoneStartRates(profile: HeartRateProfile): HeartRateThresholds {
  const { z4Bpm, z5Bpm } = getHeartRateThresholds(profile);
  return { z4Bpm: roundUp(z4Bpm), z5Bpm: roundUp(z5Bpm) };
}

/** Returns the valid samples from `startMs` to `endMs`, sorted, with one sample per instant. */
function parseSamples(
  samples: readonly HeartRateSample[],
  startMs: number,
  endMs: number,
): ParsedSample[] {
  return samples
    .filter(
      (sample) => typeof sample?.bpm === 'number' && isInRange(sample.bpm, HEART_RATE_RANGE_BPM),
    )
    .map(({ time, bpm }) => ({ timeMs: Date.parse(time), bpm }))
    .filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs)
    .sort((left, right) => left.timeMs - right.timeMs || left.bpm - right.bpm)
    .filter(({ timeMs }, index, sorted) => timeMs !== sorted[index + 1]?.timeMs);
}

/** Sums the intervals between samples. The earlier sample sets an interval's zone. */
function sumZoneMinutes(samples: readonly ParsedSample[], profile: HeartRateProfile): ZoneMinutes {
  const { z4Bpm, z5Bpm } = getHeartRateThresholds(profile);
  let z4Ms = 0;
  let z5Ms = 0;
  samples.forEach(({ timeMs, bpm }, index) => {
    const intervalMs = (samples[index + 1]?.timeMs ?? timeMs) - timeMs;
    if (intervalMs > MAX_SAMPLE_GAP_MINUTES * MS_PER_MINUTE) return;
    if (bpm >= z5Bpm) z5Ms += intervalMs;
    else if (bpm >= z4Bpm) z4Ms += intervalMs;
  });
  return { z4Min: z4Ms / MS_PER_MINUTE, z5Min: z5Ms / MS_PER_MINUTE };
}

/** Summarizes the samples that lie within `interval`, both ends included. */
export function summarizeHeartRate(
  samples: readonly HeartRateSample[],
  profile: HeartRateProfile,
  interval: TimeInterval,
): HeartRateSummary {
  const parsed = parseSamples(samples, interval.startMs, interval.endMs);
  const hrSampleCount = parsed.length;
  const bpmSum = parsed.reduce((sum, { bpm }) => sum + bpm, 0);
  const maxBpm = parsed.reduce((max, { bpm }) => Math.max(max, bpm), 0);
  return {
    ...sumZoneMinutes(parsed, profile),
    avgHr: hrSampleCount > 0 ? roundHalfUp(bpmSum / hrSampleCount, 0) : null,
    peakHr: hrSampleCount > 0 ? roundHalfUp(maxBpm, 0) : null,
    hrSampleCount,
  };
}
