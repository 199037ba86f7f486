export class TimeoutError extends Error {
  override name = 'TimeoutError';
}

/** Settles as `promise` does, or rejects after `timeoutMs`. The operation is not cancelled. */
export function withTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T> {
  let timerId: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_, reject) => {
    timerId = setTimeout(
      () => reject(new TimeoutError(`promise did not settle within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timerId));
}
