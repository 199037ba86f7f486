import { describe, expect, it } from 'vitest';

import { listImportGaps } from '@/db/importGapRepository';
import { connectHealthSource, disconnectHealthSource } from '@/usecases/import/connectHealthSource';
import { importWorkouts } from '@/usecases/import/importWorkouts';
import { updateSettings } from '@/usecases/profile/updateSettings';

import { createConnectedContext, createRecord, importRecords, readSettings } from './importHelpers';

const readGaps = (context) => context.storage.read(listImportGaps);

function importOnDate(context, date) {
  context.services.clock.currentTime = `${date}T12:00:00Z`;
  return importWorkouts(context);
}

/** The last successful import is on 7 January, and the first failure on 10 January. */
async function createFailingContext(sourceState = { access: 'denied' }) {
  const context = await createConnectedContext();
  await importRecords(context, [createRecord('a')]);
  Object.assign(context.services.healthSource, sourceState);
  await importOnDate(context, '2027-01-10');
  return context;
}

it.each([
  ['denied', { access: 'denied' }, { access: 'granted' }],
  ['update-required', { availability: 'update-required' }, { availability: 'available' }],
  ['query-error', { queryMode: 'failing' }, { queryMode: 'normal' }],
])(
  'keeps a gap open while import is %s, and removes it afterwards',
  async (failure, failingState, workingState) => {
    const context = await createFailingContext(failingState);
    expect(await importOnDate(context, '2027-01-21')).toBe(failure);
    expect(await readGaps(context)).toEqual([{ startDate: '2027-01-07', endDate: null }]);
    expect(await readSettings(context)).toMatchObject({
      importFailingSince: '2027-01-10T12:00:00.000Z',
    });

    Object.assign(context.services.healthSource, workingState);
    await importWorkouts(context);

    expect(await readGaps(context)).toEqual([]);
    expect(await readSettings(context)).toMatchObject({ importFailingSince: null });
  },
);

it('opens no gap before a workout has been delivered', async () => {
  const context = await createConnectedContext();
  context.services.healthSource.access = 'denied';
  expect(await importOnDate(context, '2027-01-21')).toBe('denied');
  expect(await readGaps(context)).toEqual([]);
});

it('opens no gap for a store that reports a denial as silence', async () => {
  const context = await createFailingContext({ access: 'denied', reportsDenial: false });
  expect(await readGaps(context)).toEqual([]);
});

it('starts a gap today when the last import had a clock that was ahead', async () => {
  const context = await createConnectedContext({ currentTime: '2037-01-07T12:00:00Z' });
  await importRecords(context, [createRecord('a')]);
  context.services.healthSource.access = 'denied';
  await importOnDate(context, '2027-01-10');
  expect(await readGaps(context)).toEqual([{ startDate: '2027-01-10', endDate: null }]);
});

describe('after import is turned off during a gap', () => {
  const ENDED_GAP = { startDate: '2027-01-07', endDate: '2027-01-10' };

  it.each([
    ['covers it', { access: 'granted' }, []],
    ['is denied', {}, [ENDED_GAP, { startDate: '2027-02-01', endDate: null }]],
    ['reads nothing from a silent store', { reportsDenial: false }, [ENDED_GAP]],
  ])('a reconnection that %s leaves the expected gaps', async (_, sourceState, expected) => {
    const context = await createFailingContext();
    await disconnectHealthSource(context);
    await importOnDate(context, '2027-02-01');
    expect(await readGaps(context)).toEqual([ENDED_GAP]);

    await updateSettings(context, { lastImportAnchor: null });
    Object.assign(context.services.healthSource, sourceState);
    await connectHealthSource(context);
    await importWorkouts(context);

    expect(await readGaps(context)).toEqual(expected);
  });
});
