const INVISIBLE_MARKS = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const SINGLE_QUOTES = /[\u2018\u2019\u201A\u201B\u2032\u02BC\u00B4`]/g;
const DOUBLE_QUOTES = /[\u201C-\u201F\u2033\u00AB\u00BB]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
/** Arabic-Indic, Persian, Devanagari, Bengali and Thai digits. */
const NON_LATIN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\u09E6-\u09EF\u0E50-\u0E59]/g;
const ZERO_CODE_POINTS = [0x0e50, 0x09e6, 0x0966, 0x06f0, 0x0660];

function toLatinDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => zero <= codePoint) ?? codePoint;
  return String(codePoint - zeroCodePoint);
}

/** A comma groups thousands when exactly three digits follow it and a lone zero does not precede it. */
function normalizeCommas(number: string): string {
  const [firstGroup = '', ...otherGroups] = number.split(/[,\u060C]/);
  return otherGroups.reduce(
    (digits, group) =>
      group.length === 3 && digits !== '0' ? digits + group : `${digits}.${group}`,
    firstGroup,
  );
}

function normalizeAnswer(answer: string): string {
  return answer
    .replace(SINGLE_QUOTES, "'")
    .replace(DOUBLE_QUOTES, '"')
    .replace(/\u00BA/g, '°')
    .normalize('NFKC')
    .toLowerCase()
    .replace(INVISIBLE_MARKS, '')
    .replace(DASHES, '-')
    .replace(NON_LATIN_DIGITS, toLatinDigit)
    .replace(/\u066B/g, '.')
    .replace(/\u066C/g, '')
    .replace(/\d+(?:[,\u060C]\d+)+/g, normalizeCommas)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/ ?[.\u3002]$/, '');
}

/** A hyphen between letters may be typed as a space or left out: look-out, look out, lookout. */
function isSameText(first: string, second: string): boolean {
  return [' ', ''].some((separator) => {
    const replaceHyphens = (text: string): string =>
      text.replace(/([a-z])-(?=[a-z])/g, `$1${separator}`);
    return replaceHyphens(first) === replaceHyphens(second);
  });
}

/** Compares a typed answer with each accepted one, ignoring typography but never spelling. */
export function isBlankAnswerCorrect(givenAnswer: string, acceptedAnswers: string[]): boolean {
  const normalizedAnswer = normalizeAnswer(givenAnswer);
  return (
    normalizedAnswer !== '' &&
    acceptedAnswers.some((accepted) => isSameText(normalizedAnswer, normalizeAnswer(accepted)))
  );
}
