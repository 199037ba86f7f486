import { withTimeout } from '@/services/timeout';

import type { AppContext } from './appContext';

const PLATFORM_CALL_TIMEOUT_MS = 3_000;

/** A platform call that fails or never returns must not prevent the deletion. */
async function settleCalls(calls: Promise<void>[]): Promise<void> {
  await Promise.allSettled(calls.map((call) => withTimeout(call, PLATFORM_CALL_TIMEOUT_MS)));
}

/** A running import holds the closed database, so it can neither commit nor notify afterwards. */
export async function deleteAllData({ services, storage }: AppContext): Promise<void> {
  await services.reportExporter.deletePdfs();
  await settleCalls([
    services.healthSource.unsubscribeBackground(),
    services.backgroundScheduler.unregisterTask(),
  ]);
  await storage.destroy();
  await settleCalls([services.notifier.dismissAll()]);
}
