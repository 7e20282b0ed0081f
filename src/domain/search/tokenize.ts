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
const COLOUR = `(${COLOURS.join('|')})`;
/** Colours named from the bottom up, as in "white under red". */
const ASCENDING_COLOURS = new RegExp(`\\b${COLOUR} (?:under|below|beneath) ${COLOUR}\\b`, 'g');
/** An abbreviation with separators, as in `n.u.c` and `s/y`. */
const SEPARATED_ABBREVIATION = /\b[a-z](?:\.[a-z]){2,}\b|\b[ms]\/[vy]\b/g;
/** A coloured light such as `Fl(3)G.10s`. Unless the rhythm is 2+1, only the colour identifies it. */
const COLOURED_LIGHT_CHARACTER =
  /\b(?!fly)(?:l?fl|v?q|iso|oc)[ .]*(?:\(?\d\)?)?[ .]*([rgy])(?![a-z])(?:[ .]*\d[\d.]* ?s\b)?/g;
/** A white group such as `Fl(2)10s`. Its period varies from buoy to buoy, so it is dropped. */
const WHITE_LIGHT_CHARACTER = /\b(fl|v?q)[ .]*\(?(\d)[) ][ .w]*\d[\d.]* ?s\b/g;
/** Matches the comma of `1,5` and of a frequency such as `156,8`, but not of `1,000` or `16,13`. */
const DECIMAL_COMMA = /\b(\d|1[56]\d),(?!000)(?=\d)/g;
/** Arabic-Indic and Persian digits. The low four bits of each code point are its value. */
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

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
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(DECIMAL_COMMA, '$1.')
    .replace(SEPARATED_INITIALS, '$1$2$3')
    .replace(SEPARATED_ABBREVIATION, (abbreviation) => abbreviation.replace(/[./]/g, ''))
    .replace(COLOURED_LIGHT_CHARACTER, 'fl $1')
    .replace(WHITE_LIGHT_CHARACTER, '$1 $2')
    .replace(ASCENDING_COLOURS, '$2 over $1')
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
  const canonicalWords = CANONICAL_WORDS_BY_VARIANT.get(word);
  if (canonicalWords || !COLOUR_INITIALS.test(word)) return canonicalWords ?? [word];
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
