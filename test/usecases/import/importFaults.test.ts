import * as fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { upsertProfile } from '@/db/profileRepository';
import { insertWorkouts } from '@/db/workoutRepository';
import { connectHealthSource, disconnectHealthSource } from '@/usecases/import/connectHealthSource';
import { SOURCE_CALL_TIMEOUT_MS } from '@/usecases/import/importFailure';
import { importWorkouts } from '@/usecases/import/importWorkouts';
import { deleteAllData } from '@/usecases/lifecycle/deleteAllData';
import { PLATFORM_CALL_TIMEOUT_MS } from '@/usecases/platformCall';

import {
  createConnectedContext,
  createInstrumentedContext,
  createRecord,
  createRecords,
  getImportStatus,
  getNotifications,
  IDLE_STATUS,
  importRecords,
  listQuestionRecords,
  pauseNextCall,
  readSettings,
} from './importHelpers';
import {
  createSampleWorkout,
  createWorkoutHistory,
  SAMPLE_PROFILE,
} from '../../../dev/scenarios/sampleData';
import { listStoredWorkouts } from '../../support/testContext';

afterEach(() => vi.useRealTimers());

it('imports the records around and after any malformed record', async () => {
  const template = createRecord('malformed', {
    bpm: 150,
    activeDurationMin: 20,
    energyKind: 'active',
  });
  const valueArbitrary = fc.oneof(
    fc.anything({ withBigInt: true, withDate: true, withNullPrototype: true }),
    fc.constantFrom(
      NaN,
      Infinity,
      '',
      '2027-13-45T00:00:00Z',
      '+275760-09-13T00:00:00Z',
      '2027-01-07T09:30:00+99:99',
      "'); drop table workouts; --",
    ),
  );
  const malformedArbitrary = fc.oneof(
    valueArbitrary,
    {
      weight: 4,
      arbitrary: fc
        .tuple(fc.constantFrom(...Object.keys(template)), valueArbitrary)
        .map(([key, value]) => ({ ...template, [key]: value })),
    },
    fc
      .array(fc.record({ time: valueArbitrary, bpm: fc.oneof(fc.constant(150), valueArbitrary) }))
      .map((heartRateSamples) => ({ ...template, heartRateSamples })),
  );
  const [first, second, third] = createRecords(3);

  await fc.assert(
    fc.asyncProperty(malformedArbitrary, async (malformedRecord) => {
      const { context } = await createInstrumentedContext();
      await importRecords(context, [first, malformedRecord, second]);
      const workouts = await importRecords(context, [malformedRecord, third]);

      expect(workouts.map(({ externalId }) => externalId)).toEqual(
        expect.arrayContaining([first.uuid, second.uuid, third.uuid]),
      );
      expect(workouts.length).toBeLessThanOrEqual(4);
      expect(workouts.filter(({ metHours, z4Min }) => !Number.isFinite(metHours + z4Min))).toEqual(
        [],
      );
    }),
    { numRuns: 200 },
  );
});

it('commits no row, notice or anchor when any statement up to COMMIT fails', async () => {
  const { context, onStatement } = await createInstrumentedContext();
  const settings = await readSettings(context);
  await context.services.healthSource.addRecords([
    createRecord('long', { durationMin: 700 }),
    ...createRecords(25),
  ]);

  let failedSql;
  for (let failureIndex = 0; failedSql !== 'COMMIT'; failureIndex++) {
    let statementIndex = 0;
    onStatement.mockImplementation((sql) => {
      if (statementIndex++ !== failureIndex) return;
      failedSql = sql;
      throw new Error('Injected fault');
    });
    expect(await importWorkouts(context)).toBe('storage-error');
    expect(await listStoredWorkouts(context)).toEqual([]);
    expect(await listQuestionRecords(context)).toEqual([]);
    expect({ ...(await readSettings(context)), importFailingSince: null }).toEqual(settings);
    expect(getNotifications(context)).toEqual([]);
  }
  expect(await importRecords(context, [])).toHaveLength(25);
});

