export interface Word {
  /** Lower case, without apostrophes. */
  normalized: string;
  startIndex: number;
  endIndex: number;
}

const WORD_PATTERN = /[\p{L}\p{N}]+(?:(?:['’]|(?<=\d)\.(?=\d))[\p{L}\p{N}]+)*/gu;

const STOP_WORDS = new Set(
  `a an and any are as at be been but by can do does for from had has have he her his i id if ill im
   in into is it its me must my of on or our shall she should so that the their them then there they
   this to was we were what when which who will with would you your`.split(/\s+/),
);

export function splitWords(text: string): Word[] {
  return [...text.matchAll(WORD_PATTERN)].map((match) => ({
    normalized: match[0].toLowerCase().replace(/['’]/g, ''),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

/** The words of `text` that are not stop words, with common inflections removed. */
export function getContentStems(text: string): Set<string> {
  return new Set(
    splitWords(text)
      .map((word) => word.normalized)
      .filter((word) => !STOP_WORDS.has(word))
      .map((word) => word.replace(/(?<=.{3})(ations?|ing|ed|es|e|ly|s)$/, '')),
  );
}

/**
 * Returns the span of `text` that has the words of `quotation` consecutively, ignoring case and
 * punctuation, or null when there is none.
 */
export function findQuotation(text: string, quotation: string): string | null {
  const textWords = splitWords(text);
  const quotedWords = splitWords(quotation);
  const startIndex = textWords.findIndex((_word, index) =>
    quotedWords.every((word, offset) => textWords[index + offset]?.normalized === word.normalized),
  );
  const firstWord = textWords[startIndex];
  const lastWord = textWords[startIndex + quotedWords.length - 1];
  return firstWord && lastWord ? text.slice(firstWord.startIndex, lastWord.endIndex) : null;
}
