import { getSettings } from '@/db/settingsRepository';
import type { HealthAvailability } from '@/services/health/types';
import type { AppContext } from '@/usecases/appContext';
import { updateSettings } from '@/usecases/profile/updateSettings';

import { enableNotifications } from './enableNotifications';
import { importWorkouts } from './importWorkouts';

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
  // A reconnection keeps the user's choice about notifications.
  const { lastImportAt, lastImportAnchor } = await context.storage.read(getSettings);
  const isFirstConnection = lastImportAt === null && lastImportAnchor === null;
  if (!isDenied && isFirstConnection) await enableNotifications(context).catch(() => undefined);
  await updateSettings(context, { healthImport: true, lastImportAt: null });
  void importWorkouts(context);
  return isDenied ? 'denied' : 'connected';
}

/** Keeps the workouts and the anchor, so that a reconnection reads what was missed. */
export async function disconnectHealthSource(context: AppContext): Promise<void> {
  await updateSettings(context, { healthImport: false });
  context.importQueue.cancelImports();
}
