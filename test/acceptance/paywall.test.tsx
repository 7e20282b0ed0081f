import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { advanceTime, navigateTo, press, renderApp } from '../renderApp';
import { SUBSCRIPTION, TestDevice } from '../TestDevice';

async function openPaywall(conditions = {}, billingOverrides = {}) {
  const device = new TestDevice(conditions);
  Object.assign(device.services.billing, billingOverrides);
  await renderApp(device);
  await navigateTo('Paywall');
  return device;
}

async function changeConditions(device, conditions) {
  act(() => device.simulator.update(conditions));
  await advanceTime(0);
}

it('shows both plans at the store prices, with the annual plan selected', async () => {
  await openPaywall();

  expect(screen.getByRole('radio', { name: /£89.99 a year/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /£14.99 a month/ })).not.toBeChecked();
});

it('states the renewal terms of the selected plan', async () => {
  await openPaywall();

  await press(/Monthly/, 'radio');

  expect(screen.getByText('Renews at £14.99 a month until you cancel.')).toBeOnTheScreen();
});

it('purchases the selected plan', async () => {
  const device = await openPaywall();
  await press(/Monthly/, 'radio');

  await press('Subscribe');

  expect(device.simulator.getConditions().subscription.productId).toBe('masthead.monthly');
  expect(screen.getByText('Welcome aboard')).toBeOnTheScreen();
});

it.each([
  ['cancelled', /Purchase cancelled/],
  ['failed', /The purchase did not finish/],
  ['pending', /Waiting for approval/],
])('shows the %s purchase state', async (nextPurchase, expectedText) => {
  await openPaywall({ nextPurchase });

  await press('Subscribe');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('unlocks when the store approves a pending purchase', async () => {
  const device = await openPaywall({ nextPurchase: 'pending' });
  await press('Subscribe');

  await changeConditions(device, { subscription: SUBSCRIPTION });

  expect(screen.getByText('Welcome aboard')).toBeOnTheScreen();
});

it('disables both actions while the payment sheet is open', async () => {
  await openPaywall({ nextPurchase: 'hang' });

  await press('Subscribe');

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
});

it('restores a subscription that the launch check did not find', async () => {
  const receipt = { store: 'app_store', token: 'fake:restored' };
  await openPaywall({}, { restore: async () => ({ ...SUBSCRIPTION, receipt }) });

  await press('Restore purchases');

  expect(screen.getByText('Welcome aboard')).toBeOnTheScreen();
});

it.each([
  [{}, /no active subscription/],
  [{ isStoreUnavailable: true }, /The store could not be reached/],
])('explains an unsuccessful restore under conditions %j', async (conditions, expectedText) => {
  await openPaywall(conditions);

  await press('Restore purchases');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('reports the store as unavailable after a 15-second timeout', async () => {
  await openPaywall({}, { getProducts: () => new Promise(() => {}) });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  await advanceTime(15_000);

  expect(screen.getByText('The store cannot be reached')).toBeOnTheScreen();
});

it('loads the plans on reconnect', async () => {
  const device = await openPaywall({ isOffline: true });

  await changeConditions(device, { isOffline: false });

  expect(screen.getByText('£89.99 a year')).toBeOnTheScreen();
});

it('offers a subscriber the store page instead of a second purchase', async () => {
  await openPaywall({ subscription: SUBSCRIPTION });
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);

  await press('Manage subscription');

  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});
