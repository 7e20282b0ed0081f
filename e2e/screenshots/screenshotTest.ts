import { readFileSync } from 'node:fs';
import { expect, test as baseTest, type Locator, type Page } from '@playwright/test';
import { openApp, type Scenario } from '../previewApp';

/** `SCREENSHOT_LANGUAGE=de` switches the language. `SCREENSHOT_COMPACT=1` is 320 wide at the largest font. */
const LANGUAGE = process.env.SCREENSHOT_LANGUAGE ?? 'en';
const IS_COMPACT = process.env.SCREENSHOT_COMPACT === '1';
const THEMES = process.env.SCREENSHOT_THEMES?.split(',') ?? ['light', 'dark'];
const OUTPUT_DIRECTORY = `screenshots/${LANGUAGE}${IS_COMPACT ? '-compact' : ''}`;
const ANIMATION_SETTLE_MS = 700;

const strings = JSON.parse(readFileSync(`src/i18n/locales/${LANGUAGE}.json`, 'utf8'));

/** Returns a pattern for the interface string `key`, with any plural form and placeholder values. */
export function matchString(key: string) {
  const path = key.split('.');
  const name = path.pop();
  const group = path.reduce((parent, segment) => parent[segment], strings);
  const forms = Object.keys(group)
    .filter((candidate) => candidate.replace(/_[a-z]+$/, '') === name)
    .map((candidate) =>
      group[candidate].replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/{{.+?}}/g, '.+'),
    );
  if (forms.length === 0) throw new Error(`No string has key ${key}`);
  return new RegExp(`^(${forms.join('|')})`);
}

class Screens {
  constructor(readonly page: Page) {}

  open(scenario: Scenario = {}) {
    const settings = { lang: LANGUAGE, fontScale: IS_COMPACT ? 1.3 : 1, ...scenario.settings };
    return openApp(this.page, { ...scenario, settings });
  }

  /** Finds the topmost control whose name starts with the interface string `key`. */
  find(key: string, role = 'button'): Locator {
    return this.page.getByRole(role, { name: matchString(key) }).last();
  }

  press(key: string, role = 'button') {
    return this.find(key, role).click();
  }

  async scrollBy(distance: number) {
    await this.page.mouse.move(160, 400);
    await this.page.mouse.wheel(0, distance);
  }

  /** Saves the current state once per theme, as `<name>.<theme>.png`. */
  async capture(name: string) {
    for (const colorScheme of THEMES) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
      await this.page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}.png` });
    }
  }
}

export const test = baseTest.extend<{ screens: Screens }>({
  locale: LANGUAGE,
  viewport: IS_COMPACT ? { width: 320, height: 640 } : { width: 390, height: 844 },
  screens: async ({ page }, runTest) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await runTest(new Screens(page));
    expect(pageErrors).toEqual([]);
  },
});
