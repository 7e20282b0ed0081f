import { searchReference } from '../../src/content/searchReference';

const TOP_RESULT_COUNT = 3;

/** The entry ids that answer each query. `*` in an id stands for any characters. */
export type LabelledQueries = Record<string, string[]>;

/** Returns the queries that have none of their expected entries in the top three. */
export function findMissedQueries(queries: LabelledQueries): string[] {
  return Object.entries(queries)
    .filter(([query, expectedIds]) => {
      const pattern = new RegExp(`^(?:${expectedIds.join('|').replaceAll('*', '.*')})$`);
      const topResults = searchReference(query).slice(0, TOP_RESULT_COUNT);
      return !topResults.some(({ id }) => pattern.test(id));
    })
    .map(([query]) => query);
}
