import { findProfile, upsertProfile } from '@/db/profileRepository';
import { upsertSettings } from '@/db/settingsRepository';
import { correctWeightOfWorkouts, findFirstManualEntryTime } from '@/db/workoutRepository';
import { getDeviceDate } from '@/domain/calendar/dates';
import type { Profile } from '@/domain/profile/profile';
import type { EditKinds } from '@/domain/profile/profileEdit';
import type { ProfileValues } from '@/domain/profile/profileForm';
import type { AppContext } from '@/usecases/appContext';
import { importWorkouts } from '@/usecases/import/importWorkouts';

/** Commits the profile and its corrections in one transaction. A first save is not `onboarded`. */
export async function saveProfile(
  context: AppContext,
  values: ProfileValues & Pick<Profile, 'disclaimerAcceptedAt'>,
  editKinds: EditKinds = {},
): Promise<void> {
  const isWeightCorrection = editKinds.weight === 'correction';
  const isHeartRateCorrection = editKinds.heartRate === 'correction';

  await context.storage.write(async (orm) => {
    const now = context.services.clock.getCurrentTime();
    const timestamp = now.toISOString();
    const storedProfile = await findProfile(orm);
    const keepsEntryTime =
      storedProfile && (isWeightCorrection || storedProfile.weightKg === values.weightKg);
    const weightEnteredAt = keepsEntryTime ? storedProfile.weightEnteredAt : timestamp;
    // A recovery can lose the profile and keep the workouts.
    const firstUseTime = new Date((await findFirstManualEntryTime(orm, '')) ?? now);
    await upsertProfile(orm, {
      ...values,
      weightEnteredAt,
      onboarded: storedProfile?.onboarded ?? false,
      trackingStartDate: storedProfile?.trackingStartDate ?? getDeviceDate(firstUseTime),
    });
    if (storedProfile && isWeightCorrection) {
      await correctWeightOfWorkouts(orm, storedProfile, values.weightKg, timestamp);
    }
    if (isHeartRateCorrection) await upsertSettings(orm, { hrCorrectionPending: true });
  });

  // Reading the health store can take minutes. `hrCorrectionPending` outlasts a failed import.
  if (isHeartRateCorrection) void importWorkouts(context);
}
