import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getCurrentQuota, type OralQuota, type QuotaUsage } from '../../domain/oral/quota';
import type { PendingReport, ReportSummary } from '../../domain/oral/reportHistory';
import type { RootState } from '../createStore';
import { selectNow } from '../environment/selectors';

/** The last known quota, or null if the server has never been asked. */
export const selectOralQuota: (state: RootState) => OralQuota | null = createSelector(
  [(state: RootState): QuotaUsage | null => state.oral.quotaUsage, selectNow],
  (usage, now) => usage && getCurrentQuota(usage, now),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Newest first. */
export function selectReportHistory(state: RootState): ReportSummary[] {
  return state.oral.history;
}

/** The finished sittings whose reports are still on the server. */
export const selectPendingReports: (state: RootState) => PendingReport[] = createSelector(
  [
    (state: RootState): PendingReport[] => state.oral.pendingReports,
    (state: RootState): string | null => state.oral.liveSittingId,
  ],
  (pendingReports, liveSittingId) =>
    pendingReports.filter(({ sittingId }) => sittingId !== liveSittingId),
);
