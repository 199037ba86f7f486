import type {
  DateFilter,
  OnChangeCallbackArgs,
  QuantitySampleTyped,
  WorkoutProxyTyped,
  WorkoutSampleTyped,
} from '@kingstinct/react-native-healthkit';

import type { HealthKitLibrary } from '@/services/health/healthKit/library';

import { createCallInterceptor } from './callInterceptor';
import {
  addMinutes,
  applyWorkoutDefaults,
  DEFAULT_SOURCE_ID,
  type SampleInput,
  type WorkoutInput,
} from './workoutInput';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';

function createSourceRevision(bundleIdentifier: string) {
  return { source: { name: 'Example Watch', bundleIdentifier }, operatingSystemVersion: '26.0.0' };
}

function matchesDateFilter(sample: { startDate: Date; endDate: Date }, filter: DateFilter = {}) {
  const { startDate, endDate, strictStartDate, strictEndDate } = filter;
  if (startDate && (strictStartDate ? sample.startDate : sample.endDate) < startDate) return false;
  return !(endDate && (strictEndDate ? sample.endDate : sample.startDate) >= endDate);
}

function sortByStart<Sample extends { startDate: Date }>(samples: Sample[], ascending = false) {
  const direction = ascending ? 1 : -1;
  return samples.sort((left, right) => direction * (+left.startDate - +right.startDate));
}

function applyLimit<Sample>(samples: Sample[], limit: number) {
  return limit > 0 ? samples.slice(0, limit) : samples;
}

