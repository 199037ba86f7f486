import { findProfile } from '@/db/profileRepository';
import { listTargetChanges, upsertTargetChange } from '@/db/weeklyTargetRepository';
import { getDeviceDate } from '@/domain/calendar/dates';
import { getWeekStartDate } from '@/domain/calendar/weeks';
import { requireValue } from '@/domain/requireValue';
import { createTargetChanges } from '@/domain/week/weeklyTarget';
import type { AppContext } from '@/usecases/appContext';

/** Applies from the current week on. Null removes the target. */
export function setWeeklyTarget(
  { storage, services }: AppContext,
  metHours: number | null,
): Promise<void> {
  return storage.write(async (orm) => {
    const now = services.clock.getCurrentTime();
    const { weekStart } = requireValue(await findProfile(orm), 'profile');
    const changes = createTargetChanges(
      await listTargetChanges(orm),
      getWeekStartDate(getDeviceDate(now), weekStart),
      { metHours, userEditedAt: now.toISOString() },
    );
    for (const change of changes) await upsertTargetChange(orm, change);
  });
}
