import { hasNotice } from '@/db/importNoticeRepository';
import { getSettings } from '@/db/settingsRepository';
import { findLastImportedAt } from '@/db/workoutRepository';
import { MS_PER_DAY } from '@/domain/calendar/dates';
import type { AppContext } from '@/usecases/appContext';
import { updateSettings } from '@/usecases/profile/updateSettings';

export const SILENCE_DAY_COUNT = 14;

/** 'unconfirmed': no record has ever arrived. 'silent': none has for `SILENCE_DAY_COUNT` days. */
export type HealthSilence = { kind: 'unconfirmed' } | { kind: 'silent'; isDismissed: boolean };

/** Returns null unless import is on and the store reports a denied read as an empty result. */
export async function loadHealthSilence({
  services,
  storage,
}: AppContext): Promise<HealthSilence | null> {
  if (services.healthSource.reportsDenial) return null;
  return storage.read(async (orm) => {
    const { healthImport, lastImportAt, silenceHintDismissedAt } = await getSettings(orm);
    if (!healthImport || lastImportAt === null) return null;
    const arrivedAt = await findLastImportedAt(orm);
    if (arrivedAt === null) return (await hasNotice(orm)) ? null : { kind: 'unconfirmed' };
    // Only a successful import shows silence: the app itself may have been closed for weeks.
    const silentMs = Date.parse(lastImportAt) - Date.parse(arrivedAt);
    if (silentMs < SILENCE_DAY_COUNT * MS_PER_DAY) return null;
    return { kind: 'silent', isDismissed: (silenceHintDismissedAt ?? '') > arrivedAt };
  });
}

/** The hint stays dismissed until a workout has arrived and a new silence has passed. */
export function dismissSilenceHint(context: AppContext): Promise<void> {
  const silenceHintDismissedAt = context.services.clock.getCurrentTime().toISOString();
  return updateSettings(context, { silenceHintDismissedAt });
}
