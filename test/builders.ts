import { createCardProgress, type CardProgress } from '../src/domain/flashcards/cardState';
import { buildDeck } from '../src/domain/flashcards/deck';
import type { PaperItem } from '../src/domain/mockExams/mockAttempt';
import type { AttemptSummary } from '../src/domain/mockExams/mockHistory';
import { QUESTION_TYPES, type Module, type Question } from '../src/domain/syllabus/types';

/** A Monday morning. */
export const NOW = new Date('2027-01-11T09:00:00Z');

export function buildCardProgress(fields: Partial<CardProgress> = {}): CardProgress {
  return { ...createCardProgress('card-0', NOW), ...fields };
}

/** Lessons are `<id>-lesson-0`, `<id>-lesson-1`, ... and cards are numbered across them from `card-0`. */
export function buildModule({
  id = 'colregs',
  lessonCount = 1,
  cardsPerLesson = 1,
  free = false,
} = {}): Module {
  const lessons = Array.from({ length: lessonCount }, (_, lessonIndex) => ({
    id: `${id}-lesson-${lessonIndex}`,
    moduleId: id,
    order: lessonIndex + 1,
    title: `Lesson ${lessonIndex + 1}`,
    subtitle: '',
    readingMinutes: 7,
    cardIds: Array.from(
      { length: cardsPerLesson },
      (_, index) => `card-${lessonIndex * cardsPerLesson + index}`,
    ),
  }));
  return {
    id,
    order: 1,
    title: id,
    shortTitle: id,
    description: '',
    free,
    lessons,
    questionCount: 0,
    oralQuestionCount: 0,
    diagramCount: 0,
  };
}

/** A deck of `cardCount` cards whose first cards have the fields in `seenCards`. */
export function buildTestDeck(cardCount: number, seenCards: Partial<CardProgress>[] = []) {
  const progress = seenCards.map((fields, index) => [
    `card-${index}`,
    buildCardProgress({ ...fields, cardId: `card-${index}` }),
  ]);
  return buildDeck(buildModule({ cardsPerLesson: cardCount }), Object.fromEntries(progress), {});
}

export function buildQuestion(fields: Partial<Question> = {}): Question {
  return {
    id: 'question-0',
    moduleId: 'colregs',
    lessonId: 'colregs-lesson-0',
    type: 'mcq',
    stem: 'Which way do you turn?',
    options: ['Starboard', 'Port', 'Either', 'Neither'],
    pairs: [],
    answers: ['Starboard'],
    explanation: 'Each vessel turns to starboard.',
    cardId: 'card-0',
    citation: 'Rule 14(a)',
    ...fields,
  };
}

/** A bank with one question in ten of each type other than `mcq`. */
export function buildBank(moduleId: string, questionCount: number): Question[] {
  return Array.from({ length: questionCount }, (_, index) =>
    buildQuestion({
      id: `${moduleId}-${index}`,
      moduleId,
      type: QUESTION_TYPES[index % 10] ?? 'mcq',
    }),
  );
}

export function buildPaperItem(question: Partial<Question>, given: string[]): PaperItem {
  return { question: buildQuestion(question), given, flagged: false };
}

export function buildAttemptSummary(fields: Partial<AttemptSummary> = {}): AttemptSummary {
  return {
    id: 'attempt-0',
    scope: 'colregs',
    submittedAt: NOW.toISOString(),
    scorePct: 0,
    moduleSplits: [],
    ...fields,
  };
}
