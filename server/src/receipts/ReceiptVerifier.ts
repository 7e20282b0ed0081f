import type { Receipt } from '../api/httpSchemas.js';

export const APPLICATION_ID = 'app.masthead';
export const PRODUCT_IDS = ['masthead.monthly', 'masthead.annual'];
export const STORE_TIMEOUT_MS = 8_000;

export interface ReceiptVerification {
  isActive: boolean;
  /**
   * Every id under which the store knows this subscription, the current one first. Empty for a
   * receipt that is not authentic.
   */
  purchaseIds: string[];
}

export const INVALID_RECEIPT: ReceiptVerification = { isActive: false, purchaseIds: [] };

export interface ReceiptVerifier {
  /** Rejects with StoreUnavailableError when the store gives no verdict. */
  verify(receipt: Receipt): Promise<ReceiptVerification>;
}

export class StoreUnavailableError extends Error {}
