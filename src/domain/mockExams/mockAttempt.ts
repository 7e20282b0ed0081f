import { z } from 'zod';
import { QUESTION_TYPES, type Question } from '../syllabus/types';
import { instantSchema } from '../time/schemas';

/** The `scope` of a paper that covers the whole syllabus. Any other scope is a module id. */
export const FULL_SCOPE = 'full';
export const PASS_PERCENT = 70;

export interface PaperFormat {
  questionCount: number;
  minutes: number;
}

export function getPaperFormat(scope: string): PaperFormat {
  return scope === FULL_SCOPE
    ? { questionCount: 60, minutes: 60 }
    : { questionCount: 20, minutes: 20 };
}

const questionSchema: z.ZodType<Question> = z.object({
  id: z.string(),
  moduleId: z.string(),
  lessonId: z.string(),
  type: z.enum(QUESTION_TYPES),
  stem: z.string(),
  options: z.array(z.string()),
  pairs: z.array(z.object({ left: z.string(), right: z.string() })),
  answers: z.array(z.string()),
  explanation: z.string(),
  cardId: z.string(),
  citation: z.string(),
  figure: z.string().optional(),
});

const paperItemSchema = z.object({
  /** The question as it was shown. For `match`, `options` holds the shuffled right-hand sides. */
  question: questionSchema,
  /** One value, or for `match` the chosen right-hand side of each pair ('' while unpaired). */
  given: z.array(z.string()),
  flagged: z.boolean(),
});
export type PaperItem = z.infer<typeof paperItemSchema>;

const paperFields = { id: z.uuid(), scope: z.string(), startedAt: instantSchema };

export const activeMockSchema = z.object({
  ...paperFields,
  items: z.array(paperItemSchema).min(1),
  currentIndex: z.int().min(0),
});
export type ActiveMock = z.infer<typeof activeMockSchema>;

export const mockAttemptSchema = z.object({
  ...paperFields,
  submittedAt: instantSchema,
  durationSec: z.int().min(0),
  items: z.array(paperItemSchema.extend({ questionId: z.string(), correct: z.boolean() })).min(1),
  scorePct: z.number().min(0).max(100),
});
export type MockAttempt = z.infer<typeof mockAttemptSchema>;
export type MarkedItem = MockAttempt['items'][number];
