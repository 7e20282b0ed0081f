import { describe, expect, it } from 'vitest';
import { SittingClient } from '../../dev/SittingClient.js';
import { runTransaction } from '../../src/database/connection.js';
import { deleteExpiredUsage, incrementUsedCount } from '../../src/database/quota.js';
import { FULL_ANSWER } from '../support/questions.js';
import { startServer, useDatabase } from '../support/testServer.js';

const database = useDatabase();

const QUOTA_SPENT = { status: 429, body: { code: 'quota_spent', resetDate: '2027-02-01' } };

/** The token lists a purchase and the purchases that it replaced, as Google Play links them. */
const linkedTokenVerifier = {
  verify: async ({ token }) => ({ isActive: true, purchaseIds: token.split(',') }),
};

function countRows() {
  const tables = ['subscribers', 'purchases', 'installs', 'quota_usage', 'sittings', 'turns'];
  return database.queryRows(
    `SELECT (${tables.map((table) => `(SELECT count(*) FROM ${table})`).join(' + ')})::int AS count`,
  );
}

describe('quota', () => {
  it('counts a sitting at question_spoken', async () => {
    const candidate = (await startServer(database)).createCandidate();
    const { client, used } = await candidate.connect();

    expect(used).toBe(0);
    expect(await client.playFirstQuestion()).toEqual({
      type: 'question_spoken',
      used: 1,
      resetDate: '2027-02-01',
      timeLimitSec: 1200,
    });
  });

  it('counts a sitting once however often prompt_played is sent', async () => {
    const candidate = (await startServer(database)).createCandidate();
    const { client } = await candidate.startSitting();

    client.send({ type: 'prompt_played', promptId: 1 });
    await client.end();

    expect(await candidate.getUsedCount()).toBe(1);
  });

  it('refuses a fifth sitting with the reset date (acceptance check 7)', async () => {
    const candidate = (await startServer(database)).createCandidate();
    await candidate.useSittings(4);

    expect(await candidate.createSitting()).toMatchObject(QUOTA_SPENT);
    expect((await candidate.getQuota()).body).toEqual({
      periodStart: '2027-01-01',
      used: 4,
      limit: 4,
      resetDate: '2027-02-01',
    });
  });

  it('grants exactly four sittings to 50 concurrent clients on two servers', async () => {
    const servers = [await startServer(database), await startServer(database)];

    async function attemptSitting(index) {
      const { status, body } = await servers[index % 2].createCandidate().createSitting();
      if (status !== 201) return body.code;
      const client = await SittingClient.connect(body.wsUrl).catch(() => null);
      if (!client) return 'replaced';
      const { type } = await client.playFirstQuestion();
      if (type === 'question_spoken') await client.end();
      return type;
    }

    const outcomes = [];
    for (let round = 0; round < 6; round++) {
      outcomes.push(
        ...(await Promise.all(Array.from({ length: 50 }, (_, index) => attemptSitting(index)))),
      );
    }

    expect(outcomes.filter((outcome) => outcome === 'question_spoken')).toHaveLength(4);
    expect(outcomes).not.toContain('internal_error');
    expect(await servers[0].createCandidate().getUsedCount()).toBe(4);
  });

  it('grants exactly four of 50 concurrent claims', async () => {
    const { services, createCandidate } = await startServer(database);
    await createCandidate().createSitting();
    const [{ id }] = await database.queryRows('SELECT id FROM subscribers');

    const counts = await Promise.all(
      Array.from({ length: 50 }, () =>
        runTransaction(services.pool, (client) => incrementUsedCount(client, id, '2027-01-01')),
      ),
    );

    expect(counts.filter((count) => count !== null).sort()).toEqual([1, 2, 3, 4]);
  });

  it('gives no fifth sitting after a reinstall', async () => {
    const server = await startServer(database);
    await server.createCandidate().useSittings(4);
    const reinstalled = server.createCandidate();

    expect(await reinstalled.getUsedCount()).toBe(4);
    expect(await reinstalled.createSitting()).toMatchObject(QUOTA_SPENT);
  });

  it('gives no fifth sitting after a plan change on a new install', async () => {
    const server = await startServer(database, { receiptVerifier: linkedTokenVerifier });
    await server.createCandidate({ store: 'google_play', token: 'monthly' }).useSittings(4);

    expect(
      await server
        .createCandidate({ store: 'google_play', token: 'annual,monthly' })
        .createSitting(),
    ).toMatchObject(QUOTA_SPENT);
  });

  it('links a new Google Play subscription through the install, and keeps that link', async () => {
    const server = await startServer(database);
    const lapsed = server.createCandidate({ store: 'google_play', token: 'fake:first' });
    await lapsed.useSittings(4);
    const receipt = { store: 'google_play', token: 'fake:second' };

    expect(
      await server.createCandidate({ ...receipt, installId: lapsed.installId }).createSitting(),
    ).toMatchObject(QUOTA_SPENT);
    expect(await server.createCandidate(receipt).createSitting()).toMatchObject(QUOTA_SPENT);
  });

  it('keeps the counts of two App Store accounts on one install apart', async () => {
    const server = await startServer(database);
    const first = server.createCandidate();
    await first.useSittings(1);

    expect(
      await server
        .createCandidate({ token: 'fake:other', installId: first.installId })
        .getUsedCount(),
    ).toBe(0);
  });

  it("returns the install's count when no receipt is sent", async () => {
    const server = await startServer(database);
    const candidate = server.createCandidate();
    await candidate.useSittings(2);

    expect(
      await server.createCandidate({ token: null, installId: candidate.installId }).getUsedCount(),
    ).toBe(2);
  });

  it('resets at midnight UTC, with no rollover', async () => {
    const server = await startServer(database);
    const candidate = server.createCandidate();
    await candidate.useSittings(4);

    server.setTime('2027-02-01T01:59:59+02:00');
    expect(await candidate.createSitting()).toMatchObject(QUOTA_SPENT);

    server.setTime('2027-01-31T20:00:00-04:00');
    expect((await candidate.getQuota()).body).toEqual({
      periodStart: '2027-02-01',
      used: 0,
      limit: 4,
      resetDate: '2027-03-01',
    });
    expect((await candidate.createSitting()).status).toBe(201);
  });

  it('refuses a second sitting while one is live', async () => {
    const server = await startServer(database);
    await server.createCandidate().startSitting();

    expect(await server.createCandidate().createSitting()).toMatchObject({
      status: 409,
      body: { code: 'sitting_in_progress' },
    });
  });

  it('replaces a sitting that is still starting, without counting it', async () => {
    const candidate = (await startServer(database)).createCandidate();
    const { client } = await candidate.connect();

    await candidate.createSitting();

    expect(await client.playFirstQuestion()).toMatchObject({ type: 'ended', reason: 'cancelled' });
    expect(await candidate.getUsedCount()).toBe(0);
  });
});

