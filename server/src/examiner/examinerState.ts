import { MAX_FOLLOW_UPS_PER_QUESTION } from '../limits.js';
import type { MarkingPoint, OralQuestion } from './questionBank.js';
import { findPointCredit, type Prompt, type Turn } from './turn.js';

export interface ExaminerState {
  questions: OralQuestion[];
  question: OralQuestion;
  /** The answered turns of `question`. */
  turns: Turn[];
  prompt: Prompt;
}

function openQuestion(
  questions: OralQuestion[],
  questionIndex: number,
  promptId: number,
): ExaminerState | null {
  const question = questions[questionIndex];
  if (!question) return null;
  const prompt = {
    promptId,
    questionIndex,
    probedPointId: null,
    promptText: question.questionText,
  };
  return { questions, question, turns: [], prompt };
}

export function createExaminerState(questions: OralQuestion[]): ExaminerState {
  const state = openQuestion(questions, 0, 1);
  if (!state) throw new Error('questions must not be empty');
  return state;
}

/** The point to probe after `turns`, or null when the question is finished. */
export function selectFollowUp(question: OralQuestion, turns: Turn[]): MarkingPoint | null {
  const isFinished =
    turns.length > MAX_FOLLOW_UPS_PER_QUESTION ||
    turns[0]?.answerKind === 'dont_know' ||
    turns.some((turn) => turn.isMarkingDeferred);
  if (isFinished) return null;

  const openPoints = question.markingPoints.filter(
    ({ id }) => !findPointCredit(turns, id) && !turns.some((turn) => turn.probedPointId === id),
  );
  return openPoints.find((point) => point.isCritical) ?? openPoints[0] ?? null;
}

/** The state after `turn` answers `state.prompt`, or null when no question is left. */
export function applyTurn(state: ExaminerState, turn: Turn): ExaminerState | null {
  const turns = [...state.turns, turn];
  const { questionIndex } = state.prompt;
  const promptId = state.prompt.promptId + 1;
  const point = selectFollowUp(state.question, turns);
  if (!point) return openQuestion(state.questions, questionIndex + 1, promptId);

  const prompt = {
    promptId,
    questionIndex,
    probedPointId: point.id,
    promptText: point.followUpText,
  };
  return { ...state, turns, prompt };
}
