import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { deviceBackgroundScheduler } from '@/services/backgroundScheduler/deviceBackgroundScheduler';
import { deviceBackupFiles } from '@/services/backupFiles/deviceBackupFiles';
import { systemClock } from '@/services/clock/systemClock';
import { createSqlCipherDriver } from '@/services/database/sqlCipherDriver';
import { DateTimeDialog } from '@/services/dateTimePicker/DateTimeDialog';
import { createDiagnostics } from '@/services/diagnostics/createDiagnostics';
import { deviceDiagnosticsPlatform } from '@/services/diagnostics/deviceDiagnosticsPlatform';
import { createDeviceHealthSource } from '@/services/health/deviceHealthSource';
import { uuidGenerator } from '@/services/idGenerator/uuidGenerator';
import { secureKeyStore } from '@/services/keyStore/secureKeyStore';
import { createDeviceNotifier } from '@/services/notifier/deviceNotifier';
import { deviceReportExporter } from '@/services/reportExporter/deviceReportExporter';
import { deviceSystemSettings } from '@/services/systemSettings/deviceSystemSettings';
import type { AppServices } from '@/services/types';
import { startImportTriggers } from '@/usecases/import/importTriggers';

const services: AppServices = {
  healthSource: createDeviceHealthSource(systemClock),
  notifier: createDeviceNotifier(),
  keyStore: secureKeyStore,
  databaseDriver: createSqlCipherDriver(),
  backupFiles: deviceBackupFiles,
  reportExporter: deviceReportExporter,
  backgroundScheduler: deviceBackgroundScheduler,
  systemSettings: deviceSystemSettings,
  dateTimePicker: { Dialog: DateTimeDialog },
  clock: systemClock,
  idGenerator: uuidGenerator,
  diagnostics: createDiagnostics(systemClock, deviceDiagnosticsPlatform),
};

// App hides the splash screen when its first screen is ready.
void preventAutoHideAsync();
startImportTriggers(services);
registerRootComponent(() => createElement(App, { services }));
