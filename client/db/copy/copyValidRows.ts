import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getTableName } from 'drizzle-orm/table';

import {
  isConsistentProfile,
  isConsistentTarget,
  isConsistentWorkout,
} from '@/domain/backup/fieldRules';
import type { UserData } from '@/domain/backup/userData';
import type { Profile } from '@/domain/profile/profile';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/profile/settings';
import type { DatabaseDriver, SqlConnection, SqlValue } from '@/services/database/types';

import { parseRow } from './parseRow';
import { insertRows } from './rowBatches';
import { listColumns, readLists } from './userDataTables';
import { migrateSchema } from '../migrateSchema';
import { MIGRATIONS } from '../migrations';
import { profileTable, settingsTable, SINGLETON_ID } from '../schema';

/** Bounds the memory of a restore, at ten times the workouts of ten years. */
const MAX_ROW_COUNT = 100_000;

/** Both arguments come from the app's own schema. `columnList` is SQL, such as "id,start". */
export type RowReader = (tableName: string, columnList: string) => Promise<SqlValue[][]>;

export interface CopiedData {
  userData: UserData;
  invalidRowCount: number;
}

export function createRowReader(connection: SqlConnection): RowReader {
  return async (tableName, columnList) => {
    const [countRow] = await connection.executeQuery(`SELECT count(*) FROM ${tableName}`, []);
    if (Number(countRow?.[0]) > MAX_ROW_COUNT) {
      throw new RangeError(`tableName=${tableName} has more than ${MAX_ROW_COUNT} rows`);
    }
    return connection.executeQuery(`SELECT ${columnList} FROM ${tableName}`, []);
  };
}

async function parseTables(readRows: RowReader): Promise<CopiedData> {
  let invalidRowCount = 0;

  function filterRows<Row>(rows: (Row | null)[], isValid: (row: Row) => boolean): Row[] {
    const validRows = rows.filter((row): row is Row => row !== null && isValid(row));
    invalidRowCount += rows.length - validRows.length;
    return validRows;
  }

  async function parseTable<Row>(table: SQLiteTable): Promise<Row[]> {
    const columns = listColumns(table);
    const uniqueColumns = columns.filter(({ primary, isUnique }) => primary || isUnique);
    const usedKeys = new Set<string>();
    const valueRows = await readRows(getTableName(table), columns.map(({ name }) => name).join());
    const rows = valueRows.map((values) => parseRow(columns, values));
    return filterRows(rows, (row) => {
      const keys = uniqueColumns.flatMap(({ name }) =>
        row[name] === null ? [] : [`${name}=${row[name]}`],
      );
      return keys.every((key) => !usedKeys.has(key) && usedKeys.add(key));
    }) as Row[];
  }

  async function parseSingleton<Row>(table: SQLiteTable): Promise<Row[]> {
    const rows = await parseTable<Row & { id: number }>(table);
    return filterRows(rows, ({ id }) => id === SINGLETON_ID).map(({ id, ...row }) => row as Row);
  }

  const profiles = await parseSingleton<Profile>(profileTable);
  const [settings = DEFAULT_SETTINGS] = await parseSingleton<Settings>(settingsTable);
  const lists = await readLists(parseTable);
  const userData = {
    ...lists,
    settings,
    profile: filterRows(profiles, isConsistentProfile)[0] ?? null,
    workouts: filterRows(lists.workouts, isConsistentWorkout),
    targetChanges: filterRows(lists.targetChanges, isConsistentTarget),
  };
  return { userData, invalidRowCount };
}

/** Fills every table of `target` with the rows of the same table that `readRows` gives. */
async function fillTables(target: SqlConnection, readRows: RowReader): Promise<void> {
  const layouts = await target.executeQuery(
    `SELECT tables.name, group_concat(columns.name)
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' GROUP BY tables.name`,
    [],
  );
  for (const [tableName, columnList] of layouts as [string, string][]) {
    await insertRows(target, tableName, columnList, await readRows(tableName, columnList));
  }
}

/**
 * Returns the valid rows of an untrusted database of `formatVersion`. Older rows are migrated in
 * memory, in tables that the app has created, so the source is never written.
 */
export async function copyValidRows(
  driver: DatabaseDriver,
  formatVersion: number,
  readRows: RowReader,
): Promise<CopiedData> {
  if (formatVersion === MIGRATIONS.length) return parseTables(readRows);
  const connection = await driver.openMemoryDatabase();
  try {
    await migrateSchema(connection, 0, formatVersion);
    await fillTables(connection, readRows);
    await migrateSchema(connection, formatVersion);
    return await parseTables(createRowReader(connection));
  } finally {
    await connection.close();
  }
}
