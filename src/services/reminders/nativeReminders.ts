import notifee, { AuthorizationStatus, RepeatFrequency, TriggerType } from '@notifee/react-native';
import { Linking } from 'react-native';
import { SerialQueue } from '../SerialQueue';
import type { DailyReminder, Reminders } from './Reminders';

const REMINDER_ID = 'daily-review';

const reminderQueue = new SerialQueue();

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !(await notifee.isChannelBlocked(REMINDER_ID));
}

async function replaceReminder({
  firstAt,
  title,
  body,
  channelName,
}: DailyReminder): Promise<void> {
  // On Android, Notifee updates an existing trigger in place, and WorkManager keeps its old time.
  await notifee.cancelTriggerNotification(REMINDER_ID);
  await notifee.createChannel({ id: REMINDER_ID, name: channelName, sound: 'default' });
  // Without `alarmManager` Android uses WorkManager, which needs no exact-alarm permission.
  await notifee.createTriggerNotification(
    {
      id: REMINDER_ID,
      title,
      body,
      ios: { sound: 'default' },
      android: {
        channelId: REMINDER_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: firstAt.getTime(),
      repeatFrequency: RepeatFrequency.DAILY,
    },
  );
}

export const nativeReminders: Reminders = {
  hasPermission,
  async requestPermission() {
    await notifee.requestPermission();
    return hasPermission();
  },
  scheduleDaily: (reminder) => reminderQueue.run(() => replaceReminder(reminder)),
  cancelDaily: () => reminderQueue.run(() => notifee.cancelNotification(REMINDER_ID)),
  openSystemSettings: () => Linking.openSettings(),
};
