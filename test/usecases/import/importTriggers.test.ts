import { afterEach, expect, it, vi } from 'vitest';

import { getAppContext } from '@/usecases/appContext';
import { connectHealthSource, disconnectHealthSource } from '@/usecases/import/connectHealthSource';
import { startImportTriggers, synchronizeImportTriggers } from '@/usecases/import/importTriggers';
import { importWorkouts } from '@/usecases/import/importWorkouts';
import { deleteAllData } from '@/usecases/lifecycle/deleteAllData';
import { PLATFORM_CALL_TIMEOUT_MS } from '@/usecases/platformCall';

import { createRecord, getNotifications, pauseNextCall } from './importHelpers';
import { connectHealthKit } from '../../services/health/connectedSources';
import { createAdapterFixture } from '../../services/health/importFixture';
import { createTestContext, listStoredWorkouts } from '../../support/testContext';
import { createTestServices } from '../../support/testServices';

/** The test services settle in microtasks, which all run before the next event-loop task. */
const flushMicrotasks = () => new Promise((resolve) => setImmediate(resolve));

afterEach(() => vi.useRealTimers());

async function startTriggers(context) {
  startImportTriggers(context.services);
  await flushMicrotasks();
  return context;
}

it('imports and notifies on background delivery', async () => {
  const context = await startTriggers(await createTestContext());
  await context.services.healthSource.addRecords([createRecord('a')]);
  expect(await listStoredWorkouts(context)).toHaveLength(1);
  expect(getNotifications(context)).toHaveLength(1);
  expect(context.services.diagnostics.listEvents()).toMatchObject([
    { operation: 'importWorkouts', trigger: 'health-store', errorCode: null },
  ]);
});

it('defines the periodic task synchronously, and reports its failure to the scheduler', async () => {
  const context = await createTestContext();
  const { healthSource, backgroundScheduler } = context.services;
  await healthSource.addRecords([createRecord('a')]);

  startImportTriggers(context.services);
  expect(await backgroundScheduler.runTask()).toBe(true);

  expect(await listStoredWorkouts(context)).toHaveLength(1);
  healthSource.setQueryMode('failing');
  expect(await backgroundScheduler.runTask()).toBe(false);
});

it("settles a task that hangs before Android's 10-minute limit, and records the timeout", async () => {
  const context = await startTriggers(await createTestContext());
  const { backgroundScheduler, diagnostics } = context.services;
  vi.useFakeTimers();
  vi.spyOn(context.importQueue, 'enqueueImport').mockReturnValue(new Promise(() => {}));

  const result = backgroundScheduler.runTask();
  await vi.advanceTimersByTimeAsync(9 * 60_000);

  expect(await result).toBe(false);
  expect(diagnostics.listEvents()).toMatchObject([
    { trigger: 'periodic-task', errorCode: 'TimeoutError' },
  ]);
});

it('registers the triggers on connection, and not again at each commit', async () => {
  const context = await createTestContext({ settings: { healthImport: false } });
  const { healthSource, backgroundScheduler } = context.services;
  const subscribeBackground = vi.spyOn(healthSource, 'subscribeBackground');
  await startTriggers(context);
  expect(backgroundScheduler.isRegistered).toBe(false);

  await connectHealthSource(context);
  await importWorkouts(context);
  await flushMicrotasks();

  expect(backgroundScheduler.isRegistered).toBe(true);
  expect(subscribeBackground).toHaveBeenCalledOnce();
});

it.each([
  ['disconnectHealthSource', disconnectHealthSource],
  ['deleteAllData', deleteAllData],
])('stops every trigger after %s, even during a registration', async (_, stopImport) => {
  const context = await createTestContext();
  const { healthSource, backgroundScheduler } = context.services;
  const queryWorkouts = vi.spyOn(healthSource, 'queryWorkouts');
  const registration = pauseNextCall(backgroundScheduler, 'registerTask');
  await startTriggers(context);

  const pendingStop = stopImport(context);
  await flushMicrotasks();
  registration.resume();
  await pendingStop;
  await flushMicrotasks();
  await backgroundScheduler.runTask();

  expect(backgroundScheduler.isRegistered).toBe(false);
  expect(healthSource.onChange).toBeUndefined();
  expect(queryWorkouts).not.toHaveBeenCalled();
});

it('keeps the periodic task when background delivery fails, and retries after the next import', async () => {
  const context = await createTestContext();
  const { healthSource, backgroundScheduler } = context.services;
  vi.spyOn(healthSource, 'subscribeBackground').mockRejectedValueOnce(new Error('Injected fault'));
  await startTriggers(context);
  expect(backgroundScheduler.isRegistered).toBe(true);

  await importWorkouts(context);
  await flushMicrotasks();
  await healthSource.addRecords([createRecord('a')]);

  expect(await listStoredWorkouts(context)).toHaveLength(1);
});

it('leaves the task registered through a launch with a locked keychain', async () => {
  const services = createTestServices((await createTestContext()).directory);
  services.backgroundScheduler.isRegistered = true;
  const readKey = vi
    .spyOn(services.keyStore, 'readKey')
    .mockRejectedValue(new Error('Injected fault'));
  const context = await startTriggers(getAppContext(services));
  expect(await importWorkouts(context)).toBe('deferred');
  expect(services.backgroundScheduler.isRegistered).toBe(true);

  readKey.mockRestore();
  await services.backgroundScheduler.runTask();
  await flushMicrotasks();
  await services.healthSource.addRecords([createRecord('a')]);

  expect(await listStoredWorkouts(context)).toHaveLength(1);
});

it('deletes all data when unsubscribing never returns', async () => {
  const context = await startTriggers(await createTestContext());
  await context.services.healthSource.addRecords([createRecord('a')]);
  vi.useFakeTimers();
  const unsubscription = pauseNextCall(context.services.healthSource, 'unsubscribeBackground');

  const deletion = deleteAllData(context);
  await unsubscription.called;
  await vi.advanceTimersByTimeAsync(PLATFORM_CALL_TIMEOUT_MS);
  await deletion;

  expect(await listStoredWorkouts(context)).toEqual([]);
  expect(getNotifications(context)).toEqual([]);
});

it('restores the triggers when the deletion fails', async () => {
  const context = await startTriggers(await createTestContext());
  vi.spyOn(context.services.databaseDriver, 'deleteDatabase').mockRejectedValue(
    new Error('Injected fault'),
  );

  await expect(deleteAllData(context)).rejects.toThrow('Injected fault');
  await flushMicrotasks();

  expect(context.services.backgroundScheduler.isRegistered).toBe(true);
});

it('records a failed HealthKit observer, and no successful import', async () => {
  const { store, context } = await createAdapterFixture(connectHealthKit);
  await synchronizeImportTriggers(context);
  store.emitObserverError('Authorization not determined');
  await importWorkouts(context, 'foreground');
  expect(context.services.diagnostics.listEvents()).toMatchObject([
    { operation: 'observeStore', trigger: 'health-store', errorCode: 'ObserverError' },
    { operation: 'importWorkouts', trigger: 'foreground' },
  ]);
});
