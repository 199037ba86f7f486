import { DatabaseOpenError } from '@/db/openConnection';
import { PermissionDenied, ReadDeferred, StoreUnavailable } from '@/services/health/types';
import { withTimeout } from '@/services/timeout';

import type { ImportFailure } from './importQueue';

/** Applies to one `HealthSource` call, which can make several store calls. */
export const SOURCE_CALL_TIMEOUT_MS = 60_000;

/** Distinguishes a rejection by the health source from one by the database. */
export class SourceCallError extends Error {
  override name = 'SourceCallError';
}

export function awaitSourceCall<T>(call: Promise<T>): Promise<T> {
  return withTimeout(call, SOURCE_CALL_TIMEOUT_MS).catch((cause: unknown) => {
    throw new SourceCallError('A HealthSource call rejected', { cause });
  });
}

function getSourceFailure(cause: unknown): ImportFailure {
  if (cause instanceof PermissionDenied) return 'denied';
  if (cause instanceof StoreUnavailable) return cause.availability;
  return cause instanceof ReadDeferred ? 'deferred' : 'query-error';
}

export function classifyImportError(error: unknown): { failure: ImportFailure; cause: unknown } {
  if (error instanceof SourceCallError) {
    return { failure: getSourceFailure(error.cause), cause: error.cause };
  }
  const isKeyLocked = error instanceof DatabaseOpenError && error.code === 'key-unavailable';
  return { failure: isKeyLocked ? 'deferred' : 'storage-error', cause: error };
}
