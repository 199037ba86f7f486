import { formatDate, formatTime } from '@/domain/calendar/dateFormats';
import { formatDeviceStart } from '@/domain/calendar/dates';
import type { DiagnosticEvent } from '@/services/diagnostics/types';

export interface StatusEntry {
  label: string;
  value: string;
}

export function formatTimestamp(timestamp: string): string {
  const localTime = formatDeviceStart(new Date(timestamp));
  return `${formatDate(localTime)}, ${formatTime(localTime)}`;
}

/** "importWorkouts · periodic-task" */
export function formatOperation({ operation, trigger }: DiagnosticEvent): string {
  return trigger ? `${operation} · ${trigger}` : operation;
}

/** "OK, 2 skipped" or "SqliteError SQLITE_FULL" */
export function formatOutcome({ errorCode, skippedRecordCount }: DiagnosticEvent): string {
  return (errorCode ?? 'OK') + (skippedRecordCount ? `, ${skippedRecordCount} skipped` : '');
}

/** Returns what the screen displays, as plain text. Event times are in UTC. */
export function formatSharedText(entries: StatusEntry[], events: DiagnosticEvent[]): string {
  return [
    'Briskweek technical details',
    ...entries.map(({ label, value }) => `${label}: ${value}`),
    '',
    ...events.map((event) => `${event.time} ${formatOperation(event)}: ${formatOutcome(event)}`),
  ].join('\n');
}
