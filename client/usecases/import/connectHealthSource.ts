import { getDeviceDate } from '@/domain/calendar/dates';
import type { HealthAvailability } from '@/services/health/types';
import type { AppContext } from '@/usecases/appContext';

import { disableImport, enableImport } from './importState';
import { importWorkouts } from './importWorkouts';
import { offerNotifications } from './notificationChoice';

export type ConnectOutcome = 'connected' | 'denied' | Exclude<HealthAvailability, 'available'>;

/**
 * Call it from a user action. A denial also turns import on: Home then offers the system settings,
 * and a grant made there takes effect on return. Rejects when the store or the database fails.
 */
export async function connectHealthSource(context: AppContext): Promise<ConnectOutcome> {
  const { healthSource } = context.services;
  const availability = await healthSource.getAvailability();
  if (availability !== 'available') return availability;

  const isDenied = (await healthSource.requestPermission()) === 'denied';
  // The prompt comes before any import can start, so that the backfill's summary is delivered.
  if (!isDenied) await offerNotifications(context, { isConnecting: true });
  await context.storage.write(enableImport);
  void importWorkouts(context, 'user');
  return isDenied ? 'denied' : 'connected';
}

export async function disconnectHealthSource(context: AppContext): Promise<void> {
  const today = getDeviceDate(context.services.clock.getCurrentTime());
  await context.storage.write((orm) => disableImport(orm, today));
  context.importQueue.cancelImports();
}
