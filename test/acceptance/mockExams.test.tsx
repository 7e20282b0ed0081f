import { act, fireEvent, screen } from '@testing-library/react-native';
import { markPaper } from '../../src/domain/mockExams/markPaper';
import { buildPaperItem, NOW } from '../builders';
import { advanceTime, doubleTap, navigateTo, press, relaunchApp, renderApp } from '../renderApp';
import { readStoredState, showQuestionOfType, startColregsMock } from '../revisionSteps';
import { SUBSCRIPTION, TestDevice } from '../TestDevice';

const MINUTE_MS = 60_000;

async function openMock() {
  const device = await renderApp();
  await startColregsMock();
  return device;
}

/** Moves the wall clock without running the timers in between, as a suspended app sees it. */
async function shiftClock(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
  await advanceTime(1000);
}

async function submitWithGaps() {
  await press('All questions');
  await press('Submit paper');
  await press('Submit anyway');
}

it('acceptance check 5: a module mock submits itself after 20 minutes and explains every question', async () => {
  const device = await openMock();
  const { items } = (await readStoredState(device)).mocks.active;
  await shiftClock(20 * MINUTE_MS);

  expect(items.filter(({ question }) => screen.queryByText(question.explanation))).toHaveLength(20);
});

it('acceptance check 6: the blank answer " rule 5 " is marked correct against "Rule 5"', () => {
  const items = [buildPaperItem({ type: 'blank', answers: ['Rule 5'] }, [' rule 5 '])];

  expect(markPaper({ items }, 60, NOW).items[0].correct).toBe(true);
});

it('marks a typed blank through the screen', async () => {
  const device = await openMock();
  await showQuestionOfType('Fill in the blank');
  const { items, currentIndex } = (await readStoredState(device)).mocks.active;
  fireEvent.changeText(
    screen.getByLabelText('Your answer, in English'),
    ` ${items[currentIndex].question.answers[0].toUpperCase()} `,
  );
  await submitWithGaps();

  expect(screen.getByText('1 of 20 correct in 1 min')).toBeOnTheScreen();
});

it('marks a matching question that is paired by taps', async () => {
  const device = await openMock();
  await showQuestionOfType('Matching');
  const { items, currentIndex } = (await readStoredState(device)).mocks.active;
  for (const pair of items[currentIndex].question.pairs) await press(pair.right);
  await submitWithGaps();

  expect(screen.getByText('1 of 20 correct in 1 min')).toBeOnTheScreen();
});

it('advances one question on a double tap on Next', async () => {
  await openMock();
  await doubleTap('Next');

  expect(screen.getByText(/^Question 2 of 20/)).toBeOnTheScreen();
});

it('offers no missed cards of a module that a lapse has locked', async () => {
  const device = await renderApp(new TestDevice({ subscription: SUBSCRIPTION }));
  await navigateTo('MockSetup', { scope: 'stability' });
  await press('Start paper');
  await submitWithGaps();
  expect(screen.getByText('Add missed to cards')).toBeOnTheScreen();

  act(() => device.simulator.update({ subscription: null }));
  await advanceTime(0);

  expect(screen.queryByText('Add missed to cards')).toBeNull();
});

it('shows at most 15:00 when the clock is set back an hour after 5 minutes', async () => {
  await openMock();
  await shiftClock(5 * MINUTE_MS);
  await shiftClock(-60 * MINUTE_MS);

  expect(screen.getByText('14:59')).toBeOnTheScreen();
});

describe('after the app is killed', () => {
  it('resumes with a half-typed answer', async () => {
    const device = await openMock();
    await showQuestionOfType('Fill in the blank');
    fireEvent.changeText(screen.getByLabelText('Your answer, in English'), 'starb');
    await advanceTime(0);
    await relaunchApp(device);

    expect(screen.getByDisplayValue('starb')).toBeOnTheScreen();
  });

  it('has counted the time for which it was closed', async () => {
    await relaunchApp(await openMock(), 8 * MINUTE_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('12:00');
  });

  it('gains no time from a clock that was set back meanwhile', async () => {
    const device = await openMock();
    await shiftClock(5 * MINUTE_MS);
    await relaunchApp(device, -60 * MINUTE_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('14:59');
  });

  it('submits the paper if its time has run out', async () => {
    await relaunchApp(await openMock(), 90 * MINUTE_MS);

    expect(screen.getByText('0 of 20 correct in 20 min')).toBeOnTheScreen();
  });

  it('dates an expired paper at its expiry and not at the relaunch', async () => {
    const device = await relaunchApp(await openMock(), 3 * 24 * 60 * MINUTE_MS);

    expect((await readStoredState(device)).mocks.history.summaries).toMatchObject([
      { submittedAt: '2027-01-11T09:20:00.000Z' },
    ]);
  });
});

describe('leaving a paper', () => {
  it('keeps it on request', async () => {
    await openMock();
    await press('Close');
    await press('Keep it and leave');

    expect(screen.getByText('Resume your paper')).toBeOnTheScreen();
  });

  it('discards it on request, without a score', async () => {
    const device = await openMock();
    await press('Close');
    await press('Discard paper');

    expect((await readStoredState(device)).mocks).toMatchObject({
      active: null,
      history: { summaries: [] },
    });
  });
});

it('asks before submitting with gaps', async () => {
  await openMock();
  await press('All questions');
  await press('Submit paper');

  expect(screen.getByText('20 questions are unanswered')).toBeOnTheScreen();
});

it('shows a flagged question in the navigator', async () => {
  await openMock();
  await press('Flag this question');
  await press('All questions');

  expect(
    screen.getByRole('button', { name: 'Question 1, Not answered, Flagged' }),
  ).toBeOnTheScreen();
});

it('makes the cards of missed questions due now', async () => {
  const device = await openMock();
  const { items } = (await readStoredState(device)).mocks.active;
  await submitWithGaps();
  await press('Add missed to cards');

  const forcedCards = Object.values((await readStoredState(device)).cards.colregs).filter(
    (card) => card.forcedDueAt,
  );
  expect(new Set(forcedCards.map((card) => card.cardId))).toEqual(
    new Set(items.map((item) => item.question.cardId)),
  );
});

it('does not interrupt a full paper when the subscription lapses', async () => {
  const device = await renderApp(new TestDevice({ subscription: SUBSCRIPTION }));
  await navigateTo('MockSetup', { scope: 'full' });
  await press('Start paper');
  act(() => device.simulator.update({ subscription: null }));
  await press('Next');

  expect(screen.getByText(/^Question 2 of 60/)).toBeOnTheScreen();
});

it('disables the full paper for a free user', async () => {
  await renderApp();
  await press(/Sit full paper/);

  expect(screen.getByRole('button', { name: 'Start paper' })).toBeDisabled();
});

it('invites a first paper in an empty history', async () => {
  await renderApp();
  await navigateTo('MockHistory');

  expect(screen.getByText('Sit your first paper')).toBeOnTheScreen();
});
