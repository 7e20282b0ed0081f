import { foldText } from './foldText';
import { CANONICAL_WORDS_BY_VARIANT, NUMBER_WORDS, STOP_WORDS } from './synonyms';

const MORSE_TEXT = /^(?:morse )?[.·•…_–—-][\s.·•…_–—-]*$/;
const WORD = /[123](?:st|nd|rd)\b|\d+(?:\.\d+)?|[a-z]+/g;
/** Three colour initials from the top down, as in `rwr` or `byb`. */
const COLOUR_INITIALS = /^[rgwyb]{3}$/;
const SEPARATED_INITIALS = /\b([rgwyb])[ /,.-]([rgwyb])[ /,.-]([rgwyb])\b/g;
const TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];
const TENS_NUMBER = new RegExp(
  `\\b(${TENS.join('|')})(?:[ -](${NUMBER_WORDS.slice(1, 10).join('|')}))?\\b`,
  'g',
);
const COLOURS = ['red', 'green', 'white', 'yellow', 'black'];

/** Phone keyboards replace three dots with an ellipsis and two hyphens with a long dash. */
function spellMorse(text: string): string {
  return text
    .replace(/…/g, '...')
    .replace(/—/g, '--')
    .replace(/[.·•]/g, ' dot ')
    .replace(/[_–-]/g, ' dash ');
}

function convertTensToDigits(_match: string, tens: string, units = 'zero'): string {
  return `${TENS.indexOf(tens) + 2}${NUMBER_WORDS.indexOf(units)}`;
}

/** Splits `text` into lower-case words and numbers, so `Ch.06` is `ch` and `6`. */
export function splitWords(text: string): string[] {
  const foldedText = foldText(MORSE_TEXT.test(text) ? spellMorse(text) : text)
    .replace(/'/g, '')
    .replace(SEPARATED_INITIALS, '$1$2$3')
    .replace(TENS_NUMBER, convertTensToDigits);
  return (foldedText.match(WORD) ?? []).map((word) =>
    Number.isNaN(Number(word)) ? word : String(Number(word)),
  );
}

/** Removes the endings that separate `trawl`, `trawlers` and `trawling`. */
export function stemWord(word: string): string {
  return word
    .replace(/^(.{3,})ies$/, '$1y')
    .replace(/^(.{2,}[^su])s$/, '$1')
    .replace(/^(.{3,})(?:ing|ed)$|^(.{4,})er$/, '$1$2')
    .replace(/^(.{3,})[ey]$/, '$1')
    .replace(/^(.{2,})([a-z])\2$/, '$1$2');
}

function getCanonicalWords(word: string): string[] {
  if (!COLOUR_INITIALS.test(word)) return CANONICAL_WORDS_BY_VARIANT.get(word) ?? [word];
  return [...word].flatMap((initial) => COLOURS.filter((colour) => colour.startsWith(initial)));
}

/** Returns the index terms for one word: none for a stop word, several for an abbreviation. */
export function getTerms(word: string): string[] {
  return getCanonicalWords(word)
    .filter((canonicalWord) => !STOP_WORDS.has(canonicalWord))
    .map(stemWord);
}

export function tokenize(text: string): string[] {
  return splitWords(text).flatMap(getTerms);
}
