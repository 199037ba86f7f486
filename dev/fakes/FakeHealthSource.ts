import type { HealthRecord } from '@/domain/import/healthRecord';
import {
  PermissionDenied,
  StoreUnavailable,
  type HealthAccess,
  type HealthAvailability,
  type HealthSource,
  type QueryOptions,
  type WorkoutQueryResult,
} from '@/services/health/types';

/** A paused query delivers half of its changed records, then waits for the next mode. */
export type QueryMode = 'normal' | 'paused' | 'failing';

/** An in-memory health store without a history limit. Its anchor is an index into the change log. */
export class FakeHealthSource implements HealthSource {
  readonly displayName = 'Health Connect';
  reportsDenial = true;
  availability: HealthAvailability = 'available';
  access: 'granted' | 'denied' = 'granted';
  isBackgroundAccessGranted = true;
  private recordsById = new Map<string, HealthRecord>();
  /** The id of each written or deleted record. */
  private changeLog: string[] = [];
  private changeLogId = crypto.randomUUID();
  private queryMode: QueryMode = 'normal';
  private resumeCallbacks: (() => void)[] = [];
  private onChange: (() => Promise<void>) | undefined;

  async getAvailability(): Promise<HealthAvailability> {
    return this.availability;
  }

  async requestPermission(): Promise<HealthAccess> {
    return this.reportsDenial ? this.access : 'unknown';
  }

  async hasBackgroundAccess(): Promise<boolean> {
    return this.isBackgroundAccessGranted;
  }

  async queryWorkouts(anchor: string | null, options?: QueryOptions): Promise<WorkoutQueryResult> {
    if (this.availability !== 'available') throw new StoreUnavailable(this.availability);
    const isReadable = this.access === 'granted';
    if (!isReadable && this.reportsDenial) throw new PermissionDenied();

    const [changeLogId, logIndex] = anchor?.split(':') ?? [];
    const isBackfill = changeLogId !== this.changeLogId;
    const loggedIds = isReadable ? this.changeLog.slice(isBackfill ? 0 : Number(logIndex)) : [];
    const recordsById = new Map(isReadable ? this.recordsById : []);
    const writtenIds = new Set(loggedIds.filter((id) => recordsById.has(id)));
    const deletedIds = new Set(isBackfill ? [] : loggedIds.filter((id) => !recordsById.has(id)));
    const nextAnchor = isReadable ? `${this.changeLogId}:${this.changeLog.length}` : anchor;

    let unpausedReadCount = Math.floor(writtenIds.size / 2);
    if (this.queryMode !== 'paused' || unpausedReadCount === 0) await this.applyQueryMode();
    return {
      records: [...recordsById]
        .filter(([id]) => options?.isReconciliation || deletedIds.size > 0 || writtenIds.has(id))
        .map(([, record]) => ({ ...record, heartRateSamples: [] })),
      changedIds: isBackfill ? new Set() : writtenIds,
      deletedIds,
      malformedCount: 0,
      isBackfill,
      coveredStartMs: 0,
      nextAnchor,
      readHeartRate: async ({ uuid }) => {
        if (unpausedReadCount-- <= 0) await this.applyQueryMode();
        return recordsById.get(uuid)?.heartRateSamples ?? [];
      },
    };
  }

  async subscribeBackground(onChange: () => Promise<void>): Promise<void> {
    this.onChange = onChange;
  }

  async unsubscribeBackground(): Promise<void> {
    this.onChange = undefined;
  }

  /** Adds or replaces `records` and awaits the background callback. */
  async addRecords(records: HealthRecord[]): Promise<void> {
    for (const record of records) this.recordsById.set(record?.uuid, record);
    await this.logChanges(records.map((record) => record?.uuid));
  }

  /** Awaits the background callback. */
  async deleteRecords(ids: string[]): Promise<void> {
    for (const id of ids) this.recordsById.delete(id);
    await this.logChanges(ids);
  }

  setQueryMode(mode: QueryMode): void {
    this.queryMode = mode;
    this.resumeCallbacks.splice(0).forEach((resumeQuery) => resumeQuery());
  }

  /** Simulates another phone's store: no deletion is reported, and every anchor becomes invalid. */
  clearRecords(): void {
    this.recordsById.clear();
    this.changeLog = [];
    this.changeLogId = crypto.randomUUID();
  }

  private async logChanges(ids: string[]): Promise<void> {
    this.changeLog = this.changeLog.concat(ids);
    await this.onChange?.();
  }

  private async applyQueryMode(): Promise<void> {
    if (this.queryMode === 'paused') {
      await new Promise<void>((resolve) => this.resumeCallbacks.push(resolve));
    }
    if (this.queryMode === 'failing') throw new Error('Simulated health store failure');
  }
}
