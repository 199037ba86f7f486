import type { Diagnostics } from '@/services/diagnostics/types';
import { withTimeout } from '@/services/timeout';

export const PLATFORM_CALL_TIMEOUT_MS = 3_000;

/**
 * Awaits a call whose rejection or timeout must not stop its use case, and records either as
 * `operation`. Resolves true on success.
 */
export async function settlePlatformCall(
  call: Promise<unknown>,
  operation: string,
  diagnostics: Diagnostics,
): Promise<boolean> {
  try {
    await withTimeout(call, PLATFORM_CALL_TIMEOUT_MS);
    return true;
  } catch (error) {
    diagnostics.recordEvent({ operation, error });
    return false;
  }
}