/** Models @kingstinct/react-native-healthkit. Access starts as not requested. */
export function createFakeHealthKit() {
  const { interceptCall, recordCall, controls } = createCallInterceptor<keyof HealthKitLibrary>();
  const state = {
    isAvailable: true,
    isLocked: false,
    isRequested: false,
    isReadAllowed: true,
    isObserverConfigured: false,
    isDeliveryEnabled: false,
    openProxyCount: 0,
  };
  const entriesByUuid = new Map<string, { sequence: number; workout: WorkoutSampleTyped }>();
  const heartRateSamples: { startDate: Date; endDate: Date; bpm: number; sourceId: string }[] = [];
  let lastSequence = 0;
  let changeCallback: ((args: OnChangeCallbackArgs) => void) | null = null;
  let queuedEventCount = 0;

  /** Returns the readable part of `samples`. A denied read equals an empty store. */
  function readProtected<Sample>(samples: Iterable<Sample>) {
    if (!state.isRequested) {
      throw new Error('Error Domain=com.apple.healthkit Code=5 "Authorization not determined"');
    }
    if (state.isLocked) {
      throw new Error(
        'Error Domain=com.apple.healthkit Code=6 "Protected health data is inaccessible"',
      );
    }
    return state.isReadAllowed ? [...samples] : [];
  }

  /** Like a Nitro object, it has no own properties, and its getters throw after `dispose`. */
  function createProxy(workout: WorkoutSampleTyped) {
    let isDisposed = false;
    state.openProxyCount += 1;
    function disposeProxy() {
      isDisposed = true;
      state.openProxyCount -= 1;
    }
    return new Proxy({} as WorkoutProxyTyped, {
      get(_, key) {
        if (isDisposed) throw new Error('NativeState is null');
        return key === 'dispose' ? disposeProxy : Reflect.get(workout, key);
      },
    });
  }

  function decodeAnchor(anchor: string | undefined) {
    if (anchor === null) throw new Error('Value is null, expected a String');
    if (!anchor) return 0;
    if (!/^[A-Za-z0-9+/]+=*$/.test(anchor)) throw new Error(`Invalid base64 string: ${anchor}`);
    const match = /^sequence (\d+)$/.exec(Buffer.from(anchor, 'base64').toString());
    if (!match) throw new Error('Error recreating HKQueryAnchor object: incorrect format');
    return Number(match[1]);
  }

  function emitChange() {
    if (!state.isObserverConfigured) return;
    if (changeCallback) changeCallback({ typeIdentifier: WORKOUT_TYPE });
    else queuedEventCount += 1;
  }

  const library: HealthKitLibrary = {
    isHealthDataAvailable: () => state.isAvailable,

    async requestAuthorization(request) {
      await interceptCall('requestAuthorization', request);
      state.isRequested = true;
      return true;
    },

    async getRequestStatusForAuthorization(request) {
      await interceptCall('getRequestStatusForAuthorization', request);
      return state.isRequested ? 2 : 1;
    },

    async queryWorkoutSamplesWithAnchor(options) {
      await interceptCall('queryWorkoutSamplesWithAnchor', options);
      const anchorSequence = decodeAnchor(options.anchor);
      const workouts = readProtected(entriesByUuid.values())
        .filter(({ sequence }) => sequence > anchorSequence)
        .map(({ workout }) => workout)
        .filter((workout) => matchesDateFilter(workout, options.filter?.date));
      return {
        workouts: applyLimit(workouts, options.limit).map(createProxy),
        deletedSamples: [],
        newAnchor: Buffer.from(`sequence ${lastSequence}`).toString('base64'),
      };
    },

    async queryWorkoutSamples(options) {
      await interceptCall('queryWorkoutSamples', options);
      const workouts = readProtected(entriesByUuid.values())
        .map(({ workout }) => workout)
        .filter((workout) => matchesDateFilter(workout, options.filter?.date));
      return applyLimit(sortByStart(workouts, options.ascending), options.limit).map(createProxy);
    },

    async queryQuantitySamples(identifier, options) {
      await interceptCall('queryQuantitySamples', identifier, options);
      const unit: string = options.unit ?? 'count/s';
      const samples = readProtected(heartRateSamples).filter((sample) =>
        matchesDateFilter(sample, options.filter?.date),
      );
      return applyLimit(sortByStart(samples, options.ascending), options.limit).map(
        ({ startDate, endDate, bpm, sourceId }) =>
          ({
            startDate,
            endDate,
            unit,
            quantity: unit === 'count/min' ? bpm : bpm / 60,
            sourceRevision: createSourceRevision(sourceId),
          }) as QuantitySampleTyped<typeof identifier>,
      );
    },

    async configureBackgroundTypes(identifiers, frequency) {
      await interceptCall('configureBackgroundTypes', identifiers, frequency);
      changeCallback = null;
      state.isObserverConfigured = identifiers.includes(WORKOUT_TYPE);
      state.isDeliveryEnabled = true;
      return true;
    },

    subscribeToChanges(identifier, callback) {
      recordCall('subscribeToChanges', identifier);
      // Without configuration it observes only samples that start later, which no test adds.
      if (!state.isObserverConfigured) return { remove: () => true };
      changeCallback = callback;
      for (; queuedEventCount > 0; queuedEventCount -= 1) emitChange();
      return {
        // Removes the type's current callback, even when that belongs to a later subscription.
        remove() {
          changeCallback = null;
          return true;
        },
      };
    },

    async clearBackgroundTypes() {
      await interceptCall('clearBackgroundTypes');
      changeCallback = null;
      state.isObserverConfigured = false;
      return true;
    },

    async disableAllBackgroundDelivery() {
      await interceptCall('disableAllBackgroundDelivery');
      state.isDeliveryEnabled = false;
      return true;
    },
  };

  return {
    library,
    state,
    ...controls,

    addWorkout(input: WorkoutInput, overrides: Partial<WorkoutSampleTyped> = {}) {
      const { id, start, elapsedMin, pausedMin, energyKcal, sourceId } =
        applyWorkoutDefaults(input);
      const workout: WorkoutSampleTyped = {
        uuid: id,
        sampleType: {
          identifier: WORKOUT_TYPE,
          allowsRecalibrationForEstimates: false,
          isMinimumDurationRestricted: false,
          isMaximumDurationRestricted: false,
        },
        workoutActivityType: 37,
        startDate: new Date(start),
        endDate: new Date(addMinutes(start, elapsedMin)),
        hasUndeterminedDuration: false,
        duration: { quantity: (elapsedMin - pausedMin) * 60, unit: 's' },
        totalEnergyBurned:
          energyKcal === undefined ? undefined : { quantity: energyKcal, unit: 'kcal' },
        sourceRevision: createSourceRevision(sourceId),
        metadata: {},
        ...overrides,
      };
      entriesByUuid.set(id, { sequence: ++lastSequence, workout });
      emitChange();
    },

    deleteWorkout(id: string) {
      entriesByUuid.delete(id);
      lastSequence += 1;
      emitChange();
    },

    addHeartRate(samples: SampleInput[], sourceId = DEFAULT_SOURCE_ID) {
      for (const { time, bpm } of samples) {
        heartRateSamples.push({
          startDate: new Date(time),
          endDate: new Date(time),
          bpm,
          sourceId,
        });
      }
    },
  };
}
