import { readFileSync } from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';

import { importWorkouts } from '@/usecases/import/importWorkouts';

import { createTemporaryDirectory } from '../../support/testContext';
import { getKeyPath } from '../../support/testServices';
import { copyFormatFixture } from '../formatFixtures';
import { readTables } from '../readTables';
import {
  countRollbacks,
  createSeedDirectory,
  launchAfterEachKill,
  listDistinctValues,
} from './killHarness';
import {
  appendNextMigration,
  getPlatformState,
  HEALTH_RECORDS,
  INITIAL_PLATFORM_STATE,
} from './scenarios';

it('keeps either the draft or the saved workout after a kill during a save', async () => {
  const launches = await launchAfterEachKill(await createSeedDirectory(), 'save');
  const formatRowIds = ({ tables }) =>
    [...tables.workouts.map(({ id }) => id), ...tables.workout_draft.map(() => 'draft')].join();
  expect(listDistinctValues(launches, formatRowIds)).toEqual([
    'stored',
    'stored,draft',
    'stored,saved',
    'saved',
  ]);
  expect(countRollbacks(launches)).toBeGreaterThan(0);
});

it('keeps rows and anchor consistent after a kill during an import', async () => {
  const launches = await launchAfterEachKill(await createSeedDirectory(), 'import');
  const formatProgress = ({ tables }) =>
    `anchor ${tables.settings[0].lastImportAnchor}, row count ${tables.workouts.length}`;
  expect(listDistinctValues(launches, formatProgress)).toEqual([
    'anchor 0, row count 1',
    'anchor 12, row count 13',
  ]);
  expect(countRollbacks(launches)).toBeGreaterThan(0);

  for (const { context, message } of launches) {
    expect(await importWorkouts(context), message).toBeNull();
    const externalIds = (await readTables(context)).workouts.map(({ externalId }) => externalId);
    expect(externalIds.sort(), message).toEqual(
      [null, ...HEALTH_RECORDS.map(({ uuid }) => uuid)].sort(),
    );
    const summaries = context.services.notifier.notifications.filter(({ workoutId }) => !workoutId);
    expect(summaries.length, message).toBeLessThanOrEqual(1);
  }
});

it('creates the schema after a kill during the first launch', async () => {
  const launches = await launchAfterEachKill(createTemporaryDirectory(), 'firstLaunch');
  expect(listDistinctValues(launches, ({ tables }) => tables.profile.length)).toEqual([0, 1]);
  expect(countRollbacks(launches)).toBeGreaterThan(0);
});

it('migrates stored rows exactly once after a kill during a migration', async () => {
  const seedDirectory = await createSeedDirectory();
  onTestFinished(appendNextMigration());
  const launches = await launchAfterEachKill(seedDirectory, 'open');
  expect(listDistinctValues(launches, ({ tables }) => tables.workouts[0].durationMin)).toEqual([
    41,
  ]);
  expect(countRollbacks(launches)).toBeGreaterThan(0);
});

it('keeps every row of format version 1 after a kill during its migration', async () => {
  const launches = await launchAfterEachKill(copyFormatFixture(1), 'open');
  expect(listDistinctValues(launches, ({ tables }) => tables.workouts.length)).toEqual([5]);
  expect(countRollbacks(launches)).toBeGreaterThan(0);
});

it('keeps all data or none after a kill during deleteAllData', async () => {
  const seedDirectory = await createSeedDirectory();
  const previousKey = readFileSync(getKeyPath(seedDirectory), 'utf8');
  const launches = await launchAfterEachKill(seedDirectory, 'deleteAll');
  const countRows = ({ tables }) => Object.values(tables).flat().length;
  expect(listDistinctValues(launches, countRows)).toEqual([3, 0]);

  const keys = await Promise.all(
    launches.map(({ context }) => context.services.keyStore.readKey(0)),
  );
  // The key is deleted in the step after the file, so it never leaves a file unreadable.
  const fileDeletionIndex = launches.findIndex((launch) => countRows(launch) === 0);
  expect(keys.map((key) => key === previousKey)).toEqual(
    keys.map((_, index) => index <= fileDeletionIndex),
  );
  expect(keys.at(-1)).not.toBe(previousKey);

  for (const launch of launches) {
    expect(getPlatformState(launch.context.services), launch.message).toEqual(
      countRows(launch) === 0
        ? { notifications: [], pdfs: [], isTaskRegistered: false }
        : { ...INITIAL_PLATFORM_STATE, pdfs: [] },
    );
  }
});
