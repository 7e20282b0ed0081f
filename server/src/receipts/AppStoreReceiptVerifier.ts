import type { KeyObject } from 'node:crypto';
import {
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Receipt } from '../api/httpSchemas.js';
import {
  APPLICATION_ID,
  INVALID_RECEIPT,
  PRODUCT_IDS,
  StoreUnavailableError,
  type ReceiptVerification,
  type ReceiptVerifier,
} from './ReceiptVerifier.js';

/** App Review buys in the sandbox from the production build. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX] as const;
type StoreEnvironment = (typeof ENVIRONMENTS)[number];

export const APP_STORE_API_URLS: Record<StoreEnvironment, string> = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

export interface AppStoreOptions {
  rootCertificate: Buffer;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  apiUrls: Record<StoreEnvironment, string>;
  timeoutMs: number;
}

const statusResponseSchema = z.object({
  data: z.array(
    z.object({
      lastTransactions: z.array(
        z.object({ originalTransactionId: z.string(), status: z.enum(Status) }),
      ),
    }),
  ),
});

/**
 * The signature proves who bought. Only the App Store Server API knows of a later renewal, refund
 * or grace period, so it decides whether the subscription is active.
 */
export class AppStoreReceiptVerifier implements ReceiptVerifier {
  constructor(private readonly options: AppStoreOptions) {}

  async verify({ token }: Receipt): Promise<ReceiptVerification> {
    const signed = await this.verifySignature(token);
    if (!signed) return INVALID_RECEIPT;
    const { environment, transaction } = signed;
    const { originalTransactionId, appTransactionId, productId = '' } = transaction;
    if (!originalTransactionId || !PRODUCT_IDS.includes(productId)) return INVALID_RECEIPT;

    const status = await this.fetchStatus(environment, originalTransactionId).catch(
      (cause: unknown) => {
        throw new StoreUnavailableError('The App Store status request failed', { cause });
      },
    );
    const ids = appTransactionId
      ? [appTransactionId, originalTransactionId]
      : [originalTransactionId];
    return {
      isActive: status === Status.ACTIVE || status === Status.BILLING_GRACE_PERIOD,
      purchaseIds: ids.map((id) => `${environment}/${id}`),
    };
  }

  /** Checks the chain to the configured root at `signedDate`, the marker OIDs and the bundle id. */
  private async verifySignature(
    token: string,
  ): Promise<{ environment: StoreEnvironment; transaction: JWSTransactionDecodedPayload } | null> {
    const { rootCertificate, appAppleId } = this.options;
    for (const environment of ENVIRONMENTS) {
      const verifier = new SignedDataVerifier(
        [rootCertificate],
        false,
        environment,
        APPLICATION_ID,
        appAppleId,
      );
      try {
        return { environment, transaction: await verifier.verifyAndDecodeTransaction(token) };
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) return null;
      }
    }
    return null;
  }

  // The library's API client has no timeout and no configurable address.
  private async fetchStatus(
    environment: StoreEnvironment,
    originalTransactionId: string,
  ): Promise<Status | undefined> {
    const { apiUrls, issuerId, keyId, privateKey, timeoutMs } = this.options;
    const bearerToken = await new SignJWT({ bid: APPLICATION_ID })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const response = await fetch(
      `${apiUrls[environment]}/inApps/v1/subscriptions/${encodeURIComponent(originalTransactionId)}`,
      {
        headers: { authorization: `Bearer ${bearerToken}` },
        signal: AbortSignal.timeout(timeoutMs),
      },
    );
    const body = await response.text();
    // Apple signed this transaction, so even a 404 is the API lagging, not a verdict.
    if (!response.ok) throw new Error(`Status ${response.status}`);

    return statusResponseSchema
      .parse(JSON.parse(body))
      .data.flatMap((group) => group.lastTransactions)
      .find((entry) => entry.originalTransactionId === originalTransactionId)?.status;
  }
}
