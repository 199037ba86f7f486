import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { beforeAll, expect, onTestFinished } from 'vitest';

import { synchronizeImportTriggers } from '@/usecases/import/importTriggers';
import { deleteResidualData } from '@/usecases/lifecycle/deleteResidualData';
import { loadSnapshot } from '@/usecases/lifecycle/loadSnapshot';

import { bundleNodeScript } from '../../support/bundleNodeScript';
import { createTemporaryDirectory, createTestContext } from '../../support/testContext';
import { readTables } from '../readTables';
import { closeStorage } from '../storageFiles';
import { createScenarioContext, OPERATIONS_BY_SCENARIO, setPlatformState } from './scenarios';

/** SQLite writes this header to a journal just before it modifies the database file. */
const HOT_JOURNAL_HEADER = 'd9d505f920a163d7';

let bundlePath: string;

beforeAll(async () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'briskweek-'));
  bundlePath = join(outputDirectory, 'childProcess.cjs');
  await bundleNodeScript(join(import.meta.dirname, 'childProcess.ts'), bundlePath);
  return () => rmSync(outputDirectory, { recursive: true });
});

export async function createSeedDirectory() {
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

const CHILD_OPTIONS = {
  encoding: 'utf8',
  env: { ...process.env, NODE_PATH: resolve('node_modules') },
};

/** Returns the result of `loadSnapshot` in a process whose writes to any file fail. */
export function launchWithoutDiskSpace(directory: string) {
  const command = [process.execPath, bundlePath, directory, 'launch', '0'];
  const { stdout } = spawnSync(
    'sh',
    ['-c', 'ulimit -f 0; exec "$@"', 'sh', ...command],
    CHILD_OPTIONS,
  );
  return JSON.parse(stdout).lastResult;
}

/** A `killStepCount` of 0 lets the child finish. */
export function runChild(seedDirectory: string, scenarioName: string, killStepCount: number) {
  const directory = copyDirectory(seedDirectory);
  const { signal, status, stdout, stderr } = spawnSync(
    process.execPath,
    [bundlePath, directory, scenarioName, String(killStepCount)],
    CHILD_OPTIONS,
  );
  expect(signal ?? status, stderr).toBe(killStepCount === 0 ? 0 : 'SIGKILL');
  return { directory, ...JSON.parse(stdout) };
}

/** Returns `[index, name]` pairs. A kill after any other step leaves the state of the previous one. */
export function listKillSteps(seedDirectory: string, scenarioName: string) {
  const { steps, changingStepIndexes } = runChild(seedDirectory, scenarioName, 0);
  return changingStepIndexes.map((index) => [index, steps[index]]);
}

export function hasHotJournal(directory: string) {
  return readdirSync(directory)
    .filter((name) => name.endsWith('-journal'))
    .some((name) => readFileSync(join(directory, name), 'hex').startsWith(HOT_JOURNAL_HEADER));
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
export async function launchAfterEachKill(
  seedDirectory: string,
  scenarioName: string,
  inspectFiles?: (directory: string) => void,
) {
  const committedStates = await listCommittedStates(seedDirectory, scenarioName);
  const launches = [];
  for (const [index, step] of listKillSteps(seedDirectory, scenarioName)) {
    const message = `SIGKILL after step ${index + 1}: ${step}`;
    const { directory, acknowledgedCount, platformState } = runChild(
      seedDirectory,
      scenarioName,
      index + 1,
    );
    const needsRollback = hasHotJournal(directory);
    inspectFiles?.(directory);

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

export const listDistinctValues = (launches, getValue) => [...new Set(launches.map(getValue))];
export const countRollbacks = (launches) =>
  launches.filter(({ needsRollback }) => needsRollback).length;
