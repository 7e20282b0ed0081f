import { countDaysUntil, getStudyDate, getStudyDayStart } from '../time/studyDay';
import { MATURE_INTERVAL_DAYS } from './cardState';
import type { Deck } from './deck';

const DEFAULT_DAILY_LIMIT = 20;
const MIN_DAILY_LIMIT = 10;
export const MAX_DAILY_LIMIT = 60;
export const EXTRA_NEW_CARD_COUNT = 10;

export interface NewCardAllowance {
  dailyLimit: number;
  remainingCount: number;
}

/** Tomorrow's date counts too, because the local date steps back on a passage west. */
function countIntroducedToday({ seenCards }: Deck, now: Date): number {
  const today = getStudyDate(now);
  const tomorrow = getStudyDate(now, 1);
  return seenCards.filter(
    ({ progress }) => progress.introducedOn === today || progress.introducedOn === tomorrow,
  ).length;
}

function getDailyLimit(cardCount: number, examDate: string | null, now: Date): number {
  const daysUntilExam = examDate === null ? -1 : countDaysUntil(examDate, getStudyDayStart(now));
  if (daysUntilExam < 0) return DEFAULT_DAILY_LIMIT;
  const availableDays = Math.max(1, daysUntilExam - MATURE_INTERVAL_DAYS);
  return Math.min(MAX_DAILY_LIMIT, Math.max(MIN_DAILY_LIMIT, Math.ceil(cardCount / availableDays)));
}

/** Paces the unseen cards of `deck`, which holds every unlocked module, towards `examDate`. */
export function getNewCardAllowance(
  deck: Deck,
  examDate: string | null,
  now: Date,
): NewCardAllowance {
  const introducedCount = countIntroducedToday(deck, now);
  const dailyLimit = getDailyLimit(deck.unseenCards.length + introducedCount, examDate, now);
  return { dailyLimit, remainingCount: Math.max(0, dailyLimit - introducedCount) };
}

/** Returns the start of the next study day that has new cards. A zone change can skip a day. */
export function getAllowanceRenewalTime(deck: Deck, examDate: string | null, now: Date): Date {
  const nextDayStart = getStudyDayStart(now, 1);
  const isRenewed = getNewCardAllowance(deck, examDate, nextDayStart).remainingCount > 0;
  return isRenewed ? nextDayStart : getStudyDayStart(now, 2);
}
