import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getTableName } from 'drizzle-orm/table';
import { getTableColumns } from 'drizzle-orm/utils';

import type { SqlValue } from '@/services/database/types';

import type { Orm } from './database';

/**
 * Returns whole rows of `table`, as `orm.select()` does. It runs the queries of launch and of
 * every commit, for which Drizzle's builder takes longer than SQLite. `clause` must be a constant.
 */
export async function selectRows<Table extends SQLiteTable>(
  { connection }: Orm,
  table: Table,
  clause = '',
  parameters: SqlValue[] = [],
): Promise<Table['$inferSelect'][]> {
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([, { name }]) => `"${name}"`).join(', ');
  const rows = await connection.executeQuery(
    `select ${columnNames} from "${getTableName(table)}" ${clause}`,
    parameters,
  );
  return rows.map((row) =>
    Object.fromEntries(
      columns.map(([key, column], index) => [
        key,
        row[index] === null ? null : column.mapFromDriverValue(row[index]),
      ]),
    ),
  );
}
