import { fork } from 'node:child_process';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { FakeAnswerGrader } from '../../dev/FakeAnswerGrader.js';
import { FULL_ANSWER, THIN_ANSWER } from '../support/questions.js';
import {
  createCandidate,
  startServer,
  useDatabase,
  waitForState,
  waitUntil,
} from '../support/testServer.js';

const database = useDatabase();

async function rejectCall() {
  throw new Error('Model server unavailable');
}

describe('connection loss', () => {
  it('uses no sitting when the connection drops before question_spoken', async () => {
    const candidate = (await startServer(database)).createCandidate();
    const { client } = await candidate.connect();
    await client.waitFor('caption');

    client.socket.terminate();
    await waitForState(database, 'failed');

    expect(await candidate.getUsedCount()).toBe(0);
  });

  it('gives a failed sitting and one report after a drop that follows one answer', async () => {
    const server = await startServer(database);
    const otherServer = await startServer(database);
    const candidate = server.createCandidate();
    const { client, sittingId } = await candidate.startSitting();
    await client.typeAnswer(1, FULL_ANSWER);

    client.socket.terminate();
    await waitForState(database, 'failed');
    await Promise.all([server.runJobs(), otherServer.runJobs()]);

    expect(await server.fetchReport(candidate, sittingId)).toMatchObject({
      state: 'failed',
      endReason: 'connection_lost',
      items: [{ points: 3 }],
    });
    expect(await database.queryRows('SELECT state, report_attempt_count FROM sittings')).toEqual([
      { state: 'failed', report_attempt_count: 1 },
    ]);
    expect(await candidate.getUsedCount()).toBe(1);
  });

  it('stores an answer whose connection drops during transcription', async () => {
    const server = await startServer(database);
    const candidate = server.createCandidate();
    const { client, sittingId } = await candidate.startSitting();
    server.services.recognizer.transcribe = async () => {
      client.socket.terminate();
      await waitUntil(() => expect(server.app.websocketServer.clients.size).toBe(0));
      return FULL_ANSWER;
    };

    client.sendAudio(1, [Buffer.from('audio')]);
    await waitForState(database, 'failed');

    expect((await server.fetchReport(candidate, sittingId)).summary.points).toBe(3);
  });

  it('fails the sitting when the heartbeat stops', async () => {
    const server = await startServer(database, { timeouts: { heartbeatMs: 50 } });
    const { client } = await server.createCandidate().connect();

    expect((await client.waitFor('ended')).reason).toBe('connection_lost');
  });

  it('ends uncounted when the first question is never played', async () => {
    const candidate = (
      await startServer(database, { timeouts: { startMs: 50 } })
    ).createCandidate();
    const { client } = await candidate.connect();

    expect((await client.waitFor('ended')).reason).toBe('start_timeout');
    expect(await candidate.getUsedCount()).toBe(0);
  });
});

describe('restart', () => {
  it('sends ended on shutdown, and the next process reports the answers', async () => {
    const server = await startServer(database);
    const candidate = server.createCandidate();
    const { client, sittingId } = await candidate.startSitting();
    await client.typeAnswer(1, FULL_ANSWER);

    await server.app.close();

    expect(await client.waitFor('ended')).toMatchObject({
      reason: 'server_shutdown',
      answerCount: 1,
    });
    const nextServer = await startServer(database);
    const sameInstall = nextServer.createCandidate({ installId: candidate.installId });
    expect((await nextServer.fetchReport(sameInstall, sittingId)).summary.points).toBe(3);
  });

  it('loses no answer when the process is killed during marking', async () => {
    const child = fork(new URL('../support/crashingServer.ts', import.meta.url), {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, DATABASE_URL: database.url },
    });
    onTestFinished(() => void child.kill('SIGKILL'));
    const candidate = createCandidate((await once(child, 'message'))[0]);
    const { client, sittingId } = await candidate.startSitting();
    await client.typeAnswer(1, FULL_ANSWER);
    await client.waitFor('transcript');
    client.send({ type: 'typed_answer', promptId: 2, text: FULL_ANSWER });
    await client.waitFor('transcript');

    child.kill('SIGKILL');
    await client.closed;
    const nextServer = await startServer(database);
    nextServer.setTime('2027-01-09T10:01:00Z');

    const sameInstall = nextServer.createCandidate({ installId: candidate.installId });
    expect(await nextServer.fetchReport(sameInstall, sittingId)).toMatchObject({
      state: 'failed',
      endReason: 'server_error',
      items: [{ points: 3 }, { points: 3 }],
    });
  });

  it('keeps a sitting open for as long as its process renews the lease', async () => {
    const server = await startServer(database, { timeouts: { leaseMs: 200 } });
    await server.createCandidate().startSitting();
    server.setTime('2027-01-09T10:15:00Z');
    await waitUntil(async () =>
      expect(await database.queryRows('SELECT lease_expires_at FROM sittings')).toEqual([
        { lease_expires_at: new Date('2027-01-09T10:15:00.200Z') },
      ]),
    );

    await server.runJobs();

    expect(await database.queryRows('SELECT state FROM sittings')).toEqual([{ state: 'live' }]);
  });

  it('carries on after PostgreSQL drops an idle connection', async () => {
    const server = await startServer(database);
    const { client } = await server.createCandidate().startSitting();
    const { rows } = await server.services.pool.query('SELECT pg_backend_pid() AS pid');

    await database.queryRows(`SELECT pg_terminate_backend(${rows[0].pid})`);
    await waitUntil(() => expect(server.services.pool.totalCount).toBe(0));

    expect(await client.typeAnswer(1, FULL_ANSWER)).toMatchObject({ questionNumber: 2 });
  });
});

