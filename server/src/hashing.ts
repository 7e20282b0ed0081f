import { createHmac, hash } from 'node:crypto';

/** For high-entropy secrets: install ids, socket tokens and receipt tokens. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Keyed, because App Store transaction ids are short enough to enumerate. */
export function hashPurchaseId(secret: string, purchaseId: string): string {
  return createHmac('sha256', secret).update(purchaseId).digest('base64url');
}

export function hashPurchaseMonth(
  secret: string,
  purchaseHash: string,
  periodStart: string,
): string {
  return hashPurchaseId(secret, `${purchaseHash}/${periodStart}`);
}
