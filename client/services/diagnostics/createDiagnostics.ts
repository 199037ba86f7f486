import type { Clock } from '@/services/clock/types';

import type { DiagnosticEvent, Diagnostics } from './types';

const MAX_EVENT_COUNT = 200;

export function createDiagnostics(clock: Clock): Diagnostics {
  let events: DiagnosticEvent[] = [];
  return {
    recordEvent({ error, ...fields }) {
      const errorCode =
        error === undefined ? null : error instanceof Error ? error.name : 'unknown';
      const time = clock.getCurrentTime().toISOString();
      events = [...events, { time, ...fields, errorCode }].slice(-MAX_EVENT_COUNT);
    },
    listEvents: () => events,
    deleteEvents: () => void (events = []),
  };
}