describe('DELETE /me', () => {
  it('leaves only one hash with its count', async () => {
    const server = await startServer(database);
    const candidate = server.createCandidate();
    await server.fetchReport(candidate, await candidate.sitOral([FULL_ANSWER]));

    expect((await candidate.deleteData()).status).toBe(204);
    await candidate.getQuota();

    expect(await countRows()).toEqual([{ count: 0 }]);
    expect(await database.queryRows('SELECT * FROM retained_usage')).toEqual([
      {
        purchase_month_hash: expect.stringMatching(/^[\w-]{43}$/),
        used: 1,
        expires_at: new Date('2027-02-01T00:00:00Z'),
      },
    ]);
  });

  it('gives no fifth sitting, even when repeated between sittings', async () => {
    const server = await startServer(database);
    for (let index = 0; index < 4; index++) {
      const candidate = server.createCandidate();
      await candidate.useSittings(1);
      await candidate.deleteData();
    }

    expect(await server.createCandidate().getUsedCount()).toBe(4);
    expect(await server.createCandidate().createSitting()).toMatchObject(QUOTA_SPENT);
  });

  it('gives no fifth sitting when a plan change follows it', async () => {
    const server = await startServer(database, { receiptVerifier: linkedTokenVerifier });
    const candidate = server.createCandidate({ store: 'google_play', token: 'monthly' });
    await candidate.useSittings(4);
    await candidate.deleteData();

    expect(
      await server
        .createCandidate({ store: 'google_play', token: 'annual,monthly' })
        .createSitting(),
    ).toMatchObject(QUOTA_SPENT);
  });

  it('removes the retained count when the month ends', async () => {
    const candidate = (await startServer(database)).createCandidate();
    await candidate.useSittings(1);
    await candidate.deleteData();

    await deleteExpiredUsage(database.pool, new Date('2027-01-31T23:59:59Z'));
    expect(await database.queryRows('SELECT used FROM retained_usage')).toEqual([{ used: 1 }]);

    await deleteExpiredUsage(database.pool, new Date('2027-02-01T00:00:00Z'));
    expect(await database.queryRows('SELECT used FROM retained_usage')).toEqual([]);
  });

  it('deletes by install id alone', async () => {
    const server = await startServer(database);
    const candidate = server.createCandidate();
    await candidate.sitOral([FULL_ANSWER]);

    await server.createCandidate({ token: null, installId: candidate.installId }).deleteData();

    expect(await countRows()).toEqual([{ count: 0 }]);
  });

  it('deletes from a new install with an expired receipt', async () => {
    const server = await startServer(database);
    await server.createCandidate().sitOral([FULL_ANSWER]);

    await server.createCandidate({ token: 'fake-expired:purchase-1' }).deleteData();

    expect(await countRows()).toEqual([{ count: 0 }]);
  });

  it("leaves another subscriber's report in place", async () => {
    const server = await startServer(database);
    const other = server.createCandidate({ token: 'fake:other' });
    const sittingId = await other.sitOral([FULL_ANSWER]);
    const candidate = server.createCandidate();
    await candidate.useSittings(1);

    await candidate.deleteData();

    expect((await server.fetchReport(other, sittingId)).sittingId).toBe(sittingId);
  });

  it('cancels a live sitting and stores nothing more from it', async () => {
    const candidate = (await startServer(database)).createCandidate();
    const { client } = await candidate.startSitting();

    await candidate.deleteData();

    expect(await client.typeAnswer(1, FULL_ANSWER)).toMatchObject({ reason: 'cancelled' });
    expect(await countRows()).toEqual([{ count: 0 }]);
  });
});
