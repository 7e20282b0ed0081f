import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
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

export const GOOGLE_PLAY_API_URL = 'https://androidpublisher.googleapis.com';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ACTIVE_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
/** Google's access tokens last an hour. */
const ACCESS_TOKEN_TTL_MS = 45 * 60_000;
const MAX_LINKED_TOKENS = 8;
/** URL parsing would resolve these as path segments, even when percent-encoded. */
const DOT_SEGMENTS = ['.', '..'];

export interface GooglePlayOptions {
  clientEmail: string;
  privateKey: KeyObject;
  tokenUrl: string;
  apiUrl: string;
  timeoutMs: number;
}

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
});
type Subscription = z.infer<typeof subscriptionSchema>;

export class GooglePlayReceiptVerifier implements ReceiptVerifier {
  private readonly accessTokens = new LRUCache<string, string>({
    max: 1,
    ttl: ACCESS_TOKEN_TTL_MS,
    fetchMethod: () => this.fetchAccessToken(),
  });

  constructor(private readonly options: GooglePlayOptions) {}

  async verify({ token }: Receipt): Promise<ReceiptVerification> {
    if (DOT_SEGMENTS.includes(token) || !token.isWellFormed()) return INVALID_RECEIPT;
    try {
      const subscription = await this.fetchSubscription(token);
      const lineItems = subscription?.lineItems.filter((item) =>
        PRODUCT_IDS.includes(item.productId),
      );
      if (!subscription || !lineItems?.length) return INVALID_RECEIPT;
      const now = new Date();
      return {
        isActive:
          ACTIVE_STATES.includes(subscription.subscriptionState) &&
          lineItems.some(({ expiryTime }) => expiryTime !== undefined && expiryTime > now),
        purchaseIds: [token, ...(await this.listLinkedTokens(subscription))],
      };
    } catch (cause) {
      throw new StoreUnavailableError('The Google Play request failed', { cause });
    }
  }

  /** Each plan change issues a new token that names the one before it. */
  private async listLinkedTokens(subscription: Subscription): Promise<string[]> {
    const tokens: string[] = [];
    let token = subscription.linkedPurchaseToken;
    while (token !== undefined && tokens.length < MAX_LINKED_TOKENS) {
      tokens.push(token);
      token = (await this.fetchSubscription(token))?.linkedPurchaseToken;
    }
    return tokens;
  }

  private async fetchSubscription(token: string): Promise<Subscription | null> {
    const { apiUrl, timeoutMs } = this.options;
    const accessToken = await this.accessTokens.forceFetch(SCOPE);
    const response = await fetch(
      `${apiUrl}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/subscriptionsv2/tokens/${encodeURIComponent(token)}`,
      {
        headers: { authorization: `Bearer ${accessToken}` },
        signal: AbortSignal.timeout(timeoutMs),
      },
    );
    const body = await response.text();
    if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
    if (response.status === 401) this.accessTokens.delete(SCOPE);
    if (!response.ok) throw new Error(`Subscription status ${response.status}`);
    return subscriptionSchema.parse(JSON.parse(body));
  }

  private async fetchAccessToken(): Promise<string> {
    const { clientEmail, privateKey, tokenUrl, timeoutMs } = this.options;
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const response = await fetch(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`Access token status ${response.status}`);
    return z.object({ access_token: z.string() }).parse(JSON.parse(body)).access_token;
  }
}
