import { fireEvent, screen } from '@testing-library/react-native';
import { listPracticeQuestions } from '../../src/content/moduleContent';
import { MODULES } from '../../src/content/syllabus';
import { doubleTap, navigateTo, press, renderApp } from '../renderApp';
import { readStoredState } from '../revisionSteps';
import { TestDevice } from '../TestDevice';

async function openPractice() {
  const device = await renderApp(new TestDevice({ isOffline: true }));
  await navigateTo('OralPractice', { moduleId: 'colregs' });
  const question = listPracticeQuestions('colregs').find(({ questionText }) =>
    screen.queryByText(questionText),
  );
  return { device, question };
}

async function tickPoints(points) {
  await press('Show marking points');
  points.forEach(({ text }) => fireEvent.press(screen.getByText(text)));
  await press('Continue');
}

it('bundles no sitting-only question', () => {
  expect(
    MODULES.flatMap(({ id }) => listPracticeQuestions(id)).filter(
      (question) => question.isSittingOnly,
    ),
  ).toEqual([]);
});

it('is labelled self-marked', async () => {
  await openPractice();

  expect(screen.getByText('Self-marked')).toBeOnTheScreen();
});

it('stays on the marking points after a double tap reveals them', async () => {
  await openPractice();
  await doubleTap('Show marking points', 'Continue');

  expect(screen.getByText('Tick the points you made')).toBeOnTheScreen();
});

it('goes straight to the model answer when every point is ticked', async () => {
  const { question } = await openPractice();
  await tickPoints(question.markingPoints);

  expect(screen.getByText(question.referenceAnswer)).toBeOnTheScreen();
});

it('asks the follow-up of a point that is not ticked', async () => {
  const { question } = await openPractice();
  await tickPoints(question.markingPoints.slice(1));

  expect(screen.getByText(question.markingPoints[0].followUpText)).toBeOnTheScreen();
});

it('sends a missed point to the cards', async () => {
  const { device, question } = await openPractice();
  await tickPoints(question.markingPoints.slice(1));
  await press('Not yet');
  await press('Add missed to cards');

  expect(Object.keys((await readStoredState(device)).cards.colregs)).toEqual([
    question.markingPoints[0].cardId,
  ]);
});

it('is locked for a paid module', async () => {
  await renderApp();
  await navigateTo('OralPractice', { moduleId: 'stability' });

  expect(screen.getByText('This module is locked')).toBeOnTheScreen();
});
