import { expect, it } from 'vitest';

import { formatSaveMessage } from '@/components/editor/editorText';

const WALK = { activityType: 'walking', metHours: 1.75 };
const THIS_WEEK = '2027-01-04';
const LAST_WEEK = '2026-12-28';

it.each([
  [THIS_WEEK, 1, null, 'This week is now 2.8.'],
  [THIS_WEEK, 5, 6, 'You have reached your target.'],
  [THIS_WEEK, 6, 6, 'This week is now 7.8.'],
  [THIS_WEEK, 4.2, 6, 'This week is now just under 6.0.'],
  [THIS_WEEK, 8.5, 10, 'You have reached Active and your target.'],
  [LAST_WEEK, 5, 6, 'Last week is now 6.8 and reaches your target.'],
])(
  'in the week of %s, from %d with target %s, says "%s"',
  (weekStartDate, beforeMetH, targetMetH, expectedText) => {
    const weekChanges = [
      { weekStartDate, beforeMetH, afterMetH: beforeMetH + WALK.metHours, targetMetH },
    ];
    const plan = { workout: WALK, workouts: [WALK], isCounted: true, weekChanges };
    expect(formatSaveMessage(plan, '2027-01-07')).toBe(
      `Saved Walking, 1.8 MET-hours. ${expectedText}`,
    );
  },
);
