import { ACTIVITIES, getActivity, OTHER_KEY, type Activity } from './activities';
import {
  getWordStem,
  isIndexedPrefix,
  isIndexedWord,
  listKeywords,
  listStems,
  modifierStems,
  searchIndex,
  splitWords,
} from './searchIndex';
import { correctWords } from './spellingCorrection';

/** A match that scores less than this fraction of the best one is omitted. */
const MIN_RELATIVE_SCORE = 0.1;
/** Fewer letters are a prefix of too many synonyms, so labels that start with them take precedence. */
const MIN_RANKED_QUERY_LENGTH = 3;
const LABEL_WEIGHT = 1.5;
const SYNONYM_PREFIX_WEIGHT = 0.2;
const MODIFIER_WEIGHT = 0.2;

const labelStemsByKey = new Map(
  ACTIVITIES.map(({ key, label }) => [key, listStems(label.replace(/\(.*/, ''))]),
);

/** Favours a term in the label, and a short label, such as Cycling, over those of its variants. */
function getActivityBoost(key: string, term: string, queryStems: string[]): number {
  const labelStems = labelStemsByKey.get(key) ?? [];
  const synonymWeight = queryStems.includes(term) ? 1 : SYNONYM_PREFIX_WEIGHT;
  const termWeight = labelStems.includes(getWordStem(term)) ? LABEL_WEIGHT : synonymWeight;
  return termWeight * (1 + 1 / labelStems.length ** 2);
}

/** Returns the activities whose label starts with `query`, shortest label first. */
function listLabelCompletions(query: string): Activity[] {
  const prefix = query.trim().toLowerCase();
  return ACTIVITIES.filter(({ label }) => label.toLowerCase().startsWith(prefix)).sort(
    (first, second) => first.label.length - second.label.length,
  );
}

/** Returns the activities that match any word of `query`, best first, or all for a blank query. */
export function searchActivities(query: string): Activity[] {
  const words = splitWords(query);
  if (words.length === 0) return [...ACTIVITIES];
  const completions = listLabelCompletions(query);
  if (query.trim().length < MIN_RANKED_QUERY_LENGTH && completions.length > 0) {
    const [prefix = ''] = words;
    const wordCompletions = ACTIVITIES.filter(({ key }) =>
      labelStemsByKey.get(key)?.some((stem) => stem.startsWith(prefix)),
    );
    return [...new Set([...completions, ...wordCompletions])];
  }
  // On its own, a stop word can be the start of an activity's name.
  const keywords = words.length === 1 ? words : listKeywords(query);
  const correctedWords = correctWords(keywords);
  const correctedQuery = correctedWords.join(' ');
  const queryStems = listStems(correctedQuery);
  const matches = searchIndex.search(correctedQuery, {
    prefix: (term) => !isIndexedWord(term),
    boostTerm: (term) => (modifierStems.has(term) ? MODIFIER_WEIGHT : 1),
    boostDocument: (key, term) => getActivityBoost(key, term, queryStems),
  });
  const minScore = (matches[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  const rankedActivities = matches
    .filter(({ score }) => score >= minScore)
    .map(({ id }) => getActivity(id));
  // An unknown word can be the activity itself, as in "horse riding".
  if (matches.length > 0 && !correctedWords.every(isIndexedPrefix))
    rankedActivities.push(getActivity(OTHER_KEY));
  // A label that is being typed never leaves the list, and the shortest one leads it.
  return [...new Set([...completions.slice(0, 1), ...rankedActivities, ...completions])];
}
