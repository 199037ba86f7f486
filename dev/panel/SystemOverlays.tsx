import { useRef, type ReactNode } from 'react';

import { devControls } from '../devControls';
import { useOverlayState } from '../deviceState';
import { AccessCheckbox } from './AccessCheckbox';
import { dismissNotification, tapNotification } from '../fakes/previewNotifier';

export function NotificationBanners(): ReactNode {
  const notifications = useOverlayState((state) => state.notifications);
  if (notifications.length === 0) return null;
  return (
    <section aria-label="System notifications" className="banners">
      {notifications.map((notification, index) => (
        <article key={index} className="system-card banner">
          <button onClick={() => tapNotification(notification)}>
            <strong>{notification.title}</strong> {notification.body}
          </button>
          <button
            aria-label="Dismiss notification"
            onClick={() => dismissNotification(notification)}
          >
            ✕
          </button>
        </article>
      ))}
    </section>
  );
}

export function ShareSheet(): ReactNode {
  const report = useOverlayState((state) => (state.isShareSheetOpen ? state.sharedReport : null));
  const frameRef = useRef<HTMLIFrameElement>(null);
  if (!report) return null;
  return (
    <section role="dialog" aria-label="Share sheet" className="system-card sheet">
      <h2>Share {report.fileName}</h2>
      <iframe
        ref={frameRef}
        title="Shared report"
        sandbox="allow-same-origin allow-modals"
        srcDoc={report.html}
      />
      <button onClick={() => frameRef.current?.contentWindow?.print()}>Print or save as PDF</button>
      <button onClick={() => useOverlayState.setState({ isShareSheetOpen: false })}>
        Close share sheet
      </button>
    </section>
  );
}

export function BackupShareSheet(): ReactNode {
  const backup = useOverlayState((state) => state.sharedBackup);
  if (!backup) return null;
  return (
    <section role="dialog" aria-label="Share sheet" className="system-card sheet">
      <h2>Share {backup.fileName}</h2>
      <p>This preview’s file is not encrypted, and a phone cannot restore it.</p>
      <a href={backup.url} download={backup.fileName}>
        Download the file
      </a>
      <button onClick={() => useOverlayState.setState({ sharedBackup: null })}>
        Close share sheet
      </button>
    </section>
  );
}

function closeSettings(): void {
  useOverlayState.setState({ settingsPage: null });
  void devControls.enterForeground();
}

export function SettingsSheet(): ReactNode {
  const settingsPage = useOverlayState((state) => state.settingsPage);
  if (!settingsPage) return null;
  return (
    <section role="dialog" aria-label="System settings" className="system-card sheet">
      <h2>System settings</h2>
      <AccessCheckbox setting={settingsPage} />
      <button onClick={closeSettings}>Return to Briskweek</button>
    </section>
  );
}
