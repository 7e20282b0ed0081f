export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Parses `HH:mm`. */
export function parseTimeOfDay(text: string): TimeOfDay {
  return { hour: Number(text.slice(0, 2)), minute: Number(text.slice(3)) };
}

export function padTimePart(value: number): string {
  return String(value).padStart(2, '0');
}

export function serializeTimeOfDay({ hour, minute }: TimeOfDay): string {
  return `${padTimePart(hour)}:${padTimePart(minute)}`;
}

/** Returns the first instant after `now` at which the device's local clock shows the time. */
export function getNextOccurrence({ hour, minute }: TimeOfDay, now: Date): Date {
  const getOccurrence = (dayOffset: number): Date =>
    new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hour, minute);
  return getOccurrence(0) > now ? getOccurrence(0) : getOccurrence(1);
}
