import {
  and,
  between,
  count,
  desc,
  eq,
  gt,
  gte,
  isNotNull,
  isNull,
  lt,
  max,
  min,
  sql,
  type SQL,
} from 'drizzle-orm/sql';

import { addCalendarDays, getLocalDate } from '@/domain/calendar/dates';
import { addCalendarWeeks, getWeekEndDate } from '@/domain/calendar/weeks';
import type { RecordHeader } from '@/domain/import/healthRecord';
import type { WeightEntry, WeightUsage } from '@/domain/profile/weightEntry';
import type { WorkoutDate } from '@/domain/week/tracking';
import type { SummaryWorkout, TotalWorkout } from '@/domain/week/weekSummary';
import { scoreWorkout, type Workout } from '@/domain/workout/workout';
import type { RecentWorkout } from '@/domain/workout/workoutSuggestions';

import type { Orm } from './database';
import { createRecordFilter } from './recordFilter';
import { workoutTable } from './schema';
import { selectRows } from './selectRows';

/**
 * Returns the first and last date of the `weekCount` weeks that end with `lastWeekStartDate`, widened
 * by two days: an overlap can cross a week boundary, also between different UTC offsets.
 */
function getWeeksRange(lastWeekStartDate: string, weekCount: number): [string, string] {
  return [
    addCalendarDays(addCalendarWeeks(lastWeekStartDate, 1 - weekCount), -2),
    addCalendarDays(getWeekEndDate(lastWeekStartDate), 2),
  ];
}

function createWeeksFilter(lastWeekStartDate: string, weekCount: number): SQL | undefined {
  const range = getWeeksRange(lastWeekStartDate, weekCount);
  return and(between(workoutTable.localDate, ...range), eq(workoutTable.hidden, false));
}

export function listWorkoutsAroundWeeks(
  orm: Orm,
  lastWeekStartDate: string,
  weekCount: number,
): Promise<Workout[]> {
  const range = getWeeksRange(lastWeekStartDate, weekCount);
  return selectRows(orm, workoutTable, 'where "localDate" between ? and ? and "hidden" = 0', range);
}

/** Returns the visible workouts from `firstDate` on that have a `recordFault`. */
export async function listFaultyWorkouts(orm: Orm, firstDate: string): Promise<Workout[]> {
  const { localDate, hidden, recordFault } = workoutTable;
  return orm
    .select()
    .from(workoutTable)
    .where(and(gte(localDate, firstDate), eq(hidden, false), isNotNull(recordFault)));
}

/** Also finds a hidden workout. */
export async function findWorkout(orm: Orm, id: string): Promise<Workout | null> {
  const [workout] = await orm.select().from(workoutTable).where(eq(workoutTable.id, id));
  return workout ?? null;
}

/** Runs one statement, so `workouts` is limited to about 1,000 by SQLite's parameter limit. */
export async function insertWorkouts(orm: Orm, workouts: Workout[]): Promise<void> {
  if (workouts.length > 0) await orm.insert(workoutTable).values(workouts);
}

export async function upsertWorkout(orm: Orm, workout: Workout): Promise<void> {
  await orm
    .insert(workoutTable)
    .values(workout)
    .onConflictDoUpdate({ target: workoutTable.id, set: workout });
}

export async function deleteWorkoutRow(orm: Orm, id: string): Promise<void> {
  await orm.delete(workoutTable).where(eq(workoutTable.id, id));
}

export async function listSummaryWorkouts(
  orm: Orm,
  lastWeekStartDate: string,
  weekCount: number,
): Promise<SummaryWorkout[]> {
  return orm
    .select({
      id: workoutTable.id,
      source: workoutTable.source,
      externalId: workoutTable.externalId,
      activityType: workoutTable.activityType,
      start: workoutTable.start,
      localDate: workoutTable.localDate,
      durationMin: workoutTable.durationMin,
      energyKcal: workoutTable.energyKcal,
      isEnergyIgnored: workoutTable.isEnergyIgnored,
      recordFault: workoutTable.recordFault,
      countChoice: workoutTable.countChoice,
      metHours: workoutTable.metHours,
      highIntensity: workoutTable.highIntensity,
      z4Min: workoutTable.z4Min,
      z5Min: workoutTable.z5Min,
      hrSampleCount: workoutTable.hrSampleCount,
    })
    .from(workoutTable)
    .where(createWeeksFilter(lastWeekStartDate, weekCount));
}

