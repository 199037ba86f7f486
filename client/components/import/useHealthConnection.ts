import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppContext } from '@/store/selectors';
import { connectHealthSource } from '@/usecases/import/connectHealthSource';

export type ConnectFailure = 'unavailable' | 'update-required' | 'error';

interface HealthConnection {
  startConnection: () => Promise<void>;
  isPending: boolean;
  /** Why the last attempt left import off. `HealthAccessNotice` reports a denial. */
  failure: ConnectFailure | null;
}

export function useHealthConnection(
  onImportEnabled?: () => void | Promise<void>,
): HealthConnection {
  const context = useAppContext();
  const [storeFailure, setStoreFailure] = useState<ConnectFailure | null>(null);
  const { runAction, isPending, hasFailed } = useAsyncAction('connectHealthSource', async () => {
    setStoreFailure(null);
    const outcome = await connectHealthSource(context);
    if (outcome === 'connected' || outcome === 'denied') await onImportEnabled?.();
    else setStoreFailure(outcome);
  });

  // The health store can be installed by the time the user returns to the app.
  useEffect(() => {
    if (storeFailure !== 'update-required') return;
    const subscription = AppState.addEventListener('change', () => setStoreFailure(null));
    return () => subscription.remove();
  }, [storeFailure]);

  return { startConnection: runAction, isPending, failure: hasFailed ? 'error' : storeFailure };
}
