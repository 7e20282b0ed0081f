import { interpretQuery, type Interpretation } from './interpretQuery';
import { resolveReferences } from './resolveReferences';
import { scoreDocuments } from './scoreDocuments';
import { getTerms } from './tokenize';
import type { SearchDocument, SearchIndex, SearchResults } from './types';

const MAX_RESULT_COUNT = 80;
/** A document that scores less than this share of the best score is noise. */
const MIN_SCORE_SHARE = 0.08;
/** Scales the first, second and later results of a set, so that one set does not hide the rest. */
const SET_RANK_FACTORS = [1, 0.8];
const LATER_SET_RANK_FACTOR = 0.6;

interface ScoredDocument {
  document: SearchDocument;
  score: number;
  /** The reading of the query that produced `score`. */
  words: string[];
}

function compareScores(first: ScoredDocument, second: ScoredDocument): number {
  return second.score - first.score;
}

/** Returns the best document of each entry over all `interpretations`, best first. */
function scoreEntries(index: SearchIndex, interpretations: Interpretation[]): ScoredDocument[] {
  const bestById = new Map<string, ScoredDocument>();
  let minScore = 0;
  for (const { words, confidence } of interpretations) {
    scoreDocuments(index, words.flatMap(getTerms)).forEach((rawScore, documentIndex) => {
      const score = rawScore * confidence;
      const document = index.documents[documentIndex];
      if (!document || score < minScore || score <= (bestById.get(document.id)?.score ?? 0)) return;
      bestById.set(document.id, { document, score, words });
      minScore = Math.max(minScore, score * MIN_SCORE_SHARE);
    });
  }
  return [...bestById.values()].filter(({ score }) => score >= minScore).sort(compareScores);
}

function interleaveSets(results: ScoredDocument[]): ScoredDocument[] {
  const resultCountBySet = new Map<string, number>();
  return results
    .map(({ document, score, words }) => {
      const rank = resultCountBySet.get(document.set) ?? 0;
      resultCountBySet.set(document.set, rank + 1);
      return { document, words, score: score * (SET_RANK_FACTORS[rank] ?? LATER_SET_RANK_FACTOR) };
    })
    .sort(compareScores);
}

/** Returns one document for each entry: those that `query` names, then those it describes. */
export function searchDocuments(index: SearchIndex, query: string): SearchResults {
  const interpretations = interpretQuery(index, query);
  const namedDocuments = resolveReferences(index, interpretations[0]?.words ?? []).flatMap(
    (documentIndex) => index.documents[documentIndex] ?? [],
  );
  const results = interleaveSets(scoreEntries(index, interpretations).slice(0, MAX_RESULT_COUNT));

  const documentsById = new Map<string, SearchDocument>();
  for (const document of [...namedDocuments, ...results.map((result) => result.document)]) {
    if (!documentsById.has(document.id)) documentsById.set(document.id, document);
  }
  return { documents: [...documentsById.values()], matchedWords: results[0]?.words ?? [] };
}
