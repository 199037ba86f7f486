export type HealthKitLibrary = Pick<
  typeof import('@kingstinct/react-native-healthkit'),
  | 'isHealthDataAvailable'
  | 'requestAuthorization'
  | 'getRequestStatusForAuthorization'
  | 'queryWorkoutSamplesWithAnchor'
  | 'queryWorkoutSamples'
  | 'queryQuantitySamples'
  | 'configureBackgroundTypes'
  | 'subscribeToChanges'
  | 'clearBackgroundTypes'
  | 'disableAllBackgroundDelivery'
>;

export const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
export const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
export const ACTIVE_ENERGY_TYPE = 'HKQuantityTypeIdentifierActiveEnergyBurned';

/** The `limit` of a query that returns every match. */
export const NO_LIMIT = 0;
