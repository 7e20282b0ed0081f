import websocket from '@fastify/websocket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { addMilliseconds } from '../addMilliseconds.js';
import { ApiError, errorBodySchema } from '../api/errors.js';
import { sittingParamsSchema } from '../api/httpSchemas.js';
import { serverMessageSchema } from '../api/socketSchemas.js';
import { consumeSocketToken, type OpenSitting } from '../database/sittings.js';
import { hashToken } from '../hashing.js';
import { MAX_FRAME_BYTES } from '../limits.js';
import type { Services } from '../services.js';
import { OralSession } from '../session/OralSession.js';

export async function registerSocketRoute(app: FastifyInstance, services: Services): Promise<void> {
  const sessions = new Set<OralSession>();
  const sittingsByRequest = new WeakMap<FastifyRequest, OpenSitting>();

  // Added before the plugin's own hook closes the sockets, so that clients receive `ended`.
  app.addHook('preClose', async () => {
    await Promise.all([...sessions].map((session) => session.shutDown()));
  });
  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // The default handler terminates the socket, which can discard the close frame (code 1009).
    errorHandler: (error, socket, request) => {
      request.log.warn({ err: error }, 'WebSocket error');
      socket.close();
    },
  });

  app.withTypeProvider<ZodTypeProvider>().route({
    method: 'GET',
    url: '/oral/sittings/:id/socket',
    exposeHeadRoute: false,
    schema: {
      operationId: 'openSittingSocket',
      summary: 'The WebSocket at `wsUrl`',
      description:
        'The client sends `ClientMessage` as JSON text frames and answer audio as binary frames. The server sends `ServerMessage` as JSON text frames.',
      params: sittingParamsSchema,
      querystring: z.object({ token: z.string().max(128) }),
      response: { 101: serverMessageSchema, 400: errorBodySchema, 404: errorBodySchema },
    },
    preHandler: async (request) => {
      if (!request.ws) return;
      const now = services.getNow();
      const sitting = await consumeSocketToken(
        services.pool,
        request.params.id,
        hashToken(request.query.token),
        now,
        addMilliseconds(now, services.timeouts.leaseMs),
      );
      if (!sitting) throw new ApiError('not_found', 'The token is unknown, used or expired');
      sittingsByRequest.set(request, sitting);
    },
    handler: () => {
      throw new ApiError('invalid_request', 'This route needs a WebSocket upgrade');
    },
    wsHandler: (socket, request) => {
      const sitting = sittingsByRequest.get(request);
      if (!sitting) throw new Error('The socket was upgraded without a sitting');
      const logger = request.log.child({ sittingId: sitting.id });
      const session = new OralSession(socket, sitting, services, logger, () => {
        sessions.delete(session);
      });
      sessions.add(session);
    },
  });
}
