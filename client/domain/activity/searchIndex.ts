import MiniSearch, { type SearchOptions } from 'minisearch';

import { ACTIVITIES } from './activities';
import { MODIFIER_WORDS, STOP_WORDS, SYNONYMS_BY_CATEGORY, SYNONYMS_BY_KEY } from './searchWords';

/** Splits `text` into lower-case words without accents. */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F'’]/g, '')
    .toLowerCase()
    .split(/[\s.,;:!?&+"“”()/\-–]+/)
    .filter(Boolean);
}

/** Removes a plural or verb suffix, then a final "e": "hike", "hiked" and "hiking" give "hik". */
export function getWordStem(word: string): string {
  return word.replace(/^(.{2,}?([^s]))(?:\2?(?:ing|ed)|s)$/, '$1').replace(/^(.{3,})e$/, '$1');
}

const stopWords = new Set(splitWords(STOP_WORDS));

export function listKeywords(text: string): string[] {
  return splitWords(text).filter((word) => !stopWords.has(word));
}

export function listStems(text: string): string[] {
  return listKeywords(text).map(getWordStem);
}

export const modifierStems = new Set(listStems(MODIFIER_WORDS));

/** Whole words are indexed too, so that a partly typed suffix matches as a prefix. */
function listTerms(text: string): string[] {
  const keywords = listKeywords(text);
  return [...new Set([...keywords, ...keywords.map(getWordStem)])];
}

const documents = ACTIVITIES.map(({ key, label, category }) => ({
  key,
  terms: listTerms([label, SYNONYMS_BY_KEY[key], SYNONYMS_BY_CATEGORY[category]].join(' ')),
}));
const indexedTerms = [...new Set(documents.flatMap(({ terms }) => terms))];

// One field, because MiniSearch weighs a word by its rarity within each field.
export const searchIndex = new MiniSearch({
  idField: 'key',
  fields: ['text'],
  tokenize: (text) => text.split(' '),
  // With `b` at 0, a long list of synonyms does not lower an activity's score.
  searchOptions: { tokenize: splitWords, processTerm: getWordStem, bm25: { k: 1, b: 0, d: 0 } },
});
searchIndex.addAll(documents.map(({ key, terms }) => ({ key, text: terms.join(' ') })));

export function listMatchingTerms(word: string, options: SearchOptions): string[] {
  return searchIndex.search(word, options).flatMap(({ terms }) => terms);
}

export function isIndexedWord(word: string): boolean {
  return indexedTerms.includes(getWordStem(word));
}

export function isIndexedPrefix(word: string): boolean {
  const stem = getWordStem(word);
  return indexedTerms.some((term) => term.startsWith(stem));
}
