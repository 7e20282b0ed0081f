export interface TextSegment {
  text: string;
  /** The COLREGs paragraph that `text` cites, such as `Rule 17(a)(ii)`. */
  paragraphRef?: string;
}

const SUBPARAGRAPHS = String.raw`(?:\([a-z]{1,4}\))*`;
const RULE = String.raw`Rule \d{1,2}(?!\d)${SUBPARAGRAPHS}`;
const ANNEX = String.raw`Annex (?:IV|I{1,3})\b(?: \d{1,2}(?=\(|$)${SUBPARAGRAPHS})?`;
const WHOLE_CITATION = new RegExp(`^(?:${RULE}|${ANNEX})$`);
const INLINE_CITATION = new RegExp(`(${RULE}|(?:COLREGs |MARPOL )?${ANNEX})`);

/** Splits a `citation` field into its sources, which are separated by semicolons. */
export function splitCitation(citation: string): string[] {
  return citation
    .split(';')
    .map((source) => source.trim())
    .filter((source) => source !== '');
}

export function isColregsCitation(source: string): boolean {
  return WHOLE_CITATION.test(source);
}

/** Tells whether `paragraphRef` is `citedRef` itself or one of its sub-paragraphs. */
export function isWithinCitation(paragraphRef: string, citedRef: string): boolean {
  return (
    paragraphRef === citedRef ||
    paragraphRef.startsWith(`${citedRef}(`) ||
    paragraphRef.startsWith(`${citedRef} `)
  );
}

/** Other conventions also have annexes, so a bare "Annex I" links only in these modules. */
const COLREGS_MODULE_IDS = ['colregs', 'lights', 'signals'];

function getParagraphRef(match: string, moduleId: string): string | undefined {
  if (match.startsWith('Rule')) return match;
  if (match.startsWith('COLREGs')) return match.replace('COLREGs ', '');
  return match.startsWith('Annex') && COLREGS_MODULE_IDS.includes(moduleId) ? match : undefined;
}

/** Splits the prose of module `moduleId` into plain segments and COLREGs citations. */
export function segmentCitations(text: string, moduleId: string): TextSegment[] {
  return text
    .split(INLINE_CITATION)
    .map((part, index) => ({
      text: part,
      paragraphRef: index % 2 === 1 ? getParagraphRef(part, moduleId) : undefined,
    }))
    .filter((segment) => segment.text !== '');
}
