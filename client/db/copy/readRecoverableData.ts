import type { UserData } from '@/domain/backup/userData';
import type { SqlConnection, SqlValue } from '@/services/database/types';

import { copyValidRows } from './copyValidRows';
import { BATCH_ROW_COUNT } from './rowBatches';
import { isCorruptionError } from '../corruption';
import { MIGRATIONS } from '../migrations';
import {
  DatabaseOpenError,
  findCurrentGeneration,
  openGeneration,
  type StorageServices,
} from '../openConnection';

/** Ends the search behind a corrupt last page or root page. Row ids are nearly consecutive. */
const MAX_ROW_ID_STEP = 2 ** 20;

/** Resolves null when the statement reaches a corrupt page. */
type TolerantQuery = (sql: string) => Promise<SqlValue[][] | null>;

export interface RecoverableData {
  userData: UserData;
  /** False when a row was unreadable or invalid. A corrupt index omits no row. */
  isComplete: boolean;
}

/** Returns the row id after the unreadable range at `rowId`, by exponential and binary search. */
async function findReadableRowId(
  rowId: number,
  isReadable: (rowId: number) => Promise<boolean>,
): Promise<number | null> {
  let unreadableRowId = rowId;
  let step = 1;
  for (; !(await isReadable(unreadableRowId + step)); step *= 2) {
    if (step >= MAX_ROW_ID_STEP) return null;
    unreadableRowId += step;
  }
  for (step /= 2; step >= 1; step /= 2) {
    if (!(await isReadable(unreadableRowId + step))) unreadableRowId += step;
  }
  return unreadableRowId + 1;
}

/** Reads by row id, which needs no index and can seek past a corrupt page. */
async function scanTable(
  runQuery: TolerantQuery,
  tableName: string,
  columnList: string,
): Promise<{ rows: SqlValue[][]; isComplete: boolean }> {
  const readBatch = (firstRowId: number, rowCount: number): ReturnType<TolerantQuery> =>
    runQuery(
      `SELECT rowid AS rowNumber, ${columnList} FROM ${tableName} NOT INDEXED
       WHERE rowid >= ${firstRowId} ORDER BY rowid LIMIT ${rowCount}`,
    );
  const rows: SqlValue[][] = [];
  let isComplete = true;
  let nextRowId: number | null = 0;
  let rowCount = BATCH_ROW_COUNT;
  while (nextRowId !== null) {
    const batch = await readBatch(nextRowId, rowCount);
    if (batch) {
      rows.push(...batch.map((values) => values.slice(1)));
      nextRowId = batch.length < rowCount ? null : Number(batch.at(-1)?.[0]) + 1;
    } else if (rowCount > 1) {
      // A failed statement returns none of its rows, so smaller batches approach the corrupt page.
      rowCount = Math.ceil(rowCount / 2);
    } else {
      isComplete = false;
      nextRowId = await findReadableRowId(nextRowId, (id) => readBatch(id, 1).then(Boolean));
      rowCount = BATCH_ROW_COUNT;
    }
  }
  return { rows, isComplete };
}

/** Reads the intact rows of the current generation. Any error other than corruption rejects. */
export async function readRecoverableData(services: StorageServices): Promise<RecoverableData> {
  const generation = await findCurrentGeneration(services.databaseDriver);
  let connection: SqlConnection | undefined;
  let areTablesComplete = true;

  const runQuery: TolerantQuery = async (sql) => {
    if (!connection) {
      connection = await openGeneration(services, generation);
      // With `writable_schema`, SQLite accepts a file that is shorter than its header states.
      await connection.executeScript('PRAGMA writable_schema = ON; PRAGMA query_only = ON');
    }
    try {
      return await connection.executeQuery(sql, []);
    } catch (error) {
      if (!(await isCorruptionError(error, connection))) throw error;
      // SQLCipher fails every later statement of this connection.
      await connection.close();
      connection = undefined;
      return null;
    }
  };

  try {
    const formatVersion = Number((await runQuery('PRAGMA user_version'))?.[0]?.[0] ?? 0);
    if (formatVersion > MIGRATIONS.length) throw new DatabaseOpenError('newer-schema');
    const { userData, invalidRowCount } = await copyValidRows(
      services.databaseDriver,
      formatVersion,
      async (tableName, columnList) => {
        const { rows, isComplete } = await scanTable(runQuery, tableName, columnList);
        areTablesComplete &&= isComplete;
        return rows;
      },
    );
    return {
      userData,
      isComplete: formatVersion > 0 && areTablesComplete && invalidRowCount === 0,
    };
  } finally {
    await connection?.close();
  }
}
