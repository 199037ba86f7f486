import { DatabaseOpenError, type OpenFailure } from '@/db/openConnection';
import type { Storage } from '@/db/storage';

/** 'key-store-broken' is 'key-unavailable' at several launches in a row. */
export type StorageFailure = OpenFailure | 'key-store-broken' | 'storage-error';

const PERMANENT_FAILURES: readonly StorageFailure[] = [
  'key-missing',
  'key-store-broken',
  'unreadable',
  'empty-file',
  'corrupt',
];

/** An unknown error is temporary. */
export function classifyStorageError(error: unknown, storage: Storage): StorageFailure {
  if (error instanceof DatabaseOpenError) return error.code;
  return storage.isCorrupt() ? 'corrupt' : 'storage-error';
}

/** Only a permanent failure allows a new database generation. */
export function isPermanentFailure(failure: StorageFailure): boolean {
  return PERMANENT_FAILURES.includes(failure);
}
