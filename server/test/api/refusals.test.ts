import { describe, expect, it, vi } from 'vitest';
import { SittingClient } from '../../dev/SittingClient.js';
import { StoreUnavailableError } from '../../src/receipts/ReceiptVerifier.js';
import { FULL_ANSWER } from '../support/questions.js';
import { startServer, useDatabase } from '../support/testServer.js';

const database = useDatabase();

const ACTIVE_VERIFICATION = { isActive: true, purchaseIds: ['purchase-1'] };

async function startClient() {
  return (await (await startServer(database)).createCandidate().startSitting()).client;
}

describe('receipts', () => {
  it.each(['forged', 'fake-expired:1', 'fake-refunded:1'])('answers 402 for %s', async (token) => {
    const candidate = (await startServer(database)).createCandidate({ token });

    expect(await candidate.createSitting()).toMatchObject({
      status: 402,
      body: { code: 'not_subscribed' },
    });
  });

  it('answers 503 during a store outage and does not cache it', async () => {
    const verify = vi
      .fn()
      .mockRejectedValueOnce(new StoreUnavailableError())
      .mockResolvedValue(ACTIVE_VERIFICATION);
    const candidate = (
      await startServer(database, { receiptVerifier: { verify } })
    ).createCandidate();

    expect(await candidate.createSitting()).toMatchObject({
      status: 503,
      body: { code: 'store_unavailable' },
    });
    expect((await candidate.createSitting()).status).toBe(201);
  });

  it('asks the store once for consecutive requests', async () => {
    const verify = vi.fn().mockResolvedValue(ACTIVE_VERIFICATION);
    const candidate = (
      await startServer(database, { receiptVerifier: { verify } })
    ).createCandidate();

    await candidate.getQuota();
    await candidate.createSitting();

    expect(verify).toHaveBeenCalledTimes(1);
  });
});

