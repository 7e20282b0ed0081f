import { Grade, type CardProgress, type CardRef } from './cardState';

/** How many other cards are shown before a card graded Again returns. */
const RELEARNING_GAP = 3;

export interface ReviewStep {
  card: CardRef;
  grade: Grade;
  /** Undefined when the card was unseen. */
  previousProgress: CardProgress | undefined;
  previousQueue: CardRef[];
}

export interface ReviewSession {
  queue: CardRef[];
  steps: ReviewStep[];
}

export interface SessionSummary {
  cardCount: number;
  newCardCount: number;
  /** Cards that were passed without first being graded Again. */
  recalledCount: number;
}

/** Grades the card at the head of the queue. */
export function advanceSession(
  session: ReviewSession,
  grade: Grade,
  previousProgress: CardProgress | undefined,
): ReviewSession {
  const [card, ...queue] = session.queue;
  if (!card) return session;
  if (grade === Grade.Again) queue.splice(RELEARNING_GAP, 0, card);
  return {
    queue,
    steps: [...session.steps, { card, grade, previousProgress, previousQueue: session.queue }],
  };
}

export function undoLastStep(session: ReviewSession): ReviewSession {
  const lastStep = session.steps.at(-1);
  return lastStep ? { queue: lastStep.previousQueue, steps: session.steps.slice(0, -1) } : session;
}

function countCards(steps: ReviewStep[]): number {
  return new Set(steps.map((step) => step.card.cardId)).size;
}

export function summarizeSession({ steps }: ReviewSession): SessionSummary {
  const cardCount = countCards(steps);
  return {
    cardCount,
    newCardCount: countCards(steps.filter((step) => !step.previousProgress?.lastGradedAt)),
    recalledCount: cardCount - countCards(steps.filter((step) => step.grade === Grade.Again)),
  };
}
