export type InputErrorCode = 'empty' | 'malformed' | 'ambiguous' | 'out-of-range';
export type RecordErrorCode = 'malformed' | 'not-exercise' | 'future' | 'too-short' | 'too-long';
type ErrorCode = InputErrorCode | RecordErrorCode;

export type Result<T, E = ErrorCode> = { ok: true; value: T } | { ok: false; error: E };

export function createSuccess<T>(value: T): Result<T, never> {
  return { ok: true, value };
}

export function createFailure<const E>(error: E): Result<never, E> {
  return { ok: false, error };
}
