import type { HealthRecord } from '@/domain/import/healthRecord';
import { requireValue } from '@/domain/requireValue';

import type { Clock } from '../../clock/types';
import { mapRecords } from '../mapRecords';
import type { HealthSource } from '../types';
import { getAvailability, initializeClient } from './availability';
import { createDetailRecordReader } from './detailRecordReader';
import { hasErrorCode, type ExerciseSession, type HealthConnectLibrary } from './library';
import { mapSession } from './mapSession';
import { getReadableTypes, requestReadAccess, requireReadAccess } from './permissions';
import { readInForeground, type AppStateSource } from './readInForeground';
import { readEnergy, readHeartRate } from './readSessionDetails';
import { readSessions } from './readSessions';

const BACKGROUND_PERMISSION = 'BackgroundAccessPermission';

export function createHealthConnectSource(
  library: HealthConnectLibrary,
  clock: Clock,
  appState: AppStateSource,
): HealthSource {
  return {
    displayName: 'Health Connect',
    reportsDenial: true,
    getAvailability: () => getAvailability(library),

    async requestPermission() {
      await initializeClient(library);
      return requestReadAccess(library);
    },

    async hasBackgroundAccess() {
      await initializeClient(library);
      return (await getReadableTypes(library)).has(BACKGROUND_PERMISSION);
    },

    async queryWorkouts(anchor, options = {}) {
      await initializeClient(library);
      const readableTypes = await requireReadAccess(library);

      async function runRead<T>(startRead: () => Promise<T>): Promise<T> {
        try {
          return await (readableTypes.has(BACKGROUND_PERMISSION)
            ? startRead()
            : readInForeground(appState, startRead));
        } catch (error) {
          // A revoked optional permission has the same code as a revoked session permission.
          if (hasErrorCode(error, 'PERMISSION_ERROR')) await requireReadAccess(library);
          throw error;
        }
      }

      const { sessions, invalidCount, ...changes } = await runRead(() =>
        readSessions(library, anchor, clock.getCurrentTime(), options),
      );
      const { records, malformedCount } = mapRecords(sessions, mapSession);
      const sessionsById = new Map(sessions.map((session) => [session.metadata?.id, session]));
      const getSession = ({ uuid }: HealthRecord): ExerciseSession =>
        requireValue(sessionsById.get(uuid), `session ${uuid}`);
      const readDetailRecords = createDetailRecordReader(library, readableTypes, sessions, options);
      return {
        ...changes,
        records,
        malformedCount: malformedCount + invalidCount,
        readHeartRate: (record) =>
          runRead(() => readHeartRate(readDetailRecords, getSession(record))),
        readEnergy: (record) => runRead(() => readEnergy(readDetailRecords, getSession(record))),
      };
    },

    // Health Connect has no observer API; the periodic task polls it.
    subscribeBackground: async () => {},
    unsubscribeBackground: async () => {},
  };
}
