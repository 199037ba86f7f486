import { sql } from 'drizzle-orm/sql';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Primary key of the only row in `profile` and `settings`. */
export const SINGLETON_ID = 1;

export const profileTable = sqliteTable('profile', {
  id: integer().primaryKey(),
  weightKg: real().notNull(),
  weightUnit: text({ enum: ['kg', 'lb'] }).notNull(),
  weightEnteredAt: text().notNull(),
  birthYear: integer().notNull(),
  restingHr: integer().notNull(),
  restingHrSource: text({ enum: ['entered', 'default'] }).notNull(),
  maxHr: integer().notNull(),
  maxHrSource: text({ enum: ['entered', 'age'] }).notNull(),
  weekStart: integer().notNull(),
  disclaimerAcceptedAt: text().notNull(),
  onboarded: integer({ mode: 'boolean' }).notNull(),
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
  },
  (table) => [
    index('workouts_localDate').on(table.localDate),
    index('workouts_source_createdAt').on(table.source, table.createdAt),
    index('workouts_startInstant').on(sql`unixepoch(${table.start})`),
  ],
);

/** Unsaved new workouts, one row for each editor that was interrupted. */
export const workoutDraftTable = sqliteTable('workout_draft', {
  id: integer().primaryKey(),
  form: text({ mode: 'json' }).notNull(),
  savedAt: text().notNull(),
});

/** Health records that exceed the duration limit and are not counted. */
export const importNoticeTable = sqliteTable('import_notices', {
  externalId: text().primaryKey(),
  sourceId: text(),
  activityType: text().notNull(),
  start: text().notNull(),
  durationMin: real().notNull(),
  dismissed: integer({ mode: 'boolean' }).notNull(),
});

/** Ids of health records that their source has rewritten under a new id. */
export const supersededRecordTable = sqliteTable('superseded_records', {
  externalId: text().primaryKey(),
});
