import * as fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { formatStartAtOffset } from '@/domain/calendar/dates';
import { PermissionDenied } from '@/services/health/types';
import { importWorkouts } from '@/usecases/import/importWorkouts';

import {
  createInstrumentedContext,
  createRecord,
  editWorkout,
  getNotifications,
  pauseNextCall,
  readSettings,
} from './importHelpers';
import { listStoredWorkouts } from '../../support/testContext';

const TABLE_METS = { walking: 3.5, cycling: 7, yoga: 2.5 };
const WEIGHT_KG = 70;

/** A session is one real workout. Pairs of sessions share a start and differ in source. */
const sessionIndexArbitrary = fc.nat(7);
const getSourceId = (sessionIndex) => `source-${sessionIndex % 2}`;
const getPairedIndex = (sessionIndex) => sessionIndex ^ 1;
const getStartMs = (sessionIndex) => Date.UTC(2027, 0, 6, Math.floor(sessionIndex / 2));

const changeArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom('update', 'rewrite', 'rewrite-and-keep'),
      sessionIndex: sessionIndexArbitrary,
      offsetMinutes: fc.constantFrom(-600, 0, 330),
      durationMin: fc.integer({ min: 1, max: 60 }),
      energyKcal: fc.option(fc.integer({ min: 1, max: 900 }), { freq: 2 }),
      hrSampleCount: fc.nat(15),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('edit'),
      sessionIndex: sessionIndexArbitrary,
      edits: fc.oneof(
        fc.record({ activityType: fc.constantFrom(...Object.keys(TABLE_METS)) }),
        fc.record({ metOverride: fc.option(fc.integer({ min: 2, max: 18 })) }),
        fc.constant({ hidden: true }),
      ),
    }),
  },
  fc.record({ type: fc.constantFrom('delete', 'malformed'), sessionIndex: sessionIndexArbitrary }),
);

const importArbitrary = fc.record({
  type: fc.constant('import'),
  /** Occurs at most once among the concurrent imports. */
  fault: fc.constantFrom(null, 'denied', 'query-error', 'statement', 'notification'),
  statementIndex: fc.nat(30),
  concurrentChanges: fc.array(changeArbitrary, { maxLength: 3 }),
  concurrentImportCount: fc.constantFrom(0, 0, 1, 3),
});

