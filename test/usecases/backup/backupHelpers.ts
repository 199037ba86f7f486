import { join } from 'node:path';
import { expect } from 'vitest';

import { DEFAULT_SETTINGS } from '@/domain/profile/settings';
import { createBackup } from '@/usecases/backup/createBackup';
import { readBackup } from '@/usecases/backup/readBackup';

import { SAMPLE_PROFILE } from '../../../dev/scenarios/sampleData';
import { FIXTURE_KEY } from '../../db/formatFixtures';
import { createRelaunchedContext } from '../../db/storageFiles';
import { createPickedFile } from '../../support/testBackupFiles';
import { createTemporaryDirectory } from '../../support/testContext';

export const BACKUP_FIXTURE_PATH = join(
  import.meta.dirname,
  '../../fixtures/backup-version-2.briskweek',
);
/** Also the password of the frozen fixture. */
export const PASSWORD = `it's "mine"; 🚶‍♀️`;
/** SQLCipher takes this form as a raw key, without key derivation. */
export const RAW_KEY_PASSWORD = `x'${FIXTURE_KEY}'`;

export const createNewInstallation = () => createRelaunchedContext(createTemporaryDirectory());

/** Returns the data of `context` after a round trip through an encrypted file. */
export async function exportAndRead(context, password: string) {
  const { uri } = await createBackup(context, password);
  const result = await readBackup(context, createPickedFile(uri), password);
  expect(result.error).toBeUndefined();
  return result.value;
}

/** Returns an empty backup of an onboarded profile, with `fields` overriding its parts. */
export function createBackupData(fields = {}) {
  return {
    createdAt: '2027-01-07T11:45:00.000Z',
    profile: SAMPLE_PROFILE,
    settings: DEFAULT_SETTINGS,
    workouts: [],
    deletedWorkouts: [],
    drafts: [],
    importNotices: [],
    supersededRecords: [],
    importGaps: [],
    targetChanges: [],
    weekBreaks: [],
    ...fields,
  };
}
