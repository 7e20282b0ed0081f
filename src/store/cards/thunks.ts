import { applyGrade, forceCardDue } from '../../domain/flashcards/applyGrade';
import {
  createCardProgress,
  type CardProgress,
  type CardRef,
  type Grade,
} from '../../domain/flashcards/cardState';
import type { AppThunk } from '../createStore';
import { selectCardProgress } from './selectors';
import { updateCards } from './slice';

/** Saves the grade and returns the card's previous progress, for undo. */
export function gradeCard(card: CardRef, grade: Grade): AppThunk<CardProgress | undefined> {
  return (dispatch, getState, { services }) => {
    const now = services.clock.now();
    const previousProgress = selectCardProgress(getState(), card);
    const progress = applyGrade(
      previousProgress ?? createCardProgress(card.cardId, now),
      grade,
      now,
    );
    dispatch(updateCards([{ ...card, progress }]));
    return previousProgress;
  };
}

/** Makes `cards` due now and returns how many distinct cards that is. */
export function forceCardsDue(cards: CardRef[]): AppThunk<number> {
  return (dispatch, getState, { services }) => {
    const now = services.clock.now();
    const updates = cards.map((card) => ({
      ...card,
      progress: forceCardDue(card.cardId, selectCardProgress(getState(), card), now),
    }));
    dispatch(updateCards(updates));
    return new Set(cards.map((card) => card.cardId)).size;
  };
}
