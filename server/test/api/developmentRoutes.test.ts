import { expect, it } from 'vitest';
import { buildDevelopmentApp } from '../../dev/buildDevelopmentApp.js';
import { FULL_ANSWER } from '../support/questions.js';
import { startServer, useDatabase, waitUntil } from '../support/testServer.js';

const database = useDatabase();

async function createCandidateWithFaults(faults) {
  const candidate = (await startServer(database, { build: buildDevelopmentApp })).createCandidate();
  await candidate.request('PUT', '/dev/faults', faults);
  return candidate;
}

it.each([
  ['not_subscribed', 402],
  ['quota_spent', 429],
  ['store_unavailable', 503],
])('injects the refusal %s', async (refusal, status) => {
  const candidate = await createCandidateWithFaults({ refusal });

  expect(await candidate.createSitting()).toMatchObject({ status, body: { code: refusal } });
});

it('drops the socket before the first question', async () => {
  const { client } = await (await createCandidateWithFaults({ drop: 'before_question' })).connect();

  expect(await client.closed).toBe(1006);
});

it('drops the socket after an answer, and the background job reports it', async () => {
  const candidate = await createCandidateWithFaults({ drop: 'after_answer' });
  const { client, sittingId } = await candidate.startSitting();

  client.send({ type: 'typed_answer', promptId: 1, text: FULL_ANSWER });

  expect((await client.waitFor('transcript')).promptId).toBe(1);
  await waitUntil(async () =>
    expect((await candidate.getReport(sittingId)).body.state).toBe('failed'),
  );
});

it('drops every open socket on request', async () => {
  const candidate = await createCandidateWithFaults({});
  const { client } = await candidate.startSitting();

  await candidate.request('POST', '/dev/drop');

  expect(await client.closed).toBe(1006);
});

it('answers 202 for a delayed report', async () => {
  const candidate = await createCandidateWithFaults({ isReportDelayed: true });

  expect((await candidate.getReport(await candidate.sitOral())).status).toBe(202);
});

it('fails the named model', async () => {
  const { client } = await (
    await createCandidateWithFaults({ failingModels: ['synthesizer'] })
  ).connect();

  expect((await client.waitFor('prompt_audio')).mp3Base64).toBeNull();
});

it('presets and resets the quota', async () => {
  const candidate = await createCandidateWithFaults({});
  const receipt = { store: 'app_store', token: 'fake:purchase-1' };

  await candidate.request('PUT', '/dev/quota', { receipt, used: 4 });
  expect(await candidate.getUsedCount()).toBe(4);

  await candidate.request('PUT', '/dev/quota', { receipt, used: 0 });
  expect(await candidate.getUsedCount()).toBe(0);
});

it("allows the preview's origin on preflights and refusals", async () => {
  const { app } = await startServer(database, { build: buildDevelopmentApp });
  const origin = 'http://localhost:8081';

  const preflight = await app.inject({
    method: 'OPTIONS',
    url: '/me',
    headers: { origin, 'access-control-request-method': 'DELETE' },
  });
  const refusal = await app.inject({ url: '/oral/quota', headers: { origin } });

  expect(preflight.headers['access-control-allow-methods']).toContain('DELETE');
  expect(refusal.headers['access-control-allow-origin']).toBe(origin);
});
