import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../src/api/errors.js';
import { receiptSchema } from '../src/api/httpSchemas.js';
import { runTransaction } from '../src/database/connection.js';
import { upsertSubscriber } from '../src/database/subscribers.js';
import { SITTINGS_PER_MONTH } from '../src/limits.js';
import { getQuotaPeriod } from '../src/quotaPeriod.js';
import { CallerIdentifier } from '../src/receipts/CallerIdentifier.js';
import type { Services } from '../src/services.js';
import { faultInjectionOptionsSchema, type FaultInjector } from './faultInjection.js';

interface DevelopmentRouteOptions {
  services: Services;
  faultInjector: FaultInjector;
}

export const developmentRoutes: FastifyPluginAsyncZod<DevelopmentRouteOptions> = async (
  app,
  { services, faultInjector },
) => {
  const callerIdentifier = new CallerIdentifier(services.receiptVerifier, services.hashSecret);

  app.get('/dev/faults', async () => faultInjector.options);

  app.put('/dev/faults', { schema: { body: faultInjectionOptionsSchema } }, async (request) => {
    faultInjector.options = request.body;
    return faultInjector.options;
  });

  app.post('/dev/drop', async () => {
    const sockets = [...app.websocketServer.clients];
    for (const socket of sockets) socket.terminate();
    return { droppedCount: sockets.length };
  });

  app.put(
    '/dev/quota',
    {
      schema: {
        body: z.object({ receipt: receiptSchema, used: z.int().min(0).max(SITTINGS_PER_MONTH) }),
      },
    },
    async (request) => {
      const { receipt, used } = request.body;
      const now = services.getNow();
      const { periodStart } = getQuotaPeriod(now);
      const caller = await callerIdentifier.identify('developer-panel', receipt, periodStart);
      if (!caller.isSubscribed)
        throw new ApiError('not_subscribed', 'receipt.token must be fake:<purchaseId>');

      await runTransaction(services.pool, async (client) => {
        const purchaseOnlyCaller = { ...caller, canMatchByInstall: false };
        const subscriberId = await upsertSubscriber(client, purchaseOnlyCaller, periodStart, now);
        await client.query(
          `INSERT INTO quota_usage (subscriber_id, period_start, used) VALUES ($1, $2, $3)
           ON CONFLICT (subscriber_id, period_start) DO UPDATE SET used = $3`,
          [subscriberId, periodStart, used],
        );
      });
      return { periodStart, used };
    },
  );
};
