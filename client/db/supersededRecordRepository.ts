import { inArray } from 'drizzle-orm/sql';

import type { Orm } from './database';
import { supersededRecordTable } from './schema';

/** Returns those of `externalIds` that are superseded. */
export async function filterSupersededIds(orm: Orm, externalIds: string[]): Promise<string[]> {
  const rows = await orm
    .select()
    .from(supersededRecordTable)
    .where(inArray(supersededRecordTable.externalId, externalIds));
  return rows.map(({ externalId }) => externalId);
}

export async function insertSupersededId(orm: Orm, externalId: string): Promise<void> {
  await orm.insert(supersededRecordTable).values({ externalId }).onConflictDoNothing();
}
