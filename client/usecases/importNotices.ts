import { hasImportedRecord, listActiveNotices, markNoticeDismissed } from '@/db/importRepository';
import type { ImportNotice } from '@/domain/importEntry';

import type { AppContext } from './appContext';

export function loadImportNotices({ storage }: AppContext): Promise<ImportNotice[]> {
  return storage.read(listActiveNotices);
}

export function dismissImportNotice({ storage }: AppContext, externalId: string): Promise<void> {
  return storage.write((orm) => markNoticeDismissed(orm, externalId));
}

/** True while a store that reports a denial as an empty result has delivered no record. */
export async function isHealthAccessUnconfirmed({
  services,
  storage,
}: AppContext): Promise<boolean> {
  return !services.healthSource.reportsDenial && !(await storage.read(hasImportedRecord));
}
