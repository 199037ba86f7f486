import { expect, it } from 'vitest';

import { findDateToConfirm, getEarliestStartDate } from '@/domain/workout/workoutStartLimits';

it.each([
  ['2027-01-07', '2022-01-07'],
  ['2028-02-29', '2023-03-01'],
])('on %s accepts starts from %s', (today, expectedDate) => {
  expect(getEarliestStartDate(today)).toBe(expectedDate);
});

it.each([
  ['exactly 8 weeks ago', '2026-11-12', '2027-01-04', undefined],
  ['over 8 weeks ago', '2026-11-11', '2027-01-04', '2026-11-11'],
  ['in the week from which the editor was opened', '2026-06-07', '2026-06-01', undefined],
  ['beside that week', '2026-06-08', '2026-06-01', '2026-06-08'],
])('decides whether to confirm a date %s', (_, date, initialWeekStartDate, expectedDate) => {
  expect(findDateToConfirm([date], initialWeekStartDate, '2027-01-07')).toBe(expectedDate);
});
