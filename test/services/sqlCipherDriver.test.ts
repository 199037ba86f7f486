import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, expect, it, vi } from 'vitest';

import { createSqlCipherDriver } from '@/services/database/sqlCipherDriver';

import { createAppSandbox, Paths } from './fakes/fakeFileSystem';
import { closeDatabases, sqliteState } from './fakes/fakeSqlite';

vi.mock('expo-file-system', () => import('./fakes/fakeFileSystem'));
vi.mock('expo-sqlite', () => import('./fakes/fakeSqlite'));

const KEY = '0f'.repeat(32);
const getPath = (fileName = '') => join(Paths.document.path, 'SQLite', fileName);

async function createDriverWithData() {
  const driver = createSqlCipherDriver();
  const connection = await driver.openDatabase(KEY);
  await connection.executeScript('CREATE TABLE sample (activity TEXT, minutes REAL)');
  await connection.executeQuery('INSERT INTO sample VALUES (?, ?)', ['swimming', 42.5]);
  await connection.close();
  return driver;
}

beforeEach(() => {
  sqliteState.hasSqlCipher = true;
  closeDatabases();
  return createAppSandbox();
});

it('reports a database only after one is created', async () => {
  expect(await createSqlCipherDriver().hasDatabase()).toBe(false);
  await createDriverWithData();
  expect(await createSqlCipherDriver().hasDatabase()).toBe(true);
});

it('writes an encrypted file that the same key reads back', async () => {
  const connection = await (await createDriverWithData()).openDatabase(KEY);
  expect(await connection.executeQuery('SELECT * FROM sample', [])).toEqual([['swimming', 42.5]]);
  await connection.close();
  expect(readFileSync(getPath('briskweek.db'), 'latin1')).not.toMatch(/swimming|SQLite format/);
});

it('fails at the first read with another key', async () => {
  const connection = await (await createDriverWithData()).openDatabase('a1'.repeat(32));
  await expect(connection.executeQuery('SELECT * FROM sample', [])).rejects.toThrow(
    'file is not a database',
  );
  await connection.close();
});

it('closes the connection and writes nothing when the build has no SQLCipher', async () => {
  sqliteState.hasSqlCipher = false;
  await expect(createSqlCipherDriver().openDatabase(KEY)).rejects.toThrow('cipher_version');
  expect(sqliteState.openConnectionCount).toBe(0);
  expect(readFileSync(getPath('briskweek.db'))).toHaveLength(0);
});

it.each(['', KEY.slice(1), `${KEY}0`, 'g'.repeat(64)])(
  'rejects the malformed key "%s"',
  async (key) => {
    await expect(createSqlCipherDriver().openDatabase(key)).rejects.toThrow(
      /^key must be 64 hexadecimal digits$/,
    );
  },
);

it('deletes the database and its journal, and succeeds when there is none', async () => {
  const driver = await createDriverWithData();
  writeFileSync(getPath('briskweek.db-journal'), 'pages');
  await driver.deleteDatabase();
  expect(readdirSync(getPath())).toEqual([]);
  await expect(driver.deleteDatabase()).resolves.toBeUndefined();
});

it('keeps the journal when the database cannot be deleted', async () => {
  const driver = await createDriverWithData();
  const connection = await driver.openDatabase(KEY);
  writeFileSync(getPath('briskweek.db-journal'), 'pages');
  await expect(driver.deleteDatabase()).rejects.toThrow('open');
  expect(readdirSync(getPath())).toEqual(['briskweek.db', 'briskweek.db-journal']);
  await connection.close();
});
