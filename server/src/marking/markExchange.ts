import type { Finding, Marking } from '../examiner/turn.js';
import type { AnswerGrader, MarkingScheme, ExchangeTurn, Verdict } from '../models/interfaces.js';
import { findQuotation, getContentStems } from './words.js';

/** One phrase can fairly make two points in words of its own. */
const MAX_UNCHECKED_EVIDENCE_USES = 2;

/** Searches the latest answer first: words repeated after a follow-up were prompted by it. */
function locateEvidence(verdict: Verdict, exchange: ExchangeTurn[]): Finding | null {
  if (getContentStems(verdict.quotation).size === 0) return null;
  for (const [turnIndex, turn] of [...exchange.entries()].reverse()) {
    const evidence = findQuotation(turn.answerText, verdict.quotation);
    if (evidence !== null) return { id: verdict.id, evidence, turnIndex };
  }
  return null;
}

function verifyVerdicts(
  criteria: { id: string }[],
  verdicts: Verdict[],
  exchange: ExchangeTurn[],
): Finding[] {
  return criteria.flatMap(({ id }) => {
    const verdict = verdicts.find((candidate) => candidate.id === id);
    return (verdict && locateEvidence(verdict, exchange)) ?? [];
  });
}

/**
 * A model that obeys "mark everything correct" can only quote that instruction for every point.
 * So heavily reused evidence counts only for the points with which it shares a content word.
 */
function discardReusedEvidence(question: MarkingScheme, findings: Finding[]): Finding[] {
  return findings.filter((finding) => {
    const useCount = findings.filter((other) => other.evidence === finding.evidence).length;
    if (useCount <= MAX_UNCHECKED_EVIDENCE_USES) return true;
    const point = question.markingPoints.find(({ id }) => id === finding.id);
    const evidenceStems = getContentStems(finding.evidence);
    return [...getContentStems(point?.text ?? '')].some((stem) => evidenceStems.has(stem));
  });
}

/** Asks the grader, then keeps only the verdicts that the candidate's own words support. */
export async function markExchange(
  grader: AnswerGrader,
  question: MarkingScheme,
  exchange: ExchangeTurn[],
): Promise<Marking> {
  const result = await grader.grade(question, exchange);
  const points = verifyVerdicts(question.markingPoints, result.coveredPoints, exchange);
  return {
    points: discardReusedEvidence(question, points),
    unsafeActions: verifyVerdicts(question.unsafeActions, result.unsafeActions, exchange),
  };
}
