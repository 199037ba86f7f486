import { withTimeout } from '@/services/timeout';

export const PLATFORM_CALL_TIMEOUT_MS = 3_000;

/** Awaits a call whose failure or stall must not stop its use case. Resolves true on success. */
export function settlePlatformCall(call: Promise<unknown>): Promise<boolean> {
  return withTimeout(call, PLATFORM_CALL_TIMEOUT_MS).then(
    () => true,
    () => false,
  );
}
