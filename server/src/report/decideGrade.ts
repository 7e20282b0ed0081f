import type { Grade, GradeReason } from '../api/reportSchemas.js';

export interface GradeInput {
  scorePct: number;
  scoredQuestionCount: number;
  criticalMissCount: number;
  unsafeActionCount: number;
  unmarkedQuestionCount: number;
}

function requireNone(code: GradeReason['code'], actual: number): GradeReason[] {
  return actual > 0 ? [{ code, actual, required: 0 }] : [];
}

function requireMinimum(
  code: GradeReason['code'],
  actual: number,
  required: number,
): GradeReason[] {
  return actual < required ? [{ code, actual, required }] : [];
}

/** Returns the grade, and the unmet conditions of the grade above it. */
export function decideGrade(input: GradeInput): { grade: Grade; gradeReasons: GradeReason[] } {
  const unmetForBorderline = [
    ...requireNone('unsafe_action', input.unsafeActionCount),
    ...requireMinimum('too_few_questions', input.scoredQuestionCount, 3),
    ...requireMinimum('score_too_low', input.scorePct, 60),
  ];
  if (unmetForBorderline.length > 0) return { grade: 'not_yet', gradeReasons: unmetForBorderline };

  const unmetForReady = [
    ...requireNone('critical_point_missed', input.criticalMissCount),
    ...requireMinimum('too_few_questions', input.scoredQuestionCount, 5),
    ...requireMinimum('score_too_low', input.scorePct, 80),
    // An unmarked answer could hold an unsafe action.
    ...requireNone('unmarked_answers', input.unmarkedQuestionCount),
  ];
  return { grade: unmetForReady.length > 0 ? 'borderline' : 'ready', gradeReasons: unmetForReady };
}
