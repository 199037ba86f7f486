import { findFirstManualEntryTime } from '@/db/workoutRepository';
import { hasReminderIntervalElapsed } from '@/domain/backup/backupReminder';
import type { Settings } from '@/domain/profile/settings';
import type { AppContext } from '@/usecases/appContext';

/** Due 12 weeks after the first manual workout that no backup holds, and after each dismissal. */
export async function isBackupReminderDue(
  { storage }: AppContext,
  settings: Pick<Settings, 'lastBackupAt' | 'backupReminderDismissedAt'>,
  today: string,
): Promise<boolean> {
  const { lastBackupAt, backupReminderDismissedAt } = settings;
  const isRecent = (time: string | null): boolean =>
    time !== null && !hasReminderIntervalElapsed(time, today);
  if (isRecent(lastBackupAt) || isRecent(backupReminderDismissedAt)) return false;
  const entryTime = await storage.read((orm) => findFirstManualEntryTime(orm, lastBackupAt ?? ''));
  return entryTime !== null && !isRecent(entryTime);
}