it('reads 10,000 stored workouts only through index searches', async () => {
  const { context, onStatement } = await createInstrumentedContext();
  const history = createWorkoutHistory(context.services.clock.getCurrentTime(), 10_000, 3);
  await context.storage.write(async (orm) => {
    while (history.length > 0) await insertWorkouts(orm, history.splice(0, 250));
  });
  await context.services.healthSource.addRecords(createRecords(3));
  onStatement.mockClear();

  await importWorkouts(context);
  await context.services.healthSource.deleteRecords(['record-0']);
  await importWorkouts(context);

  const reads = onStatement.mock.calls.filter(([sql]) => sql.includes('from "workouts"'));
  const steps = [];
  for (const [sql, parameters] of reads) {
    const literalSql = sql.replaceAll('?', () => {
      const value = parameters.shift();
      return typeof value === 'string' ? `'${value}'` : value;
    });
    const plan = await context.storage.read(async (orm) =>
      orm.values(`explain query plan ${literalSql}`),
    );
    steps.push(...plan.map((row) => row[3]).filter((step) => step.includes('workouts')));
  }
  expect(new Set(steps.map((step) => step.replace(/ workouts USING INDEX \w+/, '')))).toEqual(
    new Set([
      'SEARCH (id=?)',
      'SEARCH (externalId=?)',
      'SEARCH (<expr>>? AND <expr><?)',
      'SEARCH (localDate>? AND localDate<?)',
    ]),
  );
});

it('finishes a large import while timers are suspended', async () => {
  const context = await createConnectedContext();
  vi.useFakeTimers();
  expect(await importRecords(context, createRecords(100, { bpm: 150 }))).toHaveLength(100);
  expect(vi.getTimerCount()).toBe(0);
});

it('runs imports one at a time, and once for all calls that wait', async () => {
  const context = await createConnectedContext();
  const queryWorkouts = vi.spyOn(context.services.healthSource, 'queryWorkouts');
  const query = pauseNextCall(context.services.healthSource, 'queryWorkouts');
  const imports = [importRecords(context, [createRecord('a')])];
  const [firstAnchor] = await query.called;

  imports.push(
    ...['foreground', 'user', 'periodic-task'].map((trigger) => importWorkouts(context, trigger)),
  );
  query.resume();
  await Promise.all(imports);

  expect(queryWorkouts.mock.calls).toMatchObject([
    [firstAnchor, { isReconciliation: false }],
    [(await readSettings(context)).lastImportAnchor, { isReconciliation: true }],
  ]);
  expect(getNotifications(context)).toHaveLength(1);
});

it('distinguishes a denial from a temporary failure, and recovers from both', async () => {
  const context = await createConnectedContext();
  const { healthSource } = context.services;
  healthSource.access = 'denied';
  await importRecords(context, [createRecord('a')]);
  expect(getImportStatus(context).failure).toBe('denied');

  healthSource.access = 'granted';
  healthSource.setQueryMode('failing');
  await importWorkouts(context);
  expect(getImportStatus(context).failure).toBe('query-error');

  healthSource.setQueryMode('normal');
  expect(await importRecords(context, [])).toHaveLength(1);
  expect(getImportStatus(context)).toEqual(IDLE_STATUS);
});

describe('a stalled call', () => {
  it('blocks no save, and times out so that the next import runs', async () => {
    const context = await createConnectedContext();
    vi.useFakeTimers();
    const query = pauseNextCall(context.services.healthSource, 'queryWorkouts');
    const stalledImport = importWorkouts(context);
    await query.called;
    const nextImport = importRecords(context, [createRecord('a')]);

    await context.storage.write((orm) =>
      insertWorkouts(orm, [createSampleWorkout({ start: '2027-01-05T09:00:00+00:00' })]),
    );
    await vi.advanceTimersByTimeAsync(SOURCE_CALL_TIMEOUT_MS);

    expect(await stalledImport).toBe('query-error');
    expect(await nextImport).toHaveLength(2);
    expect(getImportStatus(context)).toEqual(IDLE_STATUS);
  });

  it('for details keeps and notifies the records read before it', async () => {
    const context = await createConnectedContext();
    vi.useFakeTimers();
    context.services.healthSource.setQueryMode('paused');
    const stalledImport = importRecords(context, createRecords(20));

    await vi.advanceTimersByTimeAsync(SOURCE_CALL_TIMEOUT_MS - 1);
    expect(getImportStatus(context)).toMatchObject({
      isRunning: true,
      progress: { completedCount: 10, totalCount: 20 },
    });
    await vi.advanceTimersByTimeAsync(1);

    expect(await stalledImport).toHaveLength(10);
    expect(getImportStatus(context)).toEqual({ ...IDLE_STATUS, failure: 'query-error' });
    expect(getNotifications(context)).toHaveLength(10);
    context.services.healthSource.setQueryMode('normal');
    expect(await importRecords(context, [])).toHaveLength(20);
    expect(getNotifications(context)).toHaveLength(20);
  });

  it('of the notifier delays the next notification only until its timeout', async () => {
    const context = await createConnectedContext();
    vi.useFakeTimers();
    const notification = pauseNextCall(context.services.notifier, 'sendNotification');
    const pendingImport = importRecords(context, createRecords(2));
    await notification.called;

    await vi.advanceTimersByTimeAsync(PLATFORM_CALL_TIMEOUT_MS);

    expect(await pendingImport).toHaveLength(2);
    expect(getNotifications(context)).toHaveLength(1);
  });
});

