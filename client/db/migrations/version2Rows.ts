// Names its columns instead of importing the schema, which follows the newest format version.
import { getDeviceDate } from '@/domain/calendar/dates';
import type { Profile } from '@/domain/profile/profile';
import { getHeartRateProfile, isVigorousHeartRate } from '@/domain/scoring/heartRate';
import { INITIAL_WORKOUT_STATE, scoreWorkout, type Workout } from '@/domain/workout/workout';
import type { SqlConnection } from '@/services/database/types';

const PROFILE_COLUMNS = ['birthYear', 'restingHr', 'maxHr', 'maxHrSource'] as const;
const MEASUREMENT_COLUMNS = [
  'id',
  'source',
  'activityType',
  'start',
  'durationMin',
  'energyKcal',
  'activeEnergyKcal',
  'avgHr',
  'peakHr',
  'metOverride',
  'weightKg',
  'z4Min',
  'z5Min',
  'hrSampleCount',
  'createdAt',
] as const;
const SCORE_COLUMNS = [
  'isVigorous',
  'isEnergyIgnored',
  'recordFault',
  'met',
  'metMethod',
  'metHours',
  'highIntensity',
] as const;

type ProfileRow = Pick<Profile, (typeof PROFILE_COLUMNS)[number]>;
type WorkoutRow = Pick<Workout, (typeof MEASUREMENT_COLUMNS)[number]>;

async function selectRows<Row>(
  connection: SqlConnection,
  columns: readonly (keyof Row & string)[],
  fromClause: string,
): Promise<Row[]> {
  const rows = await connection.executeQuery(`SELECT ${columns.join()} FROM ${fromClause}`, []);
  return rows.map(
    (row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as Row,
  );
}

async function setTrackingStartDate(connection: SqlConnection): Promise<void> {
  const [row] = await connection.executeQuery(
    'SELECT min(time) FROM (SELECT disclaimerAcceptedAt AS time FROM profile UNION ALL SELECT createdAt FROM workouts)',
    [],
  );
  const date = getDeviceDate(new Date(String(row?.[0])));
  await connection.executeQuery('UPDATE profile SET trackingStartDate = ?', [date]);
}

async function rescoreImports(connection: SqlConnection, profile: ProfileRow): Promise<void> {
  const rows = await selectRows<WorkoutRow>(
    connection,
    MEASUREMENT_COLUMNS,
    "workouts WHERE source = 'health'",
  );
  const assignments = SCORE_COLUMNS.map((column) => `${column} = ?`).join();
  for (const row of rows) {
    const heartRateProfile = getHeartRateProfile(profile, new Date(row.createdAt).getUTCFullYear());
    const isVigorous = isVigorousHeartRate(row.avgHr, heartRateProfile);
    const workout = scoreWorkout({ ...INITIAL_WORKOUT_STATE, ...row, isVigorous });
    // The column defaults and the stored score are correct for every other row.
    if (!isVigorous && !workout.isEnergyIgnored && !workout.recordFault) continue;
    const values = SCORE_COLUMNS.map((column) => workout[column]).map((value) =>
      typeof value === 'boolean' ? Number(value) : value,
    );
    await connection.executeQuery(`UPDATE workouts SET ${assignments} WHERE id = ?`, [
      ...values,
      row.id,
    ]);
  }
}

export async function migrateRowsToVersion2(connection: SqlConnection): Promise<void> {
  const [profile] = await selectRows<ProfileRow>(connection, PROFILE_COLUMNS, 'profile');
  if (!profile) return;
  await setTrackingStartDate(connection);
  await rescoreImports(connection, profile);
}
