import type { ExchangeLine, ReportItem, ReportPoint } from '../api/reportSchemas.js';
import { selectFollowUp } from '../examiner/examinerState.js';
import type { MarkingPoint, OralQuestion } from '../examiner/questionBank.js';
import { findPointCredit, findUnsafeActions, needsMarking, type Turn } from '../examiner/turn.js';

const CITATION_SEPARATOR = '; ';

const SCORE_BY_OUTCOME: Record<ReportPoint['outcome'], number> = {
  made: 1,
  prompted: 0.5,
  missed: 0,
  unmarked: 0,
};

export function getElapsedSeconds(start: Date, end: Date): number {
  return Math.max(0, Math.round((end.getTime() - start.getTime()) / 1000));
}

function getStatus(question: OralQuestion, turns: Turn[]): ReportItem['status'] {
  if (turns.some(needsMarking)) return 'unmarked';
  return selectFollowUp(question, turns) ? 'cut_off' : 'scored';
}

function buildReportPoint(point: MarkingPoint, turns: Turn[]): ReportPoint {
  const credit = findPointCredit(turns, point.id);
  const uncreditedOutcome = turns.some(needsMarking) ? 'unmarked' : 'missed';
  const creditedOutcome = credit?.turnIndex === 0 ? 'made' : 'prompted';
  return {
    id: point.id,
    text: point.text,
    outcome: credit ? creditedOutcome : uncreditedOutcome,
    evidence: credit?.evidence ?? null,
    isCritical: point.isCritical,
    citations: point.citation.split(CITATION_SEPARATOR),
    cardId: point.cardId,
  };
}

function buildExchange(turns: Turn[], startedAt: Date): ExchangeLine[] {
  return turns.flatMap((turn): ExchangeLine[] => [
    {
      role: 'examiner',
      kind: turn.probedPointId === null ? 'question' : 'follow_up',
      text: turn.promptText,
      t: getElapsedSeconds(startedAt, turn.askedAt),
    },
    {
      role: 'candidate',
      kind: turn.answerKind,
      text: turn.answerText,
      t: getElapsedSeconds(startedAt, turn.answeredAt),
    },
  ]);
}

export function buildReportItem(
  question: OralQuestion,
  questionIndex: number,
  turns: Turn[],
  startedAt: Date,
): ReportItem {
  const markingPoints = question.markingPoints.map((point) => buildReportPoint(point, turns));
  const unsafeFindings = findUnsafeActions(turns);
  const unsafeActions = question.unsafeActions.flatMap(({ citation, ...action }) => {
    const finding = unsafeFindings.find(({ id }) => id === action.id);
    if (!finding) return [];
    return { ...action, evidence: finding.evidence, citations: citation.split(CITATION_SEPARATOR) };
  });
  const citations = [
    ...new Set([...markingPoints, ...unsafeActions].flatMap((entry) => entry.citations)),
  ];
  const getPointTexts = (...outcomes: ReportPoint['outcome'][]): string[] =>
    markingPoints.filter((point) => outcomes.includes(point.outcome)).map((point) => point.text);

  return {
    questionId: question.id,
    questionNumber: questionIndex + 1,
    moduleId: question.moduleId,
    lessonId: question.lessonId,
    title: question.title,
    question: question.questionText,
    figure: question.figure,
    status: getStatus(question, turns),
    wasMarkedLate: turns.some((turn) => turn.isMarkingDeferred && turn.marking !== null),
    points: markingPoints.reduce((sum, point) => sum + SCORE_BY_OUTCOME[point.outcome], 0),
    maxPoints: markingPoints.length,
    right: getPointTexts('made', 'prompted'),
    missed: getPointTexts('missed'),
    ruleCited: citations.join(CITATION_SEPARATOR),
    citations,
    markingPoints,
    unsafeActions,
    referenceAnswer: question.referenceAnswer,
    exchange: buildExchange(turns, startedAt),
  };
}
