import type { HealthAvailability } from '@/services/health/types';
import type { NotificationAccess } from '@/services/notifier/types';
import type { AppContext } from '@/usecases/appContext';

/** A state is undefined when the platform did not report it. */
export interface PermissionStates {
  notificationAccess?: NotificationAccess;
  healthAvailability?: HealthAvailability;
  hasBackgroundAccess?: boolean;
}

/** Shows no prompt and never rejects. */
export async function loadPermissionStates({ services }: AppContext): Promise<PermissionStates> {
  const { diagnostics, healthSource, notifier } = services;
  const recordFailure =
    (operation: string) =>
    (error: unknown): undefined =>
      void diagnostics.recordEvent({ operation, error });

  const [notificationAccess, healthAvailability] = await Promise.all([
    notifier.getAccess().catch(recordFailure('getNotificationAccess')),
    healthSource.getAvailability().catch(recordFailure('getHealthAvailability')),
  ]);
  const hasBackgroundAccess =
    healthAvailability === 'available'
      ? await healthSource.hasBackgroundAccess().catch(recordFailure('hasBackgroundAccess'))
      : undefined;
  return { notificationAccess, healthAvailability, hasBackgroundAccess };
}
