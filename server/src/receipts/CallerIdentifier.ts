import { LRUCache } from 'lru-cache';
import type { Receipt } from '../api/httpSchemas.js';
import { hashPurchaseId, hashPurchaseMonth, hashToken } from '../hashing.js';
import type { ReceiptVerifier } from './ReceiptVerifier.js';

const VERIFICATION_TTL_MS = 60_000;
const MAX_CACHED_VERIFICATIONS = 10_000;

interface HashedVerification {
  isSubscribed: boolean;
  /** The current purchase first; empty without an authentic receipt. */
  purchaseHashes: string[];
  /** Keys into retained_usage for the requested month. */
  purchaseMonthHashes: string[];
}

export interface Caller extends HashedVerification {
  installHash: string;
  /**
   * Whether the install identifies the subscriber when no purchase does. Google Play has no
   * account id, so nothing else links a new subscription to a lapsed one.
   */
  canMatchByInstall: boolean;
}

const NO_VERIFICATION: HashedVerification = {
  isSubscribed: false,
  purchaseHashes: [],
  purchaseMonthHashes: [],
};

/** Turns a receipt into the hashes that the database stores, caching the store's verdict. */
export class CallerIdentifier {
  private readonly cache = new LRUCache<string, Promise<HashedVerification>>({
    max: MAX_CACHED_VERIFICATIONS,
    ttl: VERIFICATION_TTL_MS,
  });

  constructor(
    private readonly verifier: ReceiptVerifier,
    private readonly hashSecret: string,
  ) {}

  async identify(
    installHash: string,
    receipt: Receipt | null,
    periodStart: string,
  ): Promise<Caller> {
    const { isSubscribed, purchaseHashes, purchaseMonthHashes } = receipt
      ? await this.getVerification(receipt, periodStart)
      : NO_VERIFICATION;
    const canMatchByInstall = purchaseHashes.length === 0 || receipt?.store === 'google_play';
    return { isSubscribed, purchaseHashes, purchaseMonthHashes, installHash, canMatchByInstall };
  }

  private getVerification(receipt: Receipt, periodStart: string): Promise<HashedVerification> {
    const key = hashToken(`${periodStart}/${receipt.store}/${receipt.token}`);
    const cached = this.cache.get(key);
    if (cached) return cached;

    const verification = this.verifyAndHash(receipt, periodStart);
    this.cache.set(key, verification);
    verification.catch(() => this.cache.delete(key));
    return verification;
  }

  private async verifyAndHash(receipt: Receipt, periodStart: string): Promise<HashedVerification> {
    const { isActive, purchaseIds } = await this.verifier.verify(receipt);
    const purchaseHashes = purchaseIds.map((purchaseId) =>
      hashPurchaseId(this.hashSecret, `${receipt.store}/${purchaseId}`),
    );
    const purchaseMonthHashes = purchaseHashes.map((purchaseHash) =>
      hashPurchaseMonth(this.hashSecret, purchaseHash, periodStart),
    );
    return { isSubscribed: isActive, purchaseHashes, purchaseMonthHashes };
  }
}
