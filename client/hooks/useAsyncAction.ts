import { useRef, useState } from 'react';

export interface AsyncAction<Args extends unknown[]> {
  /** Never rejects. A call made while an earlier one is pending is ignored. */
  run: (...args: Args) => Promise<void>;
  isPending: boolean;
  hasFailed: boolean;
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  // Two taps can arrive before the state update renders.
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus('pending');
    try {
      await action(...args);
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isRunning.current = false;
    }
  }

  return { run, isPending: status === 'pending', hasFailed: status === 'failed' };
}
