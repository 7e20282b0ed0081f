import type { Page } from '@playwright/test';
import { navigateTo } from '../previewApp';
import { test } from './screenshotTest';

/** Overwrites one of the two copies of the lessons record with `text`, and relaunches. */
function relaunchWithLessonsFile(page: Page, text: string) {
  return page.evaluate(async (fileText) => {
    const { fileSystem } = window.developerTools.services;
    const [generation] = await fileSystem.listNames('progress');
    await fileSystem.writeText(`progress/${generation}/lessons.0.json`, fileText);
    window.developerTools.relaunch();
  }, text);
}

test('a write that fails', async ({ screens, page }) => {
  await screens.open();
  await page.evaluate(() => {
    window.developerTools.services.fileSystem.writeText = () => Promise.reject(new Error('ENOSPC'));
  });
  await navigateTo(page, 'Lesson', { moduleId: 'colregs', lessonId: 'col-head-on-and-crossing' });
  await screens.press('lesson.markRead');
  await screens.press('common.back');
  await screens.find('common.retry').waitFor();
  await screens.capture('storage-write-failure');
});

test('a damaged file with a good copy', async ({ screens, page }) => {
  await screens.open({ historyDayCount: 3 });
  await relaunchWithLessonsFile(page, '{"formatVersion":');
  await screens.find('storage.recoveredTitle', 'heading').waitFor();
  await screens.capture('storage-recovered');
});

test('a file in a newer format', async ({ screens, page }) => {
  await screens.open({ historyDayCount: 3 });
  await relaunchWithLessonsFile(page, '{"formatVersion":999}');
  await screens.find('storage.newerFormatTitle', 'heading').waitFor();
  await screens.capture('storage-newer-format');
});
