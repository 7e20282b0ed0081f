import { describe, expect, it, vi } from 'vitest';
import {
  buildQuestion,
  FULL_ANSWER,
  SPEED_ANSWER,
  THIN_ANSWER,
  UNSAFE_ANSWER,
} from '../support/questions.js';
import { startServer, useDatabase } from '../support/testServer.js';

const database = useDatabase();

async function startSitting(overrides) {
  const server = await startServer(database, overrides);
  const candidate = server.createCandidate();
  return { server, candidate, ...(await candidate.startSitting()) };
}

describe('turns', () => {
  it('opens with the caption, figure and audio of the first question', async () => {
    const server = await startServer(database, {
      questionBank: [buildQuestion({ figure: 'lights:nuc/ahead/night' })],
      synthesizer: { synthesize: async () => Buffer.from('mp3') },
    });
    const { client } = await server.createCandidate().connect();

    expect(await client.waitFor('caption')).toEqual({
      type: 'caption',
      promptId: 1,
      kind: 'question',
      isRepeat: false,
      questionId: 'fog',
      questionNumber: 1,
      moduleId: 'colregs',
      text: 'You are in fog with a radar target ahead. What do you do?',
      figure: 'lights:nuc/ahead/night',
    });
    expect(await client.waitFor('prompt_audio')).toMatchObject({ promptId: 1, mp3Base64: 'bXAz' });
  });

  it('follows up a thin answer on its critical point', async () => {
    const { client } = await startSitting();

    expect(await client.typeAnswer(1, THIN_ANSWER)).toMatchObject({
      kind: 'follow_up',
      questionNumber: 1,
      text: 'How fast are you going?',
    });
  });

  it('moves to the next question after a full answer', async () => {
    const { client } = await startSitting();

    expect(await client.typeAnswer(1, FULL_ANSWER)).toMatchObject({
      kind: 'question',
      questionNumber: 2,
    });
  });

  it('transcribes audio that arrives in several frames', async () => {
    const { client } = await startSitting();

    client.sendAudio(1, [Buffer.from('Safe speed '), Buffer.from('with engines ready.')], -12);

    expect((await client.waitFor('transcript')).text).toBe('Safe speed with engines ready.');
  });

  it('asks again without transcribing a silent recording', async () => {
    const transcribe = vi.fn();
    const { client } = await startSitting({ recognizer: { transcribe } });

    client.sendAudio(1, [Buffer.from([0xff, 0xf1])], -70);

    expect((await client.waitFor('answer_rejected')).reason).toBe('not_heard');
    expect(await client.waitFor('caption')).toMatchObject({ promptId: 1, isRepeat: true });
    expect(transcribe).not.toHaveBeenCalled();
  });

  it('repeats the prompt without recording an answer', async () => {
    const { client } = await startSitting();

    client.send({ type: 'repeat', promptId: 1 });

    expect(await client.waitFor('caption')).toMatchObject({ promptId: 1, isRepeat: true });
    expect((await client.end()).answerCount).toBe(0);
  });

  it('refuses an answer before question_spoken', async () => {
    const { client } = await (await startServer(database)).createCandidate().connect();

    client.send({ type: 'typed_answer', promptId: 1, text: FULL_ANSWER });

    expect((await client.waitFor('error')).code).toBe('not_started');
  });

  it('does not apply a doubled answer to the next prompt', async () => {
    const { client } = await startSitting();

    client.send({ type: 'dont_know', promptId: 1 });
    client.send({ type: 'dont_know', promptId: 1 });

    expect((await client.waitFor('error')).code).toBe('stale_prompt');
    expect((await client.end()).answerCount).toBe(1);
  });

  it('completes once when the last answer is doubled', async () => {
    const { client } = await startSitting({ questionBank: [buildQuestion()] });

    client.send({ type: 'dont_know', promptId: 1 });
    client.send({ type: 'dont_know', promptId: 1 });

    expect(await client.waitFor('ended')).toEqual({
      type: 'ended',
      reason: 'completed',
      answerCount: 1,
    });
  });

  it('stores an answer that is immediately followed by End', async () => {
    const { client } = await startSitting();

    client.sendAudio(1, [Buffer.from(FULL_ANSWER)]);

    expect(await client.end()).toMatchObject({ reason: 'candidate_ended', answerCount: 1 });
  });

  it('ends at the time limit', async () => {
    const { client } = await startSitting({ timeouts: { sittingMs: 50 } });

    expect((await client.waitFor('ended')).reason).toBe('time_limit');
  });

  it('acknowledges a heartbeat while marking is in progress', async () => {
    let finishMarking;
    const marking = new Promise((resolve) => (finishMarking = resolve));
    const { client } = await startSitting({ grader: { grade: () => marking } });
    client.send({ type: 'typed_answer', promptId: 1, text: FULL_ANSWER });
    await client.waitFor('transcript');

    client.send({ type: 'heartbeat' });

    expect(await client.waitFor('heartbeat_ack')).toEqual({ type: 'heartbeat_ack' });
    finishMarking({ coveredPoints: [], unsafeActions: [] });
  });

  it('synthesises the possible follow-ups before the candidate answers', async () => {
    const synthesize = vi.fn(async () => Buffer.from('mp3'));

    await startSitting({ synthesizer: { synthesize } });

    expect(synthesize).toHaveBeenCalledWith('How fast are you going?');
  });
});

