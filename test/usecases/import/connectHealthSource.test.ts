import { expect, it, vi } from 'vitest';

import { connectHealthSource, disconnectHealthSource } from '@/usecases/import/connectHealthSource';
import { offerNotifications, setNotificationsEnabled } from '@/usecases/import/notificationChoice';

import {
  createConnectedContext,
  createRecord,
  getImportStatus,
  pauseNextCall,
  readSettings,
} from './importHelpers';
import { createTestContext, listStoredWorkouts } from '../../support/testContext';

async function createUnconnectedContext() {
  const context = await createTestContext({ settings: { healthImport: false, notify: false } });
  const { healthSource, notifier } = context.services;
  return {
    context,
    healthSource,
    requestPermission: vi.spyOn(healthSource, 'requestPermission'),
    requestAccess: vi.spyOn(notifier, 'requestAccess'),
  };
}

it.each([true, false])(
  'asks for health access, then notifications, and does not await the backfill (reportsDenial=%s)',
  async (reportsDenial) => {
    const { context, healthSource, requestPermission, requestAccess } =
      await createUnconnectedContext();
    healthSource.reportsDenial = reportsDenial;
    await healthSource.addRecords([createRecord('a')]);
    const query = pauseNextCall(healthSource, 'queryWorkouts');

    expect(await connectHealthSource(context)).toBe('connected');

    expect(await readSettings(context)).toMatchObject({ healthImport: true, notify: true });
    expect((await query.called)[0]).toBeNull();
    query.resume();
    await expect.poll(() => listStoredWorkouts(context)).toHaveLength(1);
    expect(requestPermission).toHaveBeenCalledOnce();
    expect(requestAccess).toHaveBeenCalledOnce();
    expect(requestAccess).toHaveBeenCalledAfter(requestPermission);
  },
);

it('turns import on after a denial, without asking for notifications', async () => {
  const { context, healthSource, requestAccess } = await createUnconnectedContext();
  healthSource.access = 'denied';

  expect(await connectHealthSource(context)).toBe('denied');

  await expect.poll(() => getImportStatus(context).failure).toBe('denied');
  expect(requestAccess).not.toHaveBeenCalled();
  expect(await readSettings(context)).toMatchObject({ healthImport: true, notify: false });
});

it.each(['unavailable', 'update-required'])(
  'asks for nothing when the store is %s',
  async (availability) => {
    const { context, healthSource, requestPermission, requestAccess } =
      await createUnconnectedContext();
    healthSource.availability = availability;

    expect(await connectHealthSource(context)).toBe(availability);

    expect(requestPermission).not.toHaveBeenCalled();
    expect(requestAccess).not.toHaveBeenCalled();
    expect(await readSettings(context)).toMatchObject({ healthImport: false });
  },
);

it('stays off when the health prompt fails, and connects when only the notification prompt fails', async () => {
  const { context, requestPermission, requestAccess } = await createUnconnectedContext();
  requestPermission.mockRejectedValueOnce(new Error('Injected fault'));
  requestAccess.mockRejectedValue(new Error('Injected fault'));

  await expect(connectHealthSource(context)).rejects.toThrow('Injected fault');
  expect(await readSettings(context)).toMatchObject({ healthImport: false });

  expect(await connectHealthSource(context)).toBe('connected');
  expect(await readSettings(context)).toMatchObject({ healthImport: true, notify: false });
});

it('keeps notifications off through reconnections whose imports fail', async () => {
  const context = await createConnectedContext();
  await setNotificationsEnabled(context, false);
  context.services.healthSource.setQueryMode('failing');
  for (let attempt = 0; attempt < 2; attempt++) {
    await disconnectHealthSource(context);
    await connectHealthSource(context);
  }
  expect(await readSettings(context)).toMatchObject({ healthImport: true, notify: false });
});

it('offers notifications once after a late grant, and never while import is off', async () => {
  const { context, healthSource, requestAccess } = await createUnconnectedContext();
  await offerNotifications(context);
  healthSource.access = 'denied';
  await connectHealthSource(context);
  expect(requestAccess).not.toHaveBeenCalled();

  await offerNotifications(context);
  await offerNotifications(context);

  expect(requestAccess).toHaveBeenCalledOnce();
  expect(await readSettings(context)).toMatchObject({ notify: true });
});
