import type { FastifyBaseLogger } from 'fastify';
import { addMilliseconds } from '../addMilliseconds.js';
import {
  claimReportJobs,
  completeReportJob,
  listRecentReports,
  rescheduleReportJob,
  type ReportJob,
} from '../database/reports.js';
import { listTurns, updateTurnMarking } from '../database/turns.js';
import { needsMarking } from '../examiner/turn.js';
import { markExchange } from '../marking/markExchange.js';
import { buildReport } from '../report/buildReport.js';
import type { Services } from '../services.js';

const BATCH_SIZE = 8;
const JOB_LEASE_MS = 5 * 60_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
/** After this long the report is issued with the remaining answers shown as unmarked. */
const MARKING_DEADLINE_MS = 24 * 60 * 60_000;

async function markOutstandingTurns(
  { pool, grader }: Services,
  job: ReportJob,
  logger: FastifyBaseLogger,
): Promise<void> {
  const turns = await listTurns(pool, job.id);
  for (const [questionIndex, question] of job.questions.entries()) {
    // The examiner never probes after an unmarked turn, so only a question's last can be one.
    const exchange = turns.filter((turn) => turn.questionIndex === questionIndex);
    const lastTurn = exchange.at(-1);
    if (!lastTurn || !needsMarking(lastTurn)) continue;
    try {
      const marking = await markExchange(grader, question, exchange);
      await updateTurnMarking(pool, job.id, { ...lastTurn, marking });
    } catch (error) {
      logger.warn({ err: error, sittingId: job.id, questionIndex }, 'Late marking failed');
    }
  }
}

async function processReportJob(
  services: Services,
  job: ReportJob,
  logger: FastifyBaseLogger,
): Promise<void> {
  const { pool, getNow } = services;
  await markOutstandingTurns(services, job, logger);
  const turns = await listTurns(pool, job.id);
  if (turns.length === 0) return completeReportJob(pool, job.id, null);

  const now = getNow();
  if (turns.some(needsMarking) && now < addMilliseconds(job.endedAt, MARKING_DEADLINE_MS)) {
    const delayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** (job.attemptCount - 1),
      MAX_RETRY_DELAY_MS,
    );
    return rescheduleReportJob(pool, job.id, addMilliseconds(now, delayMs));
  }

  const earlierReports = await listRecentReports(pool, job.subscriberId, job.startedAt);
  await completeReportJob(pool, job.id, buildReport(job, turns, earlierReports));
}

/** Processes one batch of due jobs. A job that throws is retried when its lease expires. */
export async function processReportJobs(
  services: Services,
  logger: FastifyBaseLogger,
): Promise<void> {
  const now = services.getNow();
  const jobs = await claimReportJobs(
    services.pool,
    now,
    addMilliseconds(now, JOB_LEASE_MS),
    BATCH_SIZE,
  );
  await Promise.all(
    jobs.map((job) =>
      processReportJob(services, job, logger).catch((error: unknown) =>
        logger.error({ err: error, sittingId: job.id }, 'Report job failed'),
      ),
    ),
  );
}
