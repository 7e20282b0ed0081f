import type { ReferenceSet } from '../domain/reference/types';
import { selectPassage } from '../domain/search/highlightMatches';
import { searchDocuments } from '../domain/search/searchDocuments';
import type { SearchDocument, SearchIndex, SearchResults } from '../domain/search/types';
import { getCitedRule } from './colregs';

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

/** A Rule that matched by a keyword alone shows the match in its text instead of its summary. */
export function getResultPassage(document: SearchDocument, matchPattern: RegExp): string {
  const { title, body, citedRef } = document;
  const isMatchVisible = `${title} ${body}`.search(matchPattern) >= 0;
  const rule = citedRef === undefined || isMatchVisible ? undefined : getCitedRule(citedRef);
  const ruleTexts = rule?.paragraphs.map((paragraph) => paragraph.text) ?? [];
  return selectPassage([body, ...ruleTexts].join(' '), matchPattern);
}

export function countSetEntries(set: ReferenceSet): number {
  const documents = getSearchIndex().documents.filter((document) => document.set === set);
  return new Set(documents.map((document) => document.id)).size;
}
