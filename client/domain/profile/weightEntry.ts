import type { Workout } from '@/domain/workout/workout';

/** One weight that the user entered. A workout belongs to it when both fields are equal. */
export type WeightEntry = Pick<Workout, 'weightKg' | 'weightEnteredAt'>;

/** The number of an entry's visible workouts, and the calendar dates of the first and the last. */
export interface WeightUsage extends WeightEntry {
  workoutCount: number;
  firstDate: string;
  lastDate: string;
}

export function isSameWeightEntry(left: WeightEntry, right: WeightEntry): boolean {
  return left.weightKg === right.weightKg && left.weightEnteredAt === right.weightEnteredAt;
}
