import type { ProgressCollection } from '../../domain/progress/progressExport';
import type { RootState } from '../createStore';

/** Returns a new object on each call, so select it with `shallowEqual`. */
export function selectProgressCounts({
  cards,
  lessons,
  mocks,
  oral,
}: RootState): Record<ProgressCollection, number> {
  return {
    cards: Object.values(cards).flatMap(Object.keys).length,
    lessons: Object.keys(lessons).length,
    attempts: mocks.history.summaries.length,
    oralReports: oral.history.length,
  };
}
