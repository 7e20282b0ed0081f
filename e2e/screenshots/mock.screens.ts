import { navigateTo } from '../previewApp';
import { matchString, test } from './screenshotTest';

const QUESTION_TYPES = ['mcq', 'tf', 'match', 'blank'];

test('setup for a free user', async ({ screens, page }) => {
  await screens.open();
  await navigateTo(page, 'MockSetup', { scope: 'full' });
  await screens.capture('mock-setup-locked');
  await navigateTo(page, 'MockHistory');
  await screens.capture('mock-history-empty');
});

test('a module mock from setup to result', async ({ screens, page }) => {
  await screens.open();
  await navigateTo(page, 'MockSetup', { scope: 'colregs' });
  await screens.capture('mock-setup');
  await screens.press('mock.start');

  const remainingTypes = new Set(QUESTION_TYPES);
  while (remainingTypes.size > 0) {
    const label = await page.getByText(matchString('mock.position')).textContent();
    const type = QUESTION_TYPES.find((name) =>
      matchString(`mock.type.${name}`).test(label.split(' · ')[1]),
    );
    if (type === 'blank') await page.getByRole('textbox').fill('starb');
    else if (type === 'match')
      await page.locator('[role=button][aria-selected=false]').first().click();
    else await page.getByRole('radio').first().click();
    if (remainingTypes.delete(type)) await screens.capture(`mock-run-${type}`);
    if (remainingTypes.size > 0) await screens.press('mock.next');
  }
  await screens.press('mock.flag');
  await screens.press('common.close');
  await screens.capture('mock-leave-dialog');
  await screens.press('mock.keepAndLeave');
  await screens.capture('home-mock-running');
  await screens.press('mock.resume');
  await screens.press('mock.navigator');
  await screens.capture('mock-navigator');
  await screens.press('mock.submit');
  await screens.capture('mock-submit-dialog');
  await screens.press('mock.submitAnyway');
  await screens.capture('mock-result-not-yet');
  await screens.scrollBy(900);
  await screens.capture('mock-result-questions');
});

test('history and a full paper result', async ({ screens, page }) => {
  await screens.open({ isSubscribed: true, historyDayCount: 42 });
  await navigateTo(page, 'MockHistory');
  await screens.capture('mock-history');
  await page
    .getByRole('button', { name: matchString('mock.fullPaper') })
    .first()
    .click();
  await screens.capture('mock-result');
});