type CountableRow = [
  source: Workout['source'],
  externalId: string | null,
  start: string,
  durationMin: number,
  energyKcal: number | null,
  isEnergyIgnored: number,
  recordFault: Workout['recordFault'],
  countChoice: Workout['countChoice'],
  highIntensity: number,
  metHours: number,
];

/**
 * Reads one JSON text, because passing each cell from SQLite to JavaScript dominates a read of ten
 * years. JSON keeps 15 digits of a real, which is finer than `quantizeValue`.
 */
export async function listCountableWorkouts(
  orm: Orm,
  lastWeekStartDate: string,
  weekCount: number,
): Promise<TotalWorkout[]> {
  const columns = [
    workoutTable.source,
    workoutTable.externalId,
    workoutTable.start,
    workoutTable.durationMin,
    workoutTable.energyKcal,
    workoutTable.isEnergyIgnored,
    workoutTable.recordFault,
    workoutTable.countChoice,
    workoutTable.highIntensity,
    workoutTable.metHours,
  ];
  const [result] = await orm
    .select({ json: sql<string>`json_group_array(json_array${columns})` })
    .from(workoutTable)
    .where(createWeeksFilter(lastWeekStartDate, weekCount));
  const rows: CountableRow[] = JSON.parse(result?.json ?? '[]');
  return rows.map((row) => ({
    source: row[0],
    externalId: row[1],
    start: row[2],
    localDate: getLocalDate(row[2]),
    durationMin: row[3],
    energyKcal: row[4],
    isEnergyIgnored: row[5] === 1,
    recordFault: row[6],
    countChoice: row[7],
    highIntensity: row[8] === 1,
    metHours: row[9],
  }));
}

/** Returns each date and source of a visible workout before `firstDate` or after `lastDate`. */
export async function listWorkoutDatesOutside(
  orm: Orm,
  firstDate: string,
  lastDate: string,
): Promise<WorkoutDate[]> {
  const { localDate, source, hidden } = workoutTable;
  // Each range is its own index lookup.
  const rowsByRange = await Promise.all(
    [lt(localDate, firstDate), gt(localDate, lastDate)].map((rangeFilter) =>
      orm
        .selectDistinct({ localDate, source })
        .from(workoutTable)
        .where(and(rangeFilter, eq(hidden, false))),
    ),
  );
  return rowsByRange.flat();
}

/**
 * Returns the date of the earliest visible workout, or null when there is none. `min` is an index
 * lookup; `ORDER BY` with a bound `LIMIT` scans the table in expo-sqlite's web build.
 */
export async function findFirstWorkoutDate(orm: Orm): Promise<string | null> {
  const [row] = await orm
    .select({ firstDate: min(workoutTable.localDate) })
    .from(workoutTable)
    .where(eq(workoutTable.hidden, false));
  return row?.firstDate ?? null;
}

/** Returns the visible workouts without a fault from `firstDate` on, the last entered first. */
export async function listRecentWorkouts(orm: Orm, firstDate: string): Promise<RecentWorkout[]> {
  const { source, activityType, durationMin, localDate, hidden, createdAt, start } = workoutTable;
  return orm
    .select({ source, activityType, durationMin })
    .from(workoutTable)
    .where(and(gte(localDate, firstDate), eq(hidden, false), isNull(workoutTable.recordFault)))
    .orderBy(desc(createdAt), desc(start));
}

/** Returns the manual workout that was entered last, whatever its date. */
export async function findLastManualWorkout(orm: Orm): Promise<RecentWorkout | null> {
  const { source, activityType, durationMin, createdAt } = workoutTable;
  const [workout] = await orm
    .select({ source, activityType, durationMin })
    .from(workoutTable)
    .where(eq(source, 'manual'))
    .orderBy(desc(createdAt))
    .limit(1);
  return workout ?? null;
}

/** Includes hidden workouts. */
export async function listWorkoutsMatchingRecords(
  orm: Orm,
  headers: readonly RecordHeader[],
): Promise<Workout[]> {
  return orm.select().from(workoutTable).where(createRecordFilter(workoutTable, headers));
}

