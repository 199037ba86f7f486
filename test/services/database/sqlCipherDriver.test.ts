import { readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { convertLibraryError } from '@/services/database/convertLibraryError';
import { createSqlCipherDriver } from '@/services/database/sqlCipherDriver';

import { createAppSandbox, Paths } from '../fakes/fakeFileSystem';
import { closeDatabases, sqliteState } from '../fakes/fakeSqlite';

vi.mock('expo-file-system', () => import('../fakes/fakeFileSystem'));
vi.mock('expo-sqlite', () => import('../fakes/fakeSqlite'));

const KEY = '0f'.repeat(32);
const getPath = (fileName = '') => join(Paths.document.path, 'SQLite', fileName);

async function insertSample(connection) {
  await connection.executeScript('CREATE TABLE sample (activity TEXT UNIQUE, minutes REAL)');
  await connection.executeQuery('INSERT INTO sample VALUES (?, ?)', ['swimming', 42.5]);
}

async function createDriverWithData() {
  const driver = createSqlCipherDriver();
  await driver.createDatabase(KEY, 0, insertSample);
  return driver;
}

beforeEach(() => {
  sqliteState.hasSqlCipher = true;
  closeDatabases();
  return createAppSandbox();
});

it('lists a generation only after it is initialized', async () => {
  expect(await createSqlCipherDriver().listGenerations()).toEqual([]);
  const driver = await createDriverWithData();
  await driver.createDatabase(KEY, 1, async (connection) => {
    await insertSample(connection);
    expect(await driver.listGenerations()).toEqual([0]);
  });
  expect((await driver.listGenerations()).sort()).toEqual([0, 1]);
  expect(readdirSync(getPath())).toEqual(['briskweek-1.db', 'briskweek.db']);
});

it('leaves no file after a failed initialization', async () => {
  const creation = createSqlCipherDriver().createDatabase(KEY, 0, async (connection) => {
    await insertSample(connection);
    throw new Error('Injected fault');
  });
  await expect(creation).rejects.toThrow('Injected fault');
  expect(readdirSync(getPath())).toEqual([]);
});

it('deletes the temporary file and the journal that an interruption has left', async () => {
  const driver = await createDriverWithData();
  writeFileSync(getPath('briskweek-1.db.tmp'), 'pages');
  writeFileSync(getPath('briskweek-1.db-journal'), 'pages');
  await driver.createDatabase(KEY, 1, insertSample);
  expect(readdirSync(getPath())).toEqual(['briskweek-1.db', 'briskweek.db']);
});

it('never replaces an existing file', async () => {
  const driver = await createDriverWithData();
  const expectedBytes = readFileSync(getPath('briskweek.db'));
  await expect(driver.createDatabase(KEY, 0, insertSample)).rejects.toThrow('already exists');
  expect(readFileSync(getPath('briskweek.db')).equals(expectedBytes)).toBe(true);
});

it('writes an encrypted file that the same key reads back', async () => {
  const connection = await (await createDriverWithData()).openDatabase(KEY, 0);
  expect(await connection.executeQuery('SELECT * FROM sample', [])).toEqual([['swimming', 42.5]]);
  await connection.close();
  expect(readFileSync(getPath('briskweek.db'), 'latin1')).not.toMatch(/swimming|SQLite format/);
});

describe.each([
  ['ios', 'executeQuery'],
  ['ios', 'executeScript'],
  ['android', 'executeQuery'],
  ['android', 'executeScript'],
])('on %s, %s', (platform, methodName) => {
  const LARGE_INSERT = "INSERT INTO sample VALUES (printf('%99999d', 1), 1)";
  const READ = 'SELECT * FROM sample';

  it.each([
    ['SQLITE_NOTADB', READ, { key: 'a1'.repeat(32) }],
    ['SQLITE_CORRUPT', READ, { fileSize: 8192 }],
    ['SQLITE_BUSY', READ, { otherScript: 'BEGIN EXCLUSIVE' }],
    ['SQLITE_FULL', LARGE_INSERT, { script: 'PRAGMA max_page_count = 1' }],
    ['SQLITE_READONLY', LARGE_INSERT, { script: 'PRAGMA query_only = ON' }],
    ['SQLITE_CONSTRAINT', "INSERT INTO sample VALUES ('swimming', 1)", {}],
    ['SQLITE_ERROR', 'SELECT * FROM absent', {}],
  ])('reports %s', async (code, sql, { key = KEY, fileSize, script = '', otherScript = '' }) => {
    sqliteState.platform = platform;
    const driver = await createDriverWithData();
    if (fileSize) truncateSync(getPath('briskweek.db'), fileSize);
    await (await driver.openDatabase(KEY, 0)).executeScript(otherScript);
    const connection = await driver.openDatabase(key, 0);
    await connection.executeScript(script);
    await expect(connection[methodName](sql, [])).rejects.toMatchObject({ code });
  });
});

it.each([
  ['Error code 11: malformed database schema (workouts)', 'SQLITE_CORRUPT'],
  ['Error code \v: malformed database schema (workouts)', 'SQLITE_CORRUPT'],
  ['Error code \n: short read', 'SQLITE_IOERR'],
  ['Error code 778: write failed', 'SQLITE_IOERR'],
  ['Access to closed resource', 'SQLITE_ERROR'],
])('converts the message %j to %s', (message, expectedCode) => {
  expect(convertLibraryError(new Error(message)).code).toBe(expectedCode);
});

it('closes the connection and writes nothing when the build has no SQLCipher', async () => {
  sqliteState.hasSqlCipher = false;
  await expect(createSqlCipherDriver().openDatabase(KEY, 0)).rejects.toThrow('cipher_version');
  expect(sqliteState.openConnectionCount).toBe(0);
  expect(readFileSync(getPath('briskweek.db'))).toHaveLength(0);
});

it.each(['', KEY.slice(1), `${KEY}0`, 'g'.repeat(64)])(
  'rejects the malformed key "%s"',
  async (key) => {
    await expect(createSqlCipherDriver().openDatabase(key, 0)).rejects.toThrow(
      /^key must be 64 hexadecimal digits$/,
    );
  },
);

it('deletes the database and its journal, and succeeds when there is none', async () => {
  const driver = await createDriverWithData();
  writeFileSync(getPath('briskweek.db-journal'), 'pages');
  await driver.deleteDatabase(0);
  expect(readdirSync(getPath())).toEqual([]);
  await expect(driver.deleteDatabase(0)).resolves.toBeUndefined();
});

it('keeps the journal when the database cannot be deleted', async () => {
  const driver = await createDriverWithData();
  const connection = await driver.openDatabase(KEY, 0);
  writeFileSync(getPath('briskweek.db-journal'), 'pages');
  await expect(driver.deleteDatabase(0)).rejects.toThrow('open');
  expect(readdirSync(getPath())).toEqual(['briskweek.db', 'briskweek.db-journal']);
  await connection.close();
});
