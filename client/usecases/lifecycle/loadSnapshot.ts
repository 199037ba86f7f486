import type { DatabaseAccess } from '@/db/database';
import { findProfile } from '@/db/profileRepository';
import { getSettings } from '@/db/settingsRepository';
import { getDeviceDate } from '@/domain/calendar/dates';
import { getWeekStartDate } from '@/domain/calendar/weeks';
import type { Profile } from '@/domain/profile/profile';
import type { Settings } from '@/domain/profile/settings';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { PlannedWeek } from '@/domain/week/weekPlan';
import type { Clock } from '@/services/clock/types';
import type { AppContext } from '@/usecases/appContext';
import { readWeekOverview } from '@/usecases/week/loadWeekOverview';

import { classifyStorageError, type StorageFailure } from './storageFailure';

/** The stored data that stays in memory while the app runs. */
export interface AppSnapshot {
  today: string;
  settings: Settings;
  /** Both are null until onboarding stores a profile. */
  profile: Profile | null;
  currentWeek: PlannedWeek | null;
}

/** One queued operation, so that no other query or commit comes between its statements. */
function readSnapshot(database: DatabaseAccess, clock: Clock): Promise<AppSnapshot> {
  return database.read(async (orm) => {
    const [profile, settings] = await Promise.all([findProfile(orm), getSettings(orm)]);
    const today = getDeviceDate(clock.getCurrentTime());
    const currentWeek =
      profile && (await readWeekOverview(orm, getWeekStartDate(today, profile.weekStart)));
    return { today, settings, profile, currentWeek };
  });
}

export function loadSnapshot({
  services,
  storage,
}: AppContext): Promise<Result<AppSnapshot, StorageFailure>> {
  return readSnapshot(storage, services.clock).then(createSuccess, (error: unknown) => {
    services.diagnostics.recordEvent({ operation: 'loadSnapshot', error });
    return createFailure(classifyStorageError(error, storage));
  });
}
