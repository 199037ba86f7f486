import { deleteDraftRow, upsertDraft } from '@/db/draftRepository';
import { findWorkout } from '@/db/workoutRepository';
import type { AppContext } from '@/usecases/appContext';

import type { SaveRequest } from './saveWorkout';

/** Writes nothing once `workoutId` is saved, so a write queued behind the save leaves no draft. */
export function saveDraft(
  { services, storage }: AppContext,
  { workoutId, form, draftId }: SaveRequest & { draftId: number },
): Promise<void> {
  const savedAt = services.clock.getCurrentTime().toISOString();
  return storage.write(
    async (orm) => {
      if (await findWorkout(orm, workoutId)) return;
      await upsertDraft(orm, { id: draftId, form, savedAt });
    },
    { isSilent: true },
  );
}

export function discardDraft({ storage }: AppContext, draftId: number): Promise<void> {
  return storage.write((orm) => deleteDraftRow(orm, draftId), { isSilent: true });
}
