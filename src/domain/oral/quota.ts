import { z } from 'zod';
import { dateSchema } from '../time/schemas';

export const SITTINGS_PER_MONTH = 4;

/** The server's last count. It resets at 00:00 UTC on `resetDate`. */
export const quotaUsageSchema = z.object({ used: z.int(), limit: z.int(), resetDate: dateSchema });
export type QuotaUsage = z.infer<typeof quotaUsageSchema>;

export interface OralQuota {
  remainingCount: number;
  limit: number;
  /** An ISO date. `new Date(resetDate)` is the instant of the reset. */
  resetDate: string;
}

export function getNextResetDate(now: Date): string {
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1)).toISOString().slice(0, 10);
}

export function getCurrentQuota({ used, limit, resetDate }: QuotaUsage, now: Date): OralQuota {
  return now < new Date(resetDate)
    ? { remainingCount: Math.max(0, limit - used), limit, resetDate }
    : { remainingCount: limit, limit, resetDate: getNextResetDate(now) };
}
