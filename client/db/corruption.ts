import { hasSqliteCode, type SqlConnection } from '@/services/database/types';

/** Decides whether `error` proves corruption of a file whose key `connection` has verified. */
export async function isCorruptionError(
  error: unknown,
  connection: SqlConnection,
): Promise<boolean> {
  if (!hasSqliteCode(error, 'SQLITE_ERROR')) {
    return hasSqliteCode(error, 'SQLITE_CORRUPT', 'SQLITE_NOTADB');
  }
  // SQLCipher has no specific code for an overflow or freelist page that fails its HMAC check.
  const rows = await connection.executeQuery('PRAGMA cipher_integrity_check', []).catch(() => []);
  return rows.some(([message]) => String(message).startsWith('HMAC verification failed'));
}
