/** A workout in the form that both fake libraries accept. */
export interface WorkoutInput {
  id: string;
  /** ISO timestamp. */
  start: string;
  activityType?: 'running' | 'walking' | 'cycling' | 'strength';
  /** The workout's own UTC offset, such as "-06:00". */
  utcOffset?: string;
  elapsedMinutes?: number;
  /** One pause, centred in the workout. */
  pausedMinutes?: number;
  energyKcal?: number;
  /** 'active' is a recording by a third-party watch app on iOS. */
  energyKind?: 'active' | 'total';
  sourceId?: string;
}

export interface SampleInput {
  time: string;
  bpm: number;
}

export const DEFAULT_SOURCE_ID = 'com.example.watch';

export function applyWorkoutDefaults(input: WorkoutInput) {
  return {
    activityType: 'running' as const,
    elapsedMinutes: 30,
    pausedMinutes: 0,
    sourceId: DEFAULT_SOURCE_ID,
    ...input,
  };
}

export function addMinutes(time: string, minutes: number) {
  return new Date(Date.parse(time) + minutes * 60_000).toISOString();
}

/** Returns one sample at each of `offsetsMinutes` after `start`. */
export function createSamples(start: string, offsetsMinutes: number[], bpm: number): SampleInput[] {
  return offsetsMinutes.map((offsetMinutes) => ({ time: addMinutes(start, offsetMinutes), bpm }));
}
