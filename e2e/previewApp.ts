import type { Page } from '@playwright/test';
import type { StoredScenario } from '../dev/DeveloperTools';
import type { SimulatedConditions } from '../dev/fakes/DeviceSimulator';
import { createFakeSubscription } from '../dev/fakes/FakeBilling';

export interface Scenario extends StoredScenario {
  isSubscribed?: boolean;
  conditions?: Partial<SimulatedConditions>;
}

export async function waitForNavigation(page: Page) {
  await page.waitForFunction(() => window.developerTools?.navigation.isReady());
}

/** Opens the preview as a fresh install, with a phone's safe areas. */
export async function openFreshInstall(page: Page, conditions: Partial<SimulatedConditions> = {}) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 24 } });
  // Metro's sockets would reload the page whenever a source file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.goto('/preview.html');
  await waitForNavigation(page);
  await setConditions(page, conditions);
}

/** Opens the preview on Home, with the stored data and conditions of `scenario`. */
export async function openApp(
  page: Page,
  { isSubscribed, conditions = {}, ...stored }: Scenario = {},
) {
  await openFreshInstall(
    page,
    isSubscribed ? { subscription: createFakeSubscription(new Date()) } : {},
  );
  await page.evaluate((scenario) => window.developerTools.loadScenario(scenario), stored);
  await page.getByRole('tablist').waitFor();
  await setConditions(page, conditions);
}

export async function setConditions(page: Page, conditions: Partial<SimulatedConditions>) {
  await page.evaluate((change) => window.developerTools.simulator.update(change), conditions);
}

export async function navigateTo(page: Page, name: string, params?: object) {
  await page.evaluate(
    ([routeName, routeParams]) => window.developerTools.navigation.navigate(routeName, routeParams),
    [name, params],
  );
}
