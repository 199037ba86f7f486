import { inArray } from 'drizzle-orm/sql';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getTableName } from 'drizzle-orm/table';
import { getTableColumns } from 'drizzle-orm/utils';

import type { UserData, UserDataLists } from '@/domain/backup/userData';
import { requireValue } from '@/domain/requireValue';
import type { SqlValue } from '@/services/database/types';

import { insertRows, splitIntoBatches } from './rowBatches';
import type { Orm } from '../database';
import { findProfile, upsertProfile } from '../profileRepository';
import * as schema from '../schema';
import { getSettings, upsertSettings } from '../settingsRepository';

export type TableRow = Record<string, unknown>;

const TABLES_BY_LIST_NAME: Record<keyof UserDataLists, SQLiteTable> = {
  workouts: schema.workoutTable,
  deletedWorkouts: schema.deletedWorkoutTable,
  drafts: schema.workoutDraftTable,
  importNotices: schema.importNoticeTable,
  supersededRecords: schema.supersededRecordTable,
  importGaps: schema.importGapTable,
  targetChanges: schema.weeklyTargetTable,
  weekBreaks: schema.weekBreakTable,
};
const LIST_NAMES = Object.keys(TABLES_BY_LIST_NAME) as (keyof UserDataLists)[];

export function listColumns(table: SQLiteTable): SQLiteColumn[] {
  return Object.values(getTableColumns(table));
}

export async function readLists(
  readRows: (table: SQLiteTable) => Promise<object[]>,
): Promise<UserDataLists> {
  const entries = [];
  for (const name of LIST_NAMES) entries.push([name, await readRows(TABLES_BY_LIST_NAME[name])]);
  return Object.fromEntries(entries);
}

async function readUserData(orm: Orm): Promise<UserData> {
  return {
    profile: await findProfile(orm),
    settings: await getSettings(orm),
    ...(await readLists(async (table) => orm.select().from(table))),
  };
}

function encodeValue(column: SQLiteColumn, row: TableRow): SqlValue {
  const value = row[column.name] ?? null;
  return value === null ? null : (column.mapToDriverValue(value) as SqlValue);
}

/** Deletes every changed row before it inserts any, so that no unique value exists twice. */
async function writeRowChanges(
  orm: Orm,
  table: SQLiteTable,
  storedRows: readonly object[],
  nextRows: readonly object[],
): Promise<void> {
  const columns = listColumns(table);
  const keyColumn = requireValue(
    columns.find(({ primary }) => primary),
    'keyColumn',
  );
  const obsoleteRows = new Map((storedRows as TableRow[]).map((row) => [row[keyColumn.name], row]));
  const newRows: TableRow[] = [];
  for (const row of nextRows as TableRow[]) {
    const storedRow = obsoleteRows.get(row[keyColumn.name]);
    const isUnchanged = storedRow && columns.every(({ name }) => row[name] === storedRow[name]);
    if (isUnchanged) obsoleteRows.delete(row[keyColumn.name]);
    else newRows.push(row);
  }
  for (const keys of splitIntoBatches([...obsoleteRows.keys()])) {
    await orm.delete(table).where(inArray(keyColumn, keys));
  }
  const valueRows = newRows.map((row) => columns.map((column) => encodeValue(column, row)));
  await insertRows(
    orm.connection,
    getTableName(table),
    columns.map(({ name }) => name).join(),
    valueRows,
  );
}

/** Makes the database hold the result of `getNextData`. Run it in a transaction. */
export async function updateUserData(
  orm: Orm,
  getNextData: (storedData: UserData) => UserData,
): Promise<{ storedData: UserData; nextData: UserData }> {
  const storedData = await readUserData(orm);
  const nextData = getNextData(storedData);
  if (nextData.profile) await upsertProfile(orm, nextData.profile);
  await upsertSettings(orm, nextData.settings);
  for (const name of LIST_NAMES) {
    await writeRowChanges(orm, TABLES_BY_LIST_NAME[name], storedData[name], nextData[name]);
  }
  return { storedData, nextData };
}
