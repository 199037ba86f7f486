import {
  getWordStem,
  isIndexedPrefix,
  isIndexedWord,
  listMatchingTerms,
  modifierStems,
} from './searchIndex';

const MIN_CORRECTED_WORD_LENGTH = 4;
/** A shorter word is often one edit from an unrelated one: "holes" and "poles". */
const MIN_DISTINCTIVE_WORD_LENGTH = 6;
const MIN_COMPOUND_PART_LENGTH = 3;
/** The edit distance that is tolerated, as a fraction of the word's length. */
const FUZZINESS = 0.2;

/**
 * Returns the indexed words that `word` stands for after a transposition, an edit or a missing
 * space. A known word or prefix is unchanged, so "hiking" does not match "biking".
 */
function correctWord(word: string): string[] {
  if (isIndexedPrefix(word)) return [word];
  const splits = [...word].map((_, index): [string, string] => [
    word.slice(0, index),
    word.slice(index),
  ]);
  const similarTerms = listMatchingTerms(word, {
    fuzzy: FUZZINESS,
    processTerm: (term) => term,
  }).filter((term) => term[0] === word[0] || word.length >= MIN_DISTINCTIVE_WORD_LENGTH);
  const candidates = [
    // MiniSearch counts a transposition as two edits.
    ...splits.map(([head, tail]) => [head + tail.charAt(1) + tail.charAt(0) + tail.slice(2)]),
    [...new Set(similarTerms.map(getWordStem))],
    ...splits.filter((parts) => parts.every(({ length }) => length >= MIN_COMPOUND_PART_LENGTH)),
  ];
  return candidates.find((words) => words.length > 0 && words.every(isIndexedWord)) ?? [];
}

/** Beside a word that names an activity, a short unknown word is left as context. */
export function correctWords(words: string[]): string[] {
  const hasActivityWord = words.some(
    (word) => isIndexedWord(word) && !modifierStems.has(getWordStem(word)),
  );
  const minLength = hasActivityWord ? MIN_DISTINCTIVE_WORD_LENGTH : MIN_CORRECTED_WORD_LENGTH;
  return words.flatMap((word) => (word.length < minLength ? word : correctWord(word)));
}
