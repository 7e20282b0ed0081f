import type { Report, ReportItem } from '../api/reportSchemas.js';
import { MAX_QUESTIONS_PER_SITTING } from '../limits.js';
import type { ModuleId, OralQuestion } from './questionBank.js';

/** Asked first, so that a sitting that reaches its time limit has still covered them. */
const CORE_MODULE_IDS: ModuleId[] = ['colregs', 'lights', 'buoyage', 'firefighting'];
const MAX_REVISITED_QUESTIONS = 3;

interface SelectionInput {
  questionBank: OralQuestion[];
  /** Empty means every module. */
  scope: ModuleId[];
  /** Newest first. */
  recentReports: Report[];
  getRandom: () => number;
}

function sortByRank<Item>(items: Item[], getRank: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, rank: getRank(item) }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ item }) => item);
}

function needsRevisit(item: ReportItem): boolean {
  if (item.unsafeActions.length > 0) return true;
  const missedPoints = item.markingPoints.filter((point) => point.outcome === 'missed');
  return (
    missedPoints.some((point) => point.isCritical) || missedPoints.length * 2 >= item.maxPoints
  );
}

/**
 * Takes one question from each module in turn. Within a module the order is: a question that was
 * failed when last asked, new sitting-only questions, other new questions, the least recent.
 */
export function selectQuestions(input: SelectionInput): OralQuestion[] {
  const { questionBank, scope, recentReports, getRandom } = input;
  const candidates = questionBank.filter(
    (question) => scope.length === 0 || scope.includes(question.moduleId),
  );

  const latestAttempts = new Map<string, { item: ReportItem; recency: number }>();
  recentReports.toReversed().forEach((report, recency) => {
    for (const item of report.items) latestAttempts.set(item.questionId, { item, recency });
  });

  const failedQuestions = candidates.filter((question) => {
    const attempt = latestAttempts.get(question.id);
    return attempt !== undefined && needsRevisit(attempt.item);
  });
  const revisits = sortByRank(failedQuestions, getRandom).slice(0, MAX_REVISITED_QUESTIONS);

  function getQuestionTier(question: OralQuestion): number {
    if (revisits.includes(question)) return 0;
    const attempt = latestAttempts.get(question.id);
    if (attempt) return 3 + attempt.recency;
    return question.isSittingOnly ? 1 : 2;
  }

  function getModuleTier(moduleId: ModuleId): number {
    if (CORE_MODULE_IDS.includes(moduleId)) return 0;
    return revisits.some((question) => question.moduleId === moduleId) ? 1 : 2;
  }

  const moduleIds = [...new Set(candidates.map((question) => question.moduleId))];
  const rankedQuestions = sortByRank(candidates, (item) => getQuestionTier(item) + getRandom());
  const entries = sortByRank(moduleIds, (moduleId) => getModuleTier(moduleId) + getRandom())
    .map((moduleId) => rankedQuestions.filter((question) => question.moduleId === moduleId))
    .flatMap((questions) => questions.map((question, roundIndex) => ({ question, roundIndex })));

  return sortByRank(entries, (entry) => entry.roundIndex)
    .slice(0, MAX_QUESTIONS_PER_SITTING)
    .map((entry) => entry.question);
}
