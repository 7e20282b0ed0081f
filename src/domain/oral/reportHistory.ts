import { z } from 'zod';
import { instantSchema } from '../time/schemas';
import { ORAL_GRADES, type OralReport } from './report';

const reportSummarySchema = z.object({
  sittingId: z.uuid(),
  startedAt: instantSchema,
  grade: z.enum(ORAL_GRADES),
  /** Null when no question was scored. */
  scorePct: z.int().nullable(),
  questionCount: z.int(),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

/** The index of the stored reports, newest first. */
export const reportHistorySchema = z.array(reportSummarySchema);

const pendingReportSchema = z.object({ sittingId: z.uuid(), startedAt: instantSchema });
/** A sitting with at least one answer whose report has not been downloaded. */
export type PendingReport = z.infer<typeof pendingReportSchema>;
export const pendingReportsSchema = z.array(pendingReportSchema);

function summarizeReport({
  sittingId,
  startedAt,
  grade,
  summary,
  items,
}: OralReport): ReportSummary {
  const scorePct = summary.maxPoints > 0 ? summary.scorePct : null;
  return { sittingId, startedAt, grade, scorePct, questionCount: items.length };
}

export function addReports(history: ReportSummary[], reports: OralReport[]): ReportSummary[] {
  const addedIds = new Set(reports.map((report) => report.sittingId));
  return history
    .filter((summary) => !addedIds.has(summary.sittingId))
    .concat(reports.map(summarizeReport))
    .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
}
