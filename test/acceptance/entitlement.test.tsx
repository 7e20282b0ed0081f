import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { advanceTime, press, relaunchApp, renderApp } from '../renderApp';
import { SUBSCRIPTION, TestDevice } from '../TestDevice';

/** One day after the launch time, so the grace period ends on 19 January at 09:00. */
const EXPIRING_SUBSCRIPTION = { ...SUBSCRIPTION, expiresAt: '2027-01-12T09:00:00.000Z' };

async function launchAsSubscriber() {
  return renderApp(new TestDevice({ subscription: EXPIRING_SUBSCRIPTION }));
}

async function relaunchOnSettings(device, dayCount, conditions = {}) {
  screen.unmount();
  device.simulator.update(conditions);
  await relaunchApp(device, dayCount * millisecondsInDay);
  await press('Settings', 'tab');
}

it('shows no warning offline before expiresAt', async () => {
  await relaunchOnSettings(await launchAsSubscriber(), 0.5, { isOffline: true });

  expect(screen.getByText(/Current period ends on 12 January 2027/)).toBeOnTheScreen();
  expect(screen.queryByText('Connect to keep full access')).toBeNull();
});

it.each([{ isOffline: true }, { isStoreUnavailable: true }])(
  'keeps access for 7 days past expiresAt, with a warning, under conditions %j',
  async (conditions) => {
    await relaunchOnSettings(await launchAsSubscriber(), 8, conditions);

    expect(screen.getByText('Full access')).toBeOnTheScreen();
    expect(screen.getByText(/stay open until 19 Jan, 0?9:00/)).toBeOnTheScreen();
  },
);

it('treats a store timeout as offline', async () => {
  const device = await launchAsSubscriber();
  device.services.billing.currentEntitlement = () => new Promise(() => {});

  await relaunchOnSettings(device, 3);
  await advanceTime(15_000);

  expect(screen.getByText('Full access')).toBeOnTheScreen();
});

it('ignores an empty answer from the offline cache of the store', async () => {
  const device = await launchAsSubscriber();
  device.services.billing.currentEntitlement = async () => null;

  await relaunchOnSettings(device, 3, { isOffline: true });

  expect(screen.getByText('Full access')).toBeOnTheScreen();
});

it('locks when the grace period ends while the app is open', async () => {
  await relaunchOnSettings(await launchAsSubscriber(), 8, { isOffline: true });

  await advanceTime(60_000);

  expect(screen.getByText('Subscription ended')).toBeOnTheScreen();
});

it('locks at once on a definite answer from the store', async () => {
  await relaunchOnSettings(await launchAsSubscriber(), 0, { subscription: null });

  expect(screen.getByText('Subscription ended')).toBeOnTheScreen();
});

it('checks the store again on foreground', async () => {
  const device = await launchAsSubscriber();
  await relaunchOnSettings(device, 3, { isStoreUnavailable: true });

  act(() => device.simulator.update({ isStoreUnavailable: false }));
  act(() => device.lifecycle.emit(true));
  await advanceTime(0);

  expect(screen.getByText('Subscription ended')).toBeOnTheScreen();
});

it('finds a renewal, with no warning, when expiresAt passes while the app is open', async () => {
  const device = await launchAsSubscriber();
  await relaunchOnSettings(device, 0.9999);
  // The store renews without notifying its listeners.
  Object.assign(device.simulator.getConditions(), { subscription: SUBSCRIPTION });

  await advanceTime(60_000);

  expect(screen.getByText(/Current period ends on 11 January 2028/)).toBeOnTheScreen();
  expect(screen.queryByText('Connect to keep full access')).toBeNull();
});

it('finds a renewal on reconnect', async () => {
  const device = await launchAsSubscriber();
  await relaunchOnSettings(device, 20, { isOffline: true, subscription: SUBSCRIPTION });

  act(() => device.simulator.update({ isOffline: false }));
  await advanceTime(0);

  expect(screen.getByText(/Current period ends on 11 January 2028/)).toBeOnTheScreen();
});
