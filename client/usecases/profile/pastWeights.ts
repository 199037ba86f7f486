import { findProfile } from '@/db/profileRepository';
import { correctWeightOfWorkouts, listWeightUsages } from '@/db/workoutRepository';
import {
  isSameWeightEntry,
  type WeightEntry,
  type WeightUsage,
} from '@/domain/profile/weightEntry';
import type { AppContext } from '@/usecases/appContext';

/** Returns each weight entry in use other than the profile's, the most recently used first. */
export function loadPastWeights({ storage }: AppContext): Promise<WeightUsage[]> {
  return storage.read(async (orm) => {
    const profile = await findProfile(orm);
    if (!profile) return [];
    return (await listWeightUsages(orm)).filter((usage) => !isSameWeightEntry(usage, profile));
  });
}

/** Recalculates the workouts of `entry` with `weightKg`. The profile is unchanged. */
export function correctPastWeight(
  { services, storage }: AppContext,
  entry: WeightEntry,
  weightKg: number,
): Promise<void> {
  const timestamp = services.clock.getCurrentTime().toISOString();
  return storage.write((orm) => correctWeightOfWorkouts(orm, entry, weightKg, timestamp));
}
