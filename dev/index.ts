import { registerRootComponent } from 'expo';
import { InteractionManager } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { startImportTriggers } from '@/usecases/import/importTriggers';

import { devControls } from './devControls';
import { PreviewPage, SecondTabPage } from './panel/PreviewPage';
import { previewServices } from './previewServices';

/** SQLite's worker starts only while the main thread is free. It then loads in parallel with React. */
const WORKER_START_DELAY_MS = 20;
const LIST_BATCH_DEADLINE_MS = 16;

function renderPreview(): void {
  // Hides inactive tabs on web, as is the default on a phone.
  enableScreens();
  // With a deadline, a list schedules its rows by timer, as on a phone. Chromium can withhold the
  // default idle callback until the next frame, which leaves the list truncated.
  InteractionManager.setDeadline(LIST_BATCH_DEADLINE_MS);
  window.devControls = devControls;
  registerRootComponent(PreviewPage);
}

// SQLite on web needs exclusive access to its file. The first tab holds this lock until it closes.
void navigator.locks.request('briskweek-preview', { ifAvailable: true }, (lock) => {
  if (!lock) return registerRootComponent(SecondTabPage);
  startImportTriggers(previewServices);
  setTimeout(renderPreview, WORKER_START_DELAY_MS);
  return new Promise(() => undefined);
});
