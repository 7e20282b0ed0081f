export interface Prompt {
  /** Counts up from 1 within a sitting. */
  promptId: number;
  questionIndex: number;
  /** Null for the opening question. */
  probedPointId: string | null;
  promptText: string;
}

export interface Answer {
  answerKind: 'spoken' | 'typed' | 'dont_know';
  answerText: string;
}

/** A marking point or unsafe action whose evidence was found in the candidate's words. */
export interface Finding {
  id: string;
  evidence: string;
  /** The turn of the question that holds the evidence: 0 is the opening answer. */
  turnIndex: number;
}

/** The verified verdict on a question's exchange up to and including one turn. */
export interface Marking {
  points: Finding[];
  unsafeActions: Finding[];
}

export interface Turn extends Prompt, Answer {
  askedAt: Date;
  answeredAt: Date;
  marking: Marking | null;
  /** Marking failed during the sitting and was left to the report job. */
  isMarkingDeferred: boolean;
}

export function needsMarking(turn: Turn): boolean {
  return turn.marking === null && turn.answerKind !== 'dont_know';
}

/** The earliest finding for the point in one question's turns. A point once made stays made. */
export function findPointCredit(turns: Turn[], pointId: string): Finding | undefined {
  return turns.flatMap((turn) => turn.marking?.points ?? []).find(({ id }) => id === pointId);
}

/** The latest marking decides, because a later answer can withdraw an unsafe action. */
export function findUnsafeActions(turns: Turn[]): Finding[] {
  return turns.findLast((turn) => turn.marking !== null)?.marking?.unsafeActions ?? [];
}
