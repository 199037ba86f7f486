import { findProfile } from '@/db/profileRepository';
import { countWorkoutsWithSamplesSince, listWeightUsages } from '@/db/workoutRepository';
import { getDeviceDate, getYear } from '@/domain/calendar/dates';
import { addCalendarWeeks } from '@/domain/calendar/weeks';
import type { Profile } from '@/domain/profile/profile';
import { listHeartRateChanges, type HeartRateChange } from '@/domain/profile/profileEdit';
import type { ProfileValues } from '@/domain/profile/profileForm';
import { isSameWeightEntry, type WeightUsage } from '@/domain/profile/weightEntry';
import { BACKFILL_WEEK_COUNT } from '@/services/health/types';
import type { AppContext } from '@/usecases/appContext';

type DisplayedWeight = Pick<Profile, 'weightKg' | 'weightUnit'>;

export interface WeightImpact {
  previous: DisplayedWeight;
  next: DisplayedWeight;
  /** The workouts that were saved with the previous weight. */
  usage: WeightUsage;
}

export interface HeartRateImpact {
  changes: HeartRateChange[];
  /** The workouts whose zone minutes a correction recalculates. */
  workoutCount: number;
}

/** The edits that affect stored history. Each needs the user's confirmation before saving. */
export interface ProfileImpact {
  weight: WeightImpact | null;
  heartRate: HeartRateImpact | null;
  isWeekStartChanged: boolean;
}

/** Returns null when `values` can be saved without confirmation. */
export function loadProfileImpact(
  { services, storage }: AppContext,
  values: ProfileValues,
): Promise<ProfileImpact | null> {
  const today = getDeviceDate(services.clock.getCurrentTime());
  const backfillStartDate = addCalendarWeeks(today, -BACKFILL_WEEK_COUNT);
  return storage.read(async (orm) => {
    const storedProfile = await findProfile(orm);
    if (!storedProfile) return null;
    const usages = values.weightKg === storedProfile.weightKg ? [] : await listWeightUsages(orm);
    const usage = usages.find((entry) => isSameWeightEntry(entry, storedProfile));
    const changes = listHeartRateChanges(storedProfile, values, getYear(today));
    const workoutCount =
      changes.length > 0 ? await countWorkoutsWithSamplesSince(orm, backfillStartDate) : 0;
    const impact = {
      weight: usage ? { previous: storedProfile, next: values, usage } : null,
      heartRate: workoutCount > 0 ? { changes, workoutCount } : null,
      isWeekStartChanged: storedProfile.onboarded && values.weekStart !== storedProfile.weekStart,
    };
    return Object.values(impact).some(Boolean) ? impact : null;
  });
}
