import type { WebSocketRoute } from '@playwright/test';
import sampleReports from '../../dev/sampleReports.json';
import type { ServerMessage } from '../../src/domain/oral/protocol';
import { navigateTo, setConditions } from '../previewApp';
import { matchString, test } from './screenshotTest';

const CORS_HEADERS = { 'access-control-allow-origin': '*' };
const RESET_DATE = '2099-02-01';
const QUESTION = {
  type: 'caption',
  promptId: 1,
  kind: 'question',
  isRepeat: false,
  questionId: 'fog',
  questionNumber: 1,
  moduleId: 'colregs',
  text: 'You are in fog. Radar alone shows a target 30° on your starboard bow at 5 miles, on a steady bearing. What do you do?',
} as const;

async function openLobby(screens, scenario = {}) {
  await screens.open({ isSubscribed: true, ...scenario });
  await navigateTo(screens.page, 'OralLobby');
}

/** Starts a sitting whose socket the test scripts, so that each state stays on screen. */
async function startScriptedSitting(screens) {
  let socket: WebSocketRoute;
  const send = (message: ServerMessage) => socket.send(JSON.stringify(message));
  await screens.page.routeWebSocket(/\/socket/, (route) => {
    socket = route;
    route.onMessage((frame) => {
      const type = typeof frame === 'string' && JSON.parse(frame).type;
      if (type === 'heartbeat') send({ type: 'heartbeat_ack' });
      if (type === 'prompt_played') {
        send({ type: 'question_spoken', used: 1, resetDate: RESET_DATE, timeLimitSec: 1200 });
      }
    });
  });
  await openLobby(screens);
  await screens.press('oral.lobby.start');
  await screens.find('oral.session.end').waitFor();
  return { send, drop: () => socket.close() };
}

test('the lobby of a subscriber', async ({ screens, page }) => {
  await openLobby(screens);
  await screens.capture('oral-lobby');
  await screens.press('oral.microphone.test');
  await page.waitForTimeout(2_000);
  await screens.capture('oral-lobby-microphone-check');
  await screens.press('oral.lobby.scope');
  await page.getByRole('checkbox').nth(1).click();
  await screens.capture('oral-lobby-scope');
  await screens.press('common.close');
  await page.route('**/oral/sittings', (route) => route.abort());
  await screens.press('oral.lobby.start');
  await screens.capture('oral-lobby-unreachable');
  await screens.press('common.close');
  await setConditions(page, { isMicrophoneDenied: true });
  await screens.press('oral.lobby.start');
  await screens.capture('oral-lobby-microphone-denied');
  await setConditions(page, { isOffline: true });
  await screens.capture('oral-lobby-offline');
});

test('the lobby with no sittings left', async ({ screens, page }) => {
  await page.route('**/oral/quota', (route) =>
    route.fulfill({ headers: CORS_HEADERS, json: { used: 4, limit: 4, resetDate: RESET_DATE } }),
  );
  await openLobby(screens);
  await screens.capture('oral-lobby-spent');
});

test('the lobby and history of a free user', async ({ screens }) => {
  await openLobby(screens, { isSubscribed: false });
  await screens.capture('oral-lobby-free');
  await screens.press('oral.lobby.history');
  await screens.capture('oral-history-empty');
});

test('the lobby of a build with no server address', async ({ screens, page }) => {
  await screens.open({ isSubscribed: true });
  await page.evaluate(() => (window.developerTools.services.oralApi = null));
  await navigateTo(page, 'OralLobby');
  await screens.capture('oral-lobby-unavailable');
});

test('a connection lost before the first question', async ({ screens }) => {
  await (await startScriptedSitting(screens)).drop();
  await screens.capture('oral-session-uncounted');
});

test('the report of an interrupted sitting', async ({ screens, page }) => {
  const [report] = sampleReports;
  const items = [{ ...report.items[1], status: 'cut_off' }];
  await page.route('**/report', (route) => {
    const sittingId = route.request().url().split('/').at(-2);
    const json = { ...report, sittingId, state: 'failed', items };
    return route.fulfill({ headers: CORS_HEADERS, json });
  });
  const { send, drop } = await startScriptedSitting(screens);
  send(QUESTION);
  await screens.press('oral.session.answerNow');
  await screens.press('oral.session.submit');
  await drop();
  await screens.press('oral.session.seeReport');
  await screens.capture('oral-report-interrupted');
  await page.getByText(matchString('oral.report.cutOff')).scrollIntoViewIfNeeded();
  await screens.capture('oral-report-cut-off');
});

