import type { DailyReminder, Reminders } from '../../src/services/reminders/Reminders';
import type { DeviceSimulator } from './DeviceSimulator';

/** Records the reminder and shows nothing. */
export class FakeReminders implements Reminders {
  scheduledReminder: DailyReminder | null = null;

  constructor(private readonly simulator: DeviceSimulator) {}

  async hasPermission(): Promise<boolean> {
    return !this.simulator.getConditions().areNotificationsDenied;
  }

  requestPermission(): Promise<boolean> {
    return this.hasPermission();
  }

  async scheduleDaily(reminder: DailyReminder): Promise<void> {
    this.scheduledReminder = reminder;
  }

  async cancelDaily(): Promise<void> {
    this.scheduledReminder = null;
  }

  /** Simulates a user who grants the permission in the system settings. */
  async openSystemSettings(): Promise<void> {
    this.simulator.update({ areNotificationsDenied: false });
  }
}
