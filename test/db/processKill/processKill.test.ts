import { build } from 'esbuild';
import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { beforeAll, expect, it, onTestFinished } from 'vitest';

import { synchronizeImportTriggers } from '@/usecases/import/importTriggers';
import { importWorkouts } from '@/usecases/import/importWorkouts';
import { deleteResidualData } from '@/usecases/lifecycle/deleteResidualData';
import { loadSnapshot } from '@/usecases/lifecycle/loadSnapshot';

import { createTemporaryDirectory, createTestContext } from '../../support/testContext';
import { getDatabasePath, getKeyPath } from '../../support/testServices';
import { readTables } from '../readTables';
import {
  appendNextMigration,
  createScenarioContext,
  getPlatformState,
  HEALTH_RECORDS,
  INITIAL_PLATFORM_STATE,
  OPERATIONS_BY_SCENARIO,
  setPlatformState,
} from './scenarios';
import { copyFormatFixture } from '../formatFixtures';

/** SQLite writes this header to a journal just before it modifies the database file. */
const HOT_JOURNAL_HEADER = 'd9d505f920a163d7';

let bundlePath: string;

beforeAll(async () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'briskweek-'));
  bundlePath = join(outputDirectory, 'childProcess.cjs');
  await build({
    entryPoints: [join(import.meta.dirname, 'childProcess.ts')],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    loader: { '.sql': 'text' },
    external: ['@signalapp/sqlcipher'],
  });
  return () => rmSync(outputDirectory, { recursive: true });
});

const closeStorage = async ({ storage }) => (await storage.getDatabase()).close();

async function createSeedDirectory() {
  const context = await createTestContext({
    settings: { lastImportAnchor: '0', lastImportAt: '2027-01-05T12:00:00.000Z' },
    workouts: [{ id: 'stored', start: '2027-01-05T09:00:00+00:00', durationMin: 40 }],
  });
  await closeStorage(context);
  return context.directory;
}

function copyDirectory(sourceDirectory: string) {
  const directory = createTemporaryDirectory();
  cpSync(sourceDirectory, directory, { recursive: true });
  return directory;
}

/** A `killStepCount` of 0 lets the child finish. */
function runChild(seedDirectory: string, scenarioName: string, killStepCount: number) {
  const directory = copyDirectory(seedDirectory);
  const { signal, status, stdout, stderr } = spawnSync(
    process.execPath,
    [bundlePath, directory, scenarioName, String(killStepCount)],
    { encoding: 'utf8', env: { ...process.env, NODE_PATH: resolve('node_modules') } },
  );
  expect(signal ?? status, stderr).toBe(killStepCount === 0 ? 0 : 'SIGKILL');
  return { directory, ...JSON.parse(stdout) };
}

function hasHotJournal(directory: string) {
  const path = `${getDatabasePath(directory)}-journal`;
  return existsSync(path) && readFileSync(path, 'hex').startsWith(HOT_JOURNAL_HEADER);
}

/** Element n is the content of the tables after n uninterrupted operations. */
async function listCommittedStates(seedDirectory: string, scenarioName: string) {
  const context = createScenarioContext(copyDirectory(seedDirectory));
  const states = [await readTables(context)];
  for (const runOperation of OPERATIONS_BY_SCENARIO[scenarioName]) {
    await runOperation(context);
    states.push(await readTables(context));
  }
  await closeStorage(context);
  return states;
}

/**
 * Kills one child after each step and launches on its files. The tables must hold every
 * acknowledged operation, and either all or none of the interrupted one.
 */
async function launchAfterEachKill(seedDirectory: string, scenarioName: string) {
  const committedStates = await listCommittedStates(seedDirectory, scenarioName);
  const launches = [];
  for (const [index, step] of runChild(seedDirectory, scenarioName, 0).steps.entries()) {
    const message = `SIGKILL after step ${index + 1}: ${step}`;
    const { directory, acknowledgedCount, platformState } = runChild(
      seedDirectory,
      scenarioName,
      index + 1,
    );
    const needsRollback = hasHotJournal(directory);

    const context = createScenarioContext(directory);
    setPlatformState(context.services, platformState);
    const [snapshot] = await Promise.all([
      loadSnapshot(context),
      synchronizeImportTriggers(context),
      deleteResidualData(context),
    ]);
    expect(snapshot, message).toMatchObject({ ok: true });
    onTestFinished(() => closeStorage(context));

    const integrity = await context.storage.read((orm) => orm.values('PRAGMA integrity_check'));
    expect(integrity, message).toEqual([['ok']]);
    const tables = await readTables(context);
    const allowedStates = committedStates.slice(acknowledgedCount, acknowledgedCount + 2);
    expect(allowedStates, message).toContainEqual(tables);
    launches.push({ context, tables, needsRollback, message });
  }
  return launches;
}

const listDistinctValues = (launches, getValue) => [...new Set(launches.map(getValue))];
const countRollbacks = (launches) => launches.filter(({ needsRollback }) => needsRollback).length;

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
    expect(externalIds, message).toEqual([null, ...HEALTH_RECORDS.map(({ uuid }) => uuid)]);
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
  const launches = await launchAfterEachKill(seedDirectory, 'migration');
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
    launches.map(({ context }) => context.services.keyStore.readKey()),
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
