import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { TimeoutError, withTimeout } from '@/services/timeout';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('withTimeout', () => {
  it('resolves with the value and clears its timer', async () => {
    await expect(withTimeout(Promise.resolve(7), 100)).resolves.toBe(7);
    expect(vi.getTimerCount()).toBe(0);
  });

  it('rejects with the original error and clears its timer', async () => {
    const error = new Error('read failed');
    await expect(withTimeout(Promise.reject(error), 100)).rejects.toBe(error);
    expect(vi.getTimerCount()).toBe(0);
  });

  it('rejects with TimeoutError at timeoutMs and not before', async () => {
    const onRejected = vi.fn();
    withTimeout(new Promise(() => {}), 100).catch(onRejected);
    await vi.advanceTimersByTimeAsync(99);
    expect(onRejected).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(onRejected).toHaveBeenCalledWith(expect.any(TimeoutError));
  });
});