/** Drives the app and a model that knows each record's session, so it needs no deduplication. */
async function createSimulation() {
  const { context, onStatement } = await createInstrumentedContext();
  const { healthSource, notifier } = context.services;
  const expectedRows = new Map();
  const currentIds = new Map();
  const liveRecords = new Map();
  const rowIds = new Map();
  const sessionsRequiringNotification = new Set();
  let unimportedChanges = [];
  let recordCount = 0;
  let queryError = null;

  // Like the real adapters, return the changes and then all recent records again.
  const queryChanges = healthSource.queryWorkouts.bind(healthSource);
  healthSource.queryWorkouts = async (anchor) => {
    const error = queryError;
    queryError = null;
    if (error) throw error;
    const result = await queryChanges(anchor);
    const unchangedRecords = [...liveRecords.values()].filter(
      ({ uuid }) => !result.changedIds.has(uuid),
    );
    return { ...result, records: [...result.records, ...unchangedRecords.reverse()] };
  };

  async function writeRecord(change) {
    const { type, sessionIndex, offsetMinutes, durationMin, energyKcal, hrSampleCount } = change;
    if (type === 'rewrite') liveRecords.delete(currentIds.get(sessionIndex));
    if (type !== 'update' || !currentIds.has(sessionIndex))
      currentIds.set(sessionIndex, `record-${recordCount++}`);
    const record = createRecord(currentIds.get(sessionIndex), {
      sourceId: getSourceId(sessionIndex),
      sourceName: String(sessionIndex),
      startDate: formatStartAtOffset(getStartMs(sessionIndex), offsetMinutes),
      endTime: new Date(getStartMs(sessionIndex) + 3_600_000).toISOString(),
      durationMin: 60,
      activeDurationMin: durationMin,
      totalEnergyBurned: energyKcal,
      bpm: 155,
    });
    record.heartRateSamples.length = hrSampleCount;
    liveRecords.set(record.uuid, record);
    unimportedChanges.push({ ...change, uuid: record.uuid });
    await healthSource.addRecords([record]);
  }

  async function applyChange(change) {
    const { type, sessionIndex, edits } = change;
    if (type === 'delete') liveRecords.delete(currentIds.get(sessionIndex));
    else if (type === 'malformed')
      await healthSource.addRecords([{ uuid: `malformed-${recordCount++}` }]);
    else if (type !== 'edit') await writeRecord(change);
    else if (expectedRows.has(sessionIndex)) {
      Object.assign(expectedRows.get(sessionIndex), edits);
      await editWorkout(context, rowIds.get(sessionIndex), edits);
    }
  }

  function commitModel(isNotificationRequired) {
    const latestChanges = new Map(unimportedChanges.map((change) => [change.uuid, change]));
    for (const {
      sessionIndex,
      uuid,
      durationMin,
      energyKcal,
      hrSampleCount,
    } of latestChanges.values()) {
      const hasDuplicate = expectedRows.get(getPairedIndex(sessionIndex))?.hidden === false;
      if (isNotificationRequired && !expectedRows.has(sessionIndex) && !hasDuplicate)
        sessionsRequiringNotification.add(sessionIndex);
      const row = expectedRows.get(sessionIndex) ?? {
        activityType: 'walking',
        metOverride: null,
        hidden: false,
        energyKcal: null,
        hrSampleCount: 0,
      };
      expectedRows.set(sessionIndex, {
        ...row,
        externalId: uuid,
        durationMin,
        energyKcal: energyKcal ?? row.energyKcal,
        hrSampleCount: Math.max(hrSampleCount, row.hrSampleCount),
      });
    }
    unimportedChanges = [];
  }

  async function runImports({
    fault,
    statementIndex,
    concurrentChanges = [],
    concurrentImportCount = 0,
  }) {
    const { lastImportAnchor } = await readSettings(context);
    const query = pauseNextCall(healthSource, 'queryWorkouts');
    const imports = [importWorkouts(context)];
    await query.called;
    imports.push(...Array.from({ length: concurrentImportCount }, () => importWorkouts(context)));
    for (const change of concurrentChanges) await applyChange(change);

    let hasThrown = false;
    function throwFault() {
      hasThrown = true;
      throw new Error('Injected fault');
    }
    let statementCount = 0;
    const sendNotification = vi.spyOn(notifier, 'sendNotification');
    if (fault === 'denied') queryError = new PermissionDenied();
    if (fault === 'query-error') queryError = new Error('Injected fault');
    if (fault === 'notification') sendNotification.mockImplementationOnce(throwFault);
    if (fault === 'statement')
      onStatement.mockImplementation(() => statementCount++ === statementIndex && throwFault());
    query.resume();
    const failures = await Promise.all(imports);
    onStatement.mockReset();
    sendNotification.mockRestore();

    const queryFailure = fault === 'denied' || fault === 'query-error' ? fault : null;
    // A statement that fails after the commit prevents only the notifications.
    const storageFailures = fault === 'statement' && hasThrown ? ['storage-error'] : [];
    failures.forEach((failure, index) =>
      expect(failure).toBeOneOf([index === 0 ? queryFailure : null, ...storageFailures]),
    );
    if (concurrentImportCount > 0) expect(failures).toContain(null);
    if (failures.includes(null)) commitModel(!hasThrown || failures.includes('storage-error'));
    else expect(await readSettings(context)).toMatchObject({ lastImportAnchor });
    return failures[0];
  }

  async function expectModelState() {
    const workouts = await listStoredWorkouts(context);
    expect(workouts.map(({ sourceName }) => Number(sourceName)).sort()).toEqual(
      [...expectedRows.keys()].sort(),
    );
    for (const workout of workouts) {
      const sessionIndex = Number(workout.sourceName);
      if (!rowIds.has(sessionIndex)) rowIds.set(sessionIndex, workout.id);
      const row = expectedRows.get(sessionIndex);
      const hours = row.durationMin / 60;
      const rawMet = row.energyKcal / WEIGHT_KG / hours;
      const isOnFoot = ['walking', 'running'].includes(row.activityType);
      const minMet = isOnFoot && row.durationMin <= 90 ? 1.5 : 0.5;
      const maxMet = row.activityType === 'walking' && row.hrSampleCount === 0 ? 7 : 18;
      const energyMet = rawMet >= minMet && rawMet <= maxMet ? Math.max(1.5, rawMet) : null;
      expect(workout).toMatchObject({
        ...row,
        id: rowIds.get(sessionIndex),
        z4Min: Math.max(0, row.hrSampleCount - 1),
      });
      expect(workout.metHours).toBeCloseTo(
        (row.metOverride ?? energyMet ?? TABLE_METS[row.activityType]) * hours,
        9,
      );
    }
    const notifiedIds = getNotifications(context).map(({ workoutId }) => workoutId);
    expect(new Set(notifiedIds).size).toBe(notifiedIds.length);
    expect([...rowIds.values()]).toEqual(expect.arrayContaining(notifiedIds));
    for (const sessionIndex of sessionsRequiringNotification) {
      // The two sessions of a pair are duplicates, so one notification can cover both.
      const pairIds = [sessionIndex, getPairedIndex(sessionIndex)].map((index) =>
        rowIds.get(index),
      );
      expect(pairIds.some((id) => notifiedIds.includes(id))).toBe(true);
    }
  }

  return { applyChange, runImports, expectModelState };
}

it('loses, duplicates, unhides and re-notifies nothing in any sequence of changes and faults', async () => {
  const commandsArbitrary = fc.array(
    fc.oneof({ weight: 2, arbitrary: changeArbitrary }, importArbitrary),
    { maxLength: 40, size: 'max' },
  );
  const observedFailures = new Set();

  await fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) => {
      const { applyChange, runImports, expectModelState } = await createSimulation();
      for (const command of [...commands, { type: 'import' }]) {
        if (command.type === 'import') observedFailures.add(await runImports(command));
        else await applyChange(command);
        await expectModelState();
      }
    }),
    { numRuns: 150 },
  );

  expect(observedFailures).toEqual(new Set([null, 'denied', 'query-error', 'storage-error']));
});
