import { ACTIVITIES, type Activity } from './activities';

export interface ActivityCategory {
  name: string;
  activities: Activity[];
}

const SYNONYMS_BY_CATEGORY: Record<string, string> = {
  Walking: 'walk',
  Running: 'run ran',
  Cycling: 'bike biking bicycle cycle ride riding',
  Water: 'aqua aquatic',
  Dancing: 'dance',
  Garden: 'gardening yard allotment',
};

const SYNONYMS_BY_KEY: Record<string, string> = {
  brisk_walk: 'fast quick power',
  very_brisk_walk: 'fast quick power',
  uphill_walk: 'uphill incline',
  easy_hike: 'hiking ramble rambling',
  hiking: 'hike trek trekking ramble rambling',
  cross_country_hike: 'hiking trek trekking trail',
  nordic_walk: 'poles',
  brisk_nordic_walk: 'poles',
  stick_walk: 'cane',
  rollator_walk: 'walker frame zimmer',
  slow_stairs: 'steps climbing',
  stair_climbing: 'steps climbing',
  running: 'treadmill',
  jogging: 'jog treadmill',
  ebike_low_assist: 'ebike electric',
  ebike_high_assist: 'ebike electric',
  light_exercise_bike: 'stationary static indoor recumbent',
  exercise_bike: 'stationary static indoor',
  spin_class: 'spinning indoor gym',
  swimming: 'swim swam pool',
  slow_lane_swimming: 'swim pool laps lengths front crawl freestyle',
  fast_lane_swimming: 'swim pool laps lengths front crawl freestyle',
  breaststroke: 'swim swimming pool stroke',
  water_aerobics: 'pool aquafit aquarobics class',
  kayaking: 'canoe canoeing paddle paddling',
  strength: 'weights weightlifting lifting resistance training dumbbells',
  mixed_weights: 'strength weightlifting lifting resistance training dumbbells',
  bodyweight: 'bodyweight strength calisthenics press push ups pressups pushups squats',
  elliptical: 'elliptical crosstrainer',
  rowing: 'rower ergometer',
  stair_machine: 'stepper stairmaster',
  circuits: 'training',
  interval_training: 'hiit high intensity',
  home_exercise: 'workout',
  tai_chi: 'taichi gong',
  seated_tai_chi: 'taichi chair',
  handcycle: 'arm bike cycle',
  slow_ballroom: 'waltz foxtrot',
  folk_dancing: 'ceilidh country',
  gardening: 'weeding planting',
  mowing: 'lawn grass mower',
  golf: 'golfing',
  golf_buggy: 'golfing cart',
  pickleball: 'ball',
  table_tennis: 'ping pong pingpong',
  lawn_bowls: 'bowling',
  bowling: 'tenpin',
  football: 'soccer',
  walking_football: 'soccer',
};

/** Splits `text` into lower-case words without accents. */
function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F'’]/g, '')
    .toLowerCase()
    .split(/[\s.,()/\-–]+/)
    .filter(Boolean);
}

const SEARCH_INDEX = ACTIVITIES.map((activity) => {
  const { key, label, category } = activity;
  const text = [label, category, SYNONYMS_BY_KEY[key], SYNONYMS_BY_CATEGORY[category]].join(' ');
  return { activity, words: splitWords(text) };
});

export const ACTIVITY_CATEGORIES: readonly ActivityCategory[] = [
  ...new Set(ACTIVITIES.map(({ category }) => category)),
].map((name) => ({ name, activities: ACTIVITIES.filter(({ category }) => category === name) }));

const STOP_WORDS = ['a', 'my', 'the'];

/** Removes a plural or verb suffix that follows three or more letters: "mowed" gives "mow". */
function getWordStem(word: string): string {
  return word.replace(/^(.{3,}?)(ing|ed|es|s)$/, '$1');
}

/** Returns the activities in which each stem of `query` is the prefix of a word, in table order. */
export function searchActivities(query: string): Activity[] {
  const stems = splitWords(query)
    .filter((word) => !STOP_WORDS.includes(word))
    .map(getWordStem);
  return SEARCH_INDEX.filter(({ words }) =>
    stems.every((stem) => words.some((word) => word.startsWith(stem))),
  ).map(({ activity }) => activity);
}
