import type { Clock } from '@/services/clock/types';
import { createDiagnostics } from '@/services/diagnostics/createDiagnostics';
import { uuidGenerator } from '@/services/idGenerator/uuidGenerator';
import type { AppServices } from '@/services/types';

import { useDeviceState, useOverlayState } from './deviceState';
import { FakeHealthSource } from './fakes/FakeHealthSource';
import { previewBackupFiles } from './fakes/previewBackupFiles';
import { PreviewDateTimeDialog } from './fakes/PreviewDateTimeDialog';
import { previewDiagnosticsPlatform } from './fakes/previewDiagnosticsPlatform';
import { previewNotifier } from './fakes/previewNotifier';
import { previewReportExporter } from './fakes/previewReportExporter';
import { previewScheduler } from './fakes/previewScheduler';
import { previewDatabaseDriver, previewKeyStore } from './fakes/previewStorage';

const clock: Clock = {
  getCurrentTime: () => new Date(Date.now() + useDeviceState.getState().clockOffsetMs),
};

export const previewServices = {
  healthSource: new FakeHealthSource(),
  notifier: previewNotifier,
  keyStore: previewKeyStore,
  databaseDriver: previewDatabaseDriver,
  backupFiles: previewBackupFiles,
  reportExporter: previewReportExporter,
  backgroundScheduler: previewScheduler,
  systemSettings: {
    openHealthSettings: async () => useOverlayState.setState({ settingsPage: 'healthAccess' }),
    openNotificationSettings: async () =>
      useOverlayState.setState({ settingsPage: 'notificationAccess' }),
    getLocale: () => navigator.language,
    useFontScale: () => useDeviceState((state) => state.fontScale),
  },
  dateTimePicker: { Dialog: PreviewDateTimeDialog },
  clock,
  diagnostics: createDiagnostics(clock, previewDiagnosticsPlatform),
  idGenerator: uuidGenerator,
} satisfies AppServices;

function applyHealthAccess(): void {
  previewServices.healthSource.access = useDeviceState.getState().healthAccess;
}

applyHealthAccess();
useDeviceState.subscribe(applyHealthAccess);
