export type DiagnosticTrigger = 'launch' | 'foreground' | 'user' | 'health-store' | 'periodic-task';

export interface DiagnosticInput {
  /** The name of the function, as a literal such as 'saveWorkout'. */
  operation: string;
  trigger?: DiagnosticTrigger;
  /** The cause of a failure. Only its code is kept, because a message can hold health values. */
  error?: unknown;
  skippedRecordCount?: number;
}

export interface DiagnosticEvent extends Omit<DiagnosticInput, 'error'> {
  /** UTC ISO timestamp. */
  time: string;
  /** Null for a success. */
  errorCode: string | null;
}

export interface Diagnostics {
  /** Never throws. */
  recordEvent(input: DiagnosticInput): void;
  /** Oldest first. Never throws. */
  listEvents(): DiagnosticEvent[];
  deleteEvents(): void;
  /** Opens the share sheet. Call it only from a user action. */
  shareText(text: string): Promise<void>;
}

/** The log file, which is outside the database and system backups, and the share sheet. */
export interface DiagnosticsPlatform extends Pick<Diagnostics, 'shareText'> {
  /** Returns an empty string when there is no file. */
  readLog(): string;
  writeLog(text: string): void;
  deleteLog(): void;
}
