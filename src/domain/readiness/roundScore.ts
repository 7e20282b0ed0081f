import { PASS_PERCENT } from '../mockExams/mockAttempt';
import { READY_SCORE } from './readiness';

const THRESHOLDS = [PASS_PERCENT, READY_SCORE, 100];

/** Rounds a score for display, but never up to a threshold that it has not reached. */
export function roundScore(score: number): number {
  const roundedScore = Math.round(score);
  return score < roundedScore && THRESHOLDS.includes(roundedScore)
    ? roundedScore - 1
    : roundedScore;
}
