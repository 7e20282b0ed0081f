import { nativeReminders } from './nativeReminders';

// Notifee needs a native runtime. As on Android, creating a trigger that exists keeps its time.
const mockSchedule: { timestamp: number | null } = { timestamp: null };
jest.mock('@notifee/react-native', () => {
  const cancelTrigger = async () => void (mockSchedule.timestamp = null);
  return {
    __esModule: true,
    RepeatFrequency: {},
    TriggerType: {},
    default: {
      createChannel: async () => {},
      async createTriggerNotification(_notification, trigger) {
        mockSchedule.timestamp ??= trigger.timestamp;
      },
      cancelNotification: cancelTrigger,
      cancelTriggerNotification: cancelTrigger,
    },
  };
});

function scheduleReminder(timestamp: number) {
  const text = { title: 'Review', body: 'Cards are due', channelName: 'Reminder' };
  return nativeReminders.scheduleDaily({ ...text, firstAt: new Date(timestamp) });
}

it('moves a scheduled reminder to its new time', async () => {
  await scheduleReminder(1_000);
  await scheduleReminder(2_000);

  expect(mockSchedule.timestamp).toBe(2_000);
});

it('leaves no reminder when it is cancelled while being scheduled', async () => {
  await Promise.all([scheduleReminder(1_000), nativeReminders.cancelDaily()]);

  expect(mockSchedule.timestamp).toBeNull();
});
