import type { FastifyRequest } from 'fastify';

type SerializedError = { type: string; message: string; stack: string; cause?: string };

export const logSerializers = {
  /** Omits the query string, which holds the socket token. */
  req: (request: FastifyRequest): { method: string; url: string | undefined } => ({
    method: request.method,
    url: request.url.split('?')[0],
  }),
  /** Omits extra properties: a PostgreSQL error's `detail` can hold a whole row. */
  err: (error: Error): SerializedError => ({
    type: error.name,
    message: error.message,
    stack: error.stack ?? '',
    cause: error.cause instanceof Error ? error.cause.message : undefined,
  }),
};
