import type { TFunction } from 'i18next';
import { countDaysUntil } from '../domain/time/studyDay';

/** Returns the days left until `examDate`, or a prompt to set it when it is null or past. */
export function describeCountdown(t: TFunction, examDate: string | null, now: Date): string {
  const dayCount = examDate === null ? -1 : countDaysUntil(examDate, now);
  if (dayCount < 0) return t('home.setExamDate');
  return dayCount === 0 ? t('home.examToday') : t('home.examInDays', { count: dayCount });
}