describe('access', () => {
  it("answers 404 for another user's report", async () => {
    const server = await startServer(database);
    const sittingId = await server.createCandidate().sitOral([FULL_ANSWER]);
    await server.runJobs();

    expect(
      await server.createCandidate({ token: 'fake:other' }).getReport(sittingId),
    ).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it("refuses one user's socket token for another's sitting", async () => {
    const server = await startServer(database);
    const { body: owned } = await server.createCandidate().createSitting();
    const { body: other } = await server.createCandidate({ token: 'fake:other' }).createSitting();

    await expect(
      SittingClient.connect(other.wsUrl.replace(other.sittingId, owned.sittingId)),
    ).rejects.toThrow('404');
  });

  it('refuses a socket token that was already used', async () => {
    const { wsUrl } = await (await startServer(database)).createCandidate().connect();

    await expect(SittingClient.connect(wsUrl)).rejects.toThrow('404');
  });

  it('refuses a socket token after 45 seconds', async () => {
    const server = await startServer(database);
    const { body } = await server.createCandidate().createSitting();

    server.setTime('2027-01-09T10:00:45Z');

    await expect(SittingClient.connect(body.wsUrl)).rejects.toThrow('404');
  });

  it('answers 401 for a short install id', async () => {
    const candidate = (await startServer(database)).createCandidate({ installId: 'short' });

    expect(await candidate.getQuota()).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
  });

  it('builds wsUrl from the public address', async () => {
    const server = await startServer(database, { options: { publicUrl: 'https://oral.example' } });

    expect((await server.createCandidate().createSitting()).body.wsUrl).toMatch(
      /^wss:\/\/oral\.example\/oral\/sittings\//,
    );
  });

  it('keeps credentials and answers out of the log', async () => {
    const lines = [];
    const logger = { level: 'trace', stream: { write: (line) => lines.push(line) } };
    const server = await startServer(database, { options: { logger } });
    const candidate = server.createCandidate();
    const { client, wsUrl, sittingId } = await candidate.startSitting();
    await client.typeAnswer(1, FULL_ANSWER);
    await client.end();
    await server.fetchReport(candidate, sittingId);
    await candidate.deleteData();

    const log = lines.join('');
    expect(log).toContain('Sitting closed');
    for (const secret of [
      candidate.installId,
      'purchase-1',
      wsUrl.split('token=')[1],
      'starboard',
    ]) {
      expect(log).not.toContain(secret);
    }
  });
});

describe('HTTP input', () => {
  const receipt = { store: 'app_store', token: 'fake:1' };

  it.each([
    ['malformed JSON', '{"receipt":', 400, 'invalid_request'],
    ['a missing receipt', { scope: [] }, 400, 'invalid_request'],
    ['an unknown module', { receipt, scope: ['cooking'] }, 400, 'invalid_request'],
    ['a scope without questions', { receipt, scope: ['tenders'] }, 422, 'no_questions_in_scope'],
    [
      'an oversize body',
      { receipt, scope: [], padding: 'x'.repeat(17_000) },
      413,
      'payload_too_large',
    ],
  ])('refuses %s', async (_name, body, status, code) => {
    const candidate = (await startServer(database)).createCandidate();

    expect(await candidate.request('POST', '/oral/sittings', body)).toMatchObject({
      status,
      body: { code },
    });
  });

  it('refuses a sitting id that is not a UUID', async () => {
    const candidate = (await startServer(database)).createCandidate();

    expect(await candidate.getReport('1')).toMatchObject({
      status: 400,
      body: { code: 'invalid_request' },
    });
  });

  it('refuses a receipt token header without its store', async () => {
    const candidate = (await startServer(database)).createCandidate();

    const response = await candidate.request('GET', '/oral/quota', undefined, {
      'x-receipt-token': 'fake:1',
    });

    expect(response.body.message).toContain('must be sent together');
  });

  it('gives a rate limit its own error code', async () => {
    const candidate = (
      await startServer(database, { options: { requestsPerMinute: 1 } })
    ).createCandidate();
    await candidate.getQuota();

    const response = await candidate.createSitting();

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(response.headers.has('retry-after')).toBe(true);
  });
});

describe('socket input', () => {
  it.each([
    ['text that is not JSON', 'hello', 'invalid_message'],
    ['an unknown type', '{"type":"award_marks"}', 'invalid_message'],
    ['a blank typed answer', '{"type":"typed_answer","promptId":1,"text":" "}', 'invalid_message'],
    [
      'an oversize typed answer',
      JSON.stringify({ type: 'typed_answer', promptId: 1, text: 'x'.repeat(2001) }),
      'invalid_message',
    ],
    ['audio before answer_start', Buffer.from('audio'), 'unexpected_audio'],
    ['answer_end before answer_start', '{"type":"answer_end","promptId":1}', 'unexpected_audio'],
  ])('refuses %s and continues', async (_name, frame, code) => {
    const client = await startClient();

    client.socket.send(frame);

    expect((await client.waitFor('error')).code).toBe(code);
    expect(await client.typeAnswer(1, FULL_ANSWER)).toMatchObject({ questionNumber: 2 });
  });

  it('rejects more than 3 MiB of audio for one answer', async () => {
    const client = await startClient();

    client.sendAudio(1, Array(13).fill(Buffer.alloc(256 * 1024, 0xff)));

    expect((await client.waitFor('answer_rejected')).reason).toBe('answer_too_long');
  });

  it('closes with 1009 on a frame over 256 KiB', async () => {
    const client = await startClient();

    client.socket.send(Buffer.alloc(256 * 1024 + 1));

    expect(await client.closed).toBe(1009);
  });

  it.each([{ type: 'heartbeat' }, { type: 'dont_know', promptId: 1 }])(
    'ends the sitting on a flood of $type',
    async (message) => {
      const client = await startClient();

      for (let index = 0; index < 1000; index++) client.send(message);

      expect((await client.waitFor('ended')).reason).toBe('rate_limited');
    },
  );
});

describe('health', () => {
  it('is ready with a migrated database', async () => {
    const { app } = await startServer(database);

    expect((await app.inject('/ready')).statusCode).toBe(200);
  });

  it('is live but not ready when the database is missing', async () => {
    const url = new URL(database.url);
    url.pathname += '_missing';
    const { app } = await startServer({ url: url.href });

    expect((await app.inject('/health')).statusCode).toBe(200);
    expect((await app.inject('/ready')).statusCode).toBe(503);
  });

  it('has no /dev route', async () => {
    const { app } = await startServer(database);

    expect((await app.inject('/dev/faults')).json().code).toBe('not_found');
  });
});
