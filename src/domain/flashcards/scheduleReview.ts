import { millisecondsInDay } from 'date-fns/constants';
import { Grade, MIN_EASE_FACTOR, type CardState } from './cardState';

function getIntervalDays(state: CardState, reps: number): number {
  if (reps <= 1) return 1;
  if (reps === 2) return 6;
  return Math.round(state.intervalDays * state.ef);
}

/** Applies one SM-2 step. The interval uses the ease factor from before this grade. */
export function scheduleReview(state: CardState, grade: Grade, now: Date): CardState {
  const isLapse = grade < Grade.Hard;
  const reps = isLapse ? 0 : state.reps + 1;
  const intervalDays = getIntervalDays(state, reps);
  const gradeDeficit = Grade.Easy - grade;
  const easeChange = 0.1 - gradeDeficit * (0.08 + gradeDeficit * 0.02);

  return {
    cardId: state.cardId,
    ef: Math.max(MIN_EASE_FACTOR, state.ef + easeChange),
    reps,
    intervalDays,
    dueAt: new Date(now.getTime() + intervalDays * millisecondsInDay).toISOString(),
    lapses: state.lapses + (isLapse ? 1 : 0),
  };
}
