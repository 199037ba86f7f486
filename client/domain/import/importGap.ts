/** The calendar dates, both included, on which watch data can be missing. */
export interface ImportGap {
  /** The date of the last successful import before the gap. */
  startDate: string;
  /** Null while import is denied or failing. */
  endDate: string | null;
}
