import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { ApiError, commonErrorResponses, errorBodySchema } from '../api/errors.js';
import {
  createSittingRequestSchema,
  createSittingResponseSchema,
  reportPendingSchema,
  sittingParamsSchema,
} from '../api/httpSchemas.js';
import { reportSchema } from '../api/reportSchemas.js';
import { findReportStatus } from '../database/reports.js';
import { getQuotaPeriod } from '../quotaPeriod.js';
import { createSitting } from '../session/createSitting.js';
import { authenticateInstall, INSTALL_SECURITY } from './authenticateInstall.js';
import type { RouteOptions } from './RouteOptions.js';

export const sittingRoutes: FastifyPluginAsyncZod<RouteOptions> = async (app, options) => {
  const { services, callerIdentifier, publicUrl } = options;
  app.addHook('preValidation', authenticateInstall);

  app.post(
    '/oral/sittings',
    {
      schema: {
        operationId: 'createSitting',
        summary: 'Creates a sitting; it is not counted until `question_spoken`',
        description:
          '402 `not_subscribed`, 409 `sitting_in_progress`, 422 `no_questions_in_scope`, 429 `quota_spent` or `rate_limited`, 503 `store_unavailable`.',
        security: INSTALL_SECURITY,
        body: createSittingRequestSchema,
        response: {
          201: createSittingResponseSchema,
          ...commonErrorResponses,
          402: errorBodySchema,
          409: errorBodySchema,
          413: errorBodySchema,
          422: errorBodySchema,
          503: errorBodySchema,
        },
      },
    },
    async (request, reply) => {
      const { receipt, scope } = request.body;
      const period = getQuotaPeriod(services.getNow());
      const caller = await callerIdentifier.identify(
        request.installHash,
        receipt,
        period.periodStart,
      );
      const { sittingId, socketToken, used } = await createSitting(
        services,
        caller,
        [...new Set(scope)],
        period,
      );
      const baseUrl = (publicUrl ?? `${request.protocol}://${request.host}`).replace(/^http/, 'ws');
      const wsUrl = `${baseUrl}/oral/sittings/${sittingId}/socket?token=${socketToken}`;
      return reply.code(201).send({ sittingId, wsUrl, used, resetDate: period.resetDate });
    },
  );

  app.get(
    '/oral/sittings/:id/report',
    {
      schema: {
        operationId: 'getReport',
        summary: 'The report of a sitting that this install created',
        description:
          '202 while the sitting is open or its report is being prepared. 404 and 410 (`no_report`: no answer was given) are final.',
        security: INSTALL_SECURITY,
        params: sittingParamsSchema,
        response: {
          200: reportSchema,
          202: reportPendingSchema,
          ...commonErrorResponses,
          404: errorBodySchema,
          410: errorBodySchema,
        },
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      const status = await findReportStatus(services.pool, id, request.installHash);
      if (!status) throw new ApiError('not_found', `No sitting with id ${id}`);
      if (status.report) return reply.code(200).send(status.report);
      if (!status.isExpected)
        throw new ApiError('no_report', `Sitting ${id} closed without an answer`);
      return reply.code(202).send({ status: 'pending' });
    },
  );
};
