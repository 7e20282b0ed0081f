/** Names the things that the index records about a text. The prefixes keep the kinds apart. */
import { tokenize } from './tokenize';

/** Terms whose order and number identify a signal: colours, shapes, blasts and Morse. */
const SEQUENCE_ALPHABETS = [
  'red green white yellow black blue',
  'ball diamond cone cylinder',
  'short long',
  'dot dash',
].map((words) => new Set(tokenize(words)));

const REPEAT_COUNT = /^[1-7]$/;
/** Terms that can stand between a count and what it counts, as in "two black balls". */
const MODIFIERS = new Set(tokenize('black all round vertical flashing fixed more'));

export function getTermFeature(term: string): string {
  return `term:${term}`;
}

/** Leaves out "vessel", so that "pilot" matches the whole of the title "Pilot vessels". */
export function getPhraseFeature(terms: string[]): string {
  const subjectTerms = terms.filter((term) => term !== 'vessel');
  return `phrase:${(subjectTerms.length > 0 ? subjectTerms : terms).join(' ')}`;
}

export function listBigramFeatures(terms: string[]): string[] {
  return terms.slice(1).map((term, index) => `bigram:${terms[index]} ${term}`);
}

function readSequence(terms: string[], alphabet: Set<string>): string[] {
  const sequence: string[] = [];
  let repeatCount = 1;
  for (const term of terms) {
    if (alphabet.has(term)) sequence.push(...Array<string>(repeatCount).fill(term));
    if (REPEAT_COUNT.test(term)) repeatCount = Number(term);
    else if (alphabet.has(term) || !MODIFIERS.has(term)) repeatCount = 1;
  }
  return sequence;
}

/** Gives "one long two short" and "long, short, short" the same feature. */
export function listSequenceFeatures(terms: string[]): string[] {
  return SEQUENCE_ALPHABETS.map((alphabet) => readSequence(terms, alphabet))
    .filter((sequence) => sequence.length > 1)
    .map((sequence) => `sequence:${sequence.join(' ')}`);
}
