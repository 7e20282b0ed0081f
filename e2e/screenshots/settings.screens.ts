import { millisecondsInDay } from 'date-fns/constants';
import { navigateTo, setConditions } from '../previewApp';
import { test } from './screenshotTest';

test('Settings: the list and its sheets', async ({ screens, page }) => {
  await screens.open({ conditions: { areNotificationsDenied: true } });
  await screens.press('tabs.Settings', 'tab');
  await screens.capture('settings-free');

  await screens.press('reminder.title');
  await screens.capture('settings-reminder');
  await screens.press('reminder.save');
  await screens.capture('settings-reminder-denied');

  await screens.press('examDate.title');
  await screens.press('examDate.nextMonth');
  await page.getByRole('radio').nth(16).click();
  await screens.capture('settings-exam-date');
  await screens.press('common.done');

  const sheetKeys = { language: 'language.title', theme: 'settings.theme', font: 'fontSize.title' };
  for (const [name, key] of Object.entries(sheetKeys)) {
    await screens.press(key);
    await screens.capture(`settings-${name}`);
    await screens.press('common.close');
  }
});

test('Settings: data and about', async ({ screens, page }) => {
  async function pickFile(file) {
    const fileChooser = page.waitForEvent('filechooser');
    await screens.press('transfer.import');
    await (await fileChooser).setFiles(file);
  }

  await screens.open({ historyDayCount: 3 });
  await screens.press('tabs.Settings', 'tab');
  await screens.scrollBy(3000);
  await screens.capture('settings-end');

  await screens.press('deletion.title');
  await screens.capture('settings-delete');
  await screens.scrollBy(2000);
  await screens.capture('settings-delete-end');
  await screens.press('common.cancel');

  for (const routeName of ['Disclaimer', 'Licences']) {
    await navigateTo(page, routeName);
    await screens.capture(`settings-${routeName.toLowerCase()}`);
    await screens.press('common.back');
  }

  await pickFile({ name: 'empty.json', mimeType: 'application/json', buffer: Buffer.from('{}') });
  await screens.capture('settings-import-refused');
  await screens.press('common.ok');

  await pickFile('test/fixtures/export-v1.json');
  await screens.capture('settings-import-preview');
  await screens.press('transfer.confirm');
  await screens.capture('settings-import-done');
});

test('Settings: each subscription status', async ({ screens, page }) => {
  async function relaunchOffline(dayOffset) {
    await setConditions(page, { isOffline: true, clockOffsetMs: dayOffset * millisecondsInDay });
    await page.evaluate(() => window.developerTools.relaunch());
    await screens.press('tabs.Settings', 'tab');
  }

  await screens.open({ isSubscribed: true });
  await screens.press('tabs.Settings', 'tab');
  await screens.capture('settings-subscribed');
  await relaunchOffline(368);
  await screens.capture('settings-grace');
  await relaunchOffline(380);
  await screens.capture('settings-lapsed');
});
