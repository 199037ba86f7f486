import type { HealthRecord, RecordEnergy } from '@/domain/import/healthRecord';
import type { HeartRateSample } from '@/domain/scoring/heartRate';

/** History listed by a backfill and by a reconciliation. Equals the longest report. */
export const BACKFILL_WEEK_COUNT = 12;

export type HealthAvailability = 'available' | 'unavailable' | 'update-required';

/** 'unknown': the platform hides the answer. HealthKit reports a denied read as an empty store. */
export type HealthAccess = 'granted' | 'denied' | 'unknown';

export interface QueryOptions {
  /** Also lists the unchanged records of the last `BACKFILL_WEEK_COUNT` weeks. */
  isReconciliation?: boolean;
  /** UTC ISO timestamp. A query with an expired anchor also lists every record since then. */
  lastImportAt?: string | null;
  /** Receives each error that the query or its `DetailReader` handles without rejecting. */
  onRecoveredError?(operation: string, error: unknown): void;
}

/** Each method takes a record of the same query, and uses the store's read quota. */
export interface DetailReader {
  readHeartRate(record: HealthRecord): Promise<HeartRateSample[]>;
  /** Absent where the listed records already hold their energy. */
  readEnergy?(record: HealthRecord): Promise<RecordEnergy | null>;
}

export interface WorkoutQueryResult extends DetailReader {
  /** One record per id, without the values of `DetailReader`. */
  records: HealthRecord[];
  /** The ids written since the anchor. Empty for a backfill. */
  changedIds: ReadonlySet<string>;
  /** The ids deleted since the anchor. None of them is in `records`. */
  deletedIds: ReadonlySet<string>;
  /** The number of store entries that could not be converted to a record. */
  malformedCount: number;
  /** True when the anchor was null, invalid or expired. */
  isBackfill: boolean;
  /** This query and those that produced its anchor have listed every workout from this instant on. */
  coveredStartMs: number;
  /** Opaque cursor for the next query. Null makes the next query a backfill. */
  nextAnchor: string | null;
}

/** Read access is denied or revoked. */
export class PermissionDenied extends Error {
  override name = 'PermissionDenied';
}

export class StoreUnavailable extends Error {
  override name = 'StoreUnavailable';
  readonly availability: Exclude<HealthAvailability, 'available'>;

  constructor(availability: StoreUnavailable['availability'], cause?: unknown) {
    super(`The health store has availability=${availability}`, { cause });
    this.availability = availability;
  }
}

/** The store cannot be read until the phone is unlocked or the app is in the foreground. */
export class ReadDeferred extends Error {
  override name = 'ReadDeferred';
}

/** Must not reject. `observerError` is set when the observer failed instead of reporting a change. */
export type StoreChangeCallback = (observerError?: Error) => Promise<void>;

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
   * Lists the records changed since `anchor` and those of the period of `getRereadStartMs`. It lists
   * the last `BACKFILL_WEEK_COUNT` weeks for a null or invalid `anchor`, and after a deletion, which
   * can leave an earlier version of the workout in the store.
   */
  queryWorkouts(anchor: string | null, options?: QueryOptions): Promise<WorkoutQueryResult>;
  /** Sets the single callback. No effect without background delivery. */
  subscribeBackground(onChange: StoreChangeCallback): Promise<void>;
  /** Removes the callback and disables background delivery. */
  unsubscribeBackground(): Promise<void>;
}
