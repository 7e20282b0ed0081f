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

/** Deducts the wall-clock time since the last observation. A clock set back deducts nothing. */
export function advanceMockTimer(timer: MockTimer, nowMs: number): MockTimer {
  const elapsedMs = Math.max(0, nowMs - timer.observedAtMs);
  return { ...timer, remainingMs: Math.max(0, timer.remainingMs - elapsedMs), observedAtMs: nowMs };
}
