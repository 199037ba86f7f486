import type { SqlConnection } from '@/services/database/types';

/** The schema name under which a backup file is attached to a connection. */
export const BACKUP_SCHEMA = 'backup';

export interface BackupExport {
  fileName: string;
  password: string;
  /** Runs while the copy is attached as `BACKUP_SCHEMA`. */
  writeMetadata: (connection: SqlConnection) => Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  /**
   * Attaches the file as `BACKUP_SCHEMA` to a new, empty connection. Rejects with SQLITE_NOTADB for
   * a wrong `password` and for a file that is no database.
   */
  openDatabase(password: string): Promise<SqlConnection>;
}

export interface BackupFiles {
  /** Copies the database of `connection` to an encrypted file in the cache. Returns its URI. */
  exportDatabase(connection: SqlConnection, options: BackupExport): Promise<string>;
  /** Opens the share sheet. Sharing and cancelling resolve identically. */
  shareFile(uri: string): Promise<void>;
  /** Resolves null when the user cancels. A file over `maxByteCount` cannot be opened. */
  pickFile(maxByteCount: number): Promise<PickedFile | null>;
  /** Deletes the exported files and the copy of the picked file. */
  deleteFiles(): Promise<void>;
}
