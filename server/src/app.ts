import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { ApiError } from './api/errors.js';
import { handleError } from './api/handleError.js';
import { MAX_BODY_BYTES } from './limits.js';
import { CallerIdentifier } from './receipts/CallerIdentifier.js';
import { healthRoutes } from './routes/healthRoutes.js';
import { sittingRoutes } from './routes/sittingRoutes.js';
import { registerSocketRoute } from './routes/socketRoute.js';
import { subscriberRoutes } from './routes/subscriberRoutes.js';
import { serializeError } from './serializeError.js';
import type { Services } from './services.js';

export interface AppOptions {
  logger: { level: string; stream?: { write(line: string): void } };
  requestsPerMinute: number;
  /** The base of `wsUrl`, without a trailing slash. Defaults to the request's own origin. */
  publicUrl?: string;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string;
}

/** Builds the application without listening. Closing it also ends `services.pool`. */
export async function buildApp(services: Services, options: AppOptions): Promise<FastifyInstance> {
  const app = fastify({
    logger: { ...options.logger, serializers: { err: serializeError } },
    // The proxy keeps the access log. Here it would record client addresses and socket tokens.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    trustProxy: options.trustedProxies ?? false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No such route');
  });
  app.decorateRequest('installHash', '');

  services.pool.on('error', (error) => app.log.warn({ err: error }, 'Idle connection failed'));
  app.addHook('onClose', () => services.pool.end());

  app.addHook('onRequest', (_request, reply, done) => {
    // Responses are personal, and only ever JSON.
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  await app.register(rateLimit, {
    max: options.requestsPerMinute,
    timeWindow: 60_000,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { max }) =>
      new ApiError('rate_limited', `More than ${max} requests in a minute from this address`),
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Masthead oral examiner', version: '1.0.0' },
      components: {
        securitySchemes: {
          installId: {
            type: 'http',
            scheme: 'bearer',
            description: 'A random secret of 32 to 128 URL-safe characters, such as a UUID.',
          },
        },
      },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });

  const routeOptions = {
    services,
    callerIdentifier: new CallerIdentifier(services.receiptVerifier, services.hashSecret),
    publicUrl: options.publicUrl,
  };
  await registerSocketRoute(app, services);
  await app.register(sittingRoutes, routeOptions);
  await app.register(subscriberRoutes, routeOptions);
  await app.register(healthRoutes, routeOptions);
  return app;
}
