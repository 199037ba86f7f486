import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { beforeAll, expect, it } from 'vitest';

import { copyDirectory, createInterruptedSave, hasHotJournal } from './killHarness';
import { bundleNodeScript } from '../../support/bundleNodeScript';
import { readTables } from '../readTables';
import { createRelaunchedContext } from '../storageFiles';

const SPAWN_OPTIONS = {
  encoding: 'utf8',
  env: { ...process.env, NODE_PATH: resolve('node_modules') },
};

let bundlePath: string;

beforeAll(async () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'briskweek-'));
  bundlePath = join(outputDirectory, 'childProcess.cjs');
  await bundleNodeScript(join(import.meta.dirname, 'childProcess.ts'), bundlePath);
  return () => rmSync(outputDirectory, { recursive: true });
});

/** Omits the bytes, because each write of a page has a random IV. */
async function readFileState(directory: string) {
  return {
    sizes: readdirSync(directory).map((name) => [name, statSync(join(directory, name)).size]),
    needsRollback: hasHotJournal(directory),
    tables: await readTables(createRelaunchedContext(directory)),
  };
}

it('leaves the files of a kill state after SIGKILL, before and after a commit', async () => {
  const { seedDirectory, stateBeforeCommit, stateAfterCommit } = await createInterruptedSave();
  for (const state of [stateBeforeCommit, stateAfterCommit]) {
    const directory = copyDirectory(seedDirectory);
    const args = [bundlePath, directory, 'save', String(state.stepNumber)];
    const { signal, stderr } = spawnSync(process.execPath, args, SPAWN_OPTIONS);
    expect(signal, stderr).toBe('SIGKILL');
    expect(await readFileState(directory)).toEqual(await readFileState(state.directory));
  }
});

it('reports a journal that cannot be rolled back for lack of space as temporary', async () => {
  const { stateBeforeCommit, expectedTables } = await createInterruptedSave();
  const { directory } = stateBeforeCommit;
  const command = [process.execPath, bundlePath, directory, 'launch'];
  // With a file size limit of 0, every write to a file fails.
  const args = ['-c', 'ulimit -f 0; exec "$@"', 'sh', ...command];
  const { stdout } = spawnSync('sh', args, SPAWN_OPTIONS);
  expect(JSON.parse(stdout)).toEqual({ ok: false, error: 'storage-error' });
  expect(await readTables(createRelaunchedContext(directory))).toMatchObject(expectedTables);
});
