import type { CreatedSitting } from '../../domain/oral/protocol';
import { SITTINGS_PER_MONTH } from '../../domain/oral/quota';
import type { OralReport } from '../../domain/oral/report';
import type { StartFailure } from '../../domain/oral/startFailure';
import { OralApiError } from '../../services/oralApi/OralApi';
import { getReportRecord } from '../../storage/records';
import type { AppThunk } from '../createStore';
import { selectEntitlement, selectHasPaidAccess } from '../entitlement/selectors';
import { selectOralQuota, selectPendingReports } from './selectors';
import { completeServerDeletion } from './serverDeletion';
import { indexReport, removePendingReport, setQuotaUsage } from './slice';

/**
 * Finishes a pending deletion, then refreshes a subscriber's quota. Resolves to false, leaving
 * the last known quota in force, if the server could not be reached.
 */
export function syncWithServer(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services: { credentials, oralApi } }) => {
    try {
      await dispatch(completeServerDeletion());
      if (oralApi && selectHasPaidAccess(getState())) {
        const usageBefore = getState().oral.quotaUsage;
        const receipt = selectEntitlement(getState())?.receipt ?? null;
        const usage = await oralApi.fetchQuota({
          installId: await credentials.getInstallId(),
          receipt,
        });
        // A count that arrived during the request, such as from `question_spoken`, is newer.
        if (getState().oral.quotaUsage === usageBefore) dispatch(setQuotaUsage(usage));
      }
      return true;
    } catch {
      return false;
    }
  };
}

function handleRefusal(error: unknown): AppThunk<StartFailure> {
  return (dispatch, getState) => {
    if (!(error instanceof OralApiError)) return 'unreachable';
    const { code, resetDate } = error.body;
    switch (code) {
      case 'quota_spent': {
        const used = selectOralQuota(getState())?.limit ?? SITTINGS_PER_MONTH;
        if (resetDate) dispatch(setQuotaUsage({ used, resetDate }));
        return code;
      }
      case 'not_subscribed':
      case 'sitting_in_progress':
      case 'store_unavailable':
      case 'rate_limited':
        return code;
      default:
        return 'unreachable';
    }
  };
}

/** Reserves a sitting, which the server does not count until its first question is spoken. */
export function createSitting(
  moduleIds: string[],
): AppThunk<Promise<CreatedSitting | { failure: StartFailure }>> {
  return async (dispatch, getState, { services: { credentials, oralApi } }) => {
    const receipt = selectEntitlement(getState())?.receipt;
    if (!oralApi) return { failure: 'unreachable' };
    if (!receipt) return { failure: 'not_subscribed' };
    try {
      await dispatch(completeServerDeletion());
      const installId = await credentials.getInstallId();
      const sitting = await oralApi.createSitting(installId, receipt, moduleIds);
      dispatch(setQuotaUsage(sitting));
      return sitting;
    } catch (error) {
      return { failure: dispatch(handleRefusal(error)) };
    }
  };
}

function downloadReport(sittingId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { credentials, oralApi }, repository }) => {
    try {
      const report = await oralApi?.fetchReport(await credentials.getInstallId(), sittingId);
      if (!report) return;
      repository.write(getReportRecord(sittingId), report);
      dispatch(indexReport(report));
      // The sitting stays pending until its file is stored, so a full disk cannot lose the report.
      if (await repository.flush()) dispatch(removePendingReport(sittingId));
    } catch (error) {
      const code = error instanceof OralApiError ? error.body.code : null;
      if (code === 'no_report' || code === 'not_found') dispatch(removePendingReport(sittingId));
    }
  };
}

/** Requests each pending report once. One that is not ready, or fails, stays pending. */
export function downloadPendingReports(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await Promise.all(
      selectPendingReports(getState()).map(({ sittingId }) => dispatch(downloadReport(sittingId))),
    );
  };
}

export function readReport(sittingId: string): AppThunk<Promise<OralReport | undefined>> {
  return (_dispatch, _getState, { repository }) => repository.read(getReportRecord(sittingId));
}
