import { millisecondsInDay } from 'date-fns/constants';
import { oralReportSchema, type OralReport } from '../src/domain/oral/report';
import { getReportRecord } from '../src/storage/records';
import type { Repository } from '../src/storage/Repository';
import sampleReports from './sampleReports.json';

/** The server's reports on three model-written sittings: Not yet, Borderline, then Ready. */
export const SAMPLE_REPORTS: OralReport[] = oralReportSchema.array().parse(sampleReports);

/** Stores the samples, moved in time so that the last began a day before `now`. */
export function writeSampleReports(repository: Repository, now: Date): void {
  const lastStartMs = Math.max(...SAMPLE_REPORTS.map((report) => Date.parse(report.startedAt)));
  const offsetMs = now.getTime() - millisecondsInDay - lastStartMs;
  const shiftInstant = (instant: string): string =>
    new Date(Date.parse(instant) + offsetMs).toISOString();

  for (const report of SAMPLE_REPORTS) {
    const { change } = report.summary;
    repository.write(getReportRecord(report.sittingId), {
      ...report,
      startedAt: shiftInstant(report.startedAt),
      endedAt: shiftInstant(report.endedAt),
      summary: {
        ...report.summary,
        change: change && { ...change, previousStartedAt: shiftInstant(change.previousStartedAt) },
      },
    });
  }
}
