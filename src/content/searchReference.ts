import { searchDocuments } from '../domain/search/searchDocuments';
import type { SearchIndex, SearchResults } from '../domain/search/types';

export function getSearchIndex(): SearchIndex {
  return require('./generated/reference/searchIndex.json') as SearchIndex;
}

/** Searches every reference set, and returns what a result row needs. */
export function findReferenceResults(query: string): SearchResults {
  return searchDocuments(getSearchIndex(), query);
}

/** Searches every reference set. The best match is first. */
export function searchReference(query: string): { id: string; title: string }[] {
  return findReferenceResults(query).documents.map(({ id, title }) => ({ id, title }));
}
