import { listPracticeQuestions } from '../../src/content/moduleContent';
import { navigateTo } from '../previewApp';
import { test } from './screenshotTest';

test('module and lesson', async ({ screens, page }) => {
  await screens.open({ historyDayCount: 38 });
  await navigateTo(page, 'Module', { moduleId: 'colregs' });
  await screens.capture('module');
  await navigateTo(page, 'Lesson', { moduleId: 'colregs', lessonId: 'col-head-on-and-crossing' });
  await screens.capture('lesson');
  await page.getByRole('link', { name: 'Rule 14(a)' }).click();
  await screens.capture('lesson-citation');
  await screens.press('common.close');
  await page.getByText('What you see', { exact: true }).first().scrollIntoViewIfNeeded();
  await screens.capture('lesson-table');
  await page.getByText('Pass astern of her, not ahead').click();
  await screens.capture('lesson-figure-zoom');
  await screens.press('common.close');
  await screens.press('lesson.markRead');
  await screens.scrollBy(20_000);
  await screens.capture('lesson-end');
});

test('a locked module', async ({ screens, page }) => {
  await screens.open();
  await navigateTo(page, 'Module', { moduleId: 'stability' });
  await screens.capture('module-locked');
});

test('oral practice', async ({ screens, page }) => {
  await screens.open();
  await navigateTo(page, 'OralPracticeSetup');
  await screens.capture('practice-setup');
  await navigateTo(page, 'OralPractice', { moduleId: 'colregs' });
  await screens.capture('practice-question');
  await screens.press('practice.reveal');
  await page.getByRole('checkbox').first().click();
  await screens.capture('practice-points');
  await screens.press('common.continue');
  await screens.capture('practice-follow-up');
  await screens.press('practice.gotIt');
  await screens.press('practice.stillMissed');
  await screens.capture('practice-review');
});

test('the end of an oral practice round', async ({ screens, page }) => {
  await screens.open({ isSubscribed: true });
  await navigateTo(page, 'OralPractice', { moduleId: 'tenders' });
  for (let index = 0; index < listPracticeQuestions('tenders').length; index += 1) {
    await screens.press('practice.reveal');
    for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
    await screens.press('common.continue');
    await screens.press('practice.nextQuestion');
  }
  await screens.capture('practice-end');
});

test('a screen that fails to render', async ({ screens, page }) => {
  await screens.open();
  await navigateTo(page, 'Lesson', { moduleId: 'colregs', lessonId: 'unknown' });
  await screens.capture('crash');
});
