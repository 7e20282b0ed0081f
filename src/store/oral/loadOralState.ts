import type { OralReport } from '../../domain/oral/report';
import { addReports, type ReportSummary } from '../../domain/oral/reportHistory';
import { loadIndex, readRecords, type IndexedCollection } from '../../storage/loadIndex';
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
export function readReports(repository: Repository, sittingIds: string[]): Promise<OralReport[]> {
  return readRecords(repository, sittingIds.map(getReportRecord));
}

const REPORTS: IndexedCollection<ReportSummary[], OralReport> = {
  directory: REPORTS_DIRECTORY,
  indexRecord: REPORT_HISTORY_RECORD,
  emptyIndex: [],
  listIndexedIds: (history) => history.map((summary) => summary.sittingId),
  readItems: readReports,
  addItems: addReports,
};

export async function loadOralState(repository: Repository): Promise<OralState> {
  const [history, quotaUsage = null, pendingReports = []] = await Promise.all([
    loadIndex(repository, REPORTS),
    repository.read(ORAL_QUOTA_RECORD),
    repository.read(PENDING_REPORTS_RECORD),
  ]);
  return { history, quotaUsage, pendingReports, liveSittingId: null };
}
