import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A study day runs from 04:00 to 04:00 local time, so a late watch belongs to the day before. */
const STUDY_DAY_START_HOUR = 4;

/** Returns the start of the study day that is `dayOffset` days after the one holding `instant`. */
export function getStudyDayStart(instant: Date, dayOffset: number = 0): Date {
  const isBeforeStartHour = instant.getHours() < STUDY_DAY_START_HOUR;
  const dayOfMonth = instant.getDate() + dayOffset - (isBeforeStartHour ? 1 : 0);
  return new Date(instant.getFullYear(), instant.getMonth(), dayOfMonth, STUDY_DAY_START_HOUR);
}

/** Formats the local calendar date of `instant` as `yyyy-MM-dd`. */
export function toLocalIsoDate(instant: Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function getStudyDate(instant: Date, dayOffset: number = 0): string {
  return toLocalIsoDate(getStudyDayStart(instant, dayOffset));
}

export function countStudyDaysBetween(earlier: Date, later: Date): number {
  return differenceInCalendarDays(getStudyDayStart(later), getStudyDayStart(earlier));
}

/** Counts local calendar days from `now` to `isoDate`. The result is negative for a past date. */
export function countDaysUntil(isoDate: string, now: Date): number {
  return differenceInCalendarDays(parseISO(isoDate), now);
}
