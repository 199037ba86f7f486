// The database, the backup and the expected rows are frozen: they stand for data on users' phones.
import { expect, it } from 'vitest';

import { DEFAULT_SETTINGS } from '@/domain/profile/settings';
import { readBackup } from '@/usecases/backup/readBackup';
import { restoreBackup } from '@/usecases/backup/restoreBackup';
import { deleteAllData } from '@/usecases/lifecycle/deleteAllData';
import { recoverData } from '@/usecases/lifecycle/recoverData';

import { copyFormatFixture, FIXTURE_KEY } from './formatFixtures';
import { readTables } from './readTables';
import { createRelaunchedContext } from './storageFiles';
import expectedTables from '../fixtures/format-version-2.json';
import { createPickedFile } from '../support/testBackupFiles';
import { setSuiteTimeZone } from '../support/timeZones';
import {
  BACKUP_FIXTURE_PATH,
  createNewInstallation,
  PASSWORD,
} from '../usecases/backup/backupHelpers';

const createFixtureContext = () => createRelaunchedContext(copyFormatFixture(2));

setSuiteTimeZone('UTC');

it('has format version 2 before the app opens it', async () => {
  const connection = await createFixtureContext().services.databaseDriver.openDatabase(
    FIXTURE_KEY,
    0,
  );
  expect(await connection.executeQuery('PRAGMA user_version', [])).toEqual([[2]]);
  await connection.close();
});

it('keeps every stored value', async () => {
  expect(await readTables(createFixtureContext())).toEqual(expectedTables);
});

it('copies every table in a recovery', async () => {
  const context = createFixtureContext();
  expect(await recoverData(context)).toEqual({
    workoutCount: 5,
    isComplete: true,
    hasProfile: true,
  });
  expect(await readTables(context)).toEqual({
    ...expectedTables,
    settings: [{ ...expectedTables.settings[0], lastReconciliationAt: null }],
  });
});

it('empties every table in deleteAllData', async () => {
  const context = createFixtureContext();
  await deleteAllData(context);
  expect(Object.values(await readTables(context)).flat()).toEqual([]);
});

it('restores the frozen backup on a new installation', async () => {
  const context = createNewInstallation();
  const { value: backup } = await readBackup(
    context,
    createPickedFile(BACKUP_FIXTURE_PATH),
    PASSWORD,
  );
  expect(await restoreBackup(context, backup)).toBe(5);
  expect(await readTables(context)).toEqual({
    ...expectedTables,
    workout_draft: [],
    import_gaps: [
      expectedTables.import_gaps[0],
      { startDate: '2027-01-07', endDate: '2027-01-07' },
    ],
    settings: [
      {
        ...DEFAULT_SETTINGS,
        id: 1,
        protocolOn: true,
        protocolSessionTarget: 3,
        startingLevelMetH: 3.7,
        lastBackupAt: '2027-01-07T12:00:00.000Z',
      },
    ],
  });
});
