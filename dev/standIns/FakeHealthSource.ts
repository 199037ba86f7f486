import type { HealthRecord } from '@/domain/healthRecord';
import {
  PermissionDenied,
  type HealthAccess,
  type HealthAvailability,
  type HealthSource,
  type WorkoutQueryResult,
} from '@/services/health/types';

/** An in-memory health store. Its anchor is an index into the change log. */
export class FakeHealthSource implements HealthSource {
  readonly displayName = 'Health Connect';
  reportsDenial = true;
  availability: HealthAvailability = 'available';
  access: 'granted' | 'denied' = 'granted';
  private changeLog: HealthRecord[] = [];
  private changeLogId = crypto.randomUUID();
  private onChange: (() => Promise<void>) | undefined;

  async getAvailability(): Promise<HealthAvailability> {
    return this.availability;
  }

  async requestPermission(): Promise<HealthAccess> {
    return this.reportsDenial ? this.access : 'unknown';
  }

  async queryWorkouts(anchor: string | null): Promise<WorkoutQueryResult> {
    if (this.access === 'denied') {
      if (this.reportsDenial) throw new PermissionDenied();
      return { records: [], nextAnchor: anchor };
    }
    const [changeLogId, index] = anchor?.split(':') ?? [];
    return {
      records: this.changeLog.slice(changeLogId === this.changeLogId ? Number(index) : 0),
      nextAnchor: `${this.changeLogId}:${this.changeLog.length}`,
    };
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

  clearRecords(): void {
    this.changeLog = [];
    this.changeLogId = crypto.randomUUID();
  }
}
