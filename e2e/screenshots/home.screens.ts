import { addDays, lightFormat } from 'date-fns';
import { navigateTo } from '../previewApp';
import { test } from './screenshotTest';

const examDate = lightFormat(addDays(new Date(), 41), 'yyyy-MM-dd');

test('Home for a new user', async ({ screens }) => {
  await screens.open();
  await screens.capture('home-new');
  await screens.scrollBy(620);
  await screens.capture('home-new-modules');
});

test('Home and readiness after six weeks', async ({ screens, page }) => {
  await screens.open({ isSubscribed: true, historyDayCount: 42, settings: { examDate } });
  await screens.capture('home');
  await screens.scrollBy(620);
  await screens.capture('home-modules');
  await screens.scrollBy(5000);
  await screens.capture('home-end');
  await navigateTo(page, 'Readiness', {});
  await screens.capture('readiness');
});

test('Home after a two-week gap', async ({ screens, page }) => {
  await screens.open({ historyDayCount: 10, conditions: { clockOffsetMs: 14 * 86_400_000 } });
  await page.evaluate(() => window.developerTools.relaunch());
  await screens.find('plan.title', 'heading').waitFor();
  await screens.scrollBy(200);
  await screens.capture('home-backlog');
});

test('Home after a lapse', async ({ screens, page }) => {
  await screens.open({
    isSubscribed: true,
    historyDayCount: 10,
    conditions: { clockOffsetMs: 370 * 86_400_000 },
  });
  await page.evaluate(() => window.developerTools.relaunch());
  await screens.find('common.seePlans').waitFor();
  await screens.capture('home-lapsed');
});
