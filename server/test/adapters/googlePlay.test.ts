import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { expect, it } from 'vitest';
import { GooglePlayReceiptVerifier } from '../../src/receipts/GooglePlayReceiptVerifier.js';
import { StoreUnavailableError } from '../../src/receipts/ReceiptVerifier.js';
import { startHttpStub } from '../support/startHttpStub.js';

const INVALID = { isActive: false, purchaseIds: [] };
const TOKENS_PATH =
  '/androidpublisher/v3/applications/app.masthead/purchases/subscriptionsv2/tokens/';
const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });

function buildSubscription({
  state = 'ACTIVE',
  productId = 'masthead.annual',
  expiryTime = '2999-01-01T00:00:00Z',
  linkedPurchaseToken,
} = {}) {
  return {
    json: {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      linkedPurchaseToken,
      lineItems: [{ productId, expiryTime }],
    },
  };
}

async function startVerifier(responsesByToken, timeoutMs = 10_000) {
  const { url, requests } = await startHttpStub((request) => {
    if (request.url === '/token') return { json: { access_token: 'access-1', expires_in: 3599 } };
    const token = request.url.replace(TOKENS_PATH, '');
    return token in responsesByToken ? responsesByToken[token] : { status: 404 };
  });
  const verifier = new GooglePlayReceiptVerifier({
    clientEmail: 'service@example.test',
    privateKey: keys.privateKey,
    tokenUrl: `${url}/token`,
    apiUrl: url,
    timeoutMs,
  });
  return { url, requests, verify: (token) => verifier.verify({ store: 'google_play', token }) };
}

it.each([
  ['ACTIVE', true],
  ['IN_GRACE_PERIOD', true],
  ['CANCELED', true],
  ['EXPIRED', false],
  ['ON_HOLD', false],
  ['PAUSED', false],
  ['PENDING', false],
])('maps the state %s to isActive %s', async (state, isActive) => {
  const { verify } = await startVerifier({ current: buildSubscription({ state }) });

  expect(await verify('current')).toEqual({ isActive, purchaseIds: ['current'] });
});

it('refuses a cancelled subscription past its expiry', async () => {
  const { verify } = await startVerifier({
    current: buildSubscription({ state: 'CANCELED', expiryTime: '2020-01-01T00:00:00Z' }),
  });

  expect((await verify('current')).isActive).toBe(false);
});

it('refuses another product', async () => {
  const { verify } = await startVerifier({ current: buildSubscription({ productId: 'other' }) });

  expect(await verify('current')).toEqual(INVALID);
});

it('follows plan changes back to a token that Play no longer knows', async () => {
  const { verify } = await startVerifier({
    third: buildSubscription({ linkedPurchaseToken: 'second' }),
    second: buildSubscription({ state: 'EXPIRED', linkedPurchaseToken: 'first' }),
    first: { status: 410 },
  });

  expect(await verify('third')).toEqual({
    isActive: true,
    purchaseIds: ['third', 'second', 'first'],
  });
});

it('exchanges one signed assertion for an access token and reuses it', async () => {
  const { verify, requests, url } = await startVerifier({ current: buildSubscription() });

  await verify('current');
  await verify('current');

  const assertion = new URLSearchParams(requests[0].body.toString()).get('assertion');
  expect((await jwtVerify(assertion, keys.publicKey)).payload).toMatchObject({
    iss: 'service@example.test',
    aud: `${url}/token`,
    scope: 'https://www.googleapis.com/auth/androidpublisher',
  });
  expect(requests.map((request) => request.headers.authorization)).toEqual([
    undefined,
    'Bearer access-1',
    'Bearer access-1',
  ]);
});

it('keeps a token with path characters inside its path segment', async () => {
  const { verify, requests } = await startVerifier({});

  await verify('..');
  await verify('../a?b');

  expect(requests.map((request) => request.url)).toEqual(['/token', `${TOKENS_PATH}..%2Fa%3Fb`]);
});

it.each([400, 404, 410])('treats status %i as a bad token', async (status) => {
  const { verify } = await startVerifier({ current: { status } });

  expect(await verify('current')).toEqual(INVALID);
});

it.each([401, 403, 429, 503])('treats status %i as an outage', async (status) => {
  const { verify } = await startVerifier({ current: { status } });

  await expect(verify('current')).rejects.toThrow(StoreUnavailableError);
});

it('treats a timeout as an outage', async () => {
  const { verify } = await startVerifier({ current: null }, 100);

  await expect(verify('current')).rejects.toThrow(StoreUnavailableError);
});
