import { expect, it } from 'vitest';

import { disconnectHealthSource } from '@/usecases/import/connectHealthSource';
import { dismissSilenceHint, loadHealthSilence } from '@/usecases/import/healthAccess';

import { createConnectedContext, createRecord, importRecords } from './importHelpers';

async function createHiddenDenialContext() {
  const context = await createConnectedContext({
    workouts: [{ start: '2027-01-05T09:00:00+00:00' }],
  });
  context.services.healthSource.reportsDenial = false;
  return context;
}

async function importAtTime(context, currentTime, records = []) {
  context.services.clock.currentTime = currentTime;
  await importRecords(context, records);
  return loadHealthSilence(context);
}

it.each([30, 700])('treats access as confirmed by a record of %i minutes', async (durationMin) => {
  const context = await createHiddenDenialContext();
  expect(await loadHealthSilence(context)).toEqual({ kind: 'unconfirmed' });

  await importRecords(context, [createRecord('a', { durationMin })]);

  expect(await loadHealthSilence(context)).toBeNull();
});

it('reports 14 silent days, and keeps a dismissal until the next workout arrives', async () => {
  const context = await createHiddenDenialContext();
  const silence = { kind: 'silent', isDismissed: false };
  await importAtTime(context, '2027-01-07T12:00:00Z', [createRecord('a')]);
  expect(await importAtTime(context, '2027-01-21T11:59:00Z')).toBeNull();
  expect(await importAtTime(context, '2027-01-21T12:00:00Z')).toEqual(silence);

  await dismissSilenceHint(context);
  expect(await importAtTime(context, '2027-03-01T12:00:00Z')).toMatchObject({ isDismissed: true });

  const record = createRecord('b', { endTime: '2027-03-02T10:00:00Z' });
  expect(await importAtTime(context, '2027-03-02T12:00:00Z', [record])).toBeNull();
  expect(await importAtTime(context, '2027-03-16T12:00:00Z')).toEqual(silence);
});

it('reports nothing for a store that reports denial, or while import is off', async () => {
  expect(await loadHealthSilence(await createConnectedContext())).toBeNull();

  const context = await createHiddenDenialContext();
  await disconnectHealthSource(context);
  expect(await loadHealthSilence(context)).toBeNull();
});
