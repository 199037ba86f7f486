import {
  addCalendarDays,
  formatDeviceStart,
  getDeviceDate,
  isFutureStart,
  parseDeviceTime,
} from '@/domain/calendar/dates';
import { addCalendarWeeks, getMidweekDate, getWeekStartDate } from '@/domain/calendar/weeks';

import { createSampleWorkout, SAMPLE_PROFILE } from './sampleData';
import type { Scenario } from './scenarios';

/** The activity of each day of the week. */
const DAY_ACTIVITIES = ['walking', 'brisk_walk', 'walking', 'yoga', 'walking', 'cycling'];

/** The minutes of each day, for 26 completed weeks and the current one. */
const WEEKLY_MINUTES = [
  [20, 0, 15, 0, 20],
  [20, 0, 20, 0, 20],
  [20, 0, 25, 0, 20],
  [25, 0, 25, 0, 25],
  [30, 0, 25, 15, 30],
  [30, 0, 30, 20, 30],
  [30, 15, 30, 20, 30],
  [30, 20, 30, 0, 30],
  [35, 20, 35, 20, 35],
  [35, 25, 35, 20, 35],
  [30, 20, 30, 20, 30],
  [40, 25, 35, 20, 40],
  [40, 30, 40, 20, 40],
  [40, 30, 40, 20, 40, 10],
  [40, 30, 40, 20, 40, 15],
  [40, 30, 45, 20, 40, 20],
  [45, 30, 45, 20, 40, 20],
  [20],
  [],
  [20, 0, 25, 15, 30],
  [35, 20, 35, 20, 35],
  [40, 30, 40, 20, 40, 15],
  [45, 35, 45, 20, 45, 20],
  [45, 40, 45, 20, 45, 25],
  [45, 40, 45, 25, 45, 25],
  [45, 40, 45, 20, 40, 30],
  [45, 40, 50, 20, 45, 30],
];
const HOSPITAL_WEEK_INDEXES = [17, 18];
const TARGET_CHANGES = [
  { weekIndex: 4, metHours: 8 },
  { weekIndex: 14, metHours: 12 },
];

/** A rise from 3.7 to 14.4 MET-hours a week, with a changed target and a fortnight in hospital. */
export function createSixMonths(now: Date): Scenario {
  const currentWeekStartDate = getWeekStartDate(getDeviceDate(now), SAMPLE_PROFILE.weekStart);
  const getStartDate = (weekIndex: number): string =>
    addCalendarWeeks(currentWeekStartDate, weekIndex + 1 - WEEKLY_MINUTES.length);
  const getWeekFields = (weekIndex: number): { midweekDate: string; userEditedAt: string } => ({
    midweekDate: getMidweekDate(getStartDate(weekIndex)),
    userEditedAt: now.toISOString(),
  });
  const workouts = WEEKLY_MINUTES.flatMap((dayMinutes, weekIndex) =>
    dayMinutes.map((durationMin, dayIndex) => ({
      start: formatDeviceStart(
        parseDeviceTime(`${addCalendarDays(getStartDate(weekIndex), dayIndex)}T10:00`),
      ),
      activityType: DAY_ACTIVITIES[dayIndex],
      durationMin,
    })),
  );
  return {
    settings: { startingLevelMetH: 3.7 },
    workouts: workouts
      .filter(({ start, durationMin }) => durationMin > 0 && !isFutureStart(start, now))
      .map(createSampleWorkout),
    targetChanges: TARGET_CHANGES.map(({ weekIndex, metHours }) => ({
      ...getWeekFields(weekIndex),
      metHours,
    })),
    breaks: HOSPITAL_WEEK_INDEXES.map((weekIndex) => ({
      ...getWeekFields(weekIndex),
      reason: 'hospital',
    })),
  };
}
