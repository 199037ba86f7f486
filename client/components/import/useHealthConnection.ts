import { useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppContext } from '@/store/selectors';
import { connectHealthSource } from '@/usecases/import/connectHealthSource';

import { getConnectFailureMessage } from './connectionText';

interface HealthConnection {
  connect: () => Promise<void>;
  isPending: boolean;
  /** Why the last attempt left import off. */
  errorMessage: string | null;
}

export function useHealthConnection(
  onImportEnabled?: () => void | Promise<void>,
): HealthConnection {
  const context = useAppContext();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { runAction, isPending } = useAsyncAction('connectHealthSource', async () => {
    setErrorMessage(null);
    const outcome = await connectHealthSource(context).catch(() => 'error' as const);
    // HealthAccessNotice reports a denial for as long as it lasts.
    if (outcome === 'connected' || outcome === 'denied') return onImportEnabled?.();
    setErrorMessage(getConnectFailureMessage(outcome, context.services.healthSource.displayName));
  });
  return { connect: runAction, isPending, errorMessage };
}