describe.each([
  ['deleteAllData', deleteAllData],
  ['disconnectHealthSource', disconnectHealthSource],
])('%s during an import', (_, stopImport) => {
  it.each(['granted', 'denied'])('discards a query that later finds access %s', async (access) => {
    const context = await createConnectedContext();
    const { healthSource } = context.services;
    const query = pauseNextCall(healthSource, 'queryWorkouts');
    const imports = [
      importRecords(context, [createRecord('a'), createRecord('b', { durationMin: 700 })]),
    ];
    await query.called;
    imports.push(importWorkouts(context));

    await stopImport(context);
    expect(getImportStatus(context)).toEqual(IDLE_STATUS);
    const settings = await readSettings(context);
    const onStatusChange = vi.fn();
    context.importQueue.statusStore.subscribe(onStatusChange);
    healthSource.access = access;
    query.resume();
    await Promise.all(imports);

    expect(await listStoredWorkouts(context)).toEqual([]);
    expect(await listQuestionRecords(context)).toEqual([]);
    expect(await readSettings(context)).toEqual({ ...settings, healthImport: false });
    expect(getNotifications(context)).toEqual([]);
    expect(onStatusChange).not.toHaveBeenCalled();
  });

  it.each(['getAccess', 'sendNotification'])(
    'leaves no notification when %s is pending',
    async (methodName) => {
      const context = await createConnectedContext();
      const call = pauseNextCall(context.services.notifier, methodName);
      const pendingImport = importRecords(context, createRecords(2));
      await call.called;

      await stopImport(context);
      call.resume();
      await pendingImport;

      expect(getNotifications(context)).toEqual([]);
    },
  );

  it('lets a new connection import without waiting for the stalled query', async () => {
    const context = await createConnectedContext();
    const query = pauseNextCall(context.services.healthSource, 'queryWorkouts');
    const stalledImport = importWorkouts(context);
    await query.called;
    await stopImport(context);

    await context.storage.write((orm) => upsertProfile(orm, SAMPLE_PROFILE));
    await connectHealthSource(context);
    const workouts = await importRecords(context, [createRecord('a')]);
    await context.services.healthSource.addRecords(createRecords(1));
    query.resume();
    await stalledImport;

    expect(workouts).toHaveLength(1);
    expect(await listStoredWorkouts(context)).toEqual(workouts);
  });
});

it('leaves nothing when deleteAllData starts at any statement of an import', async () => {
  for (let deletionIndex = 0; ; deletionIndex++) {
    const { context, onStatement } = await createInstrumentedContext();
    await context.services.healthSource.addRecords(createRecords(10));
    let statementIndex = 0;
    let deletion;
    onStatement.mockImplementation(() => {
      if (statementIndex++ === deletionIndex) deletion = deleteAllData(context);
    });

    await importWorkouts(context);
    if (!deletion) return expect(deletionIndex).toBeGreaterThan(10);
    await deletion;

    expect(await listStoredWorkouts(context)).toEqual([]);
    expect(await readSettings(context)).toMatchObject({
      healthImport: false,
      lastImportAnchor: null,
    });
    expect(getNotifications(context)).toEqual([]);
    expect(getImportStatus(context)).toEqual(IDLE_STATUS);
  }
});
