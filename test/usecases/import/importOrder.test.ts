import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { selectCountedWorkouts } from '@/domain/scoring/counting';
import { RECORDS_PER_BATCH } from '@/usecases/import/importBatches';
import { splitIntoChunks } from '@/usecases/import/importRows';

import {
  createInstrumentedContext,
  createRecord,
  importRecords,
  readWeekTotal,
} from './importHelpers';
import { listStoredWorkouts } from '../../support/testContext';

const WEEK_BOUNDARY_MS = Date.UTC(2027, 0, 4);

/** Few distinct starts and durations, so that overlaps and equal ranks are frequent. */
const fieldsArbitrary = fc.record({
  startSlotIndex: fc.integer({ min: -20, max: 20 }),
  sourceId: fc.constantFrom('watch', 'phone', 'ring'),
  activityType: fc.constantFrom('walking', 'running', 'strength'),
  durationMin: fc.constantFrom(20, 40, 50, 400, 700),
  totalEnergyBurned: fc.constantFrom(null, 1, 250, 900),
  bpm: fc.constantFrom(undefined, undefined, 155),
});

const arrivalArbitrary = fc
  .uniqueArray(fieldsArbitrary, {
    maxLength: RECORDS_PER_BATCH + 20,
    size: 'max',
    selector: ({ startSlotIndex, sourceId }) => `${sourceId} ${startSlotIndex}`,
  })
  .map((fieldsList) =>
    fieldsList.map(({ startSlotIndex, ...fields }, index) => {
      const endMs = WEEK_BOUNDARY_MS + (startSlotIndex * 15 + fields.durationMin) * 60_000;
      return createRecord(`record-${index}`, { ...fields, endTime: new Date(endMs).toISOString() });
    }),
  )
  .chain((records) =>
    fc.record({
      records: fc.constant(records),
      shuffledRecords: fc.shuffledSubarray(records, { minLength: records.length }),
      recordsPerImport: fc.integer({ min: 1, max: 20 }),
    }),
  );

async function importGroups(recordGroups) {
  const { context } = await createInstrumentedContext({ settings: { notify: false } });
  for (const records of recordGroups) await importRecords(context, records);
  const countedWorkouts = selectCountedWorkouts(await listStoredWorkouts(context));
  return {
    countedIds: countedWorkouts.map(({ externalId }) => externalId).sort(),
    totals: [await readWeekTotal(context, '2026-12-28'), await readWeekTotal(context)],
  };
}

it('counts the same workouts for any order and batching of distinct records', async () => {
  await fc.assert(
    fc.asyncProperty(arrivalArbitrary, async ({ records, shuffledRecords, recordsPerImport }) => {
      const { countedIds, totals } = await importGroups([records]);
      expect(await importGroups(splitIntoChunks(shuffledRecords, recordsPerImport))).toEqual({
        countedIds,
        totals: totals.map((total) => expect.closeTo(total, 9)),
      });
    }),
    { numRuns: 25 },
  );
});
