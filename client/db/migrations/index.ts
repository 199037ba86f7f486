// Metro caches this module with the SQL inlined. After editing a .sql file, run Expo with --clear.
import type { SqlConnection } from '@/services/database/types';

import initialSchema from './0000_initial_schema.sql';
import version2Schema from './0001_format_version_2.sql';
import { migrateRowsToVersion2 } from './version2Rows';

export interface Migration {
  script: string;
  /** Runs after `script`, in its transaction, for values that need a domain rule. */
  migrateRows?: (connection: SqlConnection) => Promise<void>;
}

/** `MIGRATIONS[n]` upgrades format version n to n + 1. A released script never changes. */
export const MIGRATIONS: readonly Migration[] = [
  { script: initialSchema },
  { script: version2Schema, migrateRows: migrateRowsToVersion2 },
];
