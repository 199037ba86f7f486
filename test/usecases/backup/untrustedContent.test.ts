import { expect, it } from 'vitest';

import { writeBackupMetadata } from '@/db/copy/backupFormat';
import { MIGRATIONS } from '@/db/migrations';
import { readBackup } from '@/usecases/backup/readBackup';
import { restoreBackup } from '@/usecases/backup/restoreBackup';

import { createNewInstallation, RAW_KEY_PASSWORD } from './backupHelpers';
import { copyFormatFixture } from '../../db/formatFixtures';
import { readTables } from '../../db/readTables';
import { createRelaunchedContext } from '../../db/storageFiles';
import { createPickedFile } from '../../support/testBackupFiles';
import { getDatabasePath } from '../../support/testServices';

/** Turns the database fixture of `formatVersion` into a backup, applies `script` and reads it. */
async function readChangedBackup(formatVersion: number, script = '') {
  const path = getDatabasePath(copyFormatFixture(formatVersion));
  const connection = await createPickedFile(path).openDatabase(RAW_KEY_PASSWORD);
  await writeBackupMetadata(connection, '2027-01-07T12:00:00.000Z');
  await connection.executeScript(`PRAGMA backup.user_version = ${formatVersion}; ${script}`);
  await connection.close();
  return readBackup(createNewInstallation(), createPickedFile(path), RAW_KEY_PASSWORD);
}

it('migrates an older backup as it migrates the database', async () => {
  const context = createNewInstallation();
  await restoreBackup(context, (await readChangedBackup(1)).value);
  const { settings, workout_draft, ...expectedTables } = await readTables(
    createRelaunchedContext(copyFormatFixture(1)),
  );
  expect(await readTables(context)).toMatchObject(expectedTables);
});

it('reports invalid rows of an older backup', async () => {
  expect((await readChangedBackup(1, "UPDATE workouts SET createdAt = 'x'")).error).toBe('corrupt');
});

it('reports a newer format version', async () => {
  const script = `PRAGMA backup.user_version = ${MIGRATIONS.length + 1}`;
  expect((await readChangedBackup(2, script)).error).toBe('newer-format');
});

it('copies no unknown table or column, and keeps SQL in a text as text', async () => {
  const { value } = await readChangedBackup(
    2,
    "CREATE TABLE backup.extra (a); ALTER TABLE workouts ADD extra DEFAULT 1; UPDATE workouts SET sourceName = '''); DROP TABLE workouts; --'",
  );
  expect(JSON.stringify(value)).not.toContain('extra');
  const context = createNewInstallation();
  await restoreBackup(context, value);
  expect((await readTables(context)).workouts[0].sourceName).toBe("'); DROP TABLE workouts; --");
});

it.each([
  'DROP TABLE briskweek_backup',
  'PRAGMA backup.user_version = 0',
  'DROP TABLE superseded_records; CREATE VIEW backup.superseded_records AS WITH RECURSIVE ids(externalId) AS (SELECT 1 UNION ALL SELECT externalId FROM ids) SELECT * FROM ids',
  'CREATE TRIGGER backup.erase AFTER UPDATE ON profile BEGIN DELETE FROM workouts; END',
  'ALTER TABLE workouts DROP sourceName; ALTER TABLE workouts ADD sourceName AS (zeroblob(900000000))',
])('reports a foreign file after %s', async (script) => {
  expect((await readChangedBackup(2, script)).error).toBe('foreign');
});

it.each([
  ...[
    "activityType = 'unknown'",
    "start = '2027-02-30T09:00:00+00:00', localDate = '2027-02-30'",
    "start = localDate || 'T09:00:00+99:99'",
    "localDate = '2020-01-01'",
    'durationMin = 601, metHours = met * 601 / 60',
    "durationMin = 'long'",
    'metHours = 1000',
    'z4Min = 9e999',
    'z5Min = -1',
    'weightKg = 0',
    'avgHr = 99.5',
    'hidden = 2',
    "countChoice = 'always'",
    "sourceName = x'00'",
    "source = 'health', externalId = NULL",
    "userEditedAt = 'yesterday'",
  ].map((assignments) => `UPDATE workouts SET ${assignments} WHERE rowid = 1`),
  "DROP INDEX workouts_externalId_unique; UPDATE workouts SET externalId = 'same' WHERE source = 'health'",
  'UPDATE profile SET weekStart = 7',
  'UPDATE profile SET restingHr = maxHr',
  "UPDATE profile SET trackingStartDate = '0001-01-01'",
  'DELETE FROM profile',
  'UPDATE settings SET protocolSessionTarget = 0',
  'UPDATE weekly_targets SET metHours = 0',
  "UPDATE briskweek_backup SET createdAt = ''",
  'DROP TABLE week_breaks',
  'ALTER TABLE workouts DROP sourceName',
  'WITH RECURSIVE ids(id) AS (SELECT 0 UNION ALL SELECT id + 1 FROM ids WHERE id < 100000) INSERT INTO superseded_records SELECT id FROM ids',
])('reports a corrupt backup after %s', async (script) => {
  expect((await readChangedBackup(2, script)).error).toBe('corrupt');
});
