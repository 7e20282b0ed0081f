import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../createStore';

export const selectNow = createSelector(
  [(state: RootState): number => state.environment.nowMs],
  (nowMs) => new Date(nowMs),
  { memoize: lruMemoize },
);

export function selectIsOnline(state: RootState): boolean {
  return state.environment.isOnline;
}
