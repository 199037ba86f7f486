import type { BackgroundScheduler } from './backgroundScheduler/types';
import type { BackupFiles } from './backupFiles/types';
import type { Clock } from './clock/types';
import type { DatabaseDriver } from './database/types';
import type { DateTimePicker } from './dateTimePicker/types';
import type { Diagnostics } from './diagnostics/types';
import type { HealthSource } from './health/types';
import type { IdGenerator } from './idGenerator/types';
import type { KeyStore } from './keyStore/types';
import type { Notifier } from './notifier/types';
import type { ReportExporter } from './reportExporter/types';
import type { SystemSettings } from './systemSettings/types';

/** The device capabilities that an entry point passes to the app. */
export interface AppServices {
  healthSource: HealthSource;
  notifier: Notifier;
  keyStore: KeyStore;
  databaseDriver: DatabaseDriver;
  backupFiles: BackupFiles;
  reportExporter: ReportExporter;
  backgroundScheduler: BackgroundScheduler;
  systemSettings: SystemSettings;
  dateTimePicker: DateTimePicker;
  clock: Clock;
  idGenerator: IdGenerator;
  diagnostics: Diagnostics;
}
