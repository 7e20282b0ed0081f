import type { Pool } from 'pg';
import type { Report } from '../api/reportSchemas.js';
import type { ClosedSitting } from '../report/buildReport.js';
import type { Queryable } from './connection.js';

const RECENT_REPORT_COUNT = 8;

export interface ReportJob extends ClosedSitting {
  subscriberId: string;
  /** Includes the current attempt. */
  attemptCount: number;
}

/** Leases due jobs by postponing them, so that the job of a crashed process becomes due again. */
export async function claimReportJobs(
  pool: Pool,
  now: Date,
  leaseExpiresAt: Date,
  maxJobCount: number,
): Promise<ReportJob[]> {
  const { rows } = await pool.query<ReportJob>(
    `WITH due AS MATERIALIZED (
       SELECT id FROM sittings WHERE report_due_at <= $1
       ORDER BY report_due_at LIMIT $3 FOR UPDATE SKIP LOCKED)
     UPDATE sittings SET report_due_at = $2, report_attempt_count = report_attempt_count + 1
     WHERE id IN (SELECT id FROM due)
     RETURNING id, subscriber_id AS "subscriberId", state, scope, questions,
       started_at AS "startedAt", ended_at AS "endedAt", end_reason AS "endReason",
       report_attempt_count AS "attemptCount"`,
    [now, leaseExpiresAt, maxJobCount],
  );
  return rows;
}

export async function rescheduleReportJob(
  pool: Pool,
  sittingId: string,
  dueAt: Date,
): Promise<void> {
  await pool.query(
    'UPDATE sittings SET report_due_at = $2 WHERE id = $1 AND report_due_at IS NOT NULL',
    [sittingId, dueAt],
  );
}

/** The first completion wins. `report` is null for a sitting without answers. */
export async function completeReportJob(
  pool: Pool,
  sittingId: string,
  report: Report | null,
): Promise<void> {
  await pool.query(
    `UPDATE sittings SET report = $2, state = COALESCE($3, state), report_due_at = NULL
     WHERE id = $1 AND report_due_at IS NOT NULL`,
    [sittingId, report, report?.state],
  );
}

/** Newest first. */
export async function listRecentReports(
  database: Queryable,
  subscriberId: string,
  startedNoLaterThan: Date,
): Promise<Report[]> {
  const { rows } = await database.query<{ report: Report }>(
    `SELECT report FROM sittings
     WHERE subscriber_id = $1 AND report IS NOT NULL AND started_at <= $2
     ORDER BY started_at DESC LIMIT $3`,
    [subscriberId, startedNoLaterThan, RECENT_REPORT_COUNT],
  );
  return rows.map((row) => row.report);
}

interface ReportStatus {
  report: Report | null;
  isExpected: boolean;
}

/** Returns null when the install has no such sitting. */
export async function findReportStatus(
  pool: Pool,
  sittingId: string,
  installHash: string,
): Promise<ReportStatus | null> {
  const { rows } = await pool.query<ReportStatus>(
    `SELECT report,
       state IN ('starting', 'live') OR EXISTS (SELECT FROM turns WHERE sitting_id = $1)
         AS "isExpected"
     FROM sittings WHERE id = $1 AND install_hash = $2`,
    [sittingId, installHash],
  );
  return rows[0] ?? null;
}