describe('report', () => {
  it('lists right, missed and the rule for each question (acceptance check 9)', async () => {
    const server = await startServer(database);
    const candidate = server.createCandidate();
    const sittingId = await candidate.sitOral([THIN_ANSWER, SPEED_ANSWER, 'Nothing.', FULL_ANSWER]);

    const report = await server.fetchReport(candidate, sittingId);

    expect(report).toMatchObject({
      state: 'reported',
      summary: { points: 4.5, maxPoints: 6, scorePct: 75, missedCardIds: ['card-signal'] },
    });
    expect(report.items).toMatchObject([
      {
        right: ['A substantial alteration to starboard', 'Safe speed with engines ready'],
        missed: ['One prolonged blast every two minutes'],
        ruleCited: 'Rule 19(d)(i); Rule 8(b); Rule 35(a); Rule 19(b)',
        markingPoints: [
          { outcome: 'made', evidence: 'I make a substantial alteration to starboard' },
          { outcome: 'missed', evidence: null },
          { outcome: 'prompted', evidence: 'Safe speed with engines ready' },
        ],
      },
      { points: 3, missed: [] },
    ]);
  });

  it('grades five full answers as ready', async () => {
    const server = await startServer(database);
    const candidate = server.createCandidate();
    const sittingId = await candidate.sitOral(Array(5).fill(FULL_ANSWER));

    expect((await server.fetchReport(candidate, sittingId)).grade).toBe('ready');
  });

  it('grades an unsafe action as not_yet even when End cuts its question off', async () => {
    const server = await startServer(database);
    const candidate = server.createCandidate();
    const sittingId = await candidate.sitOral([...Array(5).fill(FULL_ANSWER), UNSAFE_ANSWER]);

    expect(await server.fetchReport(candidate, sittingId)).toMatchObject({
      grade: 'not_yet',
      summary: { scorePct: 100, gradeReasons: [{ code: 'unsafe_action', actual: 1, required: 0 }] },
    });
  });

  it('gives no point for invented evidence', async () => {
    const coveredPoints = [{ id: 'speed', quotation: 'safe speed with engines ready' }];
    const server = await startServer(database, {
      grader: { grade: async () => ({ coveredPoints, unsafeActions: [] }) },
    });
    const candidate = server.createCandidate();
    const sittingId = await candidate.sitOral(['I would have a cup of tea.']);

    expect((await server.fetchReport(candidate, sittingId)).items[0].right).toEqual([]);
  });

  it("compares with the subscriber's previous sitting", async () => {
    const server = await startServer(database);
    const candidate = server.createCandidate();
    const firstSittingId = await candidate.sitOral(["I don't know"]);
    await server.runJobs();
    server.setTime('2027-01-16T10:00:00Z');

    const report = await server.fetchReport(candidate, await candidate.sitOral([FULL_ANSWER]));

    expect(report.summary.change).toEqual({
      previousSittingId: firstSittingId,
      previousStartedAt: '2027-01-09T10:00:00.000Z',
      previousGrade: 'not_yet',
      previousScorePct: 0,
      scorePctChange: 100,
      recoveredPointCount: 3,
    });
  });

  it('answers 202 until the report job has run', async () => {
    const candidate = (await startServer(database)).createCandidate();

    expect(await candidate.getReport(await candidate.sitOral([FULL_ANSWER]))).toMatchObject({
      status: 202,
      body: { status: 'pending' },
    });
  });

  it('answers 410 when no answer was given', async () => {
    const server = await startServer(database);
    const candidate = server.createCandidate();
    const sittingId = await candidate.sitOral();
    await server.runJobs();

    expect(await candidate.getReport(sittingId)).toMatchObject({
      status: 410,
      body: { code: 'no_report' },
    });
  });

  it('stores SQL, NUL and unpaired surrogates as plain text', async () => {
    const server = await startServer(database);
    const candidate = server.createCandidate();
    const sittingId = await candidate.sitOral(["'); DROP TABLE turns;\u0000<b>\ud800"]);

    const report = await server.fetchReport(candidate, sittingId);

    expect(report.items[0].exchange[1].text).toBe("'); DROP TABLE turns; <b>\ufffd");
  });
});
