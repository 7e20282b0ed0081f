import notifee, { AuthorizationStatus, RepeatFrequency, TriggerType } from '@notifee/react-native';
import { Linking } from 'react-native';
import type { Reminders } from './Reminders';

const REMINDER_ID = 'daily-review';

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !(await notifee.isChannelBlocked(REMINDER_ID));
}

export const nativeReminders: Reminders = {
  hasPermission,
  async requestPermission() {
    await notifee.requestPermission();
    return hasPermission();
  },
  async scheduleDaily({ firstAt, title, body, channelName }) {
    await notifee.createChannel({ id: REMINDER_ID, name: channelName });
    // Without `alarmManager` Android uses WorkManager, which needs no exact-alarm permission.
    await notifee.createTriggerNotification(
      {
        id: REMINDER_ID,
        title,
        body,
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
  },
  cancelDaily: () => notifee.cancelNotification(REMINDER_ID),
  openSystemSettings: () => Linking.openSettings(),
};
