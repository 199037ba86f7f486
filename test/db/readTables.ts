import { sql } from 'drizzle-orm/sql';
import { getTableName } from 'drizzle-orm/table';

import * as schema from '@/db/schema';

const { SINGLETON_ID, ...tables } = schema;

/** Returns the rows of every table by table name, in insertion order. */
export function readTables({ storage }) {
  return storage.read(async (orm) => {
    const rowsByTable = {};
    for (const table of Object.values(tables)) {
      rowsByTable[getTableName(table)] = await orm
        .select()
        .from(table)
        .orderBy(sql`rowid`);
    }
    return rowsByTable;
  });
}
