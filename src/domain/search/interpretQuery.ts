import { classifyVesselLength } from './classifyVesselLength';
import { correctSpelling } from './correctSpelling';
import { getTermFeature, listBigramFeatures } from './features';
import { getTerms, splitWords } from './tokenize';
import { MAX_QUERY_LENGTH, type SearchIndex } from './types';

const MAX_WORD_COUNT = 12;
const MAX_COMPLETION_CANDIDATES = 24;
const MAX_COMPLETIONS = 3;
const MIN_COMPOUND_PART_LENGTH = 3;
const REPAIRABLE_WORD = /^[a-z]{3,20}$/;
/** The confidence in a completion of a last word that is already a word. */
const OPTIONAL_COMPLETION_CONFIDENCE = 0.5;
/** The confidence that an unknown word is spelt correctly and is not in the reference. */
const UNREPAIRED_CONFIDENCE = 0.5;

/** One reading of a query. `confidence` scales the scores that it produces. */
export interface Interpretation {
  words: string[];
  confidence: number;
}

function isKnownWord(index: SearchIndex, word: string): boolean {
  return getTerms(word).every((term) => getTermFeature(term) in index.postings);
}

/** Reads "cumulo nimbus" and "mine sweeper" as the single words that the index has. */
function joinCompounds(index: SearchIndex, words: string[]): string[] {
  const joinedWords: string[] = [];
  for (const word of words) {
    const previousWord = joinedWords.at(-1);
    const isCompound =
      previousWord !== undefined &&
      word.length >= MIN_COMPOUND_PART_LENGTH &&
      index.vocabulary.includes(previousWord + word);
    joinedWords.push(isCompound ? `${joinedWords.pop()}${word}` : word);
  }
  return joinedWords;
}

function splitCompound(index: SearchIndex, word: string): string[] | undefined {
  return [...word]
    .map((_, length) => [word.slice(0, length), word.slice(length)])
    .filter((parts) => parts.every((part) => part.length >= MIN_COMPOUND_PART_LENGTH))
    .find((parts) => parts.every((part) => index.vocabulary.includes(part)));
}

/** Lists the words that start with `prefix`, first those that follow `previousWords` somewhere. */
function listCompletions(index: SearchIndex, prefix: string, previousWords: string[]): string[] {
  const candidates = index.vocabulary
    .filter((word) => word.startsWith(prefix) && word !== prefix)
    .slice(0, MAX_COMPLETION_CANDIDATES);
  const previousTerms = previousWords.flatMap(getTerms).slice(-1);
  const followers = candidates.filter((word) =>
    listBigramFeatures([...previousTerms, ...getTerms(word).slice(0, 1)]).some(
      (feature) => feature in index.postings,
    ),
  );
  return [...new Set([...followers, ...candidates])].slice(0, MAX_COMPLETIONS);
}

/** The vocabulary has many words only in the singular, so a plural is retried without its "s". */
function correctWord(index: SearchIndex, word: string): string | undefined {
  const correction = correctSpelling(word, index.vocabulary);
  if (correction !== undefined || !word.endsWith('s')) return correction;
  return correctSpelling(word.slice(0, -1), index.vocabulary);
}

/** Reads an unknown word as a shortened word, two words run together, or a misspelling. */
function repairWord(index: SearchIndex, word: string): string[] {
  if (!REPAIRABLE_WORD.test(word) || isKnownWord(index, word)) return [word];
  const completion = index.vocabulary.find((candidate) => candidate.startsWith(word));
  if (completion) return [completion];
  return splitCompound(index, word) ?? [correctWord(index, word) ?? word];
}

/** Returns the corrected query, then the query as typed and with its last word completed. */
export function interpretQuery(index: SearchIndex, query: string): Interpretation[] {
  const typedWords = classifyVesselLength(
    splitWords(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_WORD_COUNT),
  );
  const words = joinCompounds(index, typedWords);
  const lastWord = words.pop();
  if (lastWord === undefined) return [];

  const leadingWords = words.flatMap((word) => repairWord(index, word));
  const completions = /[a-z]$/i.test(query) ? listCompletions(index, lastWord, leadingWords) : [];
  const confidence = isKnownWord(index, lastWord) ? OPTIONAL_COMPLETION_CONFIDENCE : 1;
  const repairedWords = [...leadingWords, ...repairWord(index, lastWord)];
  const isRepaired = repairedWords.join() !== typedWords.join();
  return [
    { words: repairedWords, confidence: 1 },
    ...(isRepaired ? [{ words: typedWords, confidence: UNREPAIRED_CONFIDENCE }] : []),
    ...completions.map((word) => ({ words: [...leadingWords, word], confidence })),
  ];
}
