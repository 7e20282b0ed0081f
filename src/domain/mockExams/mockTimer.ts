import { z } from 'zod';
import { getPaperFormat, type ActiveMock } from './mockAttempt';

export const mockTimerSchema = z.object({
  mockId: z.string(),
  remainingMs: z.number().min(0),
  /** The wall-clock time at which `remainingMs` was true, in epoch milliseconds. */
  observedAtMs: z.number(),
});
export type MockTimer = z.infer<typeof mockTimerSchema>;

export function getTimeLimitMs(scope: string): number {
  return getPaperFormat(scope).minutes * 60_000;
}

export function createMockTimer(mock: ActiveMock): MockTimer {
  return {
    mockId: mock.id,
    remainingMs: getTimeLimitMs(mock.scope),
    observedAtMs: Date.parse(mock.startedAt),
  };
}

/**
 * Deducts the wall-clock time since the last observation. A clock set back deducts nothing.
 * Once the time has run out, `observedAtMs` stays at the moment of expiry.
 */
export function advanceMockTimer(timer: MockTimer, nowMs: number): MockTimer {
  const observedAtMs = Math.min(nowMs, timer.observedAtMs + timer.remainingMs);
  const elapsedMs = Math.max(0, observedAtMs - timer.observedAtMs);
  return { ...timer, remainingMs: timer.remainingMs - elapsedMs, observedAtMs };
}
