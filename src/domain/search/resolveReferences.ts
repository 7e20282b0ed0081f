import { resolveMeasures } from './resolveMeasures';
import { NUMBER_WORDS, PHONETIC_WORDS } from './synonyms';
import type { SearchIndex } from './types';

const PARAGRAPH = '[a-o](?: ?[iv]{1,3})?';
const FLAG = String.raw`[a-z](?: ?[a-z])?(?: \d)?|\d`;
const FLAG_NOUN = '(?:flags?|pennant|pendant|code|morse|letter|numeral|signal|group|hoist)';
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv'];
const QUESTION_WORDS = /^(?:(?:whats?|does|is|the|meaning|of) )+|(?: (?:means?|meaning|say))+$/g;

/** Each pattern captures what follows one of the id prefixes beside it, as in `vhf` and `13`. */
const REFERENCE_PATTERNS: [pattern: string, idPrefixes: string[]][] = [
  [String.raw`(?:\brules?|\bcolregs?|^r) (\d+ ${PARAGRAPH})\b`, ['rule']],
  [String.raw`(?:\brules?|\bcolregs?|\bregs?|^r)(?: no| number)? (\d+)\b`, ['rule']],
  [String.raw`^(\d+ ${PARAGRAPH})$`, ['rule']],
  [String.raw`\bannexe? (\d \d+(?: ${PARAGRAPH})?)\b`, ['annex']],
  [String.raw`\bannexe? (\d)\b`, ['annex']],
  [String.raw`\b(?:channel|canal|kanal|chan|chnl|ch|vhf) (\d+|m(?: 2)?)(?: |$)`, ['vhf']],
  [String.raw`^(?:channel )?((?:m|ais|asm) \d)$`, ['vhf']],
  [String.raw`(?:\bforce|\bbeaufort|\bbft?|^[bf])(?: scale)? (\d+)\b`, ['beaufort']],
  [String.raw`^(\d+) (?:beaufort|bft?)$`, ['beaufort']],
  [String.raw`\b(?:state|ss|sea) (\d)$`, ['douglassea']],
  [String.raw`\bswell (\d)$`, ['douglasswell']],
  [String.raw`\bdouglas(?: scale)? (\d)$`, ['douglassea', 'douglasswell']],
  [String.raw`^(?:\w+ )?${FLAG_NOUN}(?: for)? (${FLAG})$`, ['code']],
  [String.raw`^(${FLAG})(?: in)?(?: ${FLAG_NOUN})+$`, ['code']],
  [String.raw`^(\d+)$`, ['rule', 'vhf', 'beaufort']],
  [String.raw`^(${FLAG})$`, ['code']],
];
const REFERENCE_MATCHERS = REFERENCE_PATTERNS.map(([pattern, idPrefixes]) => ({
  pattern: new RegExp(pattern),
  idPrefixes,
}));

/** Joins an id or a citation into a key, so `Annex I 2(a)` is `annex12a`. */
export function getReferenceKey(words: string[]): string {
  return normalizeReference(words).replace(/ /g, '');
}

function normalizeWord(word: string, previousWord: string | undefined): string {
  if (previousWord?.startsWith('annex') && ROMAN_NUMERALS.includes(word)) {
    return String(ROMAN_NUMERALS.indexOf(word) + 1);
  }
  if (NUMBER_WORDS.includes(word)) return String(NUMBER_WORDS.indexOf(word));
  return PHONETIC_WORDS.includes(word) ? word.charAt(0) : word;
}

function normalizeReference(words: string[]): string {
  return words.map((word, index) => normalizeWord(word, words[index - 1])).join(' ');
}

/** Returns the documents that `words` name outright, such as "r8", "flag q" or "25 knots". */
export function resolveReferences(index: SearchIndex, words: string[]): number[] {
  const text = normalizeReference(words).replace(QUESTION_WORDS, '');
  const namedIndexes = REFERENCE_MATCHERS.flatMap(({ pattern, idPrefixes }) => {
    const suffix = pattern.exec(text)?.[1]?.replace(/ /g, '');
    if (suffix === undefined) return [];
    return idPrefixes.flatMap((prefix) => index.documentIndexByReferenceKey[prefix + suffix] ?? []);
  });
  return [...namedIndexes, ...resolveMeasures(index, text)];
}
