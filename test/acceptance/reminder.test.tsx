import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { createI18n } from '../../src/i18n/createI18n';
import { advanceTime, press, relaunchApp, renderApp } from '../renderApp';
import { TestDevice } from '../TestDevice';

async function setReminder(conditions = {}) {
  const device = await renderApp(new TestDevice(conditions));
  await press('Settings', 'tab');
  await press(/^Daily reminder/);
  await press('09:00', 'radio');
  await press('Remind me at 09:00');
  return device;
}

async function returnToForeground(device) {
  act(() => device.lifecycle.emit(true));
  await advanceTime(0);
}

function getFirstOccurrence(device) {
  return device.reminders.scheduledReminder?.firstAt.toISOString();
}

it('schedules for tomorrow when the time is not in the future', async () => {
  expect(getFirstOccurrence(await setReminder())).toBe('2027-01-12T09:00:00.000Z');
});

it('stays at 09:00 local after a zone change and a launch', async () => {
  const device = await setReminder();

  setTimeZone('America/Antigua');
  await relaunchApp(device);

  expect(getFirstOccurrence(device)).toBe('2027-01-11T13:00:00.000Z');
});

it('stays at 09:00 local after a zone change and a return to the foreground', async () => {
  const device = await setReminder();

  setTimeZone('Europe/Athens');
  await returnToForeground(device);

  expect(getFirstOccurrence(device)).toBe('2027-01-12T07:00:00.000Z');
});

it('stays at 09:00 local across the start of daylight saving', async () => {
  setTimeZone('Europe/London');
  const device = await setReminder();

  await relaunchApp(device, 75 * millisecondsInDay);

  expect(getFirstOccurrence(device)).toBe('2027-03-28T08:00:00.000Z');
});

it('reschedules with translated text when the language changes', async () => {
  const device = await setReminder();

  await press(/^Language/);
  await press('Deutsch', 'radio');

  expect(device.reminders.scheduledReminder.title).toBe(
    createI18n('de').t('reminder.notificationTitle'),
  );
});

it('cancels the notification when it is turned off', async () => {
  const device = await setReminder();

  await press(/^Daily reminder/);
  await press('Turn off');

  expect(device.reminders.scheduledReminder).toBeNull();
});

it('explains a denied permission and schedules nothing', async () => {
  const device = await setReminder({ areNotificationsDenied: true });

  expect(screen.getByText(/Notifications are turned off/)).toBeOnTheScreen();
  expect(device.reminders.scheduledReminder).toBeNull();
});

it('starts the reminder once the permission is granted in the system settings', async () => {
  const device = await setReminder({ areNotificationsDenied: true });

  await press('Open phone settings');
  await returnToForeground(device);

  expect(screen.queryByText(/Notifications are turned off/)).toBeNull();
  expect(getFirstOccurrence(device)).toBe('2027-01-12T09:00:00.000Z');
});
