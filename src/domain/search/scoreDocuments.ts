import { REFERENCE_SETS, type ReferenceSet } from '../reference/types';
import {
  getPhraseFeature,
  getTermFeature,
  listBigramFeatures,
  listSequenceFeatures,
} from './features';
import { tokenize } from './tokenize';
import type { SearchIndex } from './types';

/** Words that say which set a query is about, as in "yellow flag" and "yellow buoy". */
const SET_CUES: Record<ReferenceSet, string[]> = {
  colregs: tokenize('rule colregs annex definition who when light'),
  lights: tokenize('light shape'),
  buoyage: tokenize('buoy topmark iala flash'),
  sound: tokenize('sound blast'),
  code: tokenize('flag pennant'),
  vhf: tokenize('vhf radio'),
  beaufort: tokenize('beaufort'),
  douglas: tokenize('douglas'),
  cloud: tokenize('cloud'),
};
const CUED_SET_FACTOR = 1.6;

const BIGRAM_FACTOR = 0.6;
const SEQUENCE_FACTOR = 3.5;
const PHRASE_FACTOR = 1;
const MAX_PHRASE_LENGTH = 7;
/** Keeps a document that has only the common terms of the query from scoring nothing. */
const MIN_COVERAGE_FACTOR = 0.1;

/** The inverse document frequency of `feature`, or 0 when no document has it. */
function getRarity(index: SearchIndex, feature: string): number {
  const documentCount = index.postings[feature]?.length;
  return documentCount ? Math.log(1 + index.documents.length / documentCount) : 0;
}

/** Every run of `terms` that could be a whole title or keyword, with the share that it covers. */
function listPhrases(terms: string[]): { feature: string; share: number }[] {
  return terms.flatMap((_, start) =>
    terms.slice(start, start + MAX_PHRASE_LENGTH).map((_term, offset) => ({
      feature: getPhraseFeature(terms.slice(start, start + offset + 1)),
      share: (offset + 1) / terms.length,
    })),
  );
}

/** Scores each document that has any of `terms`, keyed by document index. */
export function scoreDocuments(index: SearchIndex, terms: string[]): Map<number, number> {
  const scores = new Map<number, number>();
  function addScores(feature: string, factor: number): void {
    const multiplier = factor * getRarity(index, feature);
    for (const posting of index.postings[feature] ?? []) {
      scores.set(posting[0], (scores.get(posting[0]) ?? 0) + posting[1] * multiplier);
    }
  }

  const matchedRarities = new Float64Array(index.documents.length);
  let totalRarity = 0;
  for (const feature of new Set(terms.map(getTermFeature))) {
    const rarity = getRarity(index, feature);
    totalRarity += rarity;
    for (const posting of index.postings[feature] ?? []) {
      matchedRarities[posting[0]] = (matchedRarities[posting[0]] ?? 0) + rarity;
    }
    addScores(feature, 1);
  }
  for (const feature of new Set(listBigramFeatures(terms))) addScores(feature, BIGRAM_FACTOR);
  for (const feature of listSequenceFeatures(terms)) addScores(feature, SEQUENCE_FACTOR);
  for (const { feature, share } of listPhrases(terms)) addScores(feature, PHRASE_FACTOR * share);

  const cuedSets = new Set<ReferenceSet | undefined>(
    REFERENCE_SETS.filter((set) => SET_CUES[set].some((cue) => terms.includes(cue))),
  );
  scores.forEach((score, documentIndex) => {
    const coverage = (matchedRarities[documentIndex] ?? 0) / totalRarity;
    const setFactor = cuedSets.has(index.documents[documentIndex]?.set) ? CUED_SET_FACTOR : 1;
    scores.set(documentIndex, score * setFactor * (MIN_COVERAGE_FACTOR + coverage ** 2));
  });
  return scores;
}
