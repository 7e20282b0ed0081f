import { foldText } from '../search/foldText';
import type { GlossaryEntry } from './types';

function normalizeText(text: string): string {
  return foldText(text)
    .replace(/[\s-]+/g, ' ')
    .trim();
}

/** Returns 0 for the best kind of match, or -1 when `entry` does not match. */
function getMatchRank(entry: GlossaryEntry, query: string): number {
  const names = [entry.term, ...entry.aliases].map(normalizeText);
  const fullText = `${names.join(' ')} ${normalizeText(entry.definition)}`;
  return [
    names.includes(query),
    names.some((name) => name.startsWith(query)),
    names.some((name) => name.includes(query)),
    fullText.includes(query),
    query.split(' ').every((word) => fullText.includes(word)),
  ].indexOf(true);
}

/** Returns the entries that match `query`: by term or alias first, then by definition. */
export function filterGlossary(entries: GlossaryEntry[], query: string): GlossaryEntry[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') return entries;
  return entries
    .map((entry) => ({ entry, rank: getMatchRank(entry, normalizedQuery) }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}
