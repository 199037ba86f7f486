import { sql } from 'drizzle-orm/sql';
import { integer } from 'drizzle-orm/sqlite-core/columns/integer';
import { real } from 'drizzle-orm/sqlite-core/columns/real';
import { text } from 'drizzle-orm/sqlite-core/columns/text';
import { index } from 'drizzle-orm/sqlite-core/indexes';
import { sqliteTable } from 'drizzle-orm/sqlite-core/table';

/** Primary key of the only row in `profile` and `settings`. */
export const SINGLETON_ID = 1;

export const profileTable = sqliteTable('profile', {
  id: integer().primaryKey(),
  weightKg: real().notNull(),
  weightUnit: text({ enum: ['kg', 'lb', 'st'] }).notNull(),
  weightEnteredAt: text().notNull(),
  birthYear: integer().notNull(),
  restingHr: integer().notNull(),
  restingHrSource: text({ enum: ['entered', 'default'] }).notNull(),
  maxHr: integer().notNull(),
  maxHrSource: text({ enum: ['entered', 'age'] }).notNull(),
  weekStart: integer().notNull(),
  disclaimerAcceptedAt: text().notNull(),
  onboarded: integer({ mode: 'boolean' }).notNull(),
  trackingStartDate: text().notNull().default(''),
});

export const settingsTable = sqliteTable('settings', {
  id: integer().primaryKey(),
  healthImport: integer({ mode: 'boolean' }).notNull(),
  notify: integer({ mode: 'boolean' }).notNull(),
  protocolOn: integer({ mode: 'boolean' }).notNull(),
  protocolSessionTarget: integer().notNull(),
  protocolZoneMinTarget: integer().notNull(),
  lastImportAnchor: text(),
  lastImportAt: text(),
  hrCorrectionPending: integer({ mode: 'boolean' }).notNull(),
  isNotifyChosen: integer({ mode: 'boolean' }).notNull().default(false),
  isBackfillSummarized: integer({ mode: 'boolean' }).notNull().default(false),
  lastReconciliationAt: text(),
  importFailingSince: text(),
  silenceHintDismissedAt: text(),
  startingLevelMetH: real(),
  lastBackupAt: text(),
  backupReminderDismissedAt: text(),
});

export const workoutTable = sqliteTable(
  'workouts',
  {
    id: text().primaryKey(),
    source: text({ enum: ['manual', 'health'] }).notNull(),
    externalId: text().unique(),
    sourceId: text(),
    sourceName: text(),
    activityType: text().notNull(),
    start: text().notNull(),
    localDate: text().notNull(),
    durationMin: real().notNull(),
    hasActiveDuration: integer({ mode: 'boolean' }).notNull(),
    energyKcal: real(),
    activeEnergyKcal: real(),
    avgHr: integer(),
    peakHr: integer(),
    hrSampleCount: integer().notNull(),
    weightKg: real().notNull(),
    metOverride: real(),
    met: real().notNull(),
    metMethod: text({ enum: ['table', 'energy', 'override'] }).notNull(),
    metHours: real().notNull(),
    z4Min: real().notNull(),
    z5Min: real().notNull(),
    highIntensity: integer({ mode: 'boolean' }).notNull(),
    hidden: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    userEditedAt: text(),
    weightEnteredAt: text(),
    sourceActivityType: text(),
    isVigorous: integer({ mode: 'boolean' }).notNull().default(false),
    hasFutureEnd: integer({ mode: 'boolean' }).notNull().default(false),
    isDeletedAtSource: integer({ mode: 'boolean' }).notNull().default(false),
    energyChoice: text({ enum: ['use', 'ignore'] }),
    countChoice: text({ enum: ['prefer', 'include', 'exclude'] }),
    isEnergyIgnored: integer({ mode: 'boolean' }).notNull().default(false),
    recordFault: text({ enum: ['deleted-at-source', 'long-recording', 'future-end'] }),
  },
  (table) => [
    index('workouts_localDate').on(table.localDate),
    index('workouts_source_createdAt').on(table.source, table.createdAt),
    index('workouts_startInstant').on(sql`unixepoch(${table.start})`),
  ],
);

/** Unsaved workouts and edits, one row for each editor that was interrupted. */
export const workoutDraftTable = sqliteTable('workout_draft', {
  id: integer().primaryKey(),
  form: text({ mode: 'json' }).notNull(),
  savedAt: text().notNull(),
  /** The edited workout. Null for a new workout. */
  workoutId: text(),
});

/** Health records whose duration is outside the limits of a workout. */
export const importNoticeTable = sqliteTable('import_notices', {
  externalId: text().primaryKey(),
  sourceId: text(),
  activityType: text().notNull(),
  start: text().notNull(),
  durationMin: real().notNull(),
  dismissed: integer({ mode: 'boolean' }).notNull(),
  /** End minus start. Null in rows of format version 1. */
  elapsedMinutes: real(),
});

/** Ids of health records that their source has rewritten under a new id. */
export const supersededRecordTable = sqliteTable('superseded_records', {
  externalId: text().primaryKey(),
});

/** Ids of deleted manual workouts, which a restored backup must not add again. */
export const deletedWorkoutTable = sqliteTable('deleted_workouts', {
  id: text().primaryKey(),
  deletedAt: text().notNull(),
});

export const importGapTable = sqliteTable('import_gaps', {
  startDate: text().primaryKey(),
  endDate: text(),
});

export const weeklyTargetTable = sqliteTable('weekly_targets', {
  midweekDate: text().primaryKey(),
  metHours: real(),
  userEditedAt: text().notNull(),
});

export const weekBreakTable = sqliteTable('week_breaks', {
  midweekDate: text().primaryKey(),
  reason: text({ enum: ['unwell', 'hospital', 'away'] }),
  userEditedAt: text().notNull(),
});
