import type { Orm } from '@/db/database';
import { findProfile } from '@/db/profileRepository';
import { getSettings } from '@/db/settingsRepository';
import { findWorkout, listWorkoutsAroundWeeks } from '@/db/workoutRepository';
import { getDeviceDate } from '@/domain/calendar/dates';
import { getWeekStartDate } from '@/domain/calendar/weeks';
import {
  formatSummaryNotification,
  formatWorkoutNotification,
  shouldSummarizeImport,
} from '@/domain/import/importNotifications';
import { summarizeWeek, type WeekSummary } from '@/domain/week/weekSummary';
import type { LocalNotification } from '@/services/notifier/types';
import { settlePlatformCall } from '@/usecases/platformCall';

import type { ImportContext } from './commitImport';

interface CommittedImport {
  newWorkoutIds: readonly string[];
  isBackfill: boolean;
}

async function readWeekSummary(orm: Orm, date: string, weekStart: number): Promise<WeekSummary> {
  const weekStartDate = getWeekStartDate(date, weekStart);
  return summarizeWeek(weekStartDate, await listWorkoutsAroundWeeks(orm, weekStartDate, 1));
}

async function readNotifications(
  orm: Orm,
  { newWorkoutIds, isBackfill }: CommittedImport,
  today: string,
): Promise<LocalNotification[]> {
  const profile = await findProfile(orm);
  if (!profile || !(await getSettings(orm)).notify) return [];
  if (shouldSummarizeImport(newWorkoutIds.length, isBackfill)) {
    const week = await readWeekSummary(orm, today, profile.weekStart);
    return [{ ...formatSummaryNotification(newWorkoutIds.length, week, today), workoutId: null }];
  }
  const notifications: LocalNotification[] = [];
  for (const workoutId of newWorkoutIds) {
    const workout = await findWorkout(orm, workoutId);
    if (!workout) continue;
    const week = await readWeekSummary(orm, workout.localDate, profile.weekStart);
    notifications.push({ ...formatWorkoutNotification(workout, week, today), workoutId });
  }
  return notifications;
}

async function sendNotification(
  { services: { notifier }, isCancelled }: ImportContext,
  notification: LocalNotification,
): Promise<void> {
  if ((await notifier.getAccess()) !== 'granted' || isCancelled()) return;
  await notifier.sendNotification(notification);
  // "Delete all data" cannot dismiss a notification that the platform has not yet displayed.
  if (isCancelled()) await notifier.dismissAll();
}

/** Never rejects. A notification that fails is not repeated, so none is displayed twice. */
export async function sendImportNotifications(
  context: ImportContext,
  committedImport: CommittedImport,
): Promise<void> {
  if (committedImport.newWorkoutIds.length === 0) return;
  const today = getDeviceDate(context.services.clock.getCurrentTime());
  const notifications = await context.database
    .read((orm) => readNotifications(orm, committedImport, today))
    .catch(() => []);
  for (const notification of notifications) {
    await settlePlatformCall(sendNotification(context, notification));
  }
}
