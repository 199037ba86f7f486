import { findProfile, upsertProfile } from '@/db/profileRepository';
import type { AppContext } from '@/usecases/appContext';

export function completeOnboarding({ storage }: AppContext): Promise<void> {
  return storage.write(async (orm) => {
    const profile = await findProfile(orm);
    if (!profile) throw new Error('completeOnboarding requires a stored profile');
    await upsertProfile(orm, { ...profile, onboarded: true });
  });
}
