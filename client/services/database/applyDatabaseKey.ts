import type { SqlConnection } from './types';

const RAW_KEY_PATTERN = /^[0-9a-f]{64}$/i;

/**
 * Keys a new connection; call it before any other statement. Rejects if the library is plain
 * SQLite, which ignores `PRAGMA key` and would write an unencrypted file.
 */
export async function applyDatabaseKey(connection: SqlConnection, key: string): Promise<void> {
  // A pragma takes no bound parameters, and SQLCipher treats any other text as a passphrase.
  if (!RAW_KEY_PATTERN.test(key)) throw new Error('key must be 64 hexadecimal digits');
  await connection.executeScript(`PRAGMA key = "x'${key}'"`);

  const versionRows = await connection.executeQuery('PRAGMA cipher_version', []);
  if (versionRows.length === 0) {
    throw new Error('PRAGMA cipher_version returned no row: this build does not include SQLCipher');
  }
}
