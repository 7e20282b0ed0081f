import { getNextOccurrence, parseTimeOfDay } from '../../domain/settings/reminderTime';
import type { DailyReminder } from '../../services/reminders/Reminders';
import type { AppThunk } from '../createStore';

/** Makes the scheduled notification match `settings.reminderTime` in the current time zone. */
export function syncReminder(text: Omit<DailyReminder, 'firstAt'>): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { clock, reminders } }) => {
    const hasPermission = await reminders.hasPermission();
    const { reminderTime } = getState().settings;
    if (reminderTime === null || !hasPermission) return reminders.cancelDaily();

    const firstAt = getNextOccurrence(parseTimeOfDay(reminderTime), clock.now());
    return reminders.scheduleDaily({ ...text, firstAt });
  };
}
