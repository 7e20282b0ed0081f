import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { SITTINGS_PER_MONTH, type QuotaUsage } from '../../domain/oral/quota';
import type { OralReport } from '../../domain/oral/report';
import {
  addReports,
  type PendingReport,
  type ReportSummary,
} from '../../domain/oral/reportHistory';

export interface OralState {
  quotaUsage: QuotaUsage | null;
  /** Newest first. */
  history: ReportSummary[];
  pendingReports: PendingReport[];
  /** The sitting on screen, whose report cannot exist yet. It is not stored. */
  liveSittingId: string | null;
}

const initialState: OralState = {
  quotaUsage: null,
  history: [],
  pendingReports: [],
  liveSittingId: null,
};

export const oralSlice = createSlice({
  name: 'oral',
  initialState,
  reducers: {
    setQuotaUsage(state, action: PayloadAction<Omit<QuotaUsage, 'limit'> & { limit?: number }>) {
      const { used, resetDate, limit = state.quotaUsage?.limit } = action.payload;
      state.quotaUsage = { used, resetDate, limit: limit ?? SITTINGS_PER_MONTH };
    },
    setLiveSittingId(state, action: PayloadAction<string | null>) {
      state.liveSittingId = action.payload;
    },
    addPendingReport({ pendingReports }, { payload }: PayloadAction<PendingReport>) {
      if (pendingReports.some(({ sittingId }) => sittingId === payload.sittingId)) return;
      pendingReports.unshift(payload);
    },
    removePendingReport(state, { payload }: PayloadAction<string>) {
      state.pendingReports = state.pendingReports.filter(({ sittingId }) => sittingId !== payload);
    },
    indexReport(state, action: PayloadAction<OralReport>) {
      state.history = addReports(state.history, [action.payload]);
    },
  },
});

export const {
  setQuotaUsage,
  setLiveSittingId,
  addPendingReport,
  removePendingReport,
  indexReport,
} = oralSlice.actions;
