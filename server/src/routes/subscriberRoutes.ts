import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { commonErrorResponses, errorBodySchema } from '../api/errors.js';
import { getHeaderReceipt, quotaSchema, receiptHeadersSchema } from '../api/httpSchemas.js';
import { getUsedCount } from '../database/quota.js';
import { deleteSubscribers } from '../database/subscribers.js';
import { SITTINGS_PER_MONTH } from '../limits.js';
import { getQuotaPeriod } from '../quotaPeriod.js';
import { authenticateInstall, INSTALL_SECURITY } from './authenticateInstall.js';
import type { RouteOptions } from './RouteOptions.js';

export const subscriberRoutes: FastifyPluginAsyncZod<RouteOptions> = async (app, options) => {
  const { pool, getNow, hashSecret } = options.services;
  const { callerIdentifier } = options;
  app.addHook('preValidation', authenticateInstall);

  app.get(
    '/oral/quota',
    {
      schema: {
        operationId: 'getQuota',
        summary: "This month's count for the receipt's purchase or, without one, for the install",
        security: INSTALL_SECURITY,
        headers: receiptHeadersSchema,
        response: { 200: quotaSchema, ...commonErrorResponses, 503: errorBodySchema },
      },
    },
    async (request) => {
      const { periodStart, resetDate } = getQuotaPeriod(getNow());
      const receipt = getHeaderReceipt(request.headers);
      const caller = await callerIdentifier.identify(request.installHash, receipt, periodStart);
      const used = await getUsedCount(pool, caller, periodStart);
      return { periodStart, used, limit: SITTINGS_PER_MONTH, resetDate };
    },
  );

  app.delete(
    '/me',
    {
      schema: {
        operationId: 'deleteMe',
        summary: "Deletes the install's and the purchase's data; idempotent",
        description:
          'One keyed hash of purchase and month stays with its count until the month ends.',
        security: INSTALL_SECURITY,
        headers: receiptHeadersSchema,
        response: {
          204: z.null().describe('Deleted'),
          ...commonErrorResponses,
          503: errorBodySchema,
        },
      },
    },
    async (request, reply) => {
      const period = getQuotaPeriod(getNow());
      const receipt = getHeaderReceipt(request.headers);
      const caller = await callerIdentifier.identify(
        request.installHash,
        receipt,
        period.periodStart,
      );
      await deleteSubscribers(pool, caller, period, hashSecret);
      return reply.code(204).send(null);
    },
  );
};
