import { z } from 'zod';
import type { CardRef } from '../flashcards/cardState';
import { instantSchema } from '../time/schemas';

/** Lowest first. */
export const ORAL_GRADES = ['not_yet', 'borderline', 'ready'] as const;

const gradeSchema = z.enum(ORAL_GRADES);
const citationsSchema = z.array(z.string());
const scoreShape = { points: z.number(), maxPoints: z.int() };

const reportPointSchema = z.object({
  id: z.string(),
  text: z.string(),
  outcome: z.enum(['made', 'prompted', 'missed', 'unmarked']),
  evidence: z.string().nullable(),
  isCritical: z.boolean(),
  citations: citationsSchema,
  cardId: z.string(),
});

const unsafeActionSchema = z.object({
  id: z.string(),
  text: z.string(),
  consequence: z.string(),
  evidence: z.string(),
  citations: citationsSchema,
});

const exchangeLineSchema = z.object({
  role: z.enum(['examiner', 'candidate']),
  kind: z.enum(['question', 'follow_up', 'spoken', 'typed', 'dont_know']),
  text: z.string(),
  t: z.int(),
});

const reportItemSchema = z.object({
  questionId: z.string(),
  questionNumber: z.int(),
  moduleId: z.string(),
  lessonId: z.string(),
  title: z.string(),
  question: z.string(),
  figure: z.string().optional(),
  status: z.enum(['scored', 'cut_off', 'unmarked']),
  wasMarkedLate: z.boolean(),
  ...scoreShape,
  right: z.array(z.string()),
  missed: z.array(z.string()),
  ruleCited: z.string(),
  citations: citationsSchema,
  markingPoints: z.array(reportPointSchema),
  unsafeActions: z.array(unsafeActionSchema),
  referenceAnswer: z.string(),
  exchange: z.array(exchangeLineSchema),
});

const gradeReasonSchema = z.object({
  code: z.enum([
    'unsafe_action',
    'critical_point_missed',
    'too_few_questions',
    'score_too_low',
    'unmarked_answers',
  ]),
  actual: z.int(),
  required: z.int(),
});

const studyTopicSchema = z.object({
  reason: z.enum(['unsafe_action', 'critical_point_missed', 'point_missed', 'point_prompted']),
  questionId: z.string(),
  moduleId: z.string(),
  lessonId: z.string(),
  title: z.string(),
  text: z.string(),
  citations: citationsSchema,
});

const sittingChangeSchema = z.object({
  previousSittingId: z.uuid(),
  previousStartedAt: instantSchema,
  previousGrade: gradeSchema,
  previousScorePct: z.int(),
  scorePctChange: z.int(),
  recoveredPointCount: z.int(),
});

/** The server's `Report`, as the app stores it. */
export const oralReportSchema = z.object({
  sittingId: z.uuid(),
  startedAt: instantSchema,
  endedAt: instantSchema,
  durationSec: z.int(),
  scope: z.array(z.string()),
  state: z.enum(['reported', 'failed']),
  endReason: z.string(),
  grade: gradeSchema,
  summary: z.object({
    ...scoreShape,
    scorePct: z.int(),
    scoredQuestionCount: z.int(),
    criticalMissCount: z.int(),
    unsafeActionCount: z.int(),
    gradeReasons: z.array(gradeReasonSchema),
    modules: z.array(z.object({ moduleId: z.string(), ...scoreShape })),
    studyNext: z.array(studyTopicSchema),
    missedCardIds: z.array(z.string()),
    change: sittingChangeSchema.nullable(),
  }),
  items: z.array(reportItemSchema),
});

export type OralGrade = z.infer<typeof gradeSchema>;
export type ReportPoint = z.infer<typeof reportPointSchema>;
export type ReportUnsafeAction = z.infer<typeof unsafeActionSchema>;
export type ExchangeLine = z.infer<typeof exchangeLineSchema>;
export type ReportItem = z.infer<typeof reportItemSchema>;
export type GradeReason = z.infer<typeof gradeReasonSchema>;
export type StudyTopic = z.infer<typeof studyTopicSchema>;
export type SittingChange = z.infer<typeof sittingChangeSchema>;
export type OralReport = z.infer<typeof oralReportSchema>;

const READY_SCORE_PCT = 80;
const BORDERLINE_SCORE_PCT = 60;

/** The best grade that this score allows. The server applies the other conditions. */
export function getScoreBand(points: number, maxPoints: number): OralGrade {
  if (points * 100 >= READY_SCORE_PCT * maxPoints) return 'ready';
  return points * 100 >= BORDERLINE_SCORE_PCT * maxPoints ? 'borderline' : 'not_yet';
}

/** The best grade that this question allows, or null if it has no bearing on the grade. */
export function getItemBand(item: ReportItem): OralGrade | null {
  if (item.unsafeActions.length > 0) return 'not_yet';
  if (item.status !== 'scored') return null;
  const band = getScoreBand(item.points, item.maxPoints);
  const hasCriticalMiss = item.markingPoints.some(
    (point) => point.isCritical && point.outcome === 'missed',
  );
  return band === 'ready' && hasCriticalMiss ? 'borderline' : band;
}

export function listMissedCards({ items }: OralReport): CardRef[] {
  return items.flatMap(({ moduleId, markingPoints }) =>
    markingPoints
      .filter((point) => point.outcome === 'missed')
      .map(({ cardId }) => ({ moduleId, cardId })),
  );
}
