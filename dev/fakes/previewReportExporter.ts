import type { ReportExporter } from '@/services/reportExporter/types';

import { useDeviceState, useOverlayState } from '../deviceState';

const htmlByFileName = new Map<string, string>();

/** Keeps the report as HTML, which the fake share sheet prints. The URI is the file name. */
export const previewReportExporter: ReportExporter = {
  async createPdf(html, fileName) {
    htmlByFileName.set(fileName, html);
    return fileName;
  },
  async sharePdf(fileName) {
    const html = htmlByFileName.get(fileName);
    if (html === undefined) throw new Error(`No generated file is named ${fileName}`);
    if (!useDeviceState.getState().isSharingAvailable) throw new Error('Sharing is unavailable');
    useOverlayState.setState({ sharedReport: { fileName, html }, isShareSheetOpen: true });
  },
  deletePdfs: async () => htmlByFileName.clear(),
};
