// Both package roots load native modules, so the enums come from the files that define them.
import { ExerciseType } from 'react-native-health-connect/lib/commonjs/constants';
import { describe, expect, it } from 'vitest';

import { isActivityKey } from '@/domain/activity/activities';
import { NON_EXERCISE_TYPES } from '@/domain/import/healthRecord';
import {
  HEALTH_CONNECT_TYPES,
  mapHealthConnectType,
} from '@/services/health/healthConnect/activityTypes';
import { HEALTH_KIT_TYPES, mapHealthKitType } from '@/services/health/healthKit/activityTypes';

import { WorkoutActivityType } from '../../../node_modules/@kingstinct/react-native-healthkit/lib/commonjs/generated/healthkit.generated';

describe.each([
  {
    platform: 'HealthKit',
    table: HEALTH_KIT_TYPES,
    libraryEnum: WorkoutActivityType,
    mapType: (typeNumber) => mapHealthKitType(typeNumber, false),
    nonExerciseName: 'mindAndBody',
  },
  {
    platform: 'Health Connect',
    table: HEALTH_CONNECT_TYPES,
    libraryEnum: ExerciseType,
    mapType: mapHealthConnectType,
    nonExerciseName: 'GUIDED_BREATHING',
  },
])('$platform activity types', ({ table, libraryEnum, mapType, nonExerciseName }) => {
  it("has the library's number for each name", () => {
    for (const [name, [typeNumber]] of Object.entries(table)) {
      expect(typeNumber, name).toBe(libraryEnum[name]);
    }
  });

  it('maps every type of the library to an activity key, except the non-exercise type', () => {
    const namesWithoutKey = Object.keys(libraryEnum).filter(
      (name) => !isActivityKey(mapType(libraryEnum[name])),
    );
    expect(namesWithoutKey).toEqual([nonExerciseName]);
    expect(NON_EXERCISE_TYPES).toContain(mapType(libraryEnum[nonExerciseName]));
  });

  it('maps each type whose name is an activity key to that key', () => {
    const namedTypes = Object.entries(libraryEnum)
      .map(([name, typeNumber]) => [
        name.replace(/([a-z])([A-Z])/g, '$1_$2').toLowerCase(),
        typeNumber,
      ])
      .filter(([key]) => isActivityKey(key));
    expect(namedTypes.length).toBeGreaterThan(10);
    for (const [key, typeNumber] of namedTypes) expect(mapType(typeNumber)).toBe(key);
  });

  it('maps an unknown number to other', () => {
    expect(mapType(9999)).toBe('other');
  });
});

it.each([
  [37, 'running', 'hiking'],
  [57, 'yoga', 'running'],
  [79, 'pickleball', 'walking'],
])('maps number %i to %s on iOS and %s on Android', (typeNumber, iosKey, androidKey) => {
  expect(mapHealthKitType(typeNumber, false)).toBe(iosKey);
  expect(mapHealthConnectType(typeNumber)).toBe(androidKey);
});
