import { test } from './screenshotTest';

test('Onboarding', async ({ screens, page }) => {
  await screens.open();
  await page.evaluate(() => {
    void window.developerTools.loadScenario({ settings: { disclaimerAck: false } });
  });
  await screens.find('language.title').waitFor();
  await screens.capture('onboarding-welcome');

  await screens.press('language.title');
  await screens.capture('onboarding-language');
  await screens.press('common.close');

  await screens.press('common.continue');
  await screens.capture('onboarding-exam-date');
  await screens.press('examDate.nextMonth');
  await page.getByRole('radio').nth(16).click();
  await screens.capture('onboarding-exam-date-chosen');
  await screens.scrollBy(2000);
  await screens.capture('onboarding-exam-date-end');

  await screens.press('common.continue');
  await screens.capture('onboarding-disclaimer');
});
