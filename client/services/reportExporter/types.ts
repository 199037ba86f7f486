export interface ReportExporter {
  /** Renders `html` to a PDF named `fileName` in the app's cache and returns its URI. */
  createPdf(html: string, fileName: string): Promise<string>;
  /** Opens the share sheet. Rejects, and keeps the file, when sharing is unavailable. */
  sharePdf(uri: string): Promise<void>;
  /** Deletes every generated PDF. They are not encrypted. */
  deletePdfs(): Promise<void>;
}
