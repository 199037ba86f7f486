import type { Orm } from '@/db/database';
import { deleteDraftRow, listDrafts, upsertDraft } from '@/db/draftRepository';
import { findWorkout } from '@/db/workoutRepository';
import {
  createDraftContent,
  getUnusedDraftId,
  listUnsavedWorkouts,
  type WorkoutDraft,
} from '@/domain/workout/workoutDraft';
import type { WorkoutEntry } from '@/domain/workout/workoutSavePlan';
import type { AppContext } from '@/usecases/appContext';

import type { SaveRequest } from './saveWorkout';

/** False once a new workout is stored or an edited one is deleted. */
async function canBeSaved(orm: Orm, { workoutId, originalWorkout }: SaveRequest): Promise<boolean> {
  const workout = await findWorkout(orm, workoutId);
  return originalWorkout ? workout?.hidden === false : workout === null;
}

/** Stores an open editor's entry. A write queued behind the first save leaves no draft. */
export function saveDraft({ services, storage }: AppContext, request: SaveRequest): Promise<void> {
  const draft = {
    id: request.draftId,
    form: createDraftContent(request),
    savedAt: services.clock.getCurrentTime().toISOString(),
    workoutId: request.originalWorkout?.id ?? null,
  };
  return storage.write(
    async (orm) => {
      if (await canBeSaved(orm, request)) await upsertDraft(orm, draft);
    },
    { isSilent: true },
  );
}

/** Stores a closed editor's entry and returns its new draft id. */
export async function saveClosedEntry(context: AppContext, entry: WorkoutEntry): Promise<number> {
  const draftId = getUnusedDraftId(
    await context.storage.read(listDrafts),
    context.services.clock.getCurrentTime(),
  );
  await saveDraft(context, { ...entry, draftId });
  return draftId;
}

/** An editor sets `isSilent`: a keystroke can cause this write, and Home reads again on focus. */
export function discardDraft(
  { storage }: AppContext,
  draftId: number,
  { isSilent = false } = {},
): Promise<void> {
  return storage.write((orm) => deleteDraftRow(orm, draftId), { isSilent });
}

/** Reverts `discardDraft`. */
export function restoreDraft({ storage }: AppContext, draft: WorkoutDraft): Promise<void> {
  return storage.write((orm) => upsertDraft(orm, draft));
}

/** Returns the drafts of new workouts, newest first. */
export async function loadUnsavedWorkouts({ storage }: AppContext): Promise<WorkoutDraft[]> {
  return listUnsavedWorkouts(await storage.read(listDrafts));
}
