import { readdirSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';

import { insertWorkouts } from '@/db/workoutRepository';
import { SqliteError } from '@/services/database/types';
import { createAppStore } from '@/store/appStore';
import { createBackup } from '@/usecases/backup/createBackup';
import { restoreBackup } from '@/usecases/backup/restoreBackup';
import { deleteAllData } from '@/usecases/lifecycle/deleteAllData';
import { loadSnapshot } from '@/usecases/lifecycle/loadSnapshot';
import { recoverData } from '@/usecases/lifecycle/recoverData';
import { createEmptyDatabase } from '@/usecases/lifecycle/replaceDatabase';

import { listPageKinds } from './pageKinds';
import { createSampleWorkout, createWorkoutHistory } from '../../../dev/scenarios/sampleData';
import { copyFormatFixture } from '../../db/formatFixtures';
import { flipPageBit, PAGE_BYTE_COUNT, readRootPage } from '../../db/pages';
import { readTables } from '../../db/readTables';
import { createRelaunchedContext, readStoredFiles } from '../../db/storageFiles';
import { createTestContext, listStoredWorkouts } from '../../support/testContext';
import { DEFAULT_TIME, getDatabasePath, getKeyPath } from '../../support/testServices';
import { createBackupData, createNewInstallation, RAW_KEY_PASSWORD } from '../backup/backupHelpers';

const WORKOUTS = createWorkoutHistory(new Date(DEFAULT_TIME), 200, 1).reverse();
const NEW_WORKOUT = createSampleWorkout({ start: '2027-01-07T11:00:00+00:00' });

/** Returns the context of a launch after `injectFault` has changed the stored files. */
async function launchWithFault(injectFault) {
  const context = await createTestContext({ workouts: WORKOUTS });
  await injectFault(context);
  return createRelaunchedContext(context.directory);
}

/** Corrupts leaf pages of old workouts. `leafIndexes` count from the last leaf of the file. */
function corruptLeaves(...leafIndexes: number[]) {
  return ({ directory }) => {
    const pageNumbers = listPageKinds(directory).flatMap((kind, index) =>
      kind === 'leaf' ? index + 1 : [],
    );
    for (const index of leafIndexes) flipPageBit(getDatabasePath(directory), pageNumbers.at(index));
  };
}

const corruptRoot = (name) => async (context) =>
  flipPageBit(getDatabasePath(context.directory), await readRootPage(context, name));

/** Makes each statement that matches `pattern` fail with `code`, on later connections. */
function failStatements({ services }, pattern: RegExp, code) {
  const { openDatabase } = services.databaseDriver;
  const fault = { isActive: true };
  const interceptStatements = (execute) => async (sql, parameters) => {
    if (fault.isActive && pattern.test(sql)) throw new SqliteError(code, 'Injected fault');
    return execute(sql, parameters);
  };
  services.databaseDriver.openDatabase = async (...args) => {
    const { executeScript, executeQuery, close } = await openDatabase(...args);
    return {
      executeScript: interceptStatements(executeScript),
      executeQuery: interceptStatements(executeQuery),
      close,
    };
  };
  return fault;
}

const insertNewWorkout = ({ storage }) =>
  storage.write((orm) => insertWorkouts(orm, [NEW_WORKOUT]));

describe('the connection', () => {
  it('reports a corrupt page once, and then still loads Home and saves', async () => {
    const context = await launchWithFault(corruptLeaves(-8));
    const onChange = vi.fn();
    context.storage.subscribe(onChange);
    await expect(listStoredWorkouts(context)).rejects.toMatchObject({ code: 'SQLITE_CORRUPT' });
    await expect(listStoredWorkouts(context)).rejects.toMatchObject({ code: 'SQLITE_CORRUPT' });
    expect(onChange).toHaveBeenCalledTimes(1);
    expect(context.storage.isCorrupt()).toBe(true);

    await insertNewWorkout(context);
    expect((await loadSnapshot(context)).value.currentWeek.workouts).toContainEqual(
      expect.objectContaining({ id: NEW_WORKOUT.id }),
    );
  });

  it('reports a corrupt freelist page, which only a write reads', async () => {
    const context = await launchWithFault(async ({ storage, directory }) => {
      await storage.write((orm) => orm.run('DELETE FROM workouts WHERE rowid < 100'));
      listPageKinds(directory).forEach((kind, index) => {
        if (kind === 'other') flipPageBit(getDatabasePath(directory), index + 1);
      });
    });
    await expect(
      context.storage.write((orm) => insertWorkouts(orm, WORKOUTS.slice(0, 99))),
    ).rejects.toThrow();
    expect(context.storage.isCorrupt()).toBe(true);
    expect(await recoverData(context)).toMatchObject({ workoutCount: 101, isComplete: true });
  });

  it('reports the corruption that a backup finds, and leaves no backup file', async () => {
    const context = await launchWithFault(corruptLeaves(-8));
    await expect(createBackup(context, RAW_KEY_PASSWORD)).rejects.toThrow();
    expect(context.storage.isCorrupt()).toBe(true);
    expect(readdirSync(context.directory)).toEqual(['briskweek.db', 'key']);
  });

  it('discards the transaction of a failed rollback', async () => {
    const context = await launchWithFault(() => {});
    const fault = failStatements(context, /^(COMMIT|ROLLBACK)/, 'SQLITE_IOERR');
    await expect(insertNewWorkout(context)).rejects.toThrow('Injected fault');
    expect(await listStoredWorkouts(context)).toHaveLength(200);
    fault.isActive = false;
    await insertNewWorkout(context);
    expect(await listStoredWorkouts(context)).toHaveLength(201);
  });

  it.each([
    'SQLITE_ERROR',
    'SQLITE_BUSY',
    'SQLITE_READONLY',
    'SQLITE_IOERR',
    'SQLITE_FULL',
    'SQLITE_CANTOPEN',
  ])('treats %s as temporary, at the first read and at a later one', async (code) => {
    const { directory } = await createTestContext();
    for (const pattern of [/user_version/, /"workouts"/]) {
      const context = createRelaunchedContext(directory);
      const fault = failStatements(context, pattern, code);
      expect(await loadSnapshot(context)).toEqual({ ok: false, error: 'storage-error' });
      await expect(restoreBackup(context, createBackupData())).rejects.toThrow('Injected fault');
      fault.isActive = false;
      expect((await loadSnapshot(context)).ok).toBe(true);
    }
  });
});

describe('recoverData', () => {
  it.each([
    ['two corrupt leaves', corruptLeaves(-8, -5), 160],
    ['adjacent corrupt leaves', corruptLeaves(-8, -7), 160],
    [
      'a lost last page',
      ({ directory }) =>
        truncateSync(
          getDatabasePath(directory),
          statSync(getDatabasePath(directory)).size - PAGE_BYTE_COUNT,
        ),
      180,
    ],
  ])(
    'copies the other rows after %s, and keeps the old file and key',
    async (_, injectFault, minimumCount) => {
      const context = await launchWithFault(injectFault);
      const expectedFiles = readStoredFiles(context.directory);
      const { workoutCount } = await recoverData(context);
      expect(workoutCount).toBeGreaterThanOrEqual(minimumCount);
      expect(await listStoredWorkouts(createRelaunchedContext(context.directory))).toHaveLength(
        workoutCount,
      );
      expect(readStoredFiles(context.directory)).toEqual(expectedFiles);
    },
  );

  it('keeps the workouts when the profile is unreadable', async () => {
    const context = await launchWithFault(corruptRoot('profile'));
    expect((await loadSnapshot(context)).error).toBe('corrupt');
    expect(await recoverData(context)).toEqual({
      workoutCount: 200,
      isComplete: false,
      hasProfile: false,
    });
    expect(context.storage.isCorrupt()).toBe(false);
  });

  it('migrates a file of format version 1 that is too corrupt to migrate in place', async () => {
    const intactContext = createRelaunchedContext(copyFormatFixture(1));
    const context = createRelaunchedContext(copyFormatFixture(1));
    flipPageBit(getDatabasePath(context.directory), await readRootPage(intactContext, 'settings'));
    expect((await loadSnapshot(context)).error).toBe('corrupt');
    await recoverData(context);
    expect(await readTables(context)).toEqual({
      ...(await readTables(intactContext)),
      settings: [expect.objectContaining({ healthImport: false })],
    });
  });

  it('stops at a temporary error instead of omitting rows', async () => {
    const context = await launchWithFault(corruptRoot('workouts_localDate'));
    const fault = failStatements(context, /FROM workouts/, 'SQLITE_IOERR');
    await expect(recoverData(context)).rejects.toThrow('Injected fault');
    expect((await loadSnapshot(context)).error).toBe('corrupt');
    fault.isActive = false;
    expect(await recoverData(context)).toMatchObject({ workoutCount: 200, isComplete: true });
  });
});

describe('a new generation', () => {
  const replaceKey = ({ directory }) => writeFileSync(getKeyPath(directory), 'a'.repeat(64));

  it('leaves the unreadable file and its key until deleteAllData', async () => {
    const context = await launchWithFault(replaceKey);
    const expectedFiles = readStoredFiles(context.directory);
    await createEmptyDatabase(context);
    expect((await loadSnapshot(context)).value.profile).toBeNull();
    expect(readStoredFiles(context.directory)).toEqual(expectedFiles);
    expect(readdirSync(context.directory)).toEqual([
      'briskweek-1.db',
      'briskweek.db',
      'key',
      'key-1',
    ]);

    await createBackup(context, RAW_KEY_PASSWORD);
    context.services.diagnostics.recordEvent({ operation: 'saveWorkout' });
    await deleteAllData(context);
    expect(readdirSync(context.directory)).toEqual([]);
    expect(context.services.diagnostics.listEvents()).toEqual([]);
  });

  it.each([
    ['a wrong key', replaceKey, 1],
    ['a missing key', ({ directory }) => rmSync(getKeyPath(directory)), 1],
    ['an emptied file', ({ directory }) => truncateSync(getDatabasePath(directory)), 1],
    ['a corrupt index', corruptRoot('workouts_localDate'), 201],
  ])('receives a backup, and any readable row, after %s', async (_, injectFault, expectedCount) => {
    const context = await launchWithFault(injectFault);
    const expectedFiles = readStoredFiles(context.directory);
    await loadSnapshot(context);
    expect(await restoreBackup(context, createBackupData({ workouts: [NEW_WORKOUT] }))).toBe(1);
    expect(await listStoredWorkouts(context)).toHaveLength(expectedCount);
    expect(readStoredFiles(context.directory)).toEqual(expectedFiles);
  });
});

describe('a failing key store', () => {
  /** Returns the failure on display after a foreground launch and two retries. */
  async function launchAndRetry(directory, isKeyReadable) {
    const context = createRelaunchedContext(directory);
    if (!isKeyReadable)
      vi.spyOn(context.services.keyStore, 'readKey').mockRejectedValue(new Error());
    const store = createAppStore(context);
    for (let attempt = 0; attempt < 3; attempt++) await store.getState().refreshSnapshot();
    return store.getState().failure;
  }

  it('is broken from the third consecutive launch', async () => {
    const { directory } = await createTestContext();
    const failures = [];
    for (const isKeyReadable of [false, false, true, false, false, false, true]) {
      failures.push(await launchAndRetry(directory, isKeyReadable));
    }
    const locked = 'key-unavailable';
    expect(failures).toEqual([locked, locked, null, locked, locked, 'key-store-broken', null]);
  });

  it('receives a backup in a new generation only once it is broken', async () => {
    const context = await launchWithFault(() => {});
    const { readKey } = context.services.keyStore;
    context.services.keyStore.readKey = (generation) =>
      generation === 0 ? Promise.reject(new Error()) : readKey(generation);
    const backup = createBackupData({ workouts: [NEW_WORKOUT] });
    await expect(restoreBackup(context, backup, 'key-unavailable')).rejects.toThrow(
      'key-unavailable',
    );
    expect(await restoreBackup(context, backup, 'key-store-broken')).toBe(1);
  });

  it('starts again under another key when the first cannot be stored', async () => {
    const context = createNewInstallation();
    const { createKey } = context.services.keyStore;
    context.services.keyStore.createKey = (generation) =>
      generation === 0 ? Promise.reject(new Error()) : createKey(generation);
    expect((await loadSnapshot(context)).error).toBe('key-unavailable');
    await createEmptyDatabase(context);
    expect((await loadSnapshot(context)).ok).toBe(true);
  });

  it('notifies subscribers when the key can be read again', async () => {
    const context = await launchWithFault(() => {});
    vi.spyOn(context.services.keyStore, 'readKey').mockRejectedValueOnce(new Error());
    const onChange = vi.fn();
    context.storage.subscribe(onChange);
    await loadSnapshot(context);
    expect(onChange).not.toHaveBeenCalled();
    await loadSnapshot(context);
    expect(onChange).toHaveBeenCalledTimes(1);
  });
});
