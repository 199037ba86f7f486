import type { ReactNode } from 'react';

import { PendingContent } from '@/components/ui/PendingContent';
import { useAppState } from '@/store/selectors';

/** Replaces `children` with an error while the snapshot is stale because its last load failed. */
export function SnapshotBoundary({ children }: { children: ReactNode }): ReactNode {
  const hasReadFailed = useAppState((state) => state.failure !== null);
  const retry = useAppState((state) => state.refreshSnapshot);
  return hasReadFailed ? <PendingContent state={{ status: 'error', retry }} /> : children;
}
