import { listActiveNotices, setNoticeDismissed } from '@/db/importNoticeRepository';
import type { ImportNotice } from '@/domain/import/importEntry';
import type { AppContext } from '@/usecases/appContext';

export function loadImportNotices({ storage }: AppContext): Promise<ImportNotice[]> {
  return storage.read((orm) => listActiveNotices(orm, ''));
}

export function dismissImportNotice({ storage }: AppContext, externalId: string): Promise<void> {
  return storage.write((orm) => setNoticeDismissed(orm, externalId, true));
}
