import { findProfile } from '@/db/profileRepository';
import type { AppContext } from '@/usecases/appContext';

/**
 * Deletes earlier PDFs, and the notifications that an interrupted `deleteAllData` has left. Runs at
 * launch and never rejects: the next launch deletes again.
 */
export async function deleteResidualData({ services, storage }: AppContext): Promise<void> {
  await Promise.allSettled([
    services.reportExporter.deletePdfs(),
    storage.read(findProfile).then(async (profile) => {
      if (!profile) await services.notifier.dismissAll();
    }),
  ]);
}
