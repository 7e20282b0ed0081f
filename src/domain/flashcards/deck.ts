import type { LessonProgress } from '../progress/lessonProgress';
import type { Module } from '../syllabus/types';
import { isMature, type CardProgress, type CardRef, type ModuleCardProgress } from './cardState';
import { getOfferMs } from './offerTime';

export interface SeenCard extends CardRef {
  progress: CardProgress;
  offerMs: number;
}

export interface UnseenCard extends CardRef {
  isLessonRead: boolean;
}

/** The cards of one or more modules, split by whether they have progress. */
export interface Deck {
  seenCards: SeenCard[];
  unseenCards: UnseenCard[];
}

export interface DeckCounts {
  newCount: number;
  learningCount: number;
  matureCount: number;
}

/** Progress for an id that `module` does not contain is left out of the deck. */
export function buildDeck(
  module: Module,
  cardProgress: ModuleCardProgress,
  lessonProgress: LessonProgress,
): Deck {
  const deck: Deck = { seenCards: [], unseenCards: [] };
  const moduleId = module.id;
  for (const lesson of module.lessons) {
    const isLessonRead = lesson.id in lessonProgress;
    for (const cardId of lesson.cardIds) {
      const progress = cardProgress[cardId];
      if (progress)
        deck.seenCards.push({ moduleId, cardId, progress, offerMs: getOfferMs(progress) });
      else deck.unseenCards.push({ moduleId, cardId, isLessonRead });
    }
  }
  return deck;
}

export function mergeDecks(decks: Deck[]): Deck {
  return {
    seenCards: decks.flatMap((deck) => deck.seenCards),
    unseenCards: decks.flatMap((deck) => deck.unseenCards),
  };
}

export function countDeck({ seenCards, unseenCards }: Deck): DeckCounts {
  const matureCount = seenCards.filter((card) => isMature(card.progress)).length;
  return {
    newCount: unseenCards.length,
    learningCount: seenCards.length - matureCount,
    matureCount,
  };
}

export function listDueCards(deck: Deck, now: Date): SeenCard[] {
  const nowMs = now.getTime();
  return deck.seenCards.filter((card) => card.offerMs <= nowMs);
}

/** Returns the unseen cards in teaching order: those of read lessons first, then lesson order. */
export function listNewCards({ unseenCards }: Deck): UnseenCard[] {
  return [
    ...unseenCards.filter((card) => card.isLessonRead),
    ...unseenCards.filter((card) => !card.isLessonRead),
  ];
}