describe('database outage', () => {
  const OUTAGE_ERROR = new Error('Connection terminated unexpectedly');

  it('keeps the sitting open and accepts the answer again after its insert fails', async () => {
    const server = await startServer(database);
    const { client } = await server.createCandidate().startSitting();
    vi.spyOn(server.services.pool, 'query').mockRejectedValueOnce(OUTAGE_ERROR);

    client.send({ type: 'typed_answer', promptId: 1, text: FULL_ANSWER });

    expect((await client.waitFor('error')).code).toBe('storage_failed');
    expect(await client.typeAnswer(1, FULL_ANSWER)).toMatchObject({ questionNumber: 2 });
  });

  it('replaces an answer whose insert was committed but not acknowledged', async () => {
    const server = await startServer(database);
    const { client } = await server.createCandidate().startSitting();
    vi.spyOn(server.services.pool, 'query').mockImplementationOnce(async (statement) => {
      await database.pool.query(statement);
      throw OUTAGE_ERROR;
    });
    client.send({ type: 'typed_answer', promptId: 1, text: THIN_ANSWER });
    await client.waitFor('error');

    await client.typeAnswer(1, FULL_ANSWER);

    expect(await database.queryRows('SELECT answer_text FROM turns')).toEqual([
      { answer_text: FULL_ANSWER },
    ]);
  });

  it('moves on when a marking cannot be stored, and marks the answer for the report', async () => {
    const server = await startServer(database);
    const candidate = server.createCandidate();
    const { client, sittingId } = await candidate.startSitting();
    vi.spyOn(server.services.pool, 'query')
      .mockImplementationOnce((statement) => database.pool.query(statement))
      .mockRejectedValueOnce(OUTAGE_ERROR);

    expect(await client.typeAnswer(1, FULL_ANSWER)).toMatchObject({ questionNumber: 2 });
    await client.end();
    expect((await server.fetchReport(candidate, sittingId)).items).toMatchObject([
      { status: 'scored', points: 3 },
    ]);
  });
});

describe('model outage', () => {
  it('moves on when marking fails', async () => {
    const server = await startServer(database, { grader: { grade: rejectCall } });
    const { client } = await server.createCandidate().startSitting();

    expect(await client.typeAnswer(1, THIN_ANSWER)).toMatchObject({
      kind: 'question',
      questionNumber: 2,
    });
  });

  it('holds the report until the grader recovers, then marks every answer', async () => {
    const server = await startServer(database, { grader: { grade: rejectCall } });
    const candidate = server.createCandidate();
    const sittingId = await candidate.sitOral([THIN_ANSWER, FULL_ANSWER]);
    await server.runJobs();
    expect((await candidate.getReport(sittingId)).status).toBe(202);

    server.services.grader = new FakeAnswerGrader();
    server.setTime('2027-01-09T10:00:02Z');

    expect((await server.fetchReport(candidate, sittingId)).items).toMatchObject([
      { status: 'scored', wasMarkedLate: true, points: 1 },
      { status: 'scored', wasMarkedLate: true, points: 3 },
    ]);
  });

  it('reports the answer as unmarked, not missed, after 24 hours of failure', async () => {
    const server = await startServer(database, { grader: { grade: rejectCall } });
    const candidate = server.createCandidate();
    const sittingId = await candidate.sitOral([THIN_ANSWER]);

    server.setTime('2027-01-10T10:00:00Z');

    expect((await server.fetchReport(candidate, sittingId)).items).toMatchObject([
      { status: 'unmarked', missed: [], exchange: [{ role: 'examiner' }, { text: THIN_ANSWER }] },
    ]);
  });

  it('sends the caption with null audio when synthesis fails', async () => {
    const server = await startServer(database, { synthesizer: { synthesize: rejectCall } });
    const { client } = await server.createCandidate().connect();

    expect((await client.waitFor('caption')).promptId).toBe(1);
    expect((await client.waitFor('prompt_audio')).mp3Base64).toBeNull();
  });

  it('accepts a typed answer after transcription fails', async () => {
    const server = await startServer(database, { recognizer: { transcribe: rejectCall } });
    const { client } = await server.createCandidate().startSitting();

    client.sendAudio(1, [Buffer.from('audio')]);

    expect((await client.waitFor('answer_rejected')).reason).toBe('transcription_failed');
    expect(await client.typeAnswer(1, FULL_ANSWER)).toMatchObject({ questionNumber: 2 });
  });
});
