import type { WorkoutActivityType } from '@kingstinct/react-native-healthkit';

import { OTHER_KEY } from '@/domain/activity/activities';

type TypeNumbers = typeof WorkoutActivityType;

/** HealthKit's type number and the app's activity type. The compiler checks each number. */
export const HEALTH_KIT_TYPES: {
  [Name in keyof TypeNumbers & string]?: [typeNumber: TypeNumbers[Name], activityType: string];
} = {
  badminton: [4, 'badminton'],
  bowling: [7, 'bowling'],
  crossTraining: [11, 'circuits'],
  cycling: [13, 'cycling'],
  dance: [14, 'folk_dancing'],
  danceInspiredTraining: [15, 'aerobics'],
  elliptical: [16, 'elliptical'],
  functionalStrengthTraining: [20, 'strength'],
  golf: [21, 'golf'],
  hiking: [24, 'hiking'],
  mindAndBody: [29, 'meditation'],
  paddleSports: [31, 'kayaking'],
  preparationAndRecovery: [33, 'stretching'],
  rowing: [35, 'rowing'],
  running: [37, 'running'],
  soccer: [41, 'football'],
  stairClimbing: [44, 'stair_climbing'],
  swimming: [46, 'swimming'],
  tableTennis: [47, 'table_tennis'],
  tennis: [48, 'tennis'],
  traditionalStrengthTraining: [50, 'strength'],
  walking: [52, 'walking'],
  waterFitness: [53, 'water_aerobics'],
  yoga: [57, 'yoga'],
  coreTraining: [59, 'bodyweight'],
  crossCountrySkiing: [60, 'cross_country_skiing'],
  downhillSkiing: [61, 'downhill_skiing'],
  flexibility: [62, 'stretching'],
  highIntensityIntervalTraining: [63, 'interval_training'],
  pilates: [66, 'pilates'],
  stairs: [68, 'stair_climbing'],
  wheelchairWalkPace: [70, 'wheelchair'],
  wheelchairRunPace: [71, 'wheelchair'],
  taiChi: [72, 'tai_chi'],
  handCycling: [74, 'handcycle'],
  cardioDance: [77, 'aerobics'],
  socialDance: [78, 'folk_dancing'],
  pickleball: [79, 'pickleball'],
  cooldown: [80, 'stretching'],
};

const activityTypesByNumber = new Map<number, string>(Object.values(HEALTH_KIT_TYPES));

/** HealthKit has one cycling type; `isIndoor` distinguishes a stationary bicycle. */
export function mapHealthKitType(typeNumber: number, isIndoor: boolean): string {
  const activityType = activityTypesByNumber.get(typeNumber) ?? OTHER_KEY;
  return activityType === 'cycling' && isIndoor ? 'exercise_bike' : activityType;
}
