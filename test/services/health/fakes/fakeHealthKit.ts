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
const ENERGY_TYPE = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const ACTIVITY_TYPES = { running: 37, walking: 52, cycling: 13, strength: 50 };

function createSourceRevision(bundleIdentifier: string, productType = 'iPhone17,1') {
  return {
    source: { name: 'Example Watch', bundleIdentifier },
    operatingSystemVersion: '26.0.0',
    productType,
  };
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
    /** The quantity types that the user leaves off. */
    refusedTypes: new Set<string>(),
    /** The limited history of iOS 27. Older samples are omitted, and an anchor passes them. */
    earliestReadableDate: new Date(0),
    isObserverConfigured: false,
    isDeliveryEnabled: false,
    openProxyCount: 0,
  };
  const entriesByUuid = new Map<string, { sequence: number; workout: WorkoutSampleTyped }>();
  const deletions: { sequence: number; uuid: string }[] = [];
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

  function readWorkouts(filter: DateFilter | undefined, anchorSequence = 0) {
    return readProtected(entriesByUuid.values())
      .filter(({ sequence }) => sequence > anchorSequence)
      .map(({ workout }) =>
        state.refusedTypes.has(ENERGY_TYPE)
          ? { ...workout, totalEnergyBurned: undefined }
          : workout,
      )
      .filter((workout) => workout.startDate >= state.earliestReadableDate)
      .filter((workout) => matchesDateFilter(workout, filter));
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
      const workouts = readWorkouts(options.filter?.date, anchorSequence);
      return {
        workouts: applyLimit(workouts, options.limit).map(createProxy),
        deletedSamples: readProtected(deletions)
          .filter(({ sequence }) => sequence > anchorSequence)
          .map(({ uuid }) => ({ uuid })),
        newAnchor: Buffer.from(`sequence ${lastSequence}`).toString('base64'),
      };
    },

    async queryWorkoutSamples(options) {
      await interceptCall('queryWorkoutSamples', options);
      const workouts = readWorkouts(options.filter?.date);
      return applyLimit(sortByStart(workouts, options.ascending), options.limit).map(createProxy);
    },

    async queryQuantitySamples(identifier, options) {
      await interceptCall('queryQuantitySamples', identifier, options);
      const unit: string = options.unit ?? 'count/s';
      const samples = readProtected(heartRateSamples).filter(
        (sample) =>
          !state.refusedTypes.has(identifier) && matchesDateFilter(sample, options.filter?.date),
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
      const workout: WorkoutSampleTyped = {
        uuid: id,
        sampleType: {
          identifier: WORKOUT_TYPE,
          allowsRecalibrationForEstimates: false,
          isMinimumDurationRestricted: false,
          isMaximumDurationRestricted: false,
        },
        workoutActivityType: ACTIVITY_TYPES[activityType],
        startDate: new Date(start),
        endDate: new Date(addMinutes(start, elapsedMinutes)),
        hasUndeterminedDuration: false,
        duration: { quantity: (elapsedMinutes - pausedMinutes) * 60, unit: 's' },
        totalEnergyBurned:
          energyKcal === undefined ? undefined : { quantity: energyKcal, unit: 'kcal' },
        sourceRevision: createSourceRevision(
          sourceId,
          energyKind === 'active' ? 'Watch7,2' : undefined,
        ),
        metadata: utcOffset ? { HKTimeZone: `GMT${utcOffset.replace(':', '')}` } : {},
        ...overrides,
      };
      entriesByUuid.set(id, { sequence: ++lastSequence, workout });
      emitChange();
    },

    deleteWorkout(id: string) {
      entriesByUuid.delete(id);
      deletions.push({ sequence: ++lastSequence, uuid: id });
      emitChange();
    },

    /** Samples are immutable, so a source corrects one by replacing it under a new id. */
    correctWorkout(input: WorkoutInput) {
      this.deleteWorkout(input.id);
      this.addWorkout({ ...input, id: `${input.id}-corrected` });
    },

    emitObserverError(errorMessage: string) {
      changeCallback?.({ typeIdentifier: WORKOUT_TYPE, errorMessage });
    },

    setHistoryLimit(time: string | null) {
      state.earliestReadableDate = new Date(time ?? 0);
    },

    setDetailAccess(isGranted: boolean) {
      state.refusedTypes = new Set(
        isGranted ? [] : [ENERGY_TYPE, 'HKQuantityTypeIdentifierHeartRate'],
      );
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
