import type { ExerciseType } from 'react-native-health-connect';

import { OTHER_KEY } from '@/domain/activity/activities';

type TypeNumbers = typeof ExerciseType;

/** Health Connect's type number and the app's activity type. The compiler checks each number. */
export const HEALTH_CONNECT_TYPES: {
  [Name in keyof TypeNumbers]?: [typeNumber: TypeNumbers[Name], activityType: string];
} = {
  BACK_EXTENSION: [1, 'bodyweight'],
  BADMINTON: [2, 'badminton'],
  BARBELL_SHOULDER_PRESS: [3, 'strength'],
  BENCH_PRESS: [6, 'strength'],
  BENCH_SIT_UP: [7, 'bodyweight'],
  BIKING: [8, 'cycling'],
  BIKING_STATIONARY: [9, 'exercise_bike'],
  BOOT_CAMP: [10, 'circuits'],
  BURPEE: [12, 'bodyweight'],
  CALISTHENICS: [13, 'bodyweight'],
  CRUNCH: [15, 'bodyweight'],
  DANCING: [16, 'folk_dancing'],
  DEADLIFT: [17, 'strength'],
  DUMBBELL_CURL_LEFT_ARM: [18, 'strength'],
  DUMBBELL_CURL_RIGHT_ARM: [19, 'strength'],
  DUMBBELL_FRONT_RAISE: [20, 'strength'],
  DUMBBELL_LATERAL_RAISE: [21, 'strength'],
  DUMBBELL_TRICEPS_EXTENSION_LEFT_ARM: [22, 'strength'],
  DUMBBELL_TRICEPS_EXTENSION_RIGHT_ARM: [23, 'strength'],
  DUMBBELL_TRICEPS_EXTENSION_TWO_ARM: [24, 'strength'],
  ELLIPTICAL: [25, 'elliptical'],
  FORWARD_TWIST: [30, 'bodyweight'],
  GOLF: [32, 'golf'],
  GUIDED_BREATHING: [33, 'breathing'],
  HIGH_INTENSITY_INTERVAL_TRAINING: [36, 'interval_training'],
  HIKING: [37, 'hiking'],
  JUMPING_JACK: [40, 'bodyweight'],
  LAT_PULL_DOWN: [42, 'strength'],
  LUNGE: [43, 'bodyweight'],
  PADDLING: [46, 'kayaking'],
  PILATES: [48, 'pilates'],
  PLANK: [49, 'bodyweight'],
  ROWING: [53, 'rowing'],
  ROWING_MACHINE: [54, 'rowing'],
  RUNNING: [56, 'running'],
  RUNNING_TREADMILL: [57, 'running'],
  SKIING: [61, 'downhill_skiing'],
  SNOWSHOEING: [63, 'snowshoeing'],
  SOCCER: [64, 'football'],
  SQUAT: [67, 'bodyweight'],
  STAIR_CLIMBING: [68, 'stair_climbing'],
  STAIR_CLIMBING_MACHINE: [69, 'stair_machine'],
  STRENGTH_TRAINING: [70, 'strength'],
  STRETCHING: [71, 'stretching'],
  SWIMMING_OPEN_WATER: [73, 'swimming'],
  SWIMMING_POOL: [74, 'swimming'],
  TABLE_TENNIS: [75, 'table_tennis'],
  TENNIS: [76, 'tennis'],
  UPPER_TWIST: [77, 'bodyweight'],
  WALKING: [79, 'walking'],
  WEIGHTLIFTING: [81, 'strength'],
  WHEELCHAIR: [82, 'wheelchair'],
  YOGA: [83, 'yoga'],
};

const activityTypesByNumber = new Map<number, string>(Object.values(HEALTH_CONNECT_TYPES));

export function mapHealthConnectType(typeNumber: number): string {
  return activityTypesByNumber.get(typeNumber) ?? OTHER_KEY;
}
