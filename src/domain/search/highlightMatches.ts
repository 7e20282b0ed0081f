import { CANONICAL_WORDS_BY_VARIANT } from './synonyms';
import { getTerms, stemWord } from './tokenize';

const PASSAGE_LENGTH = 96;
/** How many characters of a sentence may come before the first match in a passage. */
const MAX_LEAD_LENGTH = 50;
const SENTENCE_BOUNDARY = /(?<=[.;])\s+/;

export interface HighlightSegment {
  text: string;
  isMatch: boolean;
}

const VARIANTS = [...CANONICAL_WORDS_BY_VARIANT]
  .filter(([variant, canonicalWords]) => variant.length > 2 && canonicalWords.length === 1)
  .map(([variant, [canonicalWord = '']]) => ({ variant, term: stemWord(canonicalWord) }));

/** Builds a pattern for `words` with their inflections and synonyms. It captures each match. */
export function createMatchPattern(words: string[]): RegExp {
  const meaningfulWords = words.filter((word) => getTerms(word).length > 0);
  const terms = meaningfulWords.flatMap(getTerms);
  const synonyms = VARIANTS.filter(({ term }) => terms.includes(term)).map(
    ({ variant }) => variant,
  );
  const forms = [...meaningfulWords, ...terms, ...synonyms].map((form) => form.replace('.', '\\.'));
  const alternatives = forms.length > 0 ? forms.join('|') : '(?!)';
  return new RegExp(`\\b((?:${alternatives})(?:[lp]?(?:e|ed|er|ing)|y|ie)?s?)\\b`, 'gi');
}

export function highlightMatches(text: string, pattern: RegExp): HighlightSegment[] {
  return text
    .split(pattern)
    .map((part, index) => ({ text: part, isMatch: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}

function truncateText(text: string): string {
  if (text.length <= PASSAGE_LENGTH) return text;
  return `${text.slice(0, text.lastIndexOf(' ', PASSAGE_LENGTH)).replace(/[,.;:]$/, '')}…`;
}

/** Returns about two lines of `body`, from the sentence with the most distinct matches. */
export function selectPassage(body: string, pattern: RegExp): string {
  const sentences = body.replace(/\n(?:• )?/g, ' ').split(SENTENCE_BOUNDARY);
  const matchCounts = sentences.map((sentence) => new Set(sentence.match(pattern)).size);
  const text = sentences.slice(matchCounts.indexOf(Math.max(...matchCounts))).join(' ');
  const matchOffset = text.search(pattern);
  if (matchOffset <= MAX_LEAD_LENGTH || text.length <= PASSAGE_LENGTH) return truncateText(text);
  return truncateText(`…${text.slice(text.indexOf(' ', matchOffset - MAX_LEAD_LENGTH) + 1)}`);
}
