import './preview.css';

import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { App } from '@/App';

import { useOverlayState } from '../deviceState';
import { previewServices } from '../previewServices';
import { ControlPanel } from './ControlPanel';
import { BackupShareSheet, NotificationBanners, SettingsSheet, ShareSheet } from './SystemOverlays';

/** Equals the breakpoint in preview.css. */
const MIN_PANEL_WINDOW_WIDTH = 900;

export function PreviewPage(): ReactNode {
  const isAppMounted = useOverlayState((state) => state.isAppMounted);
  const showsPanel = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
  return (
    <div className="preview">
      <div className="phone">
        {isAppMounted && <App services={previewServices} />}
        <NotificationBanners />
        <ShareSheet />
        <BackupShareSheet />
        <SettingsSheet />
      </div>
      {showsPanel && <ControlPanel />}
    </div>
  );
}

export function SecondTabPage(): ReactNode {
  return (
    <main className="preview">
      <p className="system-card">
        The preview is already open in another tab. Close that tab, then reload this one.
      </p>
    </main>
  );
}
