import type { ReactNode } from 'react';

import { useStorageQuery } from '@/store/useStorageQuery';
import { loadHealthSilence } from '@/usecases/import/healthAccess';

import { RemedyNotice } from './RemedyNotice';

/** Repeats Home's hint about a silent health store, whether or not it was dismissed there. */
export function SilenceHint(): ReactNode {
  const query = useStorageQuery(loadHealthSilence);
  if (query.status !== 'ready' || query.data?.kind !== 'silent') return null;
  return <RemedyNotice condition="silent" />;
}
