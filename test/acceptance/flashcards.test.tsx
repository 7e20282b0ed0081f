import { act, screen } from '@testing-library/react-native';
import { getCard } from '../../src/content/moduleContent';
import { getModule } from '../../src/content/syllabus';
import { advanceTime, doubleTap, navigateTo, press, relaunchApp, renderApp } from '../renderApp';
import { flipCard, readStoredState, reviewCard } from '../revisionSteps';
import { SUBSCRIPTION, TestDevice } from '../TestDevice';

const DAY_MS = 86_400_000;
const [FIRST_CARD, SECOND_CARD] = getModule('colregs').lessons[0].cardIds.map((id) =>
  getCard('colregs', id),
);

async function openFlashcards() {
  const device = await renderApp();
  await navigateTo('Flashcards', {});
  return device;
}

async function readFirstCard(device) {
  return (await readStoredState(device)).cards.colregs[FIRST_CARD.id];
}

async function reviewCards(cardCount) {
  for (let index = 0; index < cardCount; index += 1) await reviewCard('Good');
}

it('acceptance check 3: Good on day 0 and day 1 makes a card due 6 days later with ef 2.5', async () => {
  const device = await openFlashcards();
  await reviewCard('Good');
  await relaunchApp(device, DAY_MS);
  await navigateTo('Flashcards', {});
  await reviewCard('Good');

  expect(await readFirstCard(device)).toMatchObject({
    ef: 2.5,
    intervalDays: 6,
    dueAt: expect.stringMatching(/^2027-01-18T09:00/),
  });
});

it('acceptance check 4: Again sets reps 0 and lapses 1, and the card returns in the session', async () => {
  const device = await openFlashcards();
  await reviewCard('Again');
  await reviewCards(3);

  expect(await readFirstCard(device)).toMatchObject({ reps: 0, lapses: 1 });
  expect(screen.getByText(FIRST_CARD.front)).toBeOnTheScreen();
});

it('brings a relearning card back after the user leaves the screen', async () => {
  await openFlashcards();
  await reviewCard('Again');
  await press('Close');
  await navigateTo('Flashcards', {});

  expect(screen.getByText('Relearning')).toBeOnTheScreen();
});

it('takes two taps 100 ms apart as one grade and leaves the next card unflipped', async () => {
  await openFlashcards();
  await flipCard();
  await doubleTap(/^Good/, 'Show answer');

  expect(screen.getByText('19 left')).toBeOnTheScreen();
  expect(screen.queryByText(SECOND_CARD.back)).not.toBeOnTheScreen();
});

it('shows on each grade when the card would come back', async () => {
  const device = await openFlashcards();
  await reviewCard('Good');
  await relaunchApp(device, DAY_MS);
  await navigateTo('Flashcards', {});
  await flipCard();

  expect(screen.getByRole('button', { name: /^Good/ })).toHaveTextContent('Good6 days');
});

it('restores every field of the last card on Undo from the summary', async () => {
  const device = await openFlashcards();
  await reviewCards(19);
  await reviewCard('Again');
  const { cards: expectedCards } = await readStoredState(device);
  await reviewCard('Easy');
  await press('Undo last grade');

  expect((await readStoredState(device)).cards).toEqual(expectedCards);
});

it('makes a new card unseen again on Undo', async () => {
  const device = await openFlashcards();
  await reviewCard('Good');
  await press('Undo last grade');

  expect(await readFirstCard(device)).toBeUndefined();
});

it('continues with the free cards when the subscription lapses during a review', async () => {
  const device = await renderApp(new TestDevice({ subscription: SUBSCRIPTION }));
  await navigateTo('Flashcards', {});

  act(() => device.simulator.update({ subscription: null }));
  await advanceTime(0);

  expect(screen.getByText(FIRST_CARD.front)).toBeOnTheScreen();
});

describe('once the day’s cards are done', () => {
  beforeEach(async () => {
    await openFlashcards();
    await reviewCards(20);
  });

  it('lists only the grades that were given', () => {
    const labels = screen.getAllByText(/^(Again|Hard|Good|Easy)$/);

    expect(labels.map((label) => label.props.children)).toEqual(['Good']);
  });

  it('says when the next card is offered', () => {
    expect(screen.getByText(/^Nothing due — next card at 12 Jan, 04:00$/)).toBeOnTheScreen();
  });

  it('shows the first card when cards fall due on the "Nothing due" screen', async () => {
    await press('Done');
    await navigateTo('Flashcards', {});

    jest.setSystemTime(Date.now() + DAY_MS);
    await advanceTime(60_000);

    expect(screen.getByText('40 left')).toBeOnTheScreen();
  });

  it('offers ten more new cards', async () => {
    await press('Learn 10 more');

    expect(screen.getByText('10 left')).toBeOnTheScreen();
  });
});

describe('after a card file is cut in half', () => {
  let device;

  beforeEach(async () => {
    device = await openFlashcards();
    await reviewCards(2);
    const path = 'progress/1/cards/colregs.0.json';
    const text = device.files.items.get(path);
    device.files.items.set(path, text.slice(0, text.length / 2));
    await relaunchApp(device);
  });

  it('loads the last good copy', async () => {
    expect(await readFirstCard(device)).toMatchObject({ reps: 1 });
  });

  it('tells the user', () => {
    expect(screen.getByText('Progress restored')).toBeOnTheScreen();
  });
});

describe('on a full disk', () => {
  let device;

  beforeEach(async () => {
    device = await openFlashcards();
    device.files.isFull = true;
    await reviewCard('Good');
  });

  it('tells the user that the grade is not saved', () => {
    expect(screen.getByText('Your latest progress is not saved yet')).toBeOnTheScreen();
  });

  it('saves the grade once there is space', async () => {
    device.files.isFull = false;
    await press('Try again');

    expect(await readFirstCard(device)).toMatchObject({ reps: 1 });
  });
});
