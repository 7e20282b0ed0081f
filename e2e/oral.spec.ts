import { readFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import type { OralQuestion } from '../src/domain/syllabus/types';
import { navigateTo, openApp, setConditions, waitForNavigation } from './previewApp';

const QUESTION_BANK: OralQuestion[] = JSON.parse(
  readFileSync('server/data/oral-questions.json', 'utf8'),
);

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();
const getHeadings = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function startColregsOral(page: Page) {
  await openApp(page, { isSubscribed: true });
  await navigateTo(page, 'OralLobby');
  await getButton(page, /^Topics/).click();
  await page.getByRole('checkbox', { name: 'COLREGs', exact: true }).click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Start the oral').click();
}

/** Waits for the question to be asked, and returns it from the server's bank. */
async function waitForQuestion(page: Page, questionNumber: number) {
  await expect(page.getByText(`Question ${questionNumber} · COLREGs`)).toBeVisible();
  const questionText = await page.getByRole('heading').last().textContent();
  return QUESTION_BANK.find((question) => question.questionText === questionText);
}

async function speak(page: Page, spokenAnswer: string) {
  await expect(page.getByText('Listening. Take your time.')).toBeVisible();
  await setConditions(page, { spokenAnswer });
  await getButton(page, "That's my answer").click();
}

test('a thin answer draws a follow-up, a full one does not, and the report shows both offline', async ({
  page,
}) => {
  await startColregsOral(page);

  const fullQuestion = await waitForQuestion(page, 1);
  await speak(page, fullQuestion.referenceAnswer);
  const thinQuestion = await waitForQuestion(page, 2);
  await expect(page.getByText('Examiner · Follow-up')).toHaveCount(0);

  await speak(page, 'Probably something sensible.');
  for (const followUpCount of [1, 2]) {
    await expect(page.getByText('Examiner · Follow-up')).toHaveCount(followUpCount);
    await getButton(page, "I don't know").click();
  }
  await waitForQuestion(page, 3);
  await getButton(page, 'End').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'End' }).click();

  async function expectReport() {
    const fullCount = fullQuestion.markingPoints.length;
    await expect(page.getByText(`${fullCount} of ${fullCount}`, { exact: true })).toBeVisible();
    await expect(
      page.getByText(`0 of ${thinQuestion.markingPoints.length}`, { exact: true }),
    ).toBeVisible();
    await expect(getHeadings(page, 'What was right')).toHaveCount(2);
    await expect(getHeadings(page, 'What was missed')).toHaveCount(2);
    await expect(page.getByText('Nothing.', { exact: true })).toHaveCount(2);
    await expect(getHeadings(page, 'Rule to cite')).toHaveCount(2);
    for (const { text } of [...fullQuestion.markingPoints, ...thinQuestion.markingPoints]) {
      await expect(page.getByText(text, { exact: true }).last()).toBeVisible();
    }
  }
  await expectReport();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Sittings left: 3/4')).toBeVisible();

  await setConditions(page, { isOffline: true });
  await page.reload();
  await waitForNavigation(page);
  await navigateTo(page, 'OralHistory');
  await getButton(page, /^Not yet/).click();
  await expectReport();
});

test('a typed answer is still reported after the network is lost mid-sitting', async ({ page }) => {
  await startColregsOral(page);
  const question = await waitForQuestion(page, 1);
  await getButton(page, 'Type your answer').click();
  await page.getByRole('textbox').fill(question.referenceAnswer);
  await getButton(page, "That's my answer").click();
  await waitForQuestion(page, 2);

  await setConditions(page, { isOffline: true });
  await getButton(page, 'See the report').click();
  await expect(page.getByText('It will arrive when you are back online.')).toBeVisible();
  await setConditions(page, { isOffline: false });

  await expect(page.getByText(/^This sitting was interrupted/)).toBeVisible();
  await expect(getHeadings(page, question.title)).toBeVisible();
});
