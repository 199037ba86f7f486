import type { ReactNode } from 'react';

import { PendingContent } from '@/components/ui/PendingContent';
import { useAppState } from '@/store/selectors';

import { CorruptionNotice } from './CorruptionNotice';

/** Replaces `children` with an error while the snapshot is stale because its last load failed. */
export function SnapshotBoundary({ children }: { children: ReactNode }): ReactNode {
  const failure = useAppState((state) => state.failure);
  const retry = useAppState((state) => state.refreshSnapshot);
  if (failure === 'corrupt') return <CorruptionNotice />;
  return failure ? <PendingContent state={{ status: 'error', retry }} /> : children;
}
