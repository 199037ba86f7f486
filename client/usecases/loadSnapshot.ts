import { DatabaseOpenError, type OpenFailure } from '@/db/openConnection';
import { findProfile } from '@/db/profileRepository';
import { getSettings } from '@/db/settingsRepository';
import { getDeviceDate } from '@/domain/dates';
import type { Profile } from '@/domain/profile';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { Settings } from '@/domain/settings';
import { getWeekStartDate } from '@/domain/weeks';
import type { WeekOverview } from '@/domain/weekSummary';

import type { AppContext } from './appContext';
import { loadWeekOverview } from './loadWeekOverview';

/** The stored data that stays in memory while the app runs. */
export interface AppSnapshot {
  today: string;
  settings: Settings;
  /** Both are null until onboarding stores a profile. */
  profile: Profile | null;
  currentWeek: WeekOverview | null;
}

export type StorageFailure = OpenFailure | 'storage-error';

async function readSnapshot(context: AppContext): Promise<AppSnapshot> {
  const [profile, settings] = await context.storage.read((orm) =>
    Promise.all([findProfile(orm), getSettings(orm)]),
  );
  const today = getDeviceDate(context.services.clock.getCurrentTime());
  const currentWeek =
    profile && (await loadWeekOverview(context, getWeekStartDate(today, profile.weekStart)));
  return { today, settings, profile, currentWeek };
}

export function loadSnapshot(context: AppContext): Promise<Result<AppSnapshot, StorageFailure>> {
  return context.storage.getDatabase().then(
    () => readSnapshot(context).then(createSuccess, () => createFailure('unreadable')),
    (error: unknown) =>
      createFailure(error instanceof DatabaseOpenError ? error.reason : 'storage-error'),
  );
}
