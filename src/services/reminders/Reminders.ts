export interface DailyReminder {
  /** The first occurrence, which must be in the future. */
  firstAt: Date;
  title: string;
  body: string;
  /** The name that Android's notification settings show. */
  channelName: string;
}

/** The one daily local notification. */
export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Replaces any scheduled reminder. */
  scheduleDaily(reminder: DailyReminder): Promise<void>;
  cancelDaily(): Promise<void>;
  openSystemSettings(): Promise<void>;
}
