import notifee, {
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import type { Reminders } from './Reminders';

const REMINDER_ID = 'daily-review';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export const nativeReminders: Reminders = {
  async hasPermission() {
    const isAppAuthorized = isAuthorized(await notifee.getNotificationSettings());
    return isAppAuthorized && !(await notifee.isChannelBlocked(REMINDER_ID));
  },
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),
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
