import { renderReportHtml } from '@/domain/report/html/renderReportHtml';
import type { Report } from '@/domain/report/types';
import type { AppContext } from '@/usecases/appContext';

/** Replaces every earlier PDF with that of `report` and returns its URI. `name` is not stored. */
export async function createReport(
  { services: { reportExporter } }: AppContext,
  report: Report,
  name: string,
): Promise<string> {
  await reportExporter.deletePdfs();
  return reportExporter.createPdf(renderReportHtml(report, name), report.fileName);
}
