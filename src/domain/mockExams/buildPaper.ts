import { shuffle, type RandomSource } from '../random/shuffle';
import { QUESTION_TYPES, type Question } from '../syllabus/types';
import type { PaperItem } from './mockAttempt';
import type { MockHistory } from './mockHistory';

const UNSEEN_PRIORITY = -1;

interface PaperOptions {
  /** The question bank of each module in scope. */
  banks: Question[][];
  questionCount: number;
  lastCorrectAttempts: MockHistory['lastCorrectAttempts'];
  random: RandomSource;
}

/** Merges `groups` so that any prefix of the result draws on each in proportion to its size. */
function interleaveGroups<T>(groups: T[][], random: RandomSource): T[] {
  return groups
    .flatMap((group) => {
      const offset = random();
      return group.map((item, index) => ({ item, position: (index + offset) / group.length }));
    })
    .sort((first, second) => first.position - second.position)
    .map(({ item }) => item);
}

/** Orders a bank: unseen, then missed, then those answered correctly longest ago. */
function rankBank(bank: Question[], options: PaperOptions): Question[] {
  const { lastCorrectAttempts, questionCount, random } = options;
  const questionsByPriority = new Map<number, Question[]>();
  for (const question of bank) {
    const priority = lastCorrectAttempts[question.id] ?? UNSEEN_PRIORITY;
    const questions = questionsByPriority.get(priority);
    if (questions) questions.push(question);
    else questionsByPriority.set(priority, [question]);
  }

  const rankedQuestions: Question[] = [];
  for (const [, questions] of [...questionsByPriority].sort(
    ([first], [second]) => first - second,
  )) {
    if (rankedQuestions.length >= questionCount) {
      rankedQuestions.push(...questions);
      continue;
    }
    const typeGroups = QUESTION_TYPES.map((type) =>
      shuffle(
        questions.filter((question) => question.type === type),
        random,
      ),
    );
    rankedQuestions.push(...interleaveGroups(typeGroups, random));
  }
  return rankedQuestions;
}

function selectQuestions(options: PaperOptions): Question[] {
  const rankedBanks = options.banks.map((bank) => rankBank(bank, options));
  const candidates = interleaveGroups(rankedBanks, options.random);
  const firstOfEachModule = rankedBanks.flatMap((bank) => bank.slice(0, 1));
  const firstOfEachType = QUESTION_TYPES.flatMap(
    (type) => candidates.find((question) => question.type === type) ?? [],
  );
  const preferredQuestions = new Set([
    ...firstOfEachModule,
    ...firstOfEachType,
    ...candidates.slice(0, options.questionCount),
  ]);
  return [...preferredQuestions].slice(0, options.questionCount);
}

function shuffleOptions(question: Question, random: RandomSource): Question {
  if (question.type === 'mcq') return { ...question, options: shuffle(question.options, random) };
  if (question.type !== 'match') return question;
  const rightSides = question.pairs.map((pair) => pair.right);
  return { ...question, options: shuffle(rightSides, random) };
}

/** Builds a paper that covers every bank, in proportion to its size, and every question type. */
export function buildPaper(options: PaperOptions): PaperItem[] {
  return shuffle(selectQuestions(options), options.random).map((question) => ({
    question: shuffleOptions(question, options.random),
    given: [],
    flagged: false,
  }));
}
