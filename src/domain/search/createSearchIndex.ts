import {
  getPhraseFeature,
  getTermFeature,
  listBigramFeatures,
  listSequenceFeatures,
} from './features';
import { CANONICAL_WORDS_BY_VARIANT, PHONETIC_WORDS } from './synonyms';
import { splitWords, tokenize } from './tokenize';
import type { SearchIndex, SearchSource } from './types';

const NAME_WEIGHT = 30;
const KEYWORD_WEIGHT = 24;
const CONTEXT_WEIGHT = 12;
const BODY_WEIGHT = 12;
/** A body with this many terms has half of `BODY_WEIGHT`. */
const HALF_WEIGHT_BODY_LENGTH = 200;
/** The share of its weight that each occurrence after the strongest adds. */
const REPETITION_SHARE = 0.15;
const MAX_COUNTED_REPETITIONS = 2;
const CLAUSE_BOUNDARY = /[.;:]\s|\n/;

function listTextFeatures(terms: string[]): string[] {
  return [
    ...terms.map(getTermFeature),
    ...listBigramFeatures(terms),
    ...listSequenceFeatures(terms),
  ];
}

function combineWeights(weights: number[]): number {
  const [strongest = 0, ...others] = weights.sort((first, second) => second - first);
  const repetitions = others.slice(0, MAX_COUNTED_REPETITIONS);
  return Math.round(
    repetitions.reduce((sum, weight) => sum + weight * REPETITION_SHARE, strongest),
  );
}

function weighFeatures(source: SearchSource): Map<string, number> {
  const weightsByFeature = new Map<string, number[]>();
  function addFeatures(features: string[], weight: number): void {
    for (const feature of new Set(features)) {
      weightsByFeature.set(feature, [...(weightsByFeature.get(feature) ?? []), weight]);
    }
  }
  function addPhrase(phrase: string, weight: number): void {
    const terms = tokenize(phrase);
    addFeatures([getPhraseFeature(terms), ...listTextFeatures(terms)], weight);
  }

  const { body } = source.document;
  const bodyWeight = BODY_WEIGHT / (1 + tokenize(body).length / HALF_WEIGHT_BODY_LENGTH);
  for (const name of source.names) addPhrase(name, NAME_WEIGHT);
  for (const keyword of source.keywords) addPhrase(keyword, KEYWORD_WEIGHT);
  addFeatures(tokenize(source.context).map(getTermFeature), CONTEXT_WEIGHT);
  for (const clause of body.split(CLAUSE_BOUNDARY)) {
    addFeatures(listTextFeatures(tokenize(clause)), bodyWeight);
  }
  return new Map(
    [...weightsByFeature].map(([feature, weights]) => [feature, combineWeights(weights)]),
  );
}

function listVocabulary(sources: SearchSource[]): string[] {
  const prominenceByWord = new Map<string, number>();
  function addWords(words: string[], weight: number): void {
    for (const word of words)
      prominenceByWord.set(word, (prominenceByWord.get(word) ?? 0) + weight);
  }

  addWords([...CANONICAL_WORDS_BY_VARIANT.keys(), ...PHONETIC_WORDS], 1);
  for (const { names, keywords, context, document } of sources) {
    addWords(splitWords([...names, ...keywords].join(' ')), KEYWORD_WEIGHT);
    addWords(splitWords(`${context} ${document.body}`), 1);
  }
  return [...prominenceByWord]
    .filter(([word]) => /^[a-z]{3,}$/.test(word))
    .sort(([, first], [, second]) => second - first)
    .map(([word]) => word);
}

export function createSearchIndex(sources: SearchSource[]): SearchIndex {
  const index: SearchIndex = {
    documents: sources.map((source) => source.document),
    postings: {},
    documentIndexByReferenceKey: {},
    ranges: [],
    vocabulary: listVocabulary(sources),
  };
  sources.forEach((source, documentIndex) => {
    for (const [feature, weight] of weighFeatures(source)) {
      (index.postings[feature] ??= []).push([documentIndex, weight]);
    }
    for (const key of source.referenceKeys) {
      index.documentIndexByReferenceKey[key] ??= documentIndex;
    }
    if (source.range) index.ranges.push({ ...source.range, documentIndex });
  });
  return index;
}
