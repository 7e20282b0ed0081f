/** Usage: npx tsx test/search/reportAccuracy.ts. Held-out misses are not listed, so nobody tunes to them. */
import developmentQueries from './developmentQueries.json';
import { findMissedQueries, type LabelledQueries } from './findMissedQueries';
import heldOutQueries from './heldOutQueries.json';

function measureAccuracy(queries: LabelledQueries) {
  const queryCount = Object.keys(queries).length;
  const hitCount = queryCount - findMissedQueries(queries).length;
  return { queryCount, hitCount, percent: Math.floor((1000 * hitCount) / queryCount) / 10 };
}

console.table({
  development: measureAccuracy(developmentQueries),
  heldOut: measureAccuracy(heldOutQueries),
});
console.log('Missed development queries:', findMissedQueries(developmentQueries));
