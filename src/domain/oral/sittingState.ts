import type { Caption, EndReason, RejectionReason } from './protocol';

/**
 * `asking`: the prompt is being played. `starting`: the first prompt has been played and the server
 * is claiming the quota. `marking`: an answer has been submitted.
 */
export type SittingPhase =
  | 'connecting'
  | 'asking'
  | 'starting'
  | 'listening'
  | 'typing'
  | 'paused'
  | 'marking'
  | 'ending'
  | 'ended';

export type AnswerProblem = RejectionReason | 'microphone_failed';

export interface AnsweredPrompt {
  prompt: Caption;
  /** What the server heard. Empty for "I don't know". */
  answerText: string;
}

export interface SittingOutcome {
  reason: EndReason;
  hasReport: boolean;
  /** True only when the server cannot have counted the sitting. */
  isUncounted: boolean;
}

export interface SittingTimer {
  startedAtMs: number;
  limitMs: number;
}

export interface SittingState {
  phase: SittingPhase;
  prompt: Caption | null;
  answeredPrompts: AnsweredPrompt[];
  problem: AnswerProblem | null;
  /** Null until `question_spoken`. */
  timer: SittingTimer | null;
  outcome: SittingOutcome | null;
}

export const INITIAL_SITTING_STATE: SittingState = {
  phase: 'connecting',
  prompt: null,
  answeredPrompts: [],
  problem: null,
  timer: null,
  outcome: null,
};

/** False when the candidate chose to leave, or the sitting ran its course and has a report. */
export function needsExplanation({ reason, hasReport }: SittingOutcome): boolean {
  if (reason === 'candidate_ended') return false;
  return !(hasReport && (reason === 'completed' || reason === 'time_limit'));
}

/** Whether the candidate can act on the prompt. */
export function isPromptOpen(phase: SittingPhase): boolean {
  return phase === 'asking' || phase === 'listening' || phase === 'typing' || phase === 'paused';
}

/** The answers to the current question, or the last answer when a new question has just opened. */
export function listRecentAnswers({ prompt, answeredPrompts }: SittingState): AnsweredPrompt[] {
  const currentAnswers = answeredPrompts.filter(
    (answered) => answered.prompt.questionNumber === prompt?.questionNumber,
  );
  return currentAnswers.length > 0 ? currentAnswers : answeredPrompts.slice(-1);
}
