import { describe, expect, it } from 'vitest';

import { ACTIVITIES } from '@/domain/activity/activities';
import { ACTIVITY_CATEGORIES, searchActivities } from '@/domain/activity/activitySearch';

const searchKeys = (query) => searchActivities(query).map(({ key }) => key);

describe('searchActivities', () => {
  it.each([
    ['bike', 'cycling'],
    ['weights', 'strength'],
    ['gym', 'strength'],
    ['aqua', 'water_aerobics'],
    ['walked', 'walking'],
    ['jogged', 'jogging'],
    ['swam', 'swimming'],
    ['strolling', 'stroll'],
    ['riding my bike', 'cycling'],
    ['e-bike', 'ebike_low_assist'],
    ['T’ai chi', 'tai_chi'],
  ])('finds "%s"', (query, expectedKey) => {
    expect(searchKeys(query)).toContain(expectedKey);
  });

  it.each([
    ['elliptical', ['elliptical']],
    ['cane', ['stick_walk']],
    ['walker', ['rollator_walk']],
    ['soccer', ['football', 'walking_football']],
    ['ping pong', ['table_tennis']],
    ['HIIT', ['interval_training']],
    ['  PILÁTES ', ['pilates']],
    ['walk dog', ['dog_walk']],
    ['walking the dog', ['dog_walk']],
    ['mowed the lawn', ['mowing']],
    ['stretches', ['stretching']],
    ['quidditch', []],
    ['散歩', []],
    ['[*', []],
  ])('returns only the matches of "%s"', (query, expectedKeys) => {
    expect(searchKeys(query)).toEqual(expectedKeys);
  });

  it('finds every activity by its label', () => {
    for (const { key, label } of ACTIVITIES) expect(searchKeys(label)).toContain(key);
  });

  it('returns every activity for a blank query, each in one category', () => {
    expect(searchActivities(' ')).toEqual(ACTIVITIES);
    expect(ACTIVITY_CATEGORIES.flatMap(({ activities }) => activities)).toEqual(ACTIVITIES);
  });
});
