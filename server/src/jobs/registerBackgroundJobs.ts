import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { deleteExpiredUsage } from '../database/quota.js';
import { closeAbandonedSittings } from '../database/sittings.js';
import type { Services } from '../services.js';
import { processReportJobs } from './processReportJobs.js';

/** Runs the periodic jobs from the time that `app` listens until it closes. */
export function registerBackgroundJobs(app: FastifyInstance, services: Services): void {
  const { pool, getNow } = services;
  const jobs = [
    { name: 'reports', intervalMs: 500, run: () => processReportJobs(services, app.log) },
    { name: 'abandoned', intervalMs: 5_000, run: () => closeAbandonedSittings(pool, getNow()) },
    { name: 'expiry', intervalMs: 60_000, run: () => deleteExpiredUsage(pool, getNow()) },
  ];
  const activeRuns = new Set<Promise<void>>();
  let isStopped = false;

  async function repeatJob({ name, intervalMs, run }: (typeof jobs)[number]): Promise<void> {
    while (!isStopped) {
      const activeRun = run().catch((error: unknown) =>
        app.log.error({ err: error, job: name }, 'Background job failed'),
      );
      activeRuns.add(activeRun);
      await activeRun;
      activeRuns.delete(activeRun);
      await sleep(intervalMs, undefined, { ref: false });
    }
  }

  app.addHook('onListen', async () => {
    for (const job of jobs) void repeatJob(job);
  });
  app.addHook('onClose', async () => {
    isStopped = true;
    await Promise.all(activeRuns);
  });
}
