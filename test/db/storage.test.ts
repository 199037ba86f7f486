import { readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';

import { MIGRATIONS } from '@/db/migrations';
import journal from '@/db/migrations/meta/_journal.json';
import { insertWorkouts } from '@/db/workoutRepository';
import { loadSnapshot } from '@/usecases/lifecycle/loadSnapshot';

import { copyFormatFixture } from './formatFixtures';
import { closeStorage, createRelaunchedContext, readStoredFiles } from './storageFiles';
import { createSampleWorkout, createWorkoutHistory } from '../../dev/scenarios/sampleData';
import { openUnkeyedConnection } from '../support/sqlCipherFileDriver';
import {
  createTemporaryDirectory,
  createTestContext,
  listStoredWorkouts,
} from '../support/testContext';
import { DEFAULT_TIME, getDatabasePath, getKeyPath } from '../support/testServices';

const SWIM = { start: '2027-01-05T09:00:00+00:00', activityType: 'swimming', durationMin: 40 };

async function createStoredDirectory() {
  const context = await createTestContext({ workouts: [SWIM] });
  await closeStorage(context);
  return context.directory;
}

/** Makes SQLite report SQLITE_FULL when the file would exceed `pageCount` or its current size. */
function limitFileSize({ services }, pageCount) {
  const { openDatabase } = services.databaseDriver;
  return vi.spyOn(services.databaseDriver, 'openDatabase').mockImplementation(async (key) => {
    const connection = await openDatabase(key);
    await connection.executeQuery(`PRAGMA max_page_count = ${pageCount}`, []);
    return connection;
  });
}

describe('encryption', () => {
  it('writes no readable activity name or SQLite header', async () => {
    const content = readFileSync(getDatabasePath(await createStoredDirectory()), 'latin1');
    expect(content.length).toBeGreaterThan(4096);
    expect(content).not.toMatch(/swimming|SQLite format|workouts/);
  });

  it('does not open without the key', async () => {
    const connection = openUnkeyedConnection(getDatabasePath(await createStoredDirectory()));
    await expect(connection.executeQuery('SELECT * FROM workouts', [])).rejects.toThrow(
      'not a database',
    );
  });
});

describe('start-up', () => {
  it('creates a key and a database when neither exists', async () => {
    const directory = createTemporaryDirectory();
    expect(await loadSnapshot(createRelaunchedContext(directory))).toMatchObject({
      value: { profile: null, settings: { healthImport: false } },
    });
    expect(readStoredFiles(directory)).not.toContain(false);
  });

  it('reuses a key that has no database', async () => {
    const directory = await createStoredDirectory();
    const [, key] = readStoredFiles(directory);
    rmSync(getDatabasePath(directory));
    expect(await loadSnapshot(createRelaunchedContext(directory))).toMatchObject({
      value: { profile: null },
    });
    expect(readStoredFiles(directory)[1]).toBe(key);
  });

  it.each([
    ['an emptied file', 'empty-file', (directory) => truncateSync(getDatabasePath(directory))],
    ['a lost key', 'key-missing', (directory) => rmSync(getKeyPath(directory))],
    [
      'a wrong key',
      'unreadable',
      (directory) => writeFileSync(getKeyPath(directory), 'a'.repeat(64)),
    ],
    [
      'a file truncated in its first page',
      'unreadable',
      (directory) => truncateSync(getDatabasePath(directory), 1000),
    ],
    [
      'a file without its last page',
      'corrupt',
      (directory) =>
        truncateSync(getDatabasePath(directory), statSync(getDatabasePath(directory)).size - 4096),
    ],
    [
      'corrupt data pages',
      'corrupt',
      (directory) =>
        writeFileSync(
          getDatabasePath(directory),
          readFileSync(getDatabasePath(directory)).fill(7, 4096),
        ),
    ],
    [
      'a newer schema',
      'newer-schema',
      (directory) =>
        createRelaunchedContext(directory).storage.write((orm) =>
          orm.run(`PRAGMA user_version = ${MIGRATIONS.length + 1}`),
        ),
    ],
  ])('reports %s as %s and overwrites nothing', async (_, error, injectFault) => {
    const directory = await createStoredDirectory();
    await injectFault(directory);
    const expectedFiles = readStoredFiles(directory);
    expect(await loadSnapshot(createRelaunchedContext(directory))).toEqual({ ok: false, error });
    expect(readStoredFiles(directory)).toEqual(expectedFiles);
  });

  it('changes nothing when the keychain throws, and succeeds on retry', async () => {
    const directory = await createStoredDirectory();
    const expectedFiles = readStoredFiles(directory);
    const context = createRelaunchedContext(directory);
    vi.spyOn(context.services.keyStore, 'readKey').mockRejectedValueOnce(new Error('locked'));
    expect(await loadSnapshot(context)).toEqual({ ok: false, error: 'key-unavailable' });
    expect(readStoredFiles(directory)).toEqual(expectedFiles);
    expect((await loadSnapshot(context)).value.currentWeek.summary.totalMetH).toBe(4);
  });

  it('reports a full disk during a migration, and migrates on retry', async () => {
    const context = createRelaunchedContext(copyFormatFixture(1));
    const sizeLimit = limitFileSize(context, 4);
    expect(await loadSnapshot(context)).toEqual({ ok: false, error: 'storage-error' });
    sizeLimit.mockRestore();
    expect(await loadSnapshot(context)).toMatchObject({ ok: true });
  });

  it('bundles every generated migration', () => {
    expect(MIGRATIONS).toHaveLength(journal.entries.length);
  });
});

describe('writes', () => {
  it('rejects on a full disk and keeps the stored rows', async () => {
    const context = createRelaunchedContext(await createStoredDirectory());
    limitFileSize(context, 1);
    const workouts = createWorkoutHistory(new Date(DEFAULT_TIME), 200, 1);
    await expect(context.storage.write((orm) => insertWorkouts(orm, workouts))).rejects.toThrow(
      'full',
    );
    expect(await listStoredWorkouts(context)).toMatchObject([SWIM]);
  });

  it('serializes overlapping writes and rolls back only the one that fails', async () => {
    const context = await createTestContext();
    const results = await Promise.allSettled(
      ['first', 'failing', 'last'].map((id) =>
        context.storage.write(async (orm) => {
          await insertWorkouts(orm, [createSampleWorkout({ ...SWIM, id })]);
          if (id === 'failing') throw new Error('Simulated failure');
        }),
      ),
    );
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect((await listStoredWorkouts(context)).map(({ id }) => id).sort()).toEqual([
      'first',
      'last',
    ]);
  });

  it('keeps bound values out of the error of a failed statement', async () => {
    const context = await createTestContext();
    const workout = createSampleWorkout(SWIM);
    const error = await context.storage
      .write((orm) => insertWorkouts(orm, [workout, workout]))
      .catch((cause) => cause);
    expect(error.message).toContain('UNIQUE');
    expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain('swimming');
  });

  it('stores SQL syntax in a text value as text', async () => {
    const sourceName = `'); DROP TABLE workouts; -- 李`;
    const context = await createTestContext({ workouts: [{ ...SWIM, sourceName }] });
    expect(await listStoredWorkouts(context)).toMatchObject([{ sourceName }]);
  });

  it('rejects a write through a handle obtained before destroy', async () => {
    const { storage, directory } = await createTestContext();
    const database = await storage.getDatabase();
    await storage.destroy();
    await expect(
      database.write((orm) => insertWorkouts(orm, [createSampleWorkout(SWIM)])),
    ).rejects.toThrow('closed');
    expect(readStoredFiles(directory)).toEqual([false, false]);
  });
});
