import { useRef, useState } from 'react';

import { useAppContext } from '@/store/selectors';

export interface AsyncAction<Args extends unknown[]> {
  /** Never rejects. A call made while an earlier one is pending is ignored. */
  runAction: (...args: Args) => Promise<void>;
  isPending: boolean;
  hasFailed: boolean;
}

/** Records a rejection of `action` in the diagnostics as `operation`. */
export function useAsyncAction<Args extends unknown[]>(
  operation: string,
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const { diagnostics } = useAppContext().services;
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  // Two taps can arrive before the state update renders.
  const isRunning = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus('pending');
    try {
      await action(...args);
      setStatus('idle');
    } catch (error) {
      diagnostics.recordEvent({ operation, trigger: 'user', error });
      setStatus('failed');
    }
    isRunning.current = false;
  }

  return { runAction, isPending: status === 'pending', hasFailed: status === 'failed' };
}
