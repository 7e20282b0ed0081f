import type {
  ModuleScore,
  Report,
  ReportItem,
  ReportPoint,
  SittingChange,
} from '../api/reportSchemas.js';
import type { EndReason } from '../api/socketSchemas.js';
import type { ModuleId, OralQuestion } from '../examiner/questionBank.js';
import type { Turn } from '../examiner/turn.js';
import { buildReportItem, getElapsedSeconds } from './buildReportItem.js';
import { decideGrade } from './decideGrade.js';
import { selectStudyTopics } from './selectStudyTopics.js';

export interface ClosedSitting {
  id: string;
  state: 'ended' | 'failed';
  scope: ModuleId[];
  questions: OralQuestion[];
  startedAt: Date;
  endedAt: Date;
  endReason: EndReason;
}

function sumScores(items: ReportItem[]): { points: number; maxPoints: number } {
  return {
    points: items.reduce((sum, item) => sum + item.points, 0),
    maxPoints: items.reduce((sum, item) => sum + item.maxPoints, 0),
  };
}

function getModuleScores(scoredItems: ReportItem[]): ModuleScore[] {
  return [...new Set(scoredItems.map((item) => item.moduleId))]
    .map((moduleId) => ({
      moduleId,
      ...sumScores(scoredItems.filter((item) => item.moduleId === moduleId)),
    }))
    .sort((left, right) => left.points / left.maxPoints - right.points / right.maxPoints);
}

function getMissedPoints(items: ReportItem[]): ReportPoint[] {
  return items.flatMap((item) => item.markingPoints).filter((point) => point.outcome === 'missed');
}

function getPointKeys(items: ReportItem[], outcome: ReportPoint['outcome']): string[] {
  return items.flatMap((item) =>
    item.markingPoints
      .filter((point) => point.outcome === outcome)
      .map((point) => `${item.questionId}/${point.id}`),
  );
}

function compareWithPrevious(
  items: ReportItem[],
  scorePct: number,
  previous: Report,
): SittingChange {
  const previouslyMissed = new Set(getPointKeys(previous.items, 'missed'));
  const recoveredKeys = getPointKeys(items, 'made').filter((key) => previouslyMissed.has(key));
  return {
    previousSittingId: previous.sittingId,
    previousStartedAt: previous.startedAt,
    previousGrade: previous.grade,
    previousScorePct: previous.summary.scorePct,
    scorePctChange: scorePct - previous.summary.scorePct,
    recoveredPointCount: recoveredKeys.length,
  };
}

/** `earlierReports` are the subscriber's, newest first. */
export function buildReport(
  sitting: ClosedSitting,
  turns: Turn[],
  earlierReports: Report[],
): Report {
  const items = sitting.questions.flatMap((question, questionIndex) => {
    const questionTurns = turns.filter((turn) => turn.questionIndex === questionIndex);
    if (questionTurns.length === 0) return [];
    return buildReportItem(question, questionIndex, questionTurns, sitting.startedAt);
  });
  const scoredItems = items.filter((item) => item.status === 'scored');
  const { points, maxPoints } = sumScores(scoredItems);
  const totals = {
    // Rounded down, so that the displayed percentage never reaches a threshold that was not met.
    scorePct: maxPoints === 0 ? 0 : Math.floor((points * 100) / maxPoints),
    scoredQuestionCount: scoredItems.length,
    criticalMissCount: getMissedPoints(scoredItems).filter((point) => point.isCritical).length,
    unsafeActionCount: items.flatMap((item) => item.unsafeActions).length,
  };
  const unmarkedQuestionCount = items.filter((item) => item.status === 'unmarked').length;
  const { grade, gradeReasons } = decideGrade({ ...totals, unmarkedQuestionCount });
  const previous = earlierReports.find((report) => report.summary.maxPoints > 0);

  return {
    sittingId: sitting.id,
    startedAt: sitting.startedAt.toISOString(),
    endedAt: sitting.endedAt.toISOString(),
    durationSec: getElapsedSeconds(sitting.startedAt, sitting.endedAt),
    scope: sitting.scope,
    state: sitting.state === 'failed' ? 'failed' : 'reported',
    endReason: sitting.endReason,
    grade,
    summary: {
      points,
      maxPoints,
      ...totals,
      gradeReasons,
      modules: getModuleScores(scoredItems),
      studyNext: selectStudyTopics(items),
      missedCardIds: [...new Set(getMissedPoints(items).map((point) => point.cardId))],
      change:
        previous && maxPoints > 0 ? compareWithPrevious(items, totals.scorePct, previous) : null,
    },
    items,
  };
}
