import { eq } from 'drizzle-orm/sql';

import type { Orm } from './database';
import { deletedWorkoutTable } from './schema';

export async function upsertDeletedWorkout(orm: Orm, id: string, deletedAt: string): Promise<void> {
  await orm
    .insert(deletedWorkoutTable)
    .values({ id, deletedAt })
    .onConflictDoUpdate({ target: deletedWorkoutTable.id, set: { deletedAt } });
}

export async function removeDeletedWorkout(orm: Orm, id: string): Promise<void> {
  await orm.delete(deletedWorkoutTable).where(eq(deletedWorkoutTable.id, id));
}
