import { renderMarkup } from '@/domain/report/html/markup';
import type { DiagnosticsPlatform } from '@/services/diagnostics/types';

import { useOverlayState } from '../deviceState';

const LOG_KEY = 'briskweek-preview-diagnostics';

export const previewDiagnosticsPlatform: DiagnosticsPlatform = {
  readLog: () => localStorage.getItem(LOG_KEY) ?? '',
  writeLog: (text) => localStorage.setItem(LOG_KEY, text),
  deleteLog: () => localStorage.removeItem(LOG_KEY),
  async shareText(text) {
    const html = renderMarkup`<pre style="white-space: pre-wrap">${text}</pre>`.source;
    useOverlayState.setState({ sharedReport: { fileName: 'text', html }, isShareSheetOpen: true });
  },
};
