import { getStudyDate } from '../time/studyDay';
import { createCardProgress, Grade, type CardProgress } from './cardState';
import { getScheduledOfferMs } from './offerTime';
import { scheduleReview } from './scheduleReview';

function hasLapsedToday({ lastLapsedAt }: CardProgress, now: Date): boolean {
  return lastLapsedAt !== null && getStudyDate(new Date(lastLapsedAt)) === getStudyDate(now);
}

function isForcedEarly(progress: CardProgress, now: Date): boolean {
  return (
    progress.forcedDueAt !== null &&
    progress.lastGradedAt !== null &&
    !progress.isRelearning &&
    now.getTime() < getScheduledOfferMs(progress)
  );
}

/** Returns the card's progress after `grade`, with the relearning and forced-review rules. */
export function applyGrade(progress: CardProgress, grade: Grade, now: Date): CardProgress {
  const graded: CardProgress = {
    ...progress,
    introducedOn: progress.introducedOn ?? getStudyDate(now),
    lastGradedAt: now.toISOString(),
    isRelearning: grade === Grade.Again,
    forcedDueAt: null,
  };

  if (grade === Grade.Again) {
    // A repeated lapse costs no ease, but `reps` restarts so the next pass cannot extend the interval.
    if (hasLapsedToday(progress, now)) return { ...graded, reps: 0 };
    return { ...graded, ...scheduleReview(progress, grade, now), lastLapsedAt: now.toISOString() };
  }
  if (isForcedEarly(progress, now)) return { ...progress, forcedDueAt: null };
  return { ...graded, ...scheduleReview(progress, grade, now) };
}

/** Makes a card due now without changing its schedule. */
export function forceCardDue(
  cardId: string,
  progress: CardProgress | undefined,
  now: Date,
): CardProgress {
  return { ...(progress ?? createCardProgress(cardId, now)), forcedDueAt: now.toISOString() };
}
