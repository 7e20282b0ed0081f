import { screen } from '@testing-library/react-native';
import { doubleTap, launchApp, press, relaunchApp } from '../renderApp';
import { TestDevice } from '../TestDevice';

async function finishOnboardingAndOpenSettings() {
  await press('I understand');
  await press('Settings', 'tab');
}

it('starts in the device language', async () => {
  const device = new TestDevice();
  device.services.deviceLocale = { getLanguageTags: () => ['pt-AO'] };

  await launchApp(device);

  expect(screen.getByText('Português (Portugal)')).toBeOnTheScreen();
});

it('shows onboarding again until the disclaimer is acknowledged', async () => {
  const device = await launchApp(new TestDevice());
  await press('Continue');
  await press('I have no date yet');
  expect(screen.getByText('Not for operational navigation')).toBeOnTheScreen();

  await relaunchApp(device);

  expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
});

it.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'keeps the chosen exam date in %s',
  async (timeZone) => {
    setTimeZone(timeZone);
    await launchApp(new TestDevice({ isOffline: true }));
    await press('Continue');

    await press('Next month');
    await press('1 February 2027', 'radio');
    await press('Continue');
    await finishOnboardingAndOpenSettings();

    expect(screen.getByText('1 February 2027')).toBeOnTheScreen();
  },
);

it.each([
  ['Continue', 'I have no date yet', 'Step 2 of 3'],
  ['I have no date yet', 'I understand', 'Step 3 of 3'],
])('advances one step on a double tap on "%s"', async (firstName, secondName, expectedLabel) => {
  await launchApp(new TestDevice());
  if (firstName !== 'Continue') await press('Continue');

  await doubleTap(firstName, secondName);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('disables the days before today', async () => {
  await launchApp(new TestDevice());
  await press('Continue');

  expect(screen.getByRole('radio', { name: '10 January 2027' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: '11 January 2027' })).toBeEnabled();
});

it('discards a chosen date when the step is skipped', async () => {
  await launchApp(new TestDevice());
  await press('Continue');
  await press('20 January 2027', 'radio');

  await press('I have no date yet');
  await finishOnboardingAndOpenSettings();

  expect(screen.getByText('Not set')).toBeOnTheScreen();
});
