import { getStudyDayStart } from '../time/studyDay';
import type { CardRef } from './cardState';
import { listDueCards, listNewCards, type Deck } from './deck';

/** More overdue cards than this is a backlog. */
const BACKLOG_CARD_COUNT = 60;
/** The most due cards that one queue holds during a backlog. */
const BACKLOG_BATCH_SIZE = 100;

export interface QueueCounts {
  dueCount: number;
  newCount: number;
  /** The length of the queue. During a backlog it can be less than `dueCount`. */
  queuedCount: number;
  /** The cards left over from earlier study days if they are a backlog, otherwise 0. */
  backlogCount: number;
}

/** A backlog limits the queue to one batch of due cards and no new ones. */
export function countReviewQueue(deck: Deck, newCardLimit: number, now: Date): QueueCounts {
  const dayStartMs = getStudyDayStart(now).getTime();
  const dueCards = listDueCards(deck, now);
  const dueCount = dueCards.length;
  const overdueCount = dueCards.filter(({ offerMs }) => offerMs > 0 && offerMs < dayStartMs).length;
  if (overdueCount > BACKLOG_CARD_COUNT) {
    const queuedCount = Math.min(dueCount, BACKLOG_BATCH_SIZE);
    return { dueCount, newCount: 0, queuedCount, backlogCount: overdueCount };
  }
  const newCount = Math.min(newCardLimit, deck.unseenCards.length);
  return { dueCount, newCount, queuedCount: dueCount + newCount, backlogCount: 0 };
}

/** Returns due cards, longest overdue first, then up to `newCardLimit` new cards. */
export function buildReviewQueue(deck: Deck, newCardLimit: number, now: Date): CardRef[] {
  const dueCards = listDueCards(deck, now).sort((first, second) => first.offerMs - second.offerMs);
  return [...dueCards, ...listNewCards(deck)]
    .slice(0, countReviewQueue(deck, newCardLimit, now).queuedCount)
    .map(({ moduleId, cardId }) => ({ moduleId, cardId }));
}

/** Returns when an empty queue next offers a card, or null if the deck has no cards. */
export function getNextOfferTime(deck: Deck, allowanceRenewalTime: Date): Date | null {
  const offerTimesMs = deck.seenCards.map((card) => card.offerMs);
  if (deck.unseenCards.length > 0) offerTimesMs.push(allowanceRenewalTime.getTime());
  return offerTimesMs.length > 0 ? new Date(Math.min(...offerTimesMs)) : null;
}
