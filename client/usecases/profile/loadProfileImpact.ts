import { findProfile } from '@/db/profileRepository';
import { countWorkoutsWithSamplesSince, listWeightUsages } from '@/db/workoutRepository';
import { getDeviceDate } from '@/domain/calendar/dates';
import { addCalendarWeeks } from '@/domain/calendar/weeks';
import { hasHeartRateChanged } from '@/domain/profile/profileEdit';
import type { ProfileValues } from '@/domain/profile/profileForm';
import { isSameWeightEntry } from '@/domain/profile/weightEntry';
import { BACKFILL_WEEK_COUNT } from '@/services/health/types';
import type { AppContext } from '@/usecases/appContext';

/** The edits that affect stored history. Each needs the user's confirmation before saving. */
export interface ProfileImpact {
  weight: boolean;
  heartRate: boolean;
  weekStart: boolean;
}

/** Returns null when `values` can be saved without confirmation. */
export function loadProfileImpact(
  { services, storage }: AppContext,
  values: ProfileValues,
): Promise<ProfileImpact | null> {
  const now = services.clock.getCurrentTime();
  const backfillStartDate = addCalendarWeeks(getDeviceDate(now), -BACKFILL_WEEK_COUNT);
  return storage.read(async (orm) => {
    const stored = await findProfile(orm);
    if (!stored) return null;
    const impact = {
      weight:
        values.weightKg !== stored.weightKg &&
        (await listWeightUsages(orm)).some((usage) => isSameWeightEntry(usage, stored)),
      heartRate:
        hasHeartRateChanged(stored, values, now.getFullYear()) &&
        (await countWorkoutsWithSamplesSince(orm, backfillStartDate)) > 0,
      weekStart: stored.onboarded && values.weekStart !== stored.weekStart,
    };
    return Object.values(impact).includes(true) ? impact : null;
  });
}
