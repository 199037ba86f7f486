import { expect, it } from 'vitest';

import { getInitialTarget, getTrialGoal, parseWeeklyWalking } from '@/domain/week/startingLevel';

it.each([
  [0, { metHours: 10, isCapped: false }],
  [3.675, { metHours: 13.7, isCapped: false }],
  [17.04, { metHours: 27, isCapped: false }],
  [17.05, { metHours: 27, isCapped: true }],
  [26.94, { metHours: 27, isCapped: true }],
  [26.95, null],
  [40, null],
])('gives a starting level of %d the trial goal %j', (levelMetH, expected) => {
  expect(getTrialGoal(levelMetH)).toEqual(expected);
});

it.each([
  [null, 1],
  [0, 1],
  [3.7, 4],
  [7.000000000000001, 7],
  [60, 35],
])('with a level of %s, starts the target control at %d', (levelMetH, expected) => {
  expect(getInitialTarget(levelMetH)).toBe(expected);
});

it.each([
  ['0', { value: 0 }],
  [' 90 mins a week', { value: 90 }],
  ['1,200', { value: 1200 }],
  ['', { error: 'empty' }],
  ['1.30', { error: 'malformed' }],
  ['-5', { error: 'malformed' }],
  ['3001', { error: 'out-of-range' }],
])('parses the weekly walking time %j as %j', (text, expected) => {
  expect(parseWeeklyWalking(text)).toMatchObject(expected);
});
