import { z } from 'zod';
import { moduleIdSchema } from '../examiner/questionBank.js';
import { endReasonSchema } from './socketSchemas.js';

const citationsSchema = z.array(z.string()).describe('One source each, such as "Rule 19(d)(i)".');

const gradeSchema = z.enum(['not_yet', 'borderline', 'ready']).meta({ id: 'Grade' });

const reportPointSchema = z
  .object({
    id: z.string(),
    text: z.string(),
    outcome: z
      .enum(['made', 'prompted', 'missed', 'unmarked'])
      .describe('`made` scores 1; `prompted` (made after a follow-up) scores 0.5.'),
    evidence: z.string().nullable().describe("The candidate's own words, verbatim."),
    isCritical: z.boolean(),
    citations: citationsSchema,
    cardId: z.string(),
  })
  .meta({ id: 'ReportPoint' });

const reportUnsafeActionSchema = z
  .object({
    id: z.string(),
    text: z.string(),
    consequence: z.string(),
    evidence: z.string(),
    citations: citationsSchema,
  })
  .meta({ id: 'ReportUnsafeAction' });

const exchangeLineSchema = z
  .object({
    role: z.enum(['examiner', 'candidate']),
    kind: z.enum(['question', 'follow_up', 'spoken', 'typed', 'dont_know']),
    text: z.string().describe('Empty for `dont_know`, unless the candidate said it in words.'),
    t: z.int().min(0).describe('Seconds since `startedAt`.'),
  })
  .meta({ id: 'ExchangeLine' });

const reportItemSchema = z
  .object({
    questionId: z.string(),
    questionNumber: z.int().min(1),
    moduleId: moduleIdSchema,
    lessonId: z.string(),
    title: z.string(),
    question: z.string(),
    figure: z.string().optional(),
    status: z
      .enum(['scored', 'cut_off', 'unmarked'])
      .describe(
        'Only `scored` items count towards the score. `cut_off`: the sitting ended with a follow-up outstanding. `unmarked`: marking failed for 24 hours.',
      ),
    wasMarkedLate: z
      .boolean()
      .describe('Marking failed during the sitting, so follow-ups were skipped.'),
    points: z.number(),
    maxPoints: z.int(),
    right: z.array(z.string()).describe('The text of the `made` and `prompted` points.'),
    missed: z.array(z.string()).describe('The text of the `missed` points.'),
    ruleCited: z.string().describe('`citations` joined by "; ".'),
    citations: citationsSchema,
    markingPoints: z.array(reportPointSchema),
    unsafeActions: z.array(reportUnsafeActionSchema),
    referenceAnswer: z.string(),
    exchange: z.array(exchangeLineSchema),
  })
  .meta({ id: 'ReportItem' });

const gradeReasonSchema = z
  .object({
    code: z.enum([
      'unsafe_action',
      'critical_point_missed',
      'too_few_questions',
      'score_too_low',
      'unmarked_answers',
    ]),
    actual: z.int().describe('A count, or a percentage for `score_too_low`.'),
    required: z.int().describe('The value that the next grade needs.'),
  })
  .meta({ id: 'GradeReason' });

const moduleScoreSchema = z
  .object({ moduleId: moduleIdSchema, points: z.number(), maxPoints: z.int() })
  .meta({ id: 'ModuleScore' });

const studyTopicSchema = z
  .object({
    reason: z.enum(['unsafe_action', 'critical_point_missed', 'point_missed', 'point_prompted']),
    questionId: z.string(),
    moduleId: moduleIdSchema,
    lessonId: z.string(),
    title: z.string().describe("The question's title."),
    text: z.string().describe('The marking point, or the unsafe action.'),
    citations: citationsSchema,
  })
  .meta({ id: 'StudyTopic' });

const sittingChangeSchema = z
  .object({
    previousSittingId: z.uuid(),
    previousStartedAt: z.iso.datetime(),
    previousGrade: gradeSchema,
    previousScorePct: z.int(),
    scorePctChange: z.int(),
    recoveredPointCount: z.int().describe('Points missed last time and made unprompted this time.'),
  })
  .meta({ id: 'SittingChange' });

const reportSummarySchema = z
  .object({
    points: z.number(),
    maxPoints: z.int().describe('0 when no item is `scored`.'),
    scorePct: z.int().describe('Rounded down; 0 when no item is `scored`.'),
    scoredQuestionCount: z.int(),
    criticalMissCount: z.int(),
    unsafeActionCount: z.int(),
    gradeReasons: z
      .array(gradeReasonSchema)
      .describe('Unmet conditions of the next grade up, most serious first. Empty for `ready`.'),
    modules: z.array(moduleScoreSchema).describe('Weakest first.'),
    studyNext: z.array(studyTopicSchema).max(3),
    missedCardIds: z.array(z.string()).describe('The distinct cards of the `missed` points.'),
    change: sittingChangeSchema
      .nullable()
      .describe('Null unless this sitting and an earlier one both have a `scored` item.'),
  })
  .meta({ id: 'ReportSummary' });

export const reportSchema = z
  .object({
    sittingId: z.uuid(),
    startedAt: z.iso.datetime(),
    endedAt: z.iso.datetime(),
    durationSec: z.int(),
    scope: z.array(moduleIdSchema),
    state: z.enum(['reported', 'failed']).describe('`failed`: the sitting was interrupted.'),
    endReason: endReasonSchema,
    grade: gradeSchema,
    summary: reportSummarySchema,
    items: z.array(reportItemSchema).describe('One for each question with an answer.'),
  })
  .meta({ id: 'Report' });

export type Grade = z.infer<typeof gradeSchema>;
export type GradeReason = z.infer<typeof gradeReasonSchema>;
export type ReportPoint = z.infer<typeof reportPointSchema>;
export type ExchangeLine = z.infer<typeof exchangeLineSchema>;
export type ReportItem = z.infer<typeof reportItemSchema>;
export type ModuleScore = z.infer<typeof moduleScoreSchema>;
export type StudyTopic = z.infer<typeof studyTopicSchema>;
export type SittingChange = z.infer<typeof sittingChangeSchema>;
export type Report = z.infer<typeof reportSchema>;
