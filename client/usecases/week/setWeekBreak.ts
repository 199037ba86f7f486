import { listWeekBreaks, upsertWeekBreak } from '@/db/weekBreakRepository';
import { createBreakChanges, type BreakReason } from '@/domain/week/weekBreak';
import type { AppContext } from '@/usecases/appContext';

/** Null removes the week's break. */
export function setWeekBreak(
  { storage, services }: AppContext,
  weekStartDate: string,
  reason: BreakReason | null,
): Promise<void> {
  return storage.write(async (orm) => {
    const changes = createBreakChanges(await listWeekBreaks(orm), weekStartDate, {
      reason,
      userEditedAt: services.clock.getCurrentTime().toISOString(),
    });
    for (const change of changes) await upsertWeekBreak(orm, change);
  });
}
