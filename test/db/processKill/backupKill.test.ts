import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';

import { loadSnapshot } from '@/usecases/lifecycle/loadSnapshot';
import { recoverData } from '@/usecases/lifecycle/recoverData';

import {
  countRollbacks,
  createSeedDirectory,
  launchAfterEachKill,
  listDistinctValues,
  listKillStates,
} from './killHarness';
import { getBackupDataPath } from './scenarios';
import { getBackupDirectory } from '../../support/testBackupFiles';
import { createTestContext } from '../../support/testContext';
import { DEFAULT_TIME, getDatabasePath } from '../../support/testServices';
import { exportAndRead, RAW_KEY_PASSWORD } from '../../usecases/backup/backupHelpers';
import { flipPageBit, readRootPage } from '../pages';
import { readTables } from '../readTables';
import { closeStorage, createRelaunchedContext, readStoredFiles } from '../storageFiles';

it('keeps every row and leaves no file after a kill during a backup', async () => {
  let partialFileCount = 0;
  const launches = await launchAfterEachKill(await createSeedDirectory(), 'backup', (directory) => {
    const outputDirectory = getBackupDirectory(directory);
    for (const name of existsSync(outputDirectory) ? readdirSync(outputDirectory) : []) {
      expect(readFileSync(join(outputDirectory, name), 'latin1')).not.toMatch(/walking|workouts/);
      partialFileCount++;
    }
  });
  expect(partialFileCount).toBeGreaterThan(1);
  expect(listDistinctValues(launches, ({ tables }) => tables.settings[0].lastBackupAt)).toEqual([
    null,
    new Date(DEFAULT_TIME).toISOString(),
  ]);
  const hasBackupFiles = ({ context }) => existsSync(getBackupDirectory(context.directory));
  expect(listDistinctValues(launches, hasBackupFiles)).toEqual([false]);
});

it('restores all rows or none after a kill during a restore', async () => {
  const seedDirectory = await createSeedDirectory();
  const workouts = ['02', '03'].map((day) => ({ start: `2027-01-${day}T09:00:00+00:00` }));
  const backup = await exportAndRead(await createTestContext({ workouts }), RAW_KEY_PASSWORD);
  writeFileSync(getBackupDataPath(seedDirectory), JSON.stringify(backup));
  const launches = await launchAfterEachKill(seedDirectory, 'restore');
  expect(listDistinctValues(launches, ({ tables }) => tables.workouts.length)).toEqual([1, 3]);
  expect(countRollbacks(launches)).toBeGreaterThan(0);
});

it('offers recovery again, or has completed it, after a kill during a recovery', async () => {
  const seedDirectory = await createSeedDirectory();
  const seedContext = createRelaunchedContext(seedDirectory);
  const expectedTables = await readTables(seedContext);
  flipPageBit(
    getDatabasePath(seedDirectory),
    await readRootPage(seedContext, 'workouts_localDate'),
  );
  const expectedFiles = readStoredFiles(seedDirectory);

  const failures = new Set();
  for (const { directory, message } of await listKillStates(seedDirectory, 'recovery')) {
    const context = createRelaunchedContext(directory);
    const { error } = await loadSnapshot(context);
    failures.add(error);
    if (error) await recoverData(context);
    expect(await readTables(context), message).toEqual(expectedTables);
    expect(readStoredFiles(directory), message).toEqual(expectedFiles);
    await closeStorage(context);
  }
  expect([...failures]).toEqual(['corrupt', undefined]);
});

it('never opens an earlier generation after a kill during deleteAllData', async () => {
  const context = createRelaunchedContext(await createSeedDirectory());
  await recoverData(context);
  await context.storage.write((orm) => orm.run("UPDATE workouts SET id = 'current'"));
  const launches = await launchAfterEachKill(context.directory, 'deleteAll');
  expect(listDistinctValues(launches, ({ tables }) => tables.workouts[0]?.id)).toEqual([
    'current',
    undefined,
  ]);
});
