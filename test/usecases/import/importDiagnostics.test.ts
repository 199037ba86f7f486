import { expect, it, vi } from 'vitest';

import { getAppContext } from '@/usecases/appContext';
import { importWorkouts } from '@/usecases/import/importWorkouts';
import { deleteAllData } from '@/usecases/lifecycle/deleteAllData';

import { createRecord, getImportStatus, IDLE_STATUS, pauseNextCall } from './importHelpers';
import { createTestContext } from '../../support/testContext';

const listEvents = (context) => context.services.diagnostics.listEvents();

it('records the trigger, error code and skipped count of each import', async () => {
  const context = await createTestContext();
  await context.services.healthSource.addRecords([
    createRecord('valid'),
    createRecord('future', { endTime: '2027-01-09T10:00:00Z' }),
    createRecord('malformed', { startDate: '' }),
    createRecord('not-exercise', { activityType: 'meditation' }),
  ]);
  await importWorkouts(context, 'periodic-task');
  context.services.healthSource.access = 'denied';
  await importWorkouts(context, 'foreground');

  expect(listEvents(context)).toMatchObject([
    {
      operation: 'importWorkouts',
      trigger: 'periodic-task',
      errorCode: null,
      skippedRecordCount: 2,
    },
    { operation: 'importWorkouts', trigger: 'foreground', errorCode: 'PermissionDenied' },
  ]);
});

it('records nothing for an import that deleteAllData cancels, or while import is off', async () => {
  const context = await createTestContext();
  const query = pauseNextCall(context.services.healthSource, 'queryWorkouts');
  const pendingImport = importWorkouts(context);
  await query.called;
  await deleteAllData(context);
  query.resume();
  await pendingImport;
  await importWorkouts(context);

  expect(listEvents(context)).toEqual([]);
});

it('defers an import while the keychain is locked, and resumes after the unlock', async () => {
  const { services, storage } = await createTestContext();
  await (await storage.getDatabase()).close();
  const context = getAppContext({ ...services });
  vi.spyOn(services.keyStore, 'readKey').mockRejectedValueOnce(new Error('Injected fault'));

  expect(await importWorkouts(context, 'health-store')).toBe('deferred');
  expect(getImportStatus(context)).toEqual(IDLE_STATUS);
  expect(listEvents(context).at(-1).errorCode).toContain('key-unavailable');
  expect(await importWorkouts(context, 'foreground')).toBeNull();
});
