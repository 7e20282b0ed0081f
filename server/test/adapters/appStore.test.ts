import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { expect, it } from 'vitest';
import { AppStoreReceiptVerifier } from '../../src/receipts/AppStoreReceiptVerifier.js';
import { StoreUnavailableError } from '../../src/receipts/ReceiptVerifier.js';
import { createCertificateChain } from '../support/createCertificateChain.js';
import { startHttpStub } from '../support/startHttpStub.js';

const INVALID = { isActive: false, purchaseIds: [] };
const DAY_MS = 86_400_000;
const trustedChain = createCertificateChain();
const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

function signTransaction(overrides = {}, chain = trustedChain) {
  return new SignJWT({
    bundleId: 'app.masthead',
    productId: 'masthead.monthly',
    environment: 'Production',
    transactionId: '1001',
    originalTransactionId: '1000',
    appTransactionId: '77',
    signedDate: Date.now(),
    expiresDate: Date.now() + DAY_MS,
    ...overrides,
  })
    .setProtectedHeader({ alg: 'ES256', x5c: chain.x5c })
    .sign(chain.leafKey);
}

function buildStatusResponse(status) {
  return { json: { data: [{ lastTransactions: [{ originalTransactionId: '1000', status }] }] } };
}

async function startVerifier(response = buildStatusResponse(1), overrides = {}) {
  const { url, requests } = await startHttpStub(() => response);
  const verifier = new AppStoreReceiptVerifier({
    rootCertificate: trustedChain.rootCertificate,
    appAppleId: 123,
    issuerId: 'issuer-1',
    keyId: 'key-1',
    privateKey: apiKeys.privateKey,
    apiUrls: { Production: `${url}/production`, Sandbox: `${url}/sandbox` },
    timeoutMs: 10_000,
    ...overrides,
  });
  return {
    requests,
    verify: async (token) => verifier.verify({ store: 'app_store', token: await token }),
  };
}

it('accepts an active subscription under both of its ids', async () => {
  const { verify } = await startVerifier();

  expect(await verify(signTransaction())).toEqual({
    isActive: true,
    purchaseIds: ['Production/77', 'Production/1000'],
  });
});

it('checks a sandbox purchase against the sandbox API', async () => {
  const { verify, requests } = await startVerifier();

  const verification = await verify(
    signTransaction({ environment: 'Sandbox', appTransactionId: undefined }),
  );

  expect(verification).toEqual({ isActive: true, purchaseIds: ['Sandbox/1000'] });
  expect(requests[0].url).toBe('/sandbox/inApps/v1/subscriptions/1000');
});

it('signs its API request with the configured key', async () => {
  const { verify, requests } = await startVerifier();

  await verify(signTransaction());

  expect(
    await jwtVerify(requests[0].headers.authorization.slice('Bearer '.length), apiKeys.publicKey),
  ).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'key-1', typ: 'JWT' },
    payload: { iss: 'issuer-1', aud: 'appstoreconnect-v1', bid: 'app.masthead' },
  });
});

it.each([
  ['expired', 2],
  ['in billing retry', 3],
  ['refunded', 5],
])('refuses a well-signed transaction that is now %s', async (_name, status) => {
  const { verify } = await startVerifier(buildStatusResponse(status));

  expect((await verify(signTransaction())).isActive).toBe(false);
});

it('accepts an expired transaction during the grace period', async () => {
  const { verify } = await startVerifier(buildStatusResponse(4));

  expect((await verify(signTransaction({ expiresDate: Date.now() - DAY_MS }))).isActive).toBe(true);
});

it.each([
  ['text that is not a JWS', () => 'fake:1'],
  ['a chain to its own root', () => signTransaction({}, createCertificateChain())],
  [
    'a signature by another key',
    () => signTransaction({}, { ...trustedChain, leafKey: apiKeys.privateKey }),
  ],
  ['another app', () => signTransaction({ bundleId: 'app.other' })],
  ['another product', () => signTransaction({ productId: 'masthead.other' })],
  ['the Xcode environment', () => signTransaction({ environment: 'Xcode' })],
  [
    'a signedDate after the certificates expire',
    () => signTransaction({ signedDate: Date.now() + 60 * DAY_MS }),
  ],
])('refuses %s without calling the API', async (_name, createToken) => {
  const { verify, requests } = await startVerifier();

  expect(await verify(createToken())).toEqual(INVALID);
  expect(requests).toEqual([]);
});

it("refuses a leaf certificate without Apple's marker", async () => {
  const chain = createCertificateChain({ leafOid: '1.2.3.4' });
  const { verify } = await startVerifier(undefined, { rootCertificate: chain.rootCertificate });

  expect(await verify(signTransaction({}, chain))).toEqual(INVALID);
});

it.each([401, 404, 429, 500])('treats status %i as an outage', async (status) => {
  const { verify } = await startVerifier({ status });

  await expect(verify(signTransaction())).rejects.toThrow(StoreUnavailableError);
});

it('treats a timeout as an outage', async () => {
  const { verify } = await startVerifier(null, { timeoutMs: 50 });

  await expect(verify(signTransaction())).rejects.toThrow(StoreUnavailableError);
});
