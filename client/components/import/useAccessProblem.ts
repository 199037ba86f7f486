import { useSettings } from '@/store/selectors';
import { useImportStatus } from '@/store/useImportStatus';
import { useStorageQuery } from '@/store/useStorageQuery';
import { loadHealthSilence } from '@/usecases/import/healthAccess';

import type { AccessProblem } from './importText';

/** Returns null while import is off. */
export function useAccessProblem(): AccessProblem | null {
  const { healthImport } = useSettings();
  const failure = useImportStatus((status) => status.failure);
  const silence = useStorageQuery(loadHealthSilence);
  if (!healthImport) return null;
  if (failure === 'denied' || failure === 'unavailable' || failure === 'update-required') {
    return failure;
  }
  return silence.status === 'ready' && silence.data?.kind === 'unconfirmed' ? 'unconfirmed' : null;
}
