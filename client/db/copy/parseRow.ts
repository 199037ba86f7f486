import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { isValidNumber, isValidText } from '@/domain/backup/fieldRules';
import type { SqlValue } from '@/services/database/types';

import type { TableRow } from './userDataTables';

function isJsonText(value: SqlValue): boolean {
  try {
    return typeof value === 'string' && JSON.parse(value) !== null;
  } catch {
    return false;
  }
}

function isValidValue(column: SQLiteColumn, value: SqlValue): boolean {
  if (value === null) return !column.notNull;
  switch (column.dataType) {
    case 'boolean':
      return value === 0 || value === 1;
    case 'json':
      return isJsonText(value);
    case 'number':
      if (column.columnType === 'SQLiteInteger' && !Number.isSafeInteger(value)) return false;
      return typeof value === 'number' && isValidNumber(column.name, value);
    default:
      if (typeof value !== 'string') return false;
      return column.enumValues?.includes(value) ?? isValidText(column.name, value);
  }
}

/** Returns null unless each of `values` has the type of its column and obeys its field rule. */
export function parseRow(columns: SQLiteColumn[], values: SqlValue[]): TableRow | null {
  const row: TableRow = {};
  for (const [index, column] of columns.entries()) {
    const value = values[index] ?? null;
    if (!isValidValue(column, value)) return null;
    row[column.name] = value === null ? null : column.mapFromDriverValue(value);
  }
  return row;
}