test('a sitting', async ({ screens, page }) => {
  const { send, drop } = await startScriptedSitting(screens);
  await screens.capture('oral-session-connecting');
  send(QUESTION);
  await screens.capture('oral-session-asking');
  await screens.press('oral.session.answerNow');
  await screens.press('oral.session.submit');
  const text = "I'd call the Master and make a big alteration to starboard, in good time.";
  send({ type: 'transcript', promptId: 1, text });
  await screens.capture('oral-session-marking');

  const followUpText = 'Which of you is the stand-on vessel here, and why?';
  send({ ...QUESTION, promptId: 2, kind: 'follow_up', text: followUpText });
  send({ type: 'prompt_audio', promptId: 2, mp3Base64: null });
  await page.waitForTimeout(3_000);
  await screens.capture('oral-session-listening');
  await screens.press('oral.session.submit');
  send({ type: 'answer_rejected', promptId: 2, reason: 'transcription_failed' });
  await screens.capture('oral-session-rejected');
  await screens.press('oral.session.type');
  await page.getByRole('textbox').fill('Neither of us: Rule 19 applies.');
  await screens.capture('oral-session-typing');

  await screens.press('oral.session.submit');
  send({ type: 'transcript', promptId: 2, text: 'Neither of us: Rule 19 applies.' });
  send({
    ...QUESTION,
    promptId: 3,
    questionNumber: 2,
    moduleId: 'lights',
    text: 'You see these lights fine on your port bow. What is she, and what do you do?',
    figure: 'lights:trawling-under-50m-making-way/starboard/night',
  });
  await screens.press('oral.session.answerNow');
  await screens.press('oral.session.speak');
  await screens.capture('oral-session-figure');
  await page
    .getByRole('button')
    .filter({ has: page.getByRole('img') })
    .last()
    .click();
  await screens.capture('oral-session-figure-zoom');
  await screens.press('common.close');
  await setConditions(page, { isMicrophoneBusy: true });
  await screens.find('common.continue').waitFor();
  await screens.capture('oral-session-paused');
  await screens.press('oral.session.end');
  await screens.capture('oral-session-end');

  await page.route('**/report', (route) =>
    route.fulfill({ status: 202, headers: CORS_HEADERS, json: { status: 'pending' } }),
  );
  await drop();
  await screens.capture('oral-session-lost');
  await screens.press('oral.session.seeReport');
  await screens.capture('oral-report-preparing');
  await setConditions(page, { isOffline: true });
  await screens.capture('oral-report-offline');
  await navigateTo(page, 'OralHistory');
  await screens.capture('oral-history-pending');
  await screens.press('common.back');
  await setConditions(page, { isOffline: false });
  await page.unroute('**/report');
  await page.route('**/report', (route) =>
    route.fulfill({ status: 410, headers: CORS_HEADERS, json: { code: 'no_report', message: '' } }),
  );
  await page.getByText(matchString('oral.report.missingTitle')).waitFor();
  await screens.capture('oral-report-missing');
});

test('saved reports', async ({ screens, page }) => {
  await openLobby(screens, { historyDayCount: 2 });
  await screens.press('oral.lobby.history');
  await screens.capture('oral-history');

  for (const grade of ['notYet', 'borderline', 'ready']) {
    await screens.press(`oral.grades.${grade}`);
    await screens.capture(`oral-report-${grade}`);
    const scrollTo = (key: string, role: string) =>
      page
        .getByRole(role, { name: matchString(key) })
        .first()
        .evaluate((element) => element.scrollIntoView());
    if (grade !== 'ready') {
      await scrollTo('oral.report.studyNext', 'heading');
      await screens.capture(`oral-report-${grade}-study-next`);
      await scrollTo('oral.report.byModule', 'heading');
      await screens.capture(`oral-report-${grade}-modules`);
      await page.getByRole('button', { name: /^1 · / }).first().click();
      await screens.capture(`oral-report-${grade}-question`);
      for (const key of ['oral.report.modelAnswer', 'oral.report.exchange']) {
        await page
          .getByRole('button', { name: matchString(key) })
          .first()
          .click();
      }
      await scrollTo('oral.report.right', 'heading');
      await screens.capture(`oral-report-${grade}-points`);
      await scrollTo('oral.report.modelAnswer', 'button');
      await screens.capture(`oral-report-${grade}-exchange`);
    }
    await screens.press('common.back');
  }
});
