import { isBlankAnswerCorrect } from './isBlankAnswerCorrect';
import type { ActiveMock, MockAttempt, PaperItem } from './mockAttempt';

export function isItemAnswered({ question, given }: PaperItem): boolean {
  const requiredCount = question.type === 'match' ? question.pairs.length : 1;
  return given.filter((value) => value.trim() !== '').length === requiredCount;
}

export function isItemCorrect({ question, given }: PaperItem): boolean {
  const [firstValue = ''] = given;
  switch (question.type) {
    case 'mcq':
    case 'tf':
      return question.answers.includes(firstValue);
    case 'match':
      return question.pairs.every((pair, index) => given[index] === pair.right);
    case 'blank':
      return isBlankAnswerCorrect(firstValue, question.answers);
  }
}

export function markPaper(mock: ActiveMock, durationSec: number, now: Date): MockAttempt {
  const items = mock.items.map((item) => ({
    ...item,
    questionId: item.question.id,
    correct: isItemCorrect(item),
  }));
  return {
    id: mock.id,
    scope: mock.scope,
    startedAt: mock.startedAt,
    submittedAt: now.toISOString(),
    durationSec,
    items,
    scorePct: (items.filter((item) => item.correct).length * 100) / items.length,
  };
}
