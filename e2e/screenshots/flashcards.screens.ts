import { navigateTo } from '../previewApp';
import { test } from './screenshotTest';

const DAILY_NEW_CARD_COUNT = 20;
const PASSING_GRADES = ['good', 'hard', 'good', 'easy', 'good'];

test('a review from first card to summary', async ({ screens, page }) => {
  await screens.open({ isSubscribed: true });
  await navigateTo(page, 'CardStatistics', {});
  await screens.capture('card-statistics-empty');
  await navigateTo(page, 'Flashcards', { moduleId: 'lights' });
  const remainingNames = new Set(['card-picture', 'card-text']);
  for (let index = 0; index < DAILY_NEW_CARD_COUNT; index += 1) {
    await screens.find('cards.showAnswer').waitFor();
    const kindName = (await page.getByRole('img').count()) > 0 ? 'card-picture' : 'card-text';
    const name = remainingNames.delete(kindName) && kindName;
    if (name) await screens.capture(`${name}-front`);
    await screens.press('cards.showAnswer');
    if (name) await screens.capture(`${name}-back`);
    await screens.press(`cards.grade.${PASSING_GRADES[index % PASSING_GRADES.length]}`);
  }
  await screens.capture('cards-summary');
  await screens.press('common.done');
  await navigateTo(page, 'Flashcards', {});
  await screens.capture('cards-nothing-due');
});

test('the forecast after six weeks', async ({ screens, page }) => {
  await screens.open({ isSubscribed: true, historyDayCount: 42 });
  await navigateTo(page, 'CardStatistics', {});
  await screens.capture('card-statistics');
});
