import MiniSearch, { type Query } from 'minisearch';

import { ACTIVITIES, getActivity, type Activity } from './activities';
import { SYNONYMS_BY_CATEGORY, SYNONYMS_BY_KEY } from './activitySynonyms';

const STOP_WORDS = new Set(
  'a an and at did for in my of on or the to went with morning afternoon evening session'.split(
    ' ',
  ),
);
/** A match that scores less than this fraction of the best one is omitted. */
const MIN_RELATIVE_SCORE = 0.1;
const LABEL_BOOST = 1.5;
const MIN_FUZZY_WORD_LENGTH = 4;
/** The edit distance that is tolerated, as a fraction of the word's length. */
const FUZZINESS = 0.2;

/** Splits `text` into lower-case words without accents. */
function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F'’]/g, '')
    .toLowerCase()
    .split(/[\s.,;:!?&+"“”()/\-–]+/)
    .filter(Boolean);
}

/** Removes a plural or verb suffix that follows three or more letters: "jogged" gives "jog". */
function getWordStem(word: string): string {
  return word.replace(/^(.{2,}?([^s]))(?:\2?(?:ing|ed)|es|s)$/, '$1');
}

const searchIndex = new MiniSearch({
  idField: 'key',
  fields: ['label', 'synonyms', 'category'],
  tokenize: splitWords,
  // The whole word is indexed too, so that a partly typed suffix matches as a prefix.
  processTerm: (word) => (STOP_WORDS.has(word) ? null : [...new Set([word, getWordStem(word)])]),
  searchOptions: { boost: { label: 1.5, category: 0.7 }, prefix: true, processTerm: getWordStem },
});
searchIndex.addAll(
  ACTIVITIES.map(({ key, label, category }) => ({
    key,
    label,
    synonyms: SYNONYMS_BY_KEY[key],
    category: `${category} ${SYNONYMS_BY_CATEGORY[category] ?? ''}`,
  })),
);

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** Only an unknown word is read as a typing error, so "hiking" does not match "biking". */
function createWordQuery(word: string): Query {
  if (word.length < MIN_FUZZY_WORD_LENGTH || searchIndex.search(word).length > 0) return word;
  // MiniSearch counts a transposition as two edits.
  const correction = listTranspositions(word).find(
    (candidate) => searchIndex.search(candidate).length > 0,
  );
  return correction ?? { queries: [word], fuzzy: FUZZINESS, processTerm: (term) => term };
}

/** Favours a label that starts with `query`, and a general activity such as Cycling over its variants. */
function getActivityBoost({ label }: Activity, query: string): number {
  const prefixBoost = label.toLowerCase().startsWith(query) ? LABEL_BOOST : 1;
  return label.includes(' ') ? prefixBoost : prefixBoost * LABEL_BOOST;
}

/** Returns the activities that match any word of `query`, best first, or all for a blank query. */
export function searchActivities(query: string): Activity[] {
  const words = splitWords(query);
  if (words.length === 0) return [...ACTIVITIES];
  // On its own, a stop word can be the start of an activity's name.
  const keywords = words.length === 1 ? words : words.filter((word) => !STOP_WORDS.has(word));
  const results = searchIndex.search(
    { queries: keywords.map(createWordQuery) },
    { boostDocument: (key) => getActivityBoost(getActivity(key), query.trim().toLowerCase()) },
  );
  const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  return results.filter(({ score }) => score >= minScore).map(({ id }) => getActivity(id));
}
