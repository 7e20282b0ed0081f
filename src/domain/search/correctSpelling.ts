import Fuse from 'fuse.js';

const MIN_WORD_LENGTH = 4;
const MAX_LENGTH_DIFFERENCE = 2;
/** The share of a word's letters that may be wrong. */
const ERROR_THRESHOLD = 0.3;
/** fuse.js matches substrings, so it does not count the letters that a candidate adds. */
const LENGTH_DIFFERENCE_PENALTY = 0.05;
/** Each lists the spellings of one sound. All vowels count as one sound. */
const SOUND_SPELLINGS = [
  '[aeiouy]',
  'ch|qu|k|c(?![eiy])',
  'ph|f',
  '[sz]|c(?=[eiy])',
  '[vw]',
  'ng|n',
].map((source) => ({
  source,
  pattern: new RegExp(`^(?:${source})+$`),
}));
/** Splits a word into vowel groups, digraphs and single or doubled consonants. */
const SOUND = /[aeiouy]+|ch|ck|qu|ph|ng|([a-z])\1?/g;

/** Matches the words that become `word` by a swap, a dropped letter or a wrong first letter. */
function createSingleErrorPattern(word: string): RegExp {
  const alternatives = [...word].flatMap((letter, index) => [
    `${word.slice(0, index)}${word.charAt(index + 1)}${letter}${word.slice(index + 2)}`,
    `${word.slice(0, index + 1)}.${word.slice(index + 1)}`,
  ]);
  const wrongInitial = word.length > MIN_WORD_LENGTH + 1 ? [`.${word.slice(1)}`] : [];
  return new RegExp(`^(?:${[...alternatives, ...wrongInitial].join('|')})$`);
}

/** Matches the words that have the consonant sounds of `word`, as "anchor" has those of "anker". */
function createPhoneticPattern(word: string): RegExp {
  const sounds = (word.replace(/c(?=[eiy])/g, 's').match(SOUND) ?? []).map(
    (letters) => SOUND_SPELLINGS.find(({ pattern }) => pattern.test(letters))?.source ?? letters,
  );
  return new RegExp(`^${sounds.map((sound) => `(?:${sound})+`).join('')}e?$`);
}

/** Returns the word of `vocabulary` that `word`, which has only letters, most probably misspells. */
export function correctSpelling(word: string, vocabulary: string[]): string | undefined {
  if (word.length < MIN_WORD_LENGTH) return undefined;
  const getLengthDifference = (other: string): number => Math.abs(other.length - word.length);
  const candidates = vocabulary.filter(
    (other) =>
      (other[0] === word[0] || other[1] === word[1]) &&
      getLengthDifference(other) <= MAX_LENGTH_DIFFERENCE,
  );

  // fuse.js has no preference for the commonest slips, and counts a swap as two errors.
  const singleErrorPattern = createSingleErrorPattern(word);
  const nearMatch = candidates.find((other) => singleErrorPattern.test(other));
  if (nearMatch) return nearMatch;

  const phoneticPattern = createPhoneticPattern(word);
  const phoneticMatch = vocabulary.find((other) => phoneticPattern.test(other));
  if (phoneticMatch) return phoneticMatch;

  const fuse = new Fuse(
    candidates.filter((other) => other[0] === word[0]),
    { includeScore: true, ignoreLocation: true, threshold: ERROR_THRESHOLD },
  );
  return fuse
    .search(word)
    .map(({ item, score = 0 }) => ({
      item,
      cost: score + getLengthDifference(item) * LENGTH_DIFFERENCE_PENALTY,
    }))
    .sort((first, second) => first.cost - second.cost)[0]?.item;
}
