import { getDeviceDate } from '@/domain/calendar/dates';
import type { ImportNotice } from '@/domain/import/importEntry';
import type { ImportGap } from '@/domain/import/importGap';
import type { Profile } from '@/domain/profile/profile';
import type { Settings } from '@/domain/profile/settings';
import type { TargetChange } from '@/domain/week/weeklyTarget';
import type { Workout } from '@/domain/workout/workout';

import { createRecordFinder, mergeRecords } from './mergeRecords';
import type { Backup, UserData } from './userData';

/** Null is earlier than every timestamp. */
function isLater(timestamp: string | null, otherTimestamp: string | null): boolean {
  return timestamp !== null && !(Date.parse(timestamp) <= Date.parse(otherTimestamp ?? ''));
}

/** Adds the backup rows whose `key` is new, and those for which `shouldReplace` is true. */
function mergeByKey<Row>(
  storedRows: readonly Row[],
  backupRows: readonly Row[],
  key: keyof Row,
  shouldReplace: (storedRow: Row, backupRow: Row) => boolean = () => false,
): Row[] {
  const rowsByKey = new Map(storedRows.map((row) => [row[key], row]));
  for (const row of backupRows) {
    const storedRow = rowsByKey.get(row[key]);
    if (!storedRow || shouldReplace(storedRow, row)) rowsByKey.set(row[key], row);
  }
  return [...rowsByKey.values()];
}

function isBackupEditLater(
  storedRow: Pick<Workout, 'userEditedAt'>,
  backupRow: Pick<Workout, 'userEditedAt'>,
): boolean {
  return isLater(backupRow.userEditedAt, storedRow.userEditedAt);
}

/** With no edit the backup has priority: a new phone has imported its row with today's weight. */
function shouldReplaceWorkout(stored: Workout, backup: Workout): boolean {
  // A deletion outranks a later edit, because a weight correction marks every row as edited.
  if (stored.hidden || backup.hidden) return !stored.hidden;
  if (stored.userEditedAt ?? backup.userEditedAt) return isBackupEditLater(stored, backup);
  const isRewritten = backup.isDeletedAtSource && stored.externalId !== backup.externalId;
  return !stored.isDeletedAtSource && !isRewritten;
}

function mergeWorkouts(stored: UserData, backup: UserData): Workout[] {
  const storedDeletedIds = new Set(stored.deletedWorkouts.map(({ id }) => id));
  const deletionTimes = new Map(backup.deletedWorkouts.map(({ id, deletedAt }) => [id, deletedAt]));
  const supersededIds = new Set<string | null>(
    backup.supersededRecords.map((row) => row.externalId),
  );
  return mergeRecords(
    stored.workouts.filter(({ id, userEditedAt }) => {
      const deletedAt = deletionTimes.get(id);
      return !deletedAt || isLater(userEditedAt, deletedAt);
    }),
    backup.workouts.filter(({ id }) => !storedDeletedIds.has(id)),
    (storedRow, backupRow) => ({
      ...(shouldReplaceWorkout(storedRow, backupRow) ? backupRow : storedRow),
      id: storedRow.id,
      // This phone's health store contains the stored id, unless the source has since rewritten it.
      externalId: (supersededIds.has(storedRow.externalId) ? backupRow : storedRow).externalId,
    }),
  );
}

function mergeNotices(stored: UserData, backup: UserData): ImportNotice[] {
  const findStoredWorkout = createRecordFinder(stored.workouts);
  return mergeRecords(
    stored.importNotices,
    backup.importNotices.filter((notice) => !findStoredWorkout(notice)),
    (storedRow, { dismissed }) => ({ ...storedRow, dismissed: storedRow.dismissed || dismissed }),
  );
}

/** An open gap ends with the backup. A gap in which this phone has other imports was covered. */
function mergeGaps(stored: UserData, backup: Backup): ImportGap[] {
  const backupDate = getDeviceDate(new Date(backup.createdAt));
  const findBackupWorkout = createRecordFinder(backup.workouts);
  const newImportDates = stored.workouts
    .filter((workout) => workout.source === 'health' && !findBackupWorkout(workout))
    .map(({ localDate }) => localDate);
  const gaps = backup.importGaps
    .map(({ startDate, endDate }) => ({ startDate, endDate: endDate ?? backupDate }))
    .filter((gap) => !newImportDates.some((date) => date >= gap.startDate && date <= gap.endDate));
  return mergeByKey<ImportGap>(stored.importGaps, gaps, 'startDate');
}

/** With another `weekStart`, the earlier edit of a week can have the later `midweekDate`. */
function mergeTargets(stored: UserData, backup: UserData): TargetChange[] {
  let latestEdit: TargetChange | undefined;
  return mergeByKey(stored.targetChanges, backup.targetChanges, 'midweekDate', isBackupEditLater)
    .sort((left, right) => Date.parse(left.midweekDate) - Date.parse(right.midweekDate))
    .map((change) => {
      if (!latestEdit || !isLater(latestEdit.userEditedAt, change.userEditedAt))
        latestEdit = change;
      return { ...latestEdit, midweekDate: change.midweekDate };
    });
}

function mergeProfile(stored: Profile | null, backup: Profile | null): Profile | null {
  if (!stored || !backup) return stored ?? backup;
  const { trackingStartDate } =
    backup.trackingStartDate < stored.trackingStartDate ? backup : stored;
  return { ...stored, trackingStartDate, onboarded: stored.onboarded || backup.onboarded };
}

/** Every other setting is a permission or the import state of one phone. */
function mergeSettings({ profile, settings }: UserData, backup: Backup): Settings {
  const { protocolOn, protocolSessionTarget, protocolZoneMinTarget } = backup.settings;
  return {
    ...settings,
    ...(!profile?.onboarded && { protocolOn, protocolSessionTarget, protocolZoneMinTarget }),
    ...(isLater(backup.createdAt, settings.lastBackupAt) && { lastBackupAt: backup.createdAt }),
    startingLevelMetH: settings.startingLevelMetH ?? backup.settings.startingLevelMetH,
  };
}

/** Returns `stored` with the data of `backup`. Merging the result with `backup` changes nothing. */
export function mergeBackup(stored: UserData, backup: Backup): UserData {
  const workouts = mergeWorkouts(stored, backup);
  const usedIds = new Set(workouts.flatMap(({ id, externalId }) => [id, externalId]));
  const deletedWorkouts = backup.deletedWorkouts.filter(({ id }) => !usedIds.has(id));
  const supersededRecords = backup.supersededRecords.filter((row) => !usedIds.has(row.externalId));
  return {
    profile: mergeProfile(stored.profile, backup.profile),
    settings: mergeSettings(stored, backup),
    workouts,
    deletedWorkouts: mergeByKey(stored.deletedWorkouts, deletedWorkouts, 'id'),
    drafts: stored.drafts,
    importNotices: mergeNotices(stored, backup),
    supersededRecords: mergeByKey(stored.supersededRecords, supersededRecords, 'externalId'),
    importGaps: mergeGaps(stored, backup),
    targetChanges: mergeTargets(stored, backup),
    weekBreaks: mergeByKey(stored.weekBreaks, backup.weekBreaks, 'midweekDate', isBackupEditLater),
  };
}
