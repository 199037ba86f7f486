import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

import { upsertProfile } from '@/db/profileRepository';
import { workoutTable } from '@/db/schema';
import { upsertSettings } from '@/db/settingsRepository';
import { insertWorkouts } from '@/db/workoutRepository';
import { getAppContext } from '@/usecases/appContext';

import { createTestServices } from './testServices';
import { createSampleWorkout, SAMPLE_PROFILE } from '../../dev/scenarios/sampleData';

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'briskweek-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/**
 * Returns an `AppContext` on a real SQLCipher file in `directory`, with an onboarded profile and
 * with import and notifications on. Each option overrides part of that state.
 */
export async function createTestContext({
  currentTime = undefined,
  services = {},
  profile = {},
  settings = {},
  workouts = [],
} = {}) {
  const directory = createTemporaryDirectory();
  const context = getAppContext({ ...createTestServices(directory, currentTime), ...services });
  await context.storage.write(async (orm) => {
    await upsertProfile(orm, { ...SAMPLE_PROFILE, ...profile });
    await upsertSettings(orm, { healthImport: true, notify: true, ...settings });
    await insertWorkouts(orm, workouts.map(createSampleWorkout));
  });
  return Object.assign(context, { directory });
}

/** Returns every workout row, hidden ones included, ordered by start. */
export function listStoredWorkouts(context) {
  return context.storage.read(async (orm) =>
    orm.select().from(workoutTable).orderBy(workoutTable.start),
  );
}
