import { act, fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_REPORTS, writeSampleReports } from '../../dev/writeSampleReports';
import { navigationRef } from '../../src/navigation/navigationRef';
import { openStore } from '../../src/store/openStore';
import { requestServerDeletion } from '../../src/store/oral/serverDeletion';
import { SITTING_ID } from '../fakes/FakeOralServer';
import { openLobby, setConditions } from '../oralLobby';
import {
  advanceTime,
  doubleTap,
  LAUNCH_TIME,
  navigateTo,
  press,
  relaunchApp,
  renderApp,
} from '../renderApp';
import { TestDevice } from '../TestDevice';

const REPORT = { ...SAMPLE_REPORTS[0], sittingId: SITTING_ID };

async function answerOnce() {
  const device = await openLobby();
  await press('Start the oral');
  await press("That's my answer");
  return device;
}

const countReportRequests = ({ oralServer }: TestDevice) =>
  oralServer.routes.filter((route) => route.endsWith('/report')).length;

it('acceptance check 9: the report lists right, missed and rule for each question, and opens offline', async () => {
  function expectFullReport() {
    expect(screen.getAllByRole('heading', { name: 'What was right' })).toHaveLength(5);
    expect(screen.getAllByRole('heading', { name: 'What was missed' })).toHaveLength(5);
    expect(screen.getAllByRole('heading', { name: 'Rule to cite' })).toHaveLength(5);
    for (const { right, missed, citations } of REPORT.items) {
      for (const text of [...right, ...missed, ...citations]) {
        expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
      }
    }
  }
  const device = await answerOnce();
  device.oralServer.report = REPORT;
  await press("That's my answer");
  await advanceTime(0);
  expectFullReport();

  await setConditions(device, { isOffline: true });
  await relaunchApp(device);
  await navigateTo('OralHistory');
  await press(/Not yet/);

  expectFullReport();
});

describe('a sitting', () => {
  it('shows the elapsed time', async () => {
    await answerOnce();

    await advanceTime(3_000);

    expect(screen.getByText('00:03 of 20:00')).toBeOnTheScreen();
  });

  it('re-renders neither the question nor the controls while the waveform and the clock move', async () => {
    await openLobby();
    await press('Start the oral');
    await advanceTime(1_000);
    const listProps = () =>
      [/^Question 1/, "That's my answer"].map((text) => screen.getByText(text).props);
    const propsBefore = listProps();

    await advanceTime(3_000);

    expect(listProps().map((props, index) => props === propsBefore[index])).toEqual([true, true]);
  });

  it('gives up only one question on a double tap on "I don\'t know"', async () => {
    const device = await openLobby();
    await press('Start the oral');

    await doubleTap("I don't know");

    expect(device.oralServer.answers).toEqual(['']);
  });

  it('asks before the back button ends it', async () => {
    await answerOnce();

    act(() => navigationRef.goBack());

    expect(screen.getByText('End the oral?')).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute().name).toBe('OralSession');
  });

  it('carries on when a question has a figure that this version lacks', async () => {
    const { oralServer } = await answerOnce();
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});

    oralServer.send({
      type: 'caption',
      promptId: 3,
      kind: 'question',
      isRepeat: false,
      questionId: 'col-added-later',
      questionNumber: 2,
      moduleId: 'colregs',
      text: 'What is this?',
      figure: 'diagram:col-added-later',
    });
    await advanceTime(0);

    expect(screen.getByText('Update the app to see this picture.')).toBeOnTheScreen();
    expect(screen.getByText('What is this?')).toBeOnTheScreen();
  });

  it('keeps a typed draft while the question is repeated', async () => {
    await answerOnce();
    await press('Type your answer');
    fireEvent.changeText(screen.getByLabelText('Type your answer'), 'Nobody stands on');

    await press('Repeat the question');

    expect(screen.getByDisplayValue('Nobody stands on')).toBeOnTheScreen();
  });

  it('refuses a typed answer over 2,000 characters without cutting it', async () => {
    await answerOnce();
    await press('Type your answer');

    fireEvent.changeText(screen.getByLabelText('Type your answer'), 'a'.repeat(2_001));

    expect(screen.getByText('Too long: 2,001 of 2,000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: "That's my answer" })).toBeDisabled();
  });
});

describe('a report', () => {
  it('is polled with back-off while "Preparing your report" shows', async () => {
    const device = await answerOnce();
    await press("I don't know");

    await advanceTime(15_000);

    expect(screen.getByText('Preparing your report')).toBeOnTheScreen();
    // At 0, 1, 3, 7 and 15 seconds.
    expect(countReportRequests(device)).toBe(5);
  });

  it('is requested once on reconnect after the network was lost mid-sitting', async () => {
    const device = await answerOnce();
    await setConditions(device, { isOffline: true });
    expect(screen.getByText('The connection was lost')).toBeOnTheScreen();
    await press('See the report');
    device.oralServer.report = REPORT;

    await setConditions(device, { isOffline: false });
    await advanceTime(10_000);

    expect(screen.getByRole('heading', { name: 'Not yet' })).toBeOnTheScreen();
    expect(countReportRequests(device)).toBe(1);
  });

  it('arrives after the app is killed mid-sitting and relaunched', async () => {
    const device = await answerOnce();
    device.oralServer.report = REPORT;

    await relaunchApp(device);
    await navigateTo('OralHistory');

    expect(screen.getByRole('button', { name: /Not yet/ })).toBeOnTheScreen();
  });

  it('stays readable without a subscription, and makes its free cards due', async () => {
    const device = new TestDevice();
    const { repository } = await openStore(device.services);
    writeSampleReports(repository, LAUNCH_TIME);
    await repository.flush();
    await renderApp(device);
    await navigateTo('OralReport', { sittingId: SAMPLE_REPORTS[1].sittingId });

    await press('Add missed to cards');

    const { cards } = (await openStore(device.services)).store.getState();
    expect(screen.getByRole('heading', { name: 'Fryer on fire' })).toBeOnTheScreen();
    expect(Object.keys(cards)).toEqual(['colregs']);
    expect(Object.values(cards.colregs)).toMatchObject([
      { forcedDueAt: '2027-01-11T09:00:00.000Z' },
    ]);
  });

  it('is absent from a new history, which says "No orals yet"', async () => {
    await renderApp();

    await navigateTo('OralHistory');

    expect(screen.getByRole('heading', { name: 'No orals yet' })).toBeOnTheScreen();
  });
});

it('sends a deletion made offline once the phone is back online', async () => {
  const device = await openLobby();
  await setConditions(device, { isOffline: true });
  const { store, repository } = await openStore(device.services);
  await store.dispatch(requestServerDeletion());
  await repository.deleteAll();
  await relaunchApp(device);
  expect(device.oralServer.routes).not.toContain('DELETE /me');

  await setConditions(device, { isOffline: false });

  expect(device.oralServer.routes.filter((route) => route === 'DELETE /me')).toHaveLength(1);
  expect(await device.secrets.getItem('pendingDeletion')).toBeNull();
});
