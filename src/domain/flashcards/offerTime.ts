import { millisecondsInHour } from 'date-fns/constants';
import { getStudyDayStart } from '../time/studyDay';
import type { CardProgress } from './cardState';

const MIN_REVIEW_GAP_MS = 8 * millisecondsInHour;

/** Returns when the card's own schedule first offers it, in epoch milliseconds. */
export function getScheduledOfferMs(progress: CardProgress): number {
  const dueDayStartMs = getStudyDayStart(new Date(progress.dueAt)).getTime();
  if (progress.lastGradedAt === null) return dueDayStartMs;
  return Math.max(dueDayStartMs, Date.parse(progress.lastGradedAt) + MIN_REVIEW_GAP_MS);
}

/** Returns when the queue offers the card. A relearning or forced card is offered at any time. */
export function getOfferMs(progress: CardProgress): number {
  const isImmediate = progress.isRelearning || progress.forcedDueAt !== null;
  return isImmediate ? 0 : getScheduledOfferMs(progress);
}
