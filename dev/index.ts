import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { startImportTriggers } from '@/usecases/importTriggers';

import { devControls } from './devControls';
import { PreviewPage, SecondTabPage } from './panel/PreviewPage';
import { previewServices } from './previewServices';

// Hides inactive tabs on web, as is the default on a phone.
enableScreens();

// SQLite on web needs exclusive access to its file. The first tab holds this lock until it closes.
void navigator.locks.request('briskweek-preview', { ifAvailable: true }, (lock) => {
  if (!lock) return registerRootComponent(SecondTabPage);
  window.devControls = devControls;
  startImportTriggers(previewServices);
  registerRootComponent(PreviewPage);
  return new Promise(() => undefined);
});
