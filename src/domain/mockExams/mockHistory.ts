import { z } from 'zod';
import { instantSchema } from '../time/schemas';
import { FULL_SCOPE, type MarkedItem, type MockAttempt } from './mockAttempt';

const RECENT_SCORE_COUNT = 3;

const moduleSplitSchema = z.object({
  moduleId: z.string(),
  correctCount: z.int(),
  questionCount: z.int(),
});
export type ModuleSplit = z.infer<typeof moduleSplitSchema>;

const attemptSummarySchema = z.object({
  id: z.string(),
  scope: z.string(),
  submittedAt: instantSchema,
  scorePct: z.number(),
  moduleSplits: z.array(moduleSplitSchema),
});
export type AttemptSummary = z.infer<typeof attemptSummarySchema>;

export const mockHistorySchema = z.object({
  /** In the order of submission, oldest first. */
  summaries: z.array(attemptSummarySchema),
  /**
   * By question id: 0 if the latest answer was wrong, otherwise the 1-based number of the attempt
   * that answered it. An unseen question has no entry.
   */
  lastCorrectAttempts: z.record(z.string(), z.number()),
});

/** An index derived from the attempts, so that launch reads none of them. */
export type MockHistory = z.infer<typeof mockHistorySchema>;

export const EMPTY_MOCK_HISTORY: MockHistory = { summaries: [], lastCorrectAttempts: {} };

export function getSplitPercent({ correctCount, questionCount }: ModuleSplit): number {
  return (correctCount * 100) / questionCount;
}

/** Returns the result of each module in `items`, weakest first. */
export function splitByModule(items: MarkedItem[]): ModuleSplit[] {
  const moduleIds = [...new Set(items.map((item) => item.question.moduleId))];
  return moduleIds
    .map((moduleId) => {
      const moduleItems = items.filter((item) => item.question.moduleId === moduleId);
      const correctCount = moduleItems.filter((item) => item.correct).length;
      return { moduleId, correctCount, questionCount: moduleItems.length };
    })
    .sort((first, second) => getSplitPercent(first) - getSplitPercent(second));
}

/** Returns `history` extended by `attempts`, which are in the order of submission. */
export function addAttempts(history: MockHistory, attempts: MockAttempt[]): MockHistory {
  const summaries = [...history.summaries];
  const lastCorrectAttempts = { ...history.lastCorrectAttempts };
  for (const { id, scope, submittedAt, scorePct, items } of attempts) {
    summaries.push({ id, scope, submittedAt, scorePct, moduleSplits: splitByModule(items) });
    for (const item of items) {
      lastCorrectAttempts[item.questionId] = item.correct ? summaries.length : 0;
    }
  }
  return { summaries, lastCorrectAttempts };
}

/** Returns up to three scores: the latest module mocks, then splits of the latest full papers. */
export function listRecentScores(summaries: AttemptSummary[], moduleId: string): number[] {
  const moduleScores = summaries
    .filter((summary) => summary.scope === moduleId)
    .map((summary) => summary.scorePct);
  const fullPaperScores = summaries
    .filter((summary) => summary.scope === FULL_SCOPE)
    .flatMap((summary) => summary.moduleSplits.filter((split) => split.moduleId === moduleId))
    .map(getSplitPercent);
  return [...fullPaperScores, ...moduleScores].slice(-RECENT_SCORE_COUNT);
}
