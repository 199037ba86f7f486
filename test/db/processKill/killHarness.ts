import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';

import { synchronizeImportTriggers } from '@/usecases/import/importTriggers';
import { deleteResidualData } from '@/usecases/lifecycle/deleteResidualData';
import { loadSnapshot } from '@/usecases/lifecycle/loadSnapshot';

import { createTemporaryDirectory, createTestContext } from '../../support/testContext';
import { readTables } from '../readTables';
import { closeStorage, createRelaunchedContext } from '../storageFiles';
import { hashFiles, runScenario } from './runScenario';
import { createScenarioContext, OPERATIONS_BY_SCENARIO, setPlatformState } from './scenarios';

/** SQLite writes this header to a journal just before it modifies the database file. */
const HOT_JOURNAL_HEADER = 'd9d505f920a163d7';

export async function createSeedDirectory() {
  const context = await createTestContext({
    settings: { lastImportAnchor: '0', lastImportAt: '2027-01-05T12:00:00.000Z' },
    workouts: [{ id: 'stored', start: '2027-01-05T09:00:00+00:00', durationMin: 40 }],
  });
  await closeStorage(context);
  return context.directory;
}

export function copyDirectory(sourceDirectory: string) {
  const directory = createTemporaryDirectory();
  cpSync(sourceDirectory, directory, { recursive: true });
  return directory;
}

/**
 * Returns what a kill after each step leaves, without consecutive repeats. SIGKILL discards only
 * process memory, so a copy of the files at that step is that state; see childProcess.test.ts.
 */
export async function listKillStates(seedDirectory: string, scenarioName: string) {
  const directory = copyDirectory(seedDirectory);
  const states = [];
  let previousKey;
  await runScenario(directory, scenarioName, (step) => {
    const key = JSON.stringify([hashFiles(directory), step.acknowledgedCount, step.platformState]);
    if (key === previousKey) return;
    previousKey = key;
    const message = `kill after step ${step.stepNumber}: ${step.name}`;
    states.push({ ...step, message, directory: copyDirectory(directory) });
  });
  return states;
}

export function hasHotJournal(directory: string) {
  return readdirSync(directory)
    .filter((name) => name.endsWith('-journal'))
    .some((name) => readFileSync(join(directory, name), 'hex').startsWith(HOT_JOURNAL_HEADER));
}

/** Returns the kill states on both sides of the commit of `saveWorkout`, and the earlier rows. */
export async function createInterruptedSave() {
  const seedDirectory = await createSeedDirectory();
  const states = await listKillStates(seedDirectory, 'save');
  const commitIndex = states.findIndex(
    ({ name, acknowledgedCount }) => name === 'COMMIT' && acknowledgedCount === 1,
  );
  const [stateBeforeCommit, stateAfterCommit] = states.slice(commitIndex - 1);
  expect(hasHotJournal(stateBeforeCommit.directory)).toBe(true);
  const { profile, settings, workouts } = await readTables(createRelaunchedContext(seedDirectory));
  const expectedTables = { profile, settings, workouts };
  return { seedDirectory, stateBeforeCommit, stateAfterCommit, expectedTables };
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
 * Launches on the files of each kill state. The tables must hold every acknowledged operation, and
 * either all or none of the interrupted one.
 */
export async function launchAfterEachKill(
  seedDirectory: string,
  scenarioName: string,
  inspectFiles?: (directory: string) => void,
) {
  const committedStates = await listCommittedStates(seedDirectory, scenarioName);
  const launches = [];
  const killStates = await listKillStates(seedDirectory, scenarioName);
  for (const { directory, acknowledgedCount, platformState, message } of killStates) {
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
