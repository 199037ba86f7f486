import { Database } from '@signalapp/sqlcipher';
import { expect, it } from 'vitest';

import { createExpoSqliteConnection } from '@/services/database/expoSqliteConnection';

import { wrapDatabase } from '../fakes/fakeSqlite';

const QUERY = 'select "value" from numbers where value > ?';

async function openCountingConnection() {
  const database = wrapDatabase(new Database(':memory:'));
  const counts = { prepared: 0, finalized: 0 };
  async function prepareAsync(sql) {
    const statement = await database.prepareAsync(sql);
    counts.prepared++;
    return {
      ...statement,
      finalizeAsync: () => statement.finalizeAsync().then(() => counts.finalized++),
    };
  }
  const connection = createExpoSqliteConnection({ ...database, prepareAsync });
  await connection.executeScript(
    'create table numbers (value); insert into numbers values (1), (2)',
  );
  return { connection, counts };
}

it('prepares a repeated query once, and retains no write', async () => {
  const { connection, counts } = await openCountingConnection();
  expect(await connection.executeQuery(QUERY, [1])).toEqual([[2]]);
  await connection.executeQuery('insert into numbers values (?)', [3]);
  expect(await connection.executeQuery(QUERY, [2])).toEqual([[3]]);
  expect(counts).toEqual({ prepared: 2, finalized: 1 });
});

it('gives concurrent queries their own statements, and finalizes each once', async () => {
  const { connection, counts } = await openCountingConnection();
  await connection.executeQuery(QUERY, [0]);
  const results = await Promise.all([0, 1].map((bound) => connection.executeQuery(QUERY, [bound])));
  expect(results).toEqual([[[1], [2]], [[2]]]);
  expect(counts).toEqual({ prepared: 2, finalized: 1 });

  await Promise.all(
    Array.from({ length: 50 }, (_, limit) =>
      connection.executeQuery(`${QUERY} limit ${limit}`, [0]),
    ),
  );
  expect(counts).toEqual({ prepared: 52, finalized: 20 });
  await connection.close();
  expect(counts).toEqual({ prepared: 52, finalized: 52 });
});
