import { useEffect, useState } from 'react';

import type { NotificationAccess } from '@/services/notifier/types';

import { useAppContext, useAppState } from './selectors';

/** Returns the system permission, or null while it is unknown. */
export function useNotificationAccess(): NotificationAccess | null {
  const { notifier } = useAppContext().services;
  // The snapshot is replaced on return from the system settings and after a prompt is answered.
  const snapshot = useAppState((state) => state.snapshot);
  const [access, setAccess] = useState<NotificationAccess | null>(null);
  useEffect(() => {
    let isCurrent = true;
    void notifier
      .getAccess()
      .catch(() => null)
      .then((result) => isCurrent && setAccess(result));
    return () => {
      isCurrent = false;
    };
  }, [notifier, snapshot]);
  return access;
}