/** Includes hidden workouts. Binds one parameter for any number of `externalIds`. */
export async function listWorkoutsByExternalIds(
  orm: Orm,
  externalIds: readonly string[],
): Promise<Workout[]> {
  const idsJson = JSON.stringify(externalIds);
  return orm
    .select()
    .from(workoutTable)
    .where(sql`${workoutTable.externalId} in (select value from json_each(${idsJson}))`);
}

/** Returns the time at which the newest imported row was stored. */
export async function findLastImportedAt(orm: Orm): Promise<string | null> {
  const { createdAt, source } = workoutTable;
  const [row] = await orm
    .select({ createdAt: max(createdAt) })
    .from(workoutTable)
    .where(eq(source, 'health'));
  return row?.createdAt ?? null;
}

/** Includes hidden workouts. */
export async function hasImportedWorkout(orm: Orm): Promise<boolean> {
  const { id, source } = workoutTable;
  const rows = await orm.select({ id }).from(workoutTable).where(eq(source, 'health')).limit(1);
  return rows.length > 0;
}

const WEIGHT_DEPENDENT_FIELDS: (keyof Workout)[] = [
  'energyKcal',
  'isEnergyIgnored',
  'met',
  'metMethod',
  'metHours',
  'recordFault',
  'highIntensity',
];

export async function countWorkoutsWithSamplesSince(orm: Orm, date: string): Promise<number> {
  const { hidden, localDate, hrSampleCount } = workoutTable;
  const [row] = await orm
    .select({ workoutCount: count() })
    .from(workoutTable)
    .where(and(eq(hidden, false), gte(localDate, date), gt(hrSampleCount, 0)));
  return row?.workoutCount ?? 0;
}

/** Returns each weight entry that has a visible workout, the one with the latest workout first. */
export async function listWeightUsages(orm: Orm): Promise<WeightUsage[]> {
  const { weightKg, weightEnteredAt, localDate, hidden } = workoutTable;
  return orm
    .select({
      weightKg,
      weightEnteredAt,
      workoutCount: count(),
      firstDate: min(localDate).mapWith(String),
      lastDate: max(localDate).mapWith(String),
    })
    .from(workoutTable)
    .where(eq(hidden, false))
    .groupBy(weightEnteredAt, weightKg)
    .orderBy(desc(max(localDate)), desc(min(localDate)));
}

/** Includes hidden workouts. Writes each row once, in three statements for any number of rows. */
export async function correctWeightOfWorkouts(
  orm: Orm,
  entry: WeightEntry,
  weightKg: number,
  timestamp: string,
): Promise<void> {
  const changes = { weightKg, updatedAt: timestamp, userEditedAt: timestamp };
  const entryFilter = and(
    eq(workoutTable.weightKg, entry.weightKg),
    sql`${workoutTable.weightEnteredAt} is ${entry.weightEnteredAt}`,
  );
  // Weight affects a score only through energy.
  await orm
    .update(workoutTable)
    .set(changes)
    .where(and(entryFilter, isNull(workoutTable.energyKcal)));
  const workouts = await orm
    .select()
    .from(workoutTable)
    .where(and(entryFilter, isNotNull(workoutTable.energyKcal)));
  const scoresJson = JSON.stringify(
    workouts.map((workout) => scoreWorkout({ ...workout, ...changes })),
    ['id', ...WEIGHT_DEPENDENT_FIELDS],
  );
  const scores = WEIGHT_DEPENDENT_FIELDS.map((field) => [field, sql`score.value ->> ${field}`]);
  await orm
    .update(workoutTable)
    .set({ ...changes, ...Object.fromEntries(scores) })
    .from(sql`json_each(${scoresJson}) as score`)
    .where(eq(workoutTable.id, sql`score.value ->> 'id'`));
}

/** Returns the earliest `createdAt` of a manual workout that is later than `timestamp`. */
export async function findFirstManualEntryTime(
  orm: Orm,
  timestamp: string,
): Promise<string | null> {
  const { source, createdAt } = workoutTable;
  const [row] = await orm
    .select({ entryTime: min(createdAt) })
    .from(workoutTable)
    .where(and(eq(source, 'manual'), gt(createdAt, timestamp)));
  return row?.entryTime ?? null;
}
