import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { getDeviceRegion } from '@/domain/calendar/region';

import { getPaperSize } from './paperSize';
import type { ReportExporter } from './types';

/** The output directory of expo-print, inside the cache. It has no option for the path. */
const PDF_DIRECTORY_NAME = 'Print';

export const deviceReportExporter: ReportExporter = {
  async createPdf(html, fileName) {
    const { uri } = await printToFileAsync({
      html,
      ...getPaperSize(getDeviceRegion()),
      // Android's WebView otherwise applies the system text size to the page.
      textZoom: 100,
    });
    const pdfFile = new File(Paths.cache, PDF_DIRECTORY_NAME, fileName);
    await new File(uri).move(pdfFile, { overwrite: true });
    return pdfFile.uri;
  },
  sharePdf: (uri) =>
    shareAsync(uri, { mimeType: 'application/pdf', dialogTitle: 'Share your report' }),
  async deletePdfs() {
    const directory = new Directory(Paths.cache, PDF_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
