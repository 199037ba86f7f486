import type { Orm } from '@/db/database';
import { findProfile } from '@/db/profileRepository';
import { getSettings, upsertSettings } from '@/db/settingsRepository';
import { listTargetChanges } from '@/db/weeklyTargetRepository';
import { findWorkout, listSummaryWorkouts } from '@/db/workoutRepository';
import { getDeviceDate } from '@/domain/calendar/dates';
import { getWeekStartDate } from '@/domain/calendar/weeks';
import {
  formatSummaryNotification,
  formatWorkoutNotification,
  selectWorkoutsToNotify,
  shouldSummarizeImport,
  type NotifiedWeek,
} from '@/domain/import/importNotifications';
import { requireValue } from '@/domain/requireValue';
import { getWeekTarget } from '@/domain/week/weeklyTarget';
import { filterByWeek, summarizeWeek, type SummaryWorkout } from '@/domain/week/weekSummary';
import type { LocalNotification } from '@/services/notifier/types';
import { settlePlatformCall } from '@/usecases/platformCall';

import type { ImportContext } from './importContext';

async function readWeek(orm: Orm, date: string, weekStart: number): Promise<NotifiedWeek> {
  const weekStartDate = getWeekStartDate(date, weekStart);
  const { totalMetH } = summarizeWeek(
    weekStartDate,
    await listSummaryWorkouts(orm, weekStartDate, 1),
  );
  const targetMetH = getWeekTarget(await listTargetChanges(orm), weekStartDate);
  return { weekStartDate, totalMetH, targetMetH };
}

/** Oldest first. Reads one week at a time, which bounds the work of each event-loop task. */
async function listWorkoutsToNotify(
  orm: Orm,
  { outcome: { newWorkouts } }: ImportContext,
  weekStart: number,
): Promise<SummaryWorkout[]> {
  const newIds = new Set(newWorkouts.map(({ id }) => id));
  const weekStartDates = new Set(
    newWorkouts.map(({ localDate }) => getWeekStartDate(localDate, weekStart)),
  );
  const workouts: SummaryWorkout[] = [];
  for (const weekStartDate of weekStartDates) {
    const candidates = await listSummaryWorkouts(orm, weekStartDate, 1);
    workouts.push(...filterByWeek(selectWorkoutsToNotify(candidates, newIds), weekStartDate));
  }
  return workouts.sort((left, right) => Date.parse(left.start) - Date.parse(right.start));
}

async function readNotifications(orm: Orm, context: ImportContext): Promise<LocalNotification[]> {
  const { isBackfill } = context.outcome;
  const profile = await findProfile(orm);
  if (!profile || !(await getSettings(orm)).notify) return [];
  const today = getDeviceDate(context.services.clock.getCurrentTime());
  const workouts = await listWorkoutsToNotify(orm, context, profile.weekStart);
  if (shouldSummarizeImport(workouts.length, isBackfill)) {
    const week = await readWeek(orm, today, profile.weekStart);
    return [{ ...formatSummaryNotification(workouts, week, today), workoutId: null }];
  }
  const notifications: LocalNotification[] = [];
  for (const { id, localDate } of workouts) {
    const workout = requireValue(await findWorkout(orm, id), `workout ${id}`);
    const week = await readWeek(orm, localDate, profile.weekStart);
    notifications.push({ ...formatWorkoutNotification(workout, week, today), workoutId: id });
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
  isImportComplete: boolean,
  onError: (error: unknown) => void,
): Promise<void> {
  const { database, initialSettings, outcome } = context;
  const isSummarized = outcome.isBackfill && initialSettings.isBackfillSummarized;
  if (outcome.newWorkouts.length === 0 || isSummarized || context.isCancelled()) return;
  try {
    const notifications = await database.read((orm) => readNotifications(orm, context));
    for (const notification of notifications) {
      const call = sendNotification(context, notification);
      await settlePlatformCall(call, 'sendNotification', context.services.diagnostics);
    }
    const hasSummary = notifications.some(({ workoutId }) => workoutId === null);
    if (hasSummary && outcome.isBackfill && !isImportComplete) {
      await database.write((orm) => upsertSettings(orm, { isBackfillSummarized: true }));
    }
  } catch (error) {
    onError(error);
  }
}
