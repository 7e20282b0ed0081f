import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, vi } from 'vitest';
import { createFakeServices } from '../../dev/createFakeServices.js';
import { createTemporaryDatabase } from '../../dev/database.js';
import { SittingClient } from '../../dev/SittingClient.js';
import { buildApp } from '../../src/app.js';
import { createPool } from '../../src/database/connection.js';
import { closeAbandonedSittings } from '../../src/database/sittings.js';
import { processReportJobs } from '../../src/jobs/processReportJobs.js';
import { buildQuestions } from './questions.js';

/** One database for the calling test file, emptied before each test. */
export function useDatabase() {
  const database = {
    url: '',
    pool: null,
    queryRows: async (sql) => (await database.pool.query(sql)).rows,
  };
  let temporaryDatabase;
  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    database.url = temporaryDatabase.url;
    database.pool = createPool(database.url, 2);
    // Dropping the database can terminate a connection that is still closing.
    database.pool.on('error', (error) => expect(error.code).toBe('57P01'));
  });
  beforeEach(async () => {
    await database.pool.query('DELETE FROM subscribers; DELETE FROM retained_usage');
  });
  afterAll(async () => {
    await database.pool.end();
    await temporaryDatabase.drop();
  });
  return database;
}

export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 20_000 });
}

export function createCandidate(
  baseUrl,
  { token = 'fake:purchase-1', store = 'app_store', installId = randomUUID() } = {},
) {
  const receiptHeaders = token ? { 'x-receipt-store': store, 'x-receipt-token': token } : {};

  async function request(method, path, body, headers = {}) {
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      headers: {
        authorization: `Bearer ${installId}`,
        ...(body === undefined ? {} : { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'object' ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  const candidate = {
    installId,
    request,
    createSitting: (scope = []) =>
      request('POST', '/oral/sittings', { receipt: { store, token }, scope }),
    getQuota: () => request('GET', '/oral/quota', undefined, receiptHeaders),
    getUsedCount: async () => (await candidate.getQuota()).body.used,
    getReport: (sittingId) => request('GET', `/oral/sittings/${sittingId}/report`),
    deleteData: () => request('DELETE', '/me', undefined, receiptHeaders),
    async connect() {
      const { body } = await candidate.createSitting();
      return { ...body, client: await SittingClient.connect(body.wsUrl) };
    },
    async startSitting() {
      const sitting = await candidate.connect();
      expect((await sitting.client.playFirstQuestion()).type).toBe('question_spoken');
      return sitting;
    },
    /** Gives `answers` in order, ends the sitting and returns its id. */
    async sitOral(answers = []) {
      const { client, sittingId } = await candidate.startSitting();
      for (const [index, text] of answers.entries()) await client.typeAnswer(index + 1, text);
      await client.end();
      return sittingId;
    },
    async useSittings(count) {
      for (let index = 0; index < count; index++) await candidate.sitOral();
    },
  };
  return candidate;
}

/** Listens on loopback with a manual clock. Background jobs run only through `runJobs`. */
export async function startServer(
  database,
  { timeouts, options, build = buildApp, ...overrides } = {},
) {
  let now = new Date('2027-01-09T10:00:00Z');
  const fakeServices = createFakeServices(database.url, buildQuestions(6));
  const services = {
    ...fakeServices,
    timeouts: { ...fakeServices.timeouts, ...timeouts },
    getNow: () => now,
    getRandom: () => 0,
    ...overrides,
  };
  const app = await build(services, {
    logger: { level: 'silent' },
    requestsPerMinute: 10_000,
    ...options,
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());

  const server = {
    app,
    services,
    createCandidate: (identity) => createCandidate(url, identity),
    setTime: (isoTime) => (now = new Date(isoTime)),
    async runJobs() {
      await closeAbandonedSittings(services.pool, now);
      await processReportJobs(services, app.log);
    },
    async fetchReport(candidate, sittingId) {
      await server.runJobs();
      const response = await candidate.getReport(sittingId);
      expect(response.status).toBe(200);
      return response.body;
    },
  };
  return server;
}

export function waitForState(database, state) {
  return waitUntil(async () =>
    expect(await database.queryRows('SELECT state FROM sittings')).toEqual([{ state }]),
  );
}
