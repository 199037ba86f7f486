import { chmodSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, vi } from 'vitest';

import { loadSnapshot } from '@/usecases/lifecycle/loadSnapshot';

import { createInterruptedSave, createSeedDirectory } from './killHarness';
import { readTables } from '../readTables';
import { createRelaunchedContext } from '../storageFiles';

const TEMPORARY_FAILURE = { ok: false, error: 'storage-error' };

async function runWithReadOnlyDirectory(directory: string, operation) {
  // The superuser ignores permissions.
  const isSuperuser = process.geteuid() === 0;
  for (const name of readdirSync(directory)) chmodSync(join(directory, name), 0o666);
  chmodSync(directory, 0o555);
  if (isSuperuser) process.seteuid('nobody');
  try {
    return await operation();
  } finally {
    if (isSuperuser) process.seteuid(0);
    chmodSync(directory, 0o700);
  }
}

it('reports a journal in a read-only directory as temporary', async () => {
  const { stateBeforeCommit, expectedTables } = await createInterruptedSave();
  const { directory } = stateBeforeCommit;
  const context = createRelaunchedContext(directory);
  expect(await runWithReadOnlyDirectory(directory, () => loadSnapshot(context))).toEqual(
    TEMPORARY_FAILURE,
  );
  expect(context.services.diagnostics.listEvents()).toMatchObject([
    { errorCode: 'SqliteError SQLITE_IOERR' },
  ]);
  expect(await readTables(context)).toMatchObject(expectedTables);
});

it('waits for a lock, then reports it as temporary', async () => {
  const directory = await createSeedDirectory();
  const otherContext = createRelaunchedContext(directory);
  const expectedTables = await readTables(otherContext);
  const runStatement = (sql) => otherContext.storage.read((orm) => orm.values(sql));
  expect(await runStatement('PRAGMA busy_timeout')).toEqual([[3000]]);
  await runStatement('BEGIN EXCLUSIVE');

  const context = createRelaunchedContext(directory);
  const { openDatabase } = context.services.databaseDriver;
  vi.spyOn(context.services.databaseDriver, 'openDatabase').mockImplementation(async (...args) => {
    const connection = await openDatabase(...args);
    const executeScript = (sql) => connection.executeScript(sql.replace('= 3000', '= 10'));
    return { ...connection, executeScript };
  });
  expect(await loadSnapshot(context)).toEqual(TEMPORARY_FAILURE);
  await runStatement('COMMIT');
  expect(await readTables(context)).toEqual(expectedTables);

  await runStatement('BEGIN EXCLUSIVE');
  expect(await loadSnapshot(context)).toEqual(TEMPORARY_FAILURE);
  await runStatement('COMMIT');
  expect(await readTables(context)).toEqual(expectedTables);
});
