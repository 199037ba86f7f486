import type { Profile } from '@/domain/profile/profile';

import type { Orm } from './database';
import { profileTable, SINGLETON_ID } from './schema';
import { selectRows } from './selectRows';

/** Returns null before onboarding has stored a profile. */
export async function findProfile(orm: Orm): Promise<Profile | null> {
  const [row] = await selectRows(orm, profileTable);
  if (!row) return null;
  const { id, ...profile } = row;
  return profile;
}

export async function upsertProfile(orm: Orm, profile: Profile): Promise<void> {
  await orm
    .insert(profileTable)
    .values({ ...profile, id: SINGLETON_ID })
    .onConflictDoUpdate({ target: profileTable.id, set: profile });
}
