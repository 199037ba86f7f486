import type { AppServices } from '@/services/types';

/** Runs at launch, which a failure must not prevent. The next export or launch deletes again. */
export async function deleteEarlierReports({ reportExporter }: AppServices): Promise<void> {
  await Promise.allSettled([reportExporter.deletePdfs()]);
}
