import { isWithinCitation } from '../citations/citations';
import type { ColregsParagraph } from './types';

/**
 * Derives the label and depth of `paragraphRef` from its nearest parent among `paragraphRefs`.
 * A level with no text of its own stays in the label, so `Rule 17(a)(i)` is `(a)(i)` at depth 0.
 */
export function getParagraphNumbering(
  paragraphRef: string,
  ruleRef: string,
  paragraphRefs: string[],
): Pick<ColregsParagraph, 'label' | 'depth'> {
  const parentRefs = paragraphRefs.filter(
    (ref) => ref !== paragraphRef && ref !== ruleRef && isWithinCitation(paragraphRef, ref),
  );
  const nearestParentRef = parentRefs.at(-1) ?? ruleRef;
  return { label: paragraphRef.slice(nearestParentRef.length).trim(), depth: parentRefs.length };
}
