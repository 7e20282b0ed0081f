import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { buildApp, type AppOptions } from '../src/app.js';
import { registerBackgroundJobs } from '../src/jobs/registerBackgroundJobs.js';
import type { Services } from '../src/services.js';
import { developmentRoutes } from './developmentRoutes.js';
import { FaultInjector } from './faultInjection.js';

/** The production application with CORS, fault injection and the /dev routes added. */
export async function buildDevelopmentApp(
  baseServices: Services,
  options: AppOptions,
): Promise<FastifyInstance> {
  const faultInjector = new FaultInjector();
  const services = faultInjector.wrapModels(baseServices);
  const app = await buildApp(services, options);
  await app.register(cors, { origin: true, methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  faultInjector.addHooks(app);
  await app.register(developmentRoutes, { services, faultInjector });
  registerBackgroundJobs(app, services);
  return app;
}
