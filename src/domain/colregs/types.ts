export interface ColregsParagraph {
  ref: string;
  /** The numbering that the paragraph above has not already shown, such as `(a)` or `(ii)`. */
  label: string;
  /** Indentation level, from 0. */
  depth: number;
  heading?: string;
  /** Lines are separated by `\n`, and a list item starts with `• `. */
  text: string;
}

export const COLREGS_PARTS = ['A', 'B', 'C', 'D', 'E', 'F', 'Annexes'] as const;
export type ColregsPart = (typeof COLREGS_PARTS)[number];

export const COLREGS_SECTIONS = ['I', 'II', 'III'] as const;
export type ColregsSection = (typeof COLREGS_SECTIONS)[number];

/** A Rule or an Annex. */
export interface ColregsRule {
  id: string;
  ref: string;
  part: ColregsPart;
  section?: ColregsSection;
  title: string;
  summary: string;
  paragraphs: ColregsParagraph[];
}
