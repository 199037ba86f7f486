import type { Clock } from '@/services/clock/types';

import { getErrorCode } from './getErrorCode';
import type { DiagnosticEvent, DiagnosticInput, Diagnostics, DiagnosticsPlatform } from './types';

const MAX_EVENT_COUNT = 200;

/** Each event is one line of JSON. An interrupted write leaves a last line with no terminator. */
function parseLog(text: string): DiagnosticEvent[] {
  const lines = text.split('\n').slice(0, -1);
  return lines.map((line) => JSON.parse(line)).filter((event) => Date.parse(event?.time));
}

export function createDiagnostics(clock: Clock, platform: DiagnosticsPlatform): Diagnostics {
  /** Null until the first use, so that launch reads no file. */
  let events: DiagnosticEvent[] | null = null;

  function createEvent(input: DiagnosticInput): DiagnosticEvent {
    const { operation, trigger, error, skippedRecordCount } = input;
    const time = clock.getCurrentTime().toISOString();
    const errorCode = error === undefined ? null : getErrorCode(error);
    return { time, operation, trigger, errorCode, skippedRecordCount };
  }

  function listEvents(): DiagnosticEvent[] {
    try {
      events ??= parseLog(platform.readLog());
    } catch (error) {
      events = [createEvent({ operation: 'readDiagnosticsLog', error })];
    }
    return events;
  }

  return {
    listEvents,
    recordEvent(input) {
      try {
        events = [...listEvents(), createEvent(input)].slice(-MAX_EVENT_COUNT);
        platform.writeLog(events.map((event) => `${JSON.stringify(event)}\n`).join(''));
      } catch {
        // The disk can be full. The events stay in memory, and the next write stores them.
      }
    },
    deleteEvents() {
      events = [];
      platform.deleteLog();
    },
    shareText: (text) => platform.shareText(text),
  };
}
