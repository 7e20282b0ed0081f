import { useState } from 'react';
import type { CardRef, Grade } from '../../../../domain/flashcards/cardState';
import { EXTRA_NEW_CARD_COUNT } from '../../../../domain/flashcards/newCardPacing';
import { buildReviewQueue } from '../../../../domain/flashcards/reviewQueue';
import {
  advanceSession,
  undoLastStep,
  type ReviewSession,
} from '../../../../domain/flashcards/reviewSession';
import { useDoubleTapGuard } from '../../../../hooks/useDoubleTapGuard';
import {
  selectDeck,
  selectNewCardAllowance,
  selectQueueCounts,
} from '../../../../store/cards/selectors';
import { updateCards } from '../../../../store/cards/slice';
import { gradeCard } from '../../../../store/cards/thunks';
import { selectNow } from '../../../../store/environment/selectors';
import { useAppDispatch, useAppSelector, useAppStore } from '../../../../store/hooks';

export interface ReviewController {
  session: ReviewSession;
  isFlipped: boolean;
  isInputLocked: boolean;
  flipCard(): void;
  submitGrade(grade: Grade): void;
  undoGrade(): void;
  /** Queues whatever is due now, with today's remaining new cards. */
  refillQueue(): void;
  learnMore(): void;
}

export function useReviewSession(moduleId: string | undefined): ReviewController {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const hasQueuedCards = useAppSelector(
    (state) => selectQueueCounts(state, moduleId).queuedCount > 0,
  );

  function buildQueue(newCardLimit?: number): CardRef[] {
    const state = store.getState();
    const limit = newCardLimit ?? selectNewCardAllowance(state).remainingCount;
    return buildReviewQueue(selectDeck(state, moduleId), limit, selectNow(state));
  }

  const [session, setSession] = useState<ReviewSession>(() => ({ queue: buildQueue(), steps: [] }));
  const [isFlipped, setIsFlipped] = useState(false);
  const isInputLocked = useDoubleTapGuard(
    `${session.steps.length}-${session.queue.length}-${isFlipped}`,
  );

  // A session that opened empty starts as soon as a card falls due.
  if (hasQueuedCards && session.queue.length === 0 && session.steps.length === 0) {
    setSession({ queue: buildQueue(), steps: [] });
  }

  function showSession(nextSession: ReviewSession): void {
    setSession(nextSession);
    setIsFlipped(false);
  }

  return {
    session,
    isFlipped,
    isInputLocked,
    flipCard: () => setIsFlipped(true),
    submitGrade(grade) {
      const [card] = session.queue;
      if (!card) return;
      showSession(advanceSession(session, grade, dispatch(gradeCard(card, grade))));
    },
    undoGrade() {
      const step = session.steps.at(-1);
      if (!step) return;
      dispatch(updateCards([{ ...step.card, progress: step.previousProgress }]));
      showSession(undoLastStep(session));
    },
    refillQueue: () => showSession({ ...session, queue: buildQueue() }),
    learnMore: () => showSession({ ...session, queue: buildQueue(EXTRA_NEW_CARD_COUNT) }),
  };
}
