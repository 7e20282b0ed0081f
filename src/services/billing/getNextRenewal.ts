import type { PlanPeriod } from './Billing';

const MONTHS_PER_PERIOD: Record<PlanPeriod, number> = { monthly: 1, annual: 12 };

/** Unlike date-fns's `addMonths`, the result does not depend on the device's time zone. */
function addUtcMonths(date: Date, monthCount: number): Date {
  const result = new Date(date);
  // Day 0 of the following month is the last day of the target month.
  result.setUTCMonth(date.getUTCMonth() + monthCount + 1, 0);
  result.setUTCDate(Math.min(date.getUTCDate(), result.getUTCDate()));
  return result;
}

/**
 * Returns the first renewal after `now`. As on Play, a renewal day that a short month has moved
 * earlier (31 January to 28 February) stays there in later months.
 */
export function getNextRenewal(purchasedAt: Date, period: PlanPeriod, now: Date): Date {
  let renewal = purchasedAt;
  do {
    renewal = addUtcMonths(renewal, MONTHS_PER_PERIOD[period]);
  } while (renewal <= now);
  return renewal;
}
