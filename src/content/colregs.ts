import { isWithinCitation } from '../domain/citations/citations';
import type { ColregsRule } from '../domain/colregs/types';

export type { ColregsParagraph, ColregsRule } from '../domain/colregs/types';

/** Every Rule, then every Annex, in official order. */
export function listColregsRules(): ColregsRule[] {
  return require('./generated/reference/colregs.json') as ColregsRule[];
}

/** The Rule or Annex that contains `citedRef`, such as `Rule 17` or `Annex I 2(a)`. */
export function getCitedRule(citedRef: string): ColregsRule | undefined {
  return listColregsRules().find((rule) =>
    rule.paragraphs.some((paragraph) => isWithinCitation(paragraph.ref, citedRef)),
  );
}
