import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { instantSchema } from '../time/schemas';

const GRACE_PERIOD_MS = 7 * millisecondsInDay;
const LAPSE_NOTICE_PERIOD_MS = 14 * millisecondsInDay;

const receiptSchema = z.object({ store: z.enum(['app_store', 'google_play']), token: z.string() });

/** The store's proof of purchase, which the server verifies. */
export type Receipt = z.infer<typeof receiptSchema>;

/** A subscription that the store reports as current. */
export interface StoreSubscription {
  productId: string;
  expiresAt: string | null;
  receipt: Receipt;
}

export const entitlementSchema = z.object({
  active: z.boolean(),
  productId: z.string(),
  expiresAt: instantSchema.nullable(),
  lastVerifiedAt: instantSchema,
  receipt: receiptSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** `grace`: the paid period has ended and the store has not been reached since. */
export type AccessStatus = 'free' | 'active' | 'grace' | 'lapsed';

/** Applies the store's definite answer, where null means that nothing is subscribed. */
export function applyStoreAnswer(
  cached: Entitlement | null,
  subscription: StoreSubscription | null,
  now: Date,
): Entitlement | null {
  const lastVerifiedAt = now.toISOString();
  if (subscription) return { ...subscription, active: true, lastVerifiedAt };
  return cached && { ...cached, active: false, lastVerifiedAt };
}

/** A store can confirm a subscription past `expiresAt` while it retries a payment. */
function getConfirmedUntilMs({ expiresAt, lastVerifiedAt }: Entitlement): number {
  return Math.max(Date.parse(expiresAt ?? lastVerifiedAt), Date.parse(lastVerifiedAt));
}

export function getGraceEnd(entitlement: Entitlement): Date {
  return new Date(getConfirmedUntilMs(entitlement) + GRACE_PERIOD_MS);
}

export function getAccessStatus(entitlement: Entitlement | null, now: Date): AccessStatus {
  if (entitlement === null) return 'free';
  if (!entitlement.active || now > getGraceEnd(entitlement)) return 'lapsed';

  const confirmedUntilMs = getConfirmedUntilMs(entitlement);
  // A confirmation given after `expiresAt` holds for a day: the store has just been reached.
  const toleranceMs =
    confirmedUntilMs === Date.parse(entitlement.lastVerifiedAt) ? millisecondsInDay : 0;
  return now.getTime() > confirmedUntilMs + toleranceMs ? 'grace' : 'active';
}

/** Tells whether the subscription has lapsed recently enough for Home to explain the locks. */
export function isRecentlyLapsed(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.expiresAt || getAccessStatus(entitlement, now) !== 'lapsed') return false;
  return Math.abs(now.getTime() - Date.parse(entitlement.expiresAt)) <= LAPSE_NOTICE_PERIOD_MS;
}

export function hasPaidAccess(status: AccessStatus): boolean {
  return status === 'active' || status === 'grace';
}
