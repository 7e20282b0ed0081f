import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError, errorBodySchema } from '../api/errors.js';
import type { RouteOptions } from './RouteOptions.js';

const healthSchema = z.object({ status: z.literal('ok') });

export const healthRoutes: FastifyPluginAsyncZod<RouteOptions> = async (app, { services }) => {
  app.get(
    '/health',
    {
      config: { rateLimit: false },
      schema: { operationId: 'getHealth', summary: 'Liveness', response: { 200: healthSchema } },
    },
    async () => ({ status: 'ok' as const }),
  );

  app.get(
    '/ready',
    {
      config: { rateLimit: false },
      schema: {
        operationId: 'getReadiness',
        summary: 'Readiness: the database is reachable and migrated',
        response: { 200: healthSchema, 503: errorBodySchema },
      },
    },
    async (request) => {
      try {
        await services.pool.query('SELECT FROM sittings LIMIT 0');
      } catch (error) {
        request.log.warn({ err: error }, 'Readiness query failed');
        throw new ApiError('database_unavailable', 'The database is unreachable or not migrated');
      }
      return { status: 'ok' as const };
    },
  );
};
