import { getStudyDayStart } from '../time/studyDay';
import type { CardRef } from './cardState';
import { listDueCards, listNewCards, type Deck } from './deck';

export interface QueueCounts {
  dueCount: number;
  newCount: number;
}

/** Returns due cards, longest overdue first, then up to `newCardLimit` new cards. */
export function buildReviewQueue(deck: Deck, newCardLimit: number, now: Date): CardRef[] {
  const dueCards = listDueCards(deck, now).sort((first, second) => first.offerMs - second.offerMs);
  return [...dueCards, ...listNewCards(deck).slice(0, newCardLimit)].map(
    ({ moduleId, cardId }) => ({
      moduleId,
      cardId,
    }),
  );
}

export function countReviewQueue(deck: Deck, newCardLimit: number, now: Date): QueueCounts {
  return {
    dueCount: listDueCards(deck, now).length,
    newCount: Math.min(newCardLimit, deck.unseenCards.length),
  };
}

/** Returns when an empty queue next offers a card, or null if the deck has no cards. */
export function getNextOfferTime(deck: Deck, now: Date): Date | null {
  const offerTimesMs = deck.seenCards.map((card) => card.offerMs);
  if (deck.unseenCards.length > 0) offerTimesMs.push(getStudyDayStart(now, 1).getTime());
  return offerTimesMs.length > 0 ? new Date(Math.min(...offerTimesMs)) : null;
}
