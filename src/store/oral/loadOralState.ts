import type { OralReport } from '../../domain/oral/report';
import { addReports, type ReportSummary } from '../../domain/oral/reportHistory';
import {
  getReportRecord,
  ORAL_QUOTA_RECORD,
  PENDING_REPORTS_RECORD,
  REPORT_HISTORY_RECORD,
  REPORTS_DIRECTORY,
} from '../../storage/records';
import type { Repository } from '../../storage/Repository';
import type { OralState } from './slice';

/** Returns the readable reports among `sittingIds`. */
export async function readReports(
  repository: Repository,
  sittingIds: string[],
): Promise<OralReport[]> {
  const reports = await Promise.all(sittingIds.map((id) => repository.read(getReportRecord(id))));
  return reports.filter((report) => report !== undefined);
}

/** Loads the index and adds any report that an import, a crash or a damaged file left out of it. */
async function loadHistory(repository: Repository): Promise<ReportSummary[]> {
  const [storedHistory = [], sittingIds] = await Promise.all([
    repository.read(REPORT_HISTORY_RECORD),
    repository.listNames(REPORTS_DIRECTORY),
  ]);
  const indexedIds = new Set(storedHistory.map((summary) => summary.sittingId));
  const missingReports = await readReports(
    repository,
    sittingIds.filter((id) => !indexedIds.has(id)),
  );
  if (missingReports.length === 0) return storedHistory;

  const history = addReports(storedHistory, missingReports);
  repository.write(REPORT_HISTORY_RECORD, history);
  return history;
}

export async function loadOralState(repository: Repository): Promise<OralState> {
  const [history, quotaUsage = null, pendingReports = []] = await Promise.all([
    loadHistory(repository),
    repository.read(ORAL_QUOTA_RECORD),
    repository.read(PENDING_REPORTS_RECORD),
  ]);
  return { history, quotaUsage, pendingReports, liveSittingId: null };
}
