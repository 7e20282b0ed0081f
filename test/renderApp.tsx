import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import type { Settings } from '../src/domain/settings/settings';
import { DOUBLE_TAP_GUARD_MS } from '../src/hooks/useDoubleTapGuard';
import { navigationRef } from '../src/navigation/navigationRef';
import { openStore } from '../src/store/openStore';
import { updateSettings } from '../src/store/settings/slice';
import { TestDevice } from './TestDevice';

/** A Monday. Every rendered test starts at this time on Jest's fake timers. */
export const LAUNCH_TIME = new Date('2027-01-11T09:00:00Z');

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app on `device` as it is, so a new device shows onboarding. */
export async function launchApp(device: TestDevice) {
  if (!('clock' in setTimeout)) jest.useFakeTimers({ now: LAUNCH_TIME });
  render(<App services={device.services} windowMetrics={WINDOW_METRICS} />);
  await advanceTime(0);
  return device;
}

/** Launches the whole app past onboarding. */
export async function renderApp(device = new TestDevice(), settings: Partial<Settings> = {}) {
  const { store, repository } = await openStore(device.services);
  store.dispatch(updateSettings({ disclaimerAck: true, ...settings }));
  await repository.flush();
  return launchApp(device);
}

/** Kills the app and launches it again after `downtimeMs`. */
export async function relaunchApp(device: TestDevice, downtimeMs = 0) {
  screen.unmount();
  jest.setSystemTime(Date.now() + downtimeMs);
  return launchApp(device);
}

export async function navigateTo(name: string, params?: object) {
  act(() => navigationRef.navigate(name, params));
  await advanceTime(0);
}

/** Presses a control, first waiting out the double-tap guard if it is disabled. */
export async function press(name: string | RegExp, role = 'button') {
  if (screen.queryByRole(role, { name, disabled: true })) await advanceTime(DOUBLE_TAP_GUARD_MS);
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

/** Presses `firstName`, then 100 ms later the button `secondName` that has replaced it. */
export async function doubleTap(firstName: string | RegExp, secondName = firstName) {
  await press(firstName);
  await advanceTime(100);
  fireEvent.press(screen.getByRole('button', { name: secondName }));
  await advanceTime(0);
}
