import type { HealthRecord } from '@/domain/import/healthRecord';
import {
  PermissionDenied,
  type HealthAccess,
  type HealthAvailability,
  type HealthSource,
  type QueryProgress,
  type WorkoutQueryResult,
} from '@/services/health/types';

/** A paused query reports half of its progress, then waits for the next mode. */
export type QueryMode = 'normal' | 'paused' | 'failing';

/** An in-memory health store. Its anchor is an index into the change log. */
export class FakeHealthSource implements HealthSource {
  readonly displayName = 'Health Connect';
  reportsDenial = true;
  availability: HealthAvailability = 'available';
  access: 'granted' | 'denied' = 'granted';
  isBackgroundAccessGranted = true;
  private changeLog: HealthRecord[] = [];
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

  async queryWorkouts(
    anchor: string | null,
    onProgress?: (progress: QueryProgress) => void,
  ): Promise<WorkoutQueryResult> {
    if (this.access === 'denied') {
      if (this.reportsDenial) throw new PermissionDenied();
      return { records: [], nextAnchor: anchor };
    }
    const [changeLogId, index] = anchor?.split(':') ?? [];
    const changes = this.changeLog.slice(changeLogId === this.changeLogId ? Number(index) : 0);
    // A store returns only the latest version of each id.
    const records = [...new Map(changes.map((record) => [record?.uuid, record])).values()];
    const nextAnchor = `${this.changeLogId}:${this.changeLog.length}`;
    const totalCount = records.length;
    if (this.queryMode === 'paused') {
      onProgress?.({ completedCount: Math.floor(totalCount / 2), totalCount });
      await new Promise<void>((resolve) => this.resumeCallbacks.push(resolve));
    }
    if (this.queryMode === 'failing') throw new Error('Simulated health store failure');
    onProgress?.({ completedCount: totalCount, totalCount });
    return { records, nextAnchor };
  }

  async subscribeBackground(onChange: () => Promise<void>): Promise<void> {
    this.onChange = onChange;
  }

  async unsubscribeBackground(): Promise<void> {
    this.onChange = undefined;
  }

  /** Appends `records` and awaits the background callback. */
  async addRecords(records: HealthRecord[]): Promise<void> {
    this.changeLog = this.changeLog.concat(records);
    await this.onChange?.();
  }

  setQueryMode(mode: QueryMode): void {
    this.queryMode = mode;
    this.resumeCallbacks.splice(0).forEach((resume) => resume());
  }

  clearRecords(): void {
    this.changeLog = [];
    this.changeLogId = crypto.randomUUID();
  }
}
