import { describe, expect, it } from 'vitest';

import { ACTIVITIES } from '@/domain/activity/activities';
import { searchActivities } from '@/domain/activity/activitySearch';

import { sets as phraseSets } from '../../fixtures/search-phrases.json';

const searchKeys = (query) => searchActivities(query).map(({ key }) => key);

describe('searchActivities', () => {
  it.each([
    ['bike', 'cycling'],
    ['gym', 'strength'],
    ['aqua', 'water_aerobics'],
    ['walked', 'walking'],
    ['jogged', 'jogging'],
    ['swam', 'swimming'],
    ['strolling', 'stroll'],
    ['riding my bike', 'cycling'],
    ['e-bike', 'ebike_low_assist'],
    ['T’ai chi', 'tai_chi'],
    ['wal', 'walking'],
    ['walking the dog', 'dog_walk'],
    ['yoga class', 'yoga'],
    ['morning walk', 'walking'],
    ['walking with dog', 'dog_walk'],
    ['cutting grass', 'mowing'],
    ['line dancing', 'folk_dancing'],
    ['yard work', 'gardening'],
    ['yoag', 'yoga'],
    ['cyclng', 'cycling'],
    ['brisk wlak', 'brisk_walk'],
    ['eliptical machine', 'elliptical'],
    ['hiit workout', 'interval_training'],
    ['dogwalking', 'dog_walk'],
    ['walk in the park', 'walking'],
    ['walked to the post office', 'walking'],
    ['w', 'walking'],
    ['foot', 'football'],
  ])('ranks the intended activity first for "%s"', (query, expectedKey) => {
    expect(searchKeys(query)[0]).toBe(expectedKey);
  });

  it.each([
    ['elliptical', ['elliptical']],
    ['dumbbells', ['strength', 'mixed_weights']],
    ['cane', ['stick_walk']],
    ['walker', ['rollator_walk']],
    ['soccer', ['football', 'walking_football']],
    ['ping pong', ['table_tennis']],
    ['HIIT', ['interval_training']],
    ['  PILÁTES ', ['pilates']],
    ['stretches', ['stretching']],
    ['quidditch', []],
    ['散歩', []],
    ['[*', []],
  ])('returns only the matches of "%s"', (query, expectedKeys) => {
    expect(searchKeys(query)).toEqual(expectedKeys);
  });

  it.each([
    [0, []],
    [1, ['physical therapy exercises']],
    [2, []],
    [3, ['step machine', '5 a side']],
  ])(
    'ranks the intended activity in the first three for model-labelled set %d, except %j',
    (setIndex, expectedMisses) => {
      const cases = Object.entries(phraseSets[setIndex].expectedKeys);
      const misses = cases.filter(([phrase, key]) => !searchKeys(phrase).slice(0, 3).includes(key));
      expect(cases).toHaveLength(60);
      expect(misses.map(([phrase]) => phrase)).toEqual(expectedMisses);
    },
  );

  it.each(['Physio', 'rehab', 'balance', 'pelvic floor', 'resistance bands'])(
    'leads from "%s" to gentle or body-weight activities',
    (query) => {
      const isGentle = ({ key, category }) =>
        key === 'bodyweight' || category === 'Gentle and seated';
      expect(searchActivities(query).slice(0, 2).map(isGentle)).toEqual([true, true]);
    },
  );

  it('ranks every activity first for its own label', () => {
    for (const { key, label } of ACTIVITIES) expect(searchKeys(label)[0]).toBe(key);
  });

  it('lists an activity for every prefix of the first word of its label', () => {
    for (const { key, label } of ACTIVITIES) {
      const [firstWord] = label.split(' ');
      for (let length = 1; length <= firstWord.length; length++) {
        expect(searchKeys(firstWord.slice(0, length))).toContain(key);
      }
    }
  });

  it('returns every activity for a blank query', () => {
    expect(searchActivities(' ')).toEqual(ACTIVITIES);
  });
});

it('ends with Other when a word matches no activity', () => {
  expect(searchActivities('horse riding').at(-1).key).toBe('other');
  expect(searchActivities('bike riding').at(-1).key).not.toBe('other');
});

it.each([
  ['s', ['Stairs', 'Swimming', 'Strength']],
  [' St ', ['Stairs', 'Strength', 'Stretching']],
  ['y', ['Yoga', 'Power yoga']],
  ['bo', ['Body-weight exercises', 'Lawn bowls', 'Ten-pin bowling']],
])(
  'lists the labels with a word that starts with "%s", first words first',
  (query, expectedLabels) => {
    expect(
      searchActivities(query)
        .slice(0, 3)
        .map(({ label }) => label),
    ).toEqual(expectedLabels);
  },
);

it('searches the synonyms for two letters that start no label', () => {
  expect(searchKeys('bi')).toContain('cycling');
});
