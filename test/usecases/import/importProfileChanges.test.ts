import { describe, expect, it } from 'vitest';

import { importWorkouts } from '@/usecases/import/importWorkouts';
import { updateSettings } from '@/usecases/profile/updateSettings';

import {
  createConnectedContext,
  createInstrumentedContext,
  createRecord,
  createRecords,
  editProfile,
  importRecords,
  pauseNextCall,
  readSettings,
} from './importHelpers';

describe('profile changes', () => {
  // 155 bpm is in zone 4 for a maximum of 170, and in zone 5 for 160.
  const record = createRecord('a', { bpm: 155 });

  async function createChangedContext() {
    const context = await createConnectedContext();
    await importRecords(context, [record]);
    await editProfile(context, { maxHr: 160 });
    return context;
  }

  it('applies a changed heart rate to new workouts only', async () => {
    const context = await createChangedContext();
    const laterRecord = createRecord('b', { bpm: 155, endTime: '2027-01-07T11:00:00Z' });
    expect(await importRecords(context, [record, laterRecord])).toMatchObject([
      { z4Min: 30, z5Min: 0 },
      { z4Min: 0, z5Min: 30 },
    ]);
  });

  it('reads the history again after a correction, once, together with new records', async () => {
    const context = await createChangedContext();
    await updateSettings(context, { hrCorrectionPending: true });

    expect(await importRecords(context, createRecords(1))).toMatchObject([
      { externalId: 'record-0' },
      { z4Min: 0, z5Min: 30 },
    ]);
    expect(await readSettings(context)).toMatchObject({ hrCorrectionPending: false });
  });

  it('applies a second correction that is made while the first is being read', async () => {
    const context = await createChangedContext();
    await updateSettings(context, { hrCorrectionPending: true });
    const query = pauseNextCall(context.services.healthSource, 'queryWorkouts');
    const pendingImport = importWorkouts(context);
    await query.called;
    await editProfile(context, { maxHr: 200 });
    query.resume();
    await pendingImport;

    expect(await readSettings(context)).toMatchObject({ hrCorrectionPending: true });
    expect(await importRecords(context, [])).toMatchObject([{ z4Min: 0, z5Min: 0 }]);
  });

  it('does not recalculate from sparser samples', async () => {
    const context = await createChangedContext();
    await updateSettings(context, { hrCorrectionPending: true });
    const sparseRecord = { ...record, heartRateSamples: record.heartRateSamples.slice(1) };
    expect(await importRecords(context, [sparseRecord])).toMatchObject([{ z4Min: 30, z5Min: 0 }]);
  });

  it('keeps a correction pending that is made during a query, and through a failure', async () => {
    const context = await createChangedContext();
    const { healthSource } = context.services;
    const query = pauseNextCall(healthSource, 'queryWorkouts');
    const pendingImport = importWorkouts(context);
    await query.called;
    await updateSettings(context, { hrCorrectionPending: true });
    query.resume();
    await pendingImport;
    healthSource.setQueryMode('failing');
    await importWorkouts(context);
    healthSource.setQueryMode('normal');

    expect(await importRecords(context, [])).toMatchObject([{ z4Min: 0, z5Min: 30 }]);
  });

  it('uses a weight that is corrected while records are being converted', async () => {
    const { context, onStatement } = await createInstrumentedContext();
    onStatement.mockImplementation((sql) => {
      if (sql === 'select 1') void editProfile(context, { weightKg: 80 });
    });
    const workouts = await importRecords(context, createRecords(60));
    expect(workouts.map(({ weightKg }) => weightKg)).toEqual(Array(60).fill(80));
  });
});
