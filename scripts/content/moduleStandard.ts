import { QUESTION_TYPES, type Question } from '../../src/domain/syllabus/types';
import { listLessonFigures, type ModuleSource } from './loadModule';
import { describeFault } from './sourceFiles';

const MIN_LESSON_WORDS = 900;
const MAX_LESSON_WORDS = 1600;
const MIN_COUNTS = { cards: 55, questions: 75, oralQuestions: 10 } as const;
const MIN_TYPE_SHARE = 0.1;
const MAX_LONGEST_OPTION_SCORE = 0.35;
const MAX_TRUE_SHARE_OFFSET = 0.1;

export function countWords(markdown: string): number {
  return markdown.split(/\s+/).filter((token) => /[\p{L}\p{N}]/u.test(token)).length;
}

function getShare<T>(items: T[], isMatch: (item: T) => boolean): number {
  return items.filter(isMatch).length / items.length;
}

function formatShare(share: number): string {
  return `${Math.round(share * 100)}%`;
}

function isAnswerLongestOption({ options, answers: [answer = ''] }: Question): boolean {
  return options.every((option) => option === answer || option.length < answer.length);
}

function findQuestionMixShortfalls(questions: Question[]): string[] {
  const choiceQuestions = questions.filter(({ type }) => type === 'mcq');
  const longestOptionScore = getShare(choiceQuestions, isAnswerLongestOption);
  const trueShare = getShare(
    questions.filter(({ type }) => type === 'tf'),
    ({ answers }) => answers[0] === 'true',
  );
  const shortfalls = QUESTION_TYPES.filter(
    (type) => getShare(questions, (question) => question.type === type) < MIN_TYPE_SHARE,
  ).map((type) => `type ${type} is below ${formatShare(MIN_TYPE_SHARE)} of the questions`);

  if (longestOptionScore > MAX_LONGEST_OPTION_SCORE) {
    const ids = choiceQuestions.filter(isAnswerLongestOption).map(({ id }) => id);
    shortfalls.push(
      `the longest option scores ${formatShare(longestOptionScore)}: ${ids.join(' ')}`,
    );
  }
  if (Math.abs(trueShare - 0.5) > MAX_TRUE_SHARE_OFFSET) {
    shortfalls.push(`${formatShare(trueShare)} of tf answers are true`);
  }
  return shortfalls;
}

/** Returns one message per measurable point of the content standard that `module` misses. */
export function findStandardShortfalls(module: ModuleSource): string[] {
  const lessonShortfalls = module.lessons.flatMap((lesson) => {
    const wordCount = countWords(lesson.bodyMd);
    const isLengthValid = wordCount >= MIN_LESSON_WORDS && wordCount <= MAX_LESSON_WORDS;
    return [
      ...(isLengthValid
        ? []
        : [`${wordCount} words, expected ${MIN_LESSON_WORDS}-${MAX_LESSON_WORDS}`]),
      ...(listLessonFigures(lesson.bodyMd).length > 0 ? [] : ['no figure']),
    ].map((detail) => describeFault(lesson, detail));
  });
  const countShortfalls = (['cards', 'questions', 'oralQuestions'] as const)
    .filter((kind) => module[kind].length < MIN_COUNTS[kind])
    .map((kind) => `${module[kind].length} ${kind}, expected at least ${MIN_COUNTS[kind]}`);

  return [
    ...lessonShortfalls,
    ...[...countShortfalls, ...findQuestionMixShortfalls(module.questions)].map(
      (detail) => `module ${module.id}: ${detail}`,
    ),
  ];
}

export function countModuleItems(modules: ModuleSource[]): Record<string, number> {
  const cards = modules.flatMap((module) => module.cards);
  const questions = modules.flatMap((module) => module.questions);
  return {
    lessons: modules.flatMap((module) => module.lessons).length,
    diagrams: modules.flatMap((module) => module.diagrams).length,
    cards: cards.length,
    pictureCards: cards.filter((card) => card.figure).length,
    questions: questions.length,
    pictureQuestions: questions.filter((question) => question.figure).length,
    oralQuestions: modules.flatMap((module) => module.oralQuestions).length,
  };
}
