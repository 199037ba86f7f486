import { expect, it } from 'vitest';

import { SAMPLE_WEEK } from '@/domain/education/sampleWeek';

it('gives each sample workout the zone that the running total has reached', () => {
  expect(SAMPLE_WEEK.map(({ runningTotalMetH, zone }) => [runningTotalMetH, zone])).toEqual([
    [3.5, 'Baseline'],
    [6, 'Baseline'],
    [13, 'Active'],
    [17, 'Active'],
    [21.3, 'Shield'],
  ]);
});
