import { getTerms } from './tokenize';

/** The lengths in metres that the Rules name, which already match the text as typed. */
const RULE_LENGTHS = [7, 12, 20, 25, 50, 100, 150, 200];
const SMALL_VESSEL_LENGTH = 12;
const LARGE_VESSEL_LENGTH = 50;
const VESSEL_TERMS = ['vessel', 'superyacht', 'light', 'anchor', 'aground'].flatMap(getTerms);
const OTHER_LENGTH_TERMS = ['tow', 'gear', 'wave', 'swell', 'height'].flatMap(getTerms);
const [METRE_TERM] = getTerms('metre');

function getLengthClass(length: number): string[] {
  if (length > LARGE_VESSEL_LENGTH) return ['over', String(LARGE_VESSEL_LENGTH)];
  const limit = length < SMALL_VESSEL_LENGTH ? SMALL_VESSEL_LENGTH : LARGE_VESSEL_LENGTH;
  return ['under', String(limit)];
}

/** Replaces a vessel's length with its class in the Rules, so "60 m yacht" is "over 50 m yacht". */
export function classifyVesselLength(words: string[]): string[] {
  const terms = words.flatMap(getTerms);
  const hasAnyTerm = (others: string[]): boolean => others.some((term) => terms.includes(term));
  if (!hasAnyTerm(VESSEL_TERMS) || hasAnyTerm(OTHER_LENGTH_TERMS)) return words;

  return words.flatMap((word, index) => {
    const length = Number(word);
    const isLength = length > 0 && getTerms(words[index + 1] ?? '')[0] === METRE_TERM;
    return isLength && !RULE_LENGTHS.includes(length) ? getLengthClass(length) : [word];
  });
}
