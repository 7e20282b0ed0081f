import { expect, test, type Page } from '@playwright/test';
import { listQuestions } from '../src/content/moduleContent';
import { navigateTo, openApp, openFreshInstall } from './previewApp';

function press(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Picture questions can share a stem, so a multiple-choice one is also matched by its options. */
async function answerCorrectly(page: Page) {
  const stem = await page.getByRole('heading').textContent();
  const optionTexts = await page.getByRole('radio').allTextContents();
  const question = listQuestions('colregs').find(
    (candidate) =>
      candidate.stem === stem &&
      (candidate.type !== 'mcq' ||
        candidate.options.every((option) => optionTexts.includes(option))),
  );

  if (question.type === 'blank') return page.getByRole('textbox').fill(question.answers[0]);
  if (question.type === 'tf') return page.getByRole('radio', { name: question.answers[0] }).click();
  if (question.type === 'mcq')
    return page.getByRole('radio', { name: question.answers[0], exact: true }).click();
  for (const pair of question.pairs) await press(page, pair.right);
}

test('a new user revises offline, and finds it all again after a reload', async ({ page }) => {
  await openFreshInstall(page, { isOffline: true });
  await press(page, 'Continue');
  await press(page, 'I have no date yet');
  await press(page, 'I understand');
  await expect(page.getByLabel('Readiness 0 out of 100')).toBeVisible();

  await press(page, 'Start your first lesson');
  await press(page, 'Mark read');
  await press(page, 'Review cards');
  for (let index = 0; index < 3; index += 1) {
    await press(page, 'Show answer');
    await press(page, /^Good/);
  }
  await press(page, 'Close');

  await press(page, /COLREGs mock/);
  await press(page, 'Start paper');
  for (let questionNumber = 1; questionNumber <= 20; questionNumber += 1) {
    await expect(page.getByText(`Question ${questionNumber} of 20`)).toBeVisible();
    await answerCorrectly(page);
    await press(page, questionNumber < 20 ? 'Next' : 'Submit paper');
  }
  await expect(page.getByText('20 of 20 correct')).toBeVisible();
  await press(page, 'Close');
  await expect(page.getByLabel('Readiness 52 out of 100')).toBeVisible();

  await page.reload();
  await expect(page.getByLabel('Readiness 52 out of 100')).toBeVisible();
  await expect(page.getByText('Review 17 cards due today')).toBeVisible();
  await press(page, 'Mock history');
  await press(page, /^COLREGs.*100%/);
  await expect(page.getByText('20 of 20 correct')).toBeVisible();
});

test('a sheet can be reopened after its backdrop dismisses it', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, 'Lesson', { moduleId: 'colregs', lessonId: 'col-head-on-and-crossing' });
  const citation = page.getByRole('link', { name: 'Rule 14(a)' });
  const sheetTitle = page.getByRole('heading', { name: 'Rule 14(a) · Head-on situation' });

  await citation.click();
  await sheetTitle.click();
  // The backdrop ignores touches until it has faded in; a locator click waits for that.
  await page.getByLabel('Bottom sheet backdrop').click({ position: { x: 195, y: 150 } });
  await expect(sheetTitle).toBeHidden();
  await citation.click();

  await expect(sheetTitle).toBeVisible();
});
