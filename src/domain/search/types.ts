import type { ReferenceSet } from '../reference/types';

export const MAX_QUERY_LENGTH = 100;

/** What a search returns: an entry, or one paragraph of a COLREGs entry. */
export interface SearchDocument {
  /** The id of the entry. Its paragraphs share it, and only the best of them is returned. */
  id: string;
  set: ReferenceSet;
  title: string;
  body: string;
  /** The Rule, Annex or paragraph that a COLREGs document opens. */
  citedRef?: string;
}

export type MeasureUnit = 'knots' | 'metres';

/** The wind speeds or wave heights that one step of a scale covers, inclusive. */
export interface MeasureRange {
  unit: MeasureUnit;
  min: number;
  max: number;
}

/** A document with the fields that are needed only to index it. */
export interface SearchSource {
  document: SearchDocument;
  /** Phrases that name the document. */
  names: string[];
  keywords: string[];
  /** Words for what the document belongs to, such as its set. */
  context: string;
  /** Keys that `resolveReferences` can produce for the document, such as `rule8e`. */
  referenceKeys: string[];
  range?: MeasureRange;
}

/** A document index and the weight of a feature in that document. */
export type Posting = [documentIndex: number, weight: number];

export interface SearchIndex {
  documents: SearchDocument[];
  /** Keyed by the feature names of `features.ts`. */
  postings: Record<string, Posting[]>;
  documentIndexByReferenceKey: Record<string, number>;
  ranges: (MeasureRange & { documentIndex: number })[];
  /** Every word as written, most prominent first, for completion and spelling correction. */
  vocabulary: string[];
}

export interface SearchResults {
  documents: SearchDocument[];
  /** The words that the query was read as, for highlighting. */
  matchedWords: string[];
}
