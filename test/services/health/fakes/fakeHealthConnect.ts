import type {
  HealthConnectRecordResult,
  Permission,
  ReadRecordsResult,
  RecordType,
} from 'react-native-health-connect';

import { getOffsetMinutes } from '@/domain/calendar/dates';
import type {
  ExerciseSession,
  HealthConnectLibrary,
} from '@/services/health/healthConnect/library';
import type { AppStateSource } from '@/services/health/healthConnect/readInForeground';

import { createCallInterceptor } from './callInterceptor';
import {
  addMinutes,
  applyWorkoutDefaults,
  DEFAULT_SOURCE_ID,
  type SampleInput,
  type WorkoutInput,
} from './workoutInput';

type StoredRecord = Extract<HealthConnectRecordResult, { startTime: string }>;

interface EnergyInput {
  start: string;
  elapsedMinutes: number;
  energyKcal: number;
  recordType?: 'TotalCaloriesBurned' | 'ActiveCaloriesBurned';
  sourceId?: string;
}

const EXERCISE_TYPES = { running: 56, walking: 79, cycling: 8, strength: 70 };
const DETAIL_TYPES = ['HeartRate', 'TotalCaloriesBurned', 'ActiveCaloriesBurned'];

export function createNativeError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}

/** Models react-native-health-connect. No permission starts as granted. */
export function createFakeHealthConnect() {
  const { interceptCall, controls } = createCallInterceptor<keyof HealthConnectLibrary>();
  const state = {
    sdkStatus: 3,
    isInitialized: false,
    isInBackground: false,
    /** Early Android 14 answers a background read without permission with no records. */
    isBackgroundReadEmpty: false,
    /** The number of reads left. */
    readQuota: Infinity,
    /** Without the history permission, records that began earlier are omitted silently. */
    historyLimitMs: -Infinity,
    grantedTypes: new Set<string>(),
    /** The types that the user leaves off in the permission prompt. */
    refusedTypes: new Set<string>(),
    /** The records that fail native validation and so reject every page that holds them. */
    invalidRecordIds: new Set<string | undefined>(),
    pageSize: 1000,
    lastPageToken: null as null | undefined | '',
  };
  const recordsById = new Map<string, StoredRecord>();
  /** An entry without `record` is a deletion. */
  const changeLog: { id: string; recordType: RecordType; record?: StoredRecord }[] = [];
  const tokens = new Map<
    string,
    { logIndex: number; recordTypes: RecordType[]; isExpired: boolean }
  >();

  function assertInitialized() {
    if (!state.isInitialized) {
      throw createNativeError('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
    }
  }

  function isBackgroundBlocked() {
    return state.isInBackground && !state.grantedTypes.has('BackgroundAccessPermission');
  }

  function assertReadable(recordType: RecordType) {
    if (
      (isBackgroundBlocked() && !state.isBackgroundReadEmpty) ||
      !state.grantedTypes.has(recordType)
    ) {
      throw createNativeError('PERMISSION_ERROR', `Caller may not read ${recordType}`);
    }
    if (state.readQuota-- <= 0)
      throw createNativeError('UNDERLYING_ERROR', 'API call quota exceeded');
  }

  function isVisible({ startTime }: StoredRecord) {
    const hasHistoryAccess = state.grantedTypes.has('ReadHealthDataHistory');
    return (
      !isBackgroundBlocked() && (hasHistoryAccess || Date.parse(startTime) >= state.historyLimitMs)
    );
  }

  function assertValid(records: StoredRecord[]) {
    if (records.some(({ metadata }) => state.invalidRecordIds.has(metadata?.id))) {
      throw createNativeError('ARGUMENT_VALIDATION_ERROR', 'startTime must be before endTime.');
    }
  }

  /** The library never reports the history permission. */
  function listGrantedPermissions() {
    return [...state.grantedTypes]
      .filter((recordType) => recordType !== 'ReadHealthDataHistory')
      .map((recordType) => ({ accessType: 'read', recordType }) as Permission);
  }

  function createToken(logIndex: number, recordTypes: RecordType[]) {
    const token = `token-${tokens.size}`;
    tokens.set(token, { logIndex, recordTypes, isExpired: false });
    return token;
  }

  function upsertRecord(
    fields: StoredRecord,
    dataOrigin: string,
    id = `record-${changeLog.length}`,
  ) {
    const record = { metadata: { id, dataOrigin }, ...fields };
    recordsById.set(id, record);
    changeLog.push({ id, recordType: record.recordType, record });
    return id;
  }

  function addEnergy({
    start,
    elapsedMinutes,
    energyKcal,
    recordType = 'TotalCaloriesBurned',
    sourceId = DEFAULT_SOURCE_ID,
  }: EnergyInput) {
    const energy = {
      inKilocalories: energyKcal,
      inCalories: energyKcal * 1000,
      inKilojoules: energyKcal * 4.184,
      inJoules: energyKcal * 4184,
    };
    return upsertRecord(
      { recordType, startTime: start, endTime: addMinutes(start, elapsedMinutes), energy },
      sourceId,
    );
  }

  const library: HealthConnectLibrary = {
    async getSdkStatus() {
      await interceptCall('getSdkStatus');
      return state.sdkStatus;
    },

    async initialize() {
      await interceptCall('initialize');
      if (state.sdkStatus !== 3)
        throw createNativeError('SERVICE_UNAVAILABLE', 'Service not available');
      state.isInitialized = true;
      return true;
    },

    async requestPermission(permissions) {
      await interceptCall('requestPermission', permissions);
      assertInitialized();
      for (const { recordType } of permissions) {
        if (!state.refusedTypes.has(recordType)) state.grantedTypes.add(recordType);
      }
      return listGrantedPermissions();
    },

    async getGrantedPermissions() {
      await interceptCall('getGrantedPermissions');
      assertInitialized();
      return listGrantedPermissions();
    },

    async readRecords(recordType, options) {
      await interceptCall('readRecords', recordType, options);
      assertInitialized();
      assertReadable(recordType);
      const { timeRangeFilter: range, dataOriginFilter: origins = [], pageToken } = options;
      const startMs = 'startTime' in range ? Date.parse(range.startTime) : -Infinity;
      const endMs = 'endTime' in range ? Date.parse(range.endTime) : Infinity;
      if (startMs >= endMs) {
        throw createNativeError('ARGUMENT_VALIDATION_ERROR', 'end time needs be after start time');
      }
      const matches = [...recordsById.values()]
        .filter((record) => record.recordType === recordType && isVisible(record))
        .filter(
          ({ startTime }) => Date.parse(startTime) >= startMs && Date.parse(startTime) < endMs,
        )
        .filter(
          ({ metadata }) => origins.length === 0 || origins.includes(metadata?.dataOrigin ?? ''),
        )
        .sort((left, right) => Date.parse(left.startTime) - Date.parse(right.startTime));
      const startIndex = Number(pageToken ?? 0);
      const endIndex = startIndex + (options.pageSize ?? state.pageSize);
      const page = matches.slice(startIndex, endIndex);
      assertValid(page);
      // The declarations omit the null that the native module returns.
      return {
        records: page.map(({ recordType: _, ...record }) => record),
        pageToken: endIndex < matches.length ? String(endIndex) : state.lastPageToken,
      } as unknown as ReadRecordsResult<typeof recordType>;
    },

    async getChanges(request) {
      await interceptCall('getChanges', request);
      assertInitialized();
      const token = tokens.get(
        request.changesToken ?? createToken(changeLog.length, request.recordTypes ?? []),
      );
      if (!token) throw createNativeError('ARGUMENT_VALIDATION_ERROR', 'Invalid token');
      token.recordTypes.forEach(assertReadable);
      const changes = changeLog
        .slice(token.isExpired ? changeLog.length : token.logIndex)
        .filter(({ recordType }) => token.recordTypes.includes(recordType));
      const page = changes.slice(0, state.pageSize);
      const nextChange = changes[state.pageSize];
      const upsertedRecords = page.flatMap(({ record }) => record ?? []).filter(isVisible);
      assertValid(upsertedRecords);
      return {
        upsertionChanges: upsertedRecords.map((record) => ({ record })),
        deletionChanges: page.filter(({ record }) => !record).map(({ id }) => ({ recordId: id })),
        nextChangesToken: createToken(
          nextChange ? changeLog.indexOf(nextChange) : changeLog.length,
          token.recordTypes,
        ),
        hasMore: nextChange !== undefined,
        changesTokenExpired: token.isExpired,
      };
    },
  };

  const appStateListeners = new Set<(appState: string) => void>();
  const appState: AppStateSource = {
    get currentState() {
      return state.isInBackground ? 'background' : 'active';
    },
    addEventListener(_, listener) {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    },
  };

  return {
    library,
    appState,
    state,
    ...controls,
    addEnergy,

    addWorkout(input: WorkoutInput, overrides: Partial<ExerciseSession> = {}) {
      const {
        id,
        activityType,
        start,
        utcOffset,
        energyKind,
        elapsedMinutes,
        pausedMinutes,
        energyKcal,
        sourceId,
      } = applyWorkoutDefaults(input);
      const pause = {
        startTime: addMinutes(start, (elapsedMinutes - pausedMinutes) / 2),
        endTime: addMinutes(start, (elapsedMinutes + pausedMinutes) / 2),
        segmentType: 39,
        repetitions: 0,
      };
      const session = {
        startTime: start,
        endTime: addMinutes(start, elapsedMinutes),
        exerciseType: EXERCISE_TYPES[activityType],
        ...(utcOffset && {
          startZoneOffset: { id: utcOffset, totalSeconds: getOffsetMinutes(`T${utcOffset}`) * 60 },
        }),
        segments: pausedMinutes > 0 ? [pause] : [],
        ...overrides,
      };
      upsertRecord({ recordType: 'ExerciseSession', ...session }, sourceId, id);
      const recordType = energyKind === 'active' ? 'ActiveCaloriesBurned' : 'TotalCaloriesBurned';
      if (energyKcal !== undefined)
        addEnergy({ start, elapsedMinutes, energyKcal, recordType, sourceId });
    },

    /** A source updates a session under its id. */
    correctWorkout(input: WorkoutInput) {
      this.addWorkout(input);
    },

    setHistoryLimit(time: string | null) {
      if (time === null) return void state.grantedTypes.add('ReadHealthDataHistory');
      state.grantedTypes.delete('ReadHealthDataHistory');
      state.historyLimitMs = Date.parse(time);
    },

    setDetailAccess(isGranted: boolean) {
      for (const recordType of DETAIL_TYPES)
        state.grantedTypes[isGranted ? 'add' : 'delete'](recordType);
    },

    setAppState(nextState: 'active' | 'background') {
      state.isInBackground = nextState === 'background';
      appStateListeners.forEach((listener) => listener(nextState));
    },

    deleteWorkout(id: string) {
      recordsById.delete(id);
      changeLog.push({ id, recordType: 'ExerciseSession' });
    },

    /** Adds one series record and returns its id. */
    addHeartRate(samples: SampleInput[], sourceId = DEFAULT_SOURCE_ID) {
      const timesMs = samples.map(({ time }) => Date.parse(time));
      return upsertRecord(
        {
          recordType: 'HeartRate',
          startTime: new Date(Math.min(...timesMs)).toISOString(),
          endTime: new Date(Math.max(...timesMs)).toISOString(),
          samples: samples.map(({ time, bpm }) => ({ time, beatsPerMinute: bpm })),
        },
        sourceId,
      );
    },

    expireTokens() {
      for (const token of tokens.values()) token.isExpired = true;
    },
  };
}
