import type { HealthRecord } from '@/domain/import/healthRecord';

/** History read when there is no usable anchor. Equals the longest report. */
export const BACKFILL_WEEK_COUNT = 12;
/** History read again by every query, because watches deliver values after the workout. */
export const REREAD_HOURS = 72;

export type HealthAvailability = 'available' | 'unavailable' | 'update-required';

/** 'unknown': the platform hides the answer. HealthKit reports a denied read as an empty store. */
export type HealthAccess = 'granted' | 'denied' | 'unknown';

export interface WorkoutQueryResult {
  records: HealthRecord[];
  /** Opaque cursor for the next query. Null makes the next query a backfill. */
  nextAnchor: string | null;
}

export interface QueryProgress {
  completedCount: number;
  totalCount: number;
}

/** Read access is denied or revoked. Any other rejection of a query is temporary. */
export class PermissionDenied extends Error {
  override name = 'PermissionDenied';
}

export interface HealthSource {
  /** The store's name as users know it: "Apple Health" or "Health Connect". */
  readonly displayName: string;
  /** False when a denied read cannot be distinguished from an empty store. */
  readonly reportsDenial: boolean;
  getAvailability(): Promise<HealthAvailability>;
  /** Shows the system prompt. Call it only from a user action. */
  requestPermission(): Promise<HealthAccess>;
  /** False when the store can be read only while the app is in the foreground. Shows no prompt. */
  hasBackgroundAccess(): Promise<boolean>;
  /**
   * Returns the records changed since `anchor` and those of the last `REREAD_HOURS`. With a null
   * or invalid `anchor` it returns the last `BACKFILL_WEEK_COUNT` weeks. `onProgress` is called
   * after each record whose details have been read.
   */
  queryWorkouts(
    anchor: string | null,
    onProgress?: (progress: QueryProgress) => void,
  ): Promise<WorkoutQueryResult>;
  /** Sets the single callback for background delivery. No effect where the store has none. */
  subscribeBackground(onChange: () => Promise<void>): Promise<void>;
  /** Removes the callback and disables background delivery. */
  unsubscribeBackground(): Promise<void>;
}
