import { desc, eq } from 'drizzle-orm/sql';

import type { WorkoutDraft } from '@/domain/workout/workoutDraft';

import type { Orm } from './database';
import { workoutDraftTable } from './schema';

/** Returns the drafts, newest first, with their JSON unchecked. */
export async function listDrafts(orm: Orm): Promise<WorkoutDraft<unknown>[]> {
  return orm
    .select()
    .from(workoutDraftTable)
    .orderBy(desc(workoutDraftTable.savedAt), desc(workoutDraftTable.id));
}

export async function upsertDraft(orm: Orm, draft: WorkoutDraft<unknown>): Promise<void> {
  await orm
    .insert(workoutDraftTable)
    .values(draft)
    .onConflictDoUpdate({ target: workoutDraftTable.id, set: draft });
}

export async function deleteDraftRow(orm: Orm, id: number): Promise<void> {
  await orm.delete(workoutDraftTable).where(eq(workoutDraftTable.id, id));
}

export async function deleteEditDrafts(orm: Orm, workoutId: string): Promise<void> {
  await orm.delete(workoutDraftTable).where(eq(workoutDraftTable.workoutId, workoutId));
}
