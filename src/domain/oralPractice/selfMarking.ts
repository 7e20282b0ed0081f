import type { MarkingPoint, OralQuestion } from '../syllabus/types';

const MAX_FOLLOW_UP_COUNT = 2;

/** The candidate's own verdict on one question, as marking point ids. */
export interface SelfMarks {
  madeIds: string[];
  /** Points that were made only after their follow-up. */
  promptedIds: string[];
}

export function listMissedPoints(question: OralQuestion, marks: SelfMarks): MarkingPoint[] {
  return question.markingPoints.filter(
    ({ id }) => !marks.madeIds.includes(id) && !marks.promptedIds.includes(id),
  );
}

/** Returns the points that an examiner would probe for, critical ones first. */
export function listFollowUpPoints(question: OralQuestion, madeIds: string[]): MarkingPoint[] {
  return listMissedPoints(question, { madeIds, promptedIds: [] })
    .sort((first, second) => Number(second.isCritical) - Number(first.isCritical))
    .slice(0, MAX_FOLLOW_UP_COUNT);
}

/** A point scores 1, or 0.5 after a follow-up, as it does in a sitting. */
export function scoreSelfMarks({ madeIds, promptedIds }: SelfMarks): number {
  return madeIds.length + promptedIds.length / 2;
}
