// Metro caches this module with the SQL inlined. After editing a .sql file, run Expo with --clear.
import initialSchema from './0000_initial_schema.sql';

/** `MIGRATIONS[n]` upgrades format version n to n + 1. A released element never changes. */
export const MIGRATIONS: readonly string[] = [initialSchema];
