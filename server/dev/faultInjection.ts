import { setTimeout as sleep } from 'node:timers/promises';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../src/api/errors.js';
import { getQuotaPeriod } from '../src/quotaPeriod.js';
import type { Services } from '../src/services.js';

const delaySchema = z.int().min(0).max(120_000).default(0);
const modelNameSchema = z.enum(['recognizer', 'synthesizer', 'grader']);

export const faultInjectionOptionsSchema = z.strictObject({
  drop: z.enum(['none', 'before_question', 'after_answer']).default('none'),
  refusal: z
    .enum(['none', 'not_subscribed', 'quota_spent', 'rate_limited', 'store_unavailable'])
    .default('none'),
  responseDelayMs: delaySchema,
  modelDelayMs: delaySchema,
  isReportDelayed: z.boolean().default(false),
  failingModels: z.array(modelNameSchema).default([]),
});

export type FaultInjectionOptions = z.infer<typeof faultInjectionOptionsSchema>;

/** Holds the active faults, which apply to every client, and applies them from the outside. */
export class FaultInjector {
  options: FaultInjectionOptions = faultInjectionOptionsSchema.parse({});

  wrapModels(services: Services): Services {
    const { recognizer, synthesizer, grader } = services;
    return {
      ...services,
      recognizer: {
        transcribe: (audio) => this.callModel('recognizer', () => recognizer.transcribe(audio)),
      },
      synthesizer: {
        synthesize: (text) => this.callModel('synthesizer', () => synthesizer.synthesize(text)),
      },
      grader: {
        grade: (question, exchange) =>
          this.callModel('grader', () => grader.grade(question, exchange)),
      },
    };
  }

  addHooks(app: FastifyInstance): void {
    app.addHook('preHandler', async (request, reply) => {
      const route = request.routeOptions.url ?? '';
      if (route !== '/me' && !route.startsWith('/oral/')) return;
      const { responseDelayMs, refusal, isReportDelayed } = this.options;
      await sleep(responseDelayMs);
      if (route === '/oral/sittings' && refusal !== 'none') {
        const { resetDate } = getQuotaPeriod(new Date());
        throw new ApiError(
          refusal,
          'Injected refusal',
          refusal === 'quota_spent' ? { resetDate } : {},
        );
      }
      if (route.endsWith('/report') && isReportDelayed) {
        return reply.code(202).send({ status: 'pending' });
      }
    });
    app.websocketServer.on('connection', (socket: WebSocket) => this.interceptSends(socket));
  }

  private async callModel<Result>(
    modelName: z.infer<typeof modelNameSchema>,
    call: () => Promise<Result>,
  ): Promise<Result> {
    await sleep(this.options.modelDelayMs);
    if (this.options.failingModels.includes(modelName))
      throw new Error(`Injected ${modelName} failure`);
    return call();
  }

  /** Terminates the socket instead of the next caption, or once a transcript has been written. */
  private interceptSends(socket: WebSocket): void {
    const send = socket.send.bind(socket);
    socket.send = (frame: string): void => {
      const { type } = JSON.parse(frame) as { type: string };
      const { drop } = this.options;
      if (drop === 'before_question' && type === 'caption') socket.terminate();
      else if (drop === 'after_answer' && type === 'transcript')
        send(frame, () => socket.terminate());
      else send(frame);
    };
  }
}
