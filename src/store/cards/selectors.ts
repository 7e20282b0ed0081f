import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { getModule } from '../../content/syllabus';
import type { CardProgress, CardRef, ModuleCardProgress } from '../../domain/flashcards/cardState';
import { buildDeck, mergeDecks, type Deck } from '../../domain/flashcards/deck';
import {
  getAllowanceRenewalTime,
  getNewCardAllowance,
} from '../../domain/flashcards/newCardPacing';
import { countReviewQueue, getNextOfferTime } from '../../domain/flashcards/reviewQueue';
import type { LessonProgress } from '../../domain/progress/lessonProgress';
import type { RootState } from '../createStore';
import { selectUnlockedModules } from '../entitlement/selectors';
import { selectNow } from '../environment/selectors';
import type { CardsState } from './slice';

const NO_PROGRESS: ModuleCardProgress = {};

/** A deck holds local offer times, so a change of UTC offset must rebuild it. */
const buildCachedDeck = weakMapMemoize(
  (moduleId: string, progress: ModuleCardProgress, lessons: LessonProgress, _utcOffset: number) =>
    buildDeck(getModule(moduleId), progress, lessons),
);

function selectUtcOffset(state: RootState): number {
  return selectNow(state).getTimezoneOffset();
}

function selectExamDate(state: RootState): string | null {
  return state.settings.examDate;
}

export function selectCardProgress(state: RootState, card: CardRef): CardProgress | undefined {
  return state.cards[card.moduleId]?.[card.cardId];
}

export const selectUnlockedDeck = createSelector(
  [
    selectUnlockedModules,
    (state: RootState): CardsState => state.cards,
    (state: RootState): LessonProgress => state.lessons,
    selectUtcOffset,
  ],
  (modules, cards, lessons, utcOffset) =>
    mergeDecks(
      modules.map(({ id }) => buildCachedDeck(id, cards[id] ?? NO_PROGRESS, lessons, utcOffset)),
    ),
);

/** Selects the cards of one module, or of every unlocked module when `moduleId` is undefined. */
export function selectDeck(state: RootState, moduleId?: string): Deck {
  if (moduleId === undefined) return selectUnlockedDeck(state);
  const progress = state.cards[moduleId] ?? NO_PROGRESS;
  return buildCachedDeck(moduleId, progress, state.lessons, selectUtcOffset(state));
}

export const selectNewCardAllowance = createSelector(
  [selectUnlockedDeck, selectExamDate, selectNow],
  getNewCardAllowance,
);

const selectAllowanceRenewalTime = createSelector(
  [selectUnlockedDeck, selectExamDate, selectNow],
  getAllowanceRenewalTime,
);

export const selectNextOfferTime = createSelector(
  [selectDeck, selectAllowanceRenewalTime],
  getNextOfferTime,
);

export const selectQueueCounts = createSelector(
  [
    selectDeck,
    (state: RootState): number => selectNewCardAllowance(state).remainingCount,
    selectNow,
  ],
  countReviewQueue,
);
