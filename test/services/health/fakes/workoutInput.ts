/** A workout in the form that both fake libraries accept. The type defaults to running. */
export interface WorkoutInput {
  id: string;
  /** ISO timestamp. */
  start: string;
  elapsedMin?: number;
  /** One pause, centred in the workout. */
  pausedMin?: number;
  energyKcal?: number;
  sourceId?: string;
}

export interface SampleInput {
  time: string;
  bpm: number;
}

export const DEFAULT_SOURCE_ID = 'com.example.watch';

export function applyWorkoutDefaults(input: WorkoutInput) {
  return { elapsedMin: 30, pausedMin: 0, sourceId: DEFAULT_SOURCE_ID, ...input };
}

export function addMinutes(time: string, minutes: number) {
  return new Date(Date.parse(time) + minutes * 60_000).toISOString();
}

/** Returns one sample at each of `offsetsMin` after `start`. */
export function createSamples(start: string, offsetsMin: number[], bpm: number): SampleInput[] {
  return offsetsMin.map((offsetMin) => ({ time: addMinutes(start, offsetMin), bpm }));
}
