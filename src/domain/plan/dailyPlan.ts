import { MATURE_INTERVAL_DAYS } from '../flashcards/cardState';
import type { Deck } from '../flashcards/deck';
import type { NewCardAllowance } from '../flashcards/newCardPacing';
import { countReviewQueue } from '../flashcards/reviewQueue';
import { getPaperFormat } from '../mockExams/mockAttempt';
import type { AttemptSummary } from '../mockExams/mockHistory';
import type { LessonProgress } from '../progress/lessonProgress';
import type { LessonSummary, Module } from '../syllabus/types';
import { countDaysUntil, getStudyDayStart } from '../time/studyDay';
import { findNextLesson } from './findNextLesson';

const SECONDS_PER_DUE_CARD = 12;
const SECONDS_PER_NEW_CARD = 25;
const MAX_LESSONS_PER_DAY = 3;
/** More cards than this left over from earlier days is a backlog. */
const BACKLOG_CARD_COUNT = 60;
/** The most cards that the plan asks for at once while a backlog lasts. */
const CATCH_UP_CARD_COUNT = 100;

export interface PlanInputs {
  /** The unlocked modules. */
  modules: Module[];
  deck: Deck;
  allowance: NewCardAllowance;
  lessonProgress: LessonProgress;
  attempts: AttemptSummary[];
  weakestModuleId: string;
  examDate: string | null;
  now: Date;
}

export type Pace =
  | { status: 'noDate' | 'pastDate' | 'examDay' | 'covered' }
  | { status: 'backlog'; overdueCount: number }
  | { status: 'onTrack' | 'behind'; finishDate: Date };

export interface DailyPlan {
  cards: { count: number; minutes: number };
  /** Null once every lesson is read. */
  lesson: { next: LessonSummary; isDone: boolean } | null;
  mock: { moduleId: string; minutes: number; isDone: boolean };
  pace: Pace;
}

function getLessonsPerDay(lessonCount: number, daysUntilExam: number | null): number {
  if (daysUntilExam === null || daysUntilExam < 0) return 1;
  const availableDays = Math.max(1, daysUntilExam - MATURE_INTERVAL_DAYS);
  return Math.min(MAX_LESSONS_PER_DAY, Math.max(1, Math.ceil(lessonCount / availableDays)));
}

function planCards({ deck, allowance, now }: PlanInputs, hasBacklog: boolean): DailyPlan['cards'] {
  const queue = countReviewQueue(deck, hasBacklog ? 0 : allowance.remainingCount, now);
  const dueCount = hasBacklog ? Math.min(queue.dueCount, CATCH_UP_CARD_COUNT) : queue.dueCount;
  const seconds = dueCount * SECONDS_PER_DUE_CARD + queue.newCount * SECONDS_PER_NEW_CARD;
  return { count: dueCount + queue.newCount, minutes: Math.ceil(seconds / 60) };
}

interface PaceInputs {
  daysUntilExam: number | null;
  overdueCount: number;
  /** Study days, counting today, that the remaining lessons and new cards need. */
  requiredDays: number;
  now: Date;
}

function getPace({ daysUntilExam, overdueCount, requiredDays, now }: PaceInputs): Pace {
  if (daysUntilExam !== null && daysUntilExam < 0) return { status: 'pastDate' };
  if (daysUntilExam === 0) return { status: 'examDay' };
  if (overdueCount > BACKLOG_CARD_COUNT) return { status: 'backlog', overdueCount };
  if (daysUntilExam === null) return { status: 'noDate' };
  if (requiredDays === 0) return { status: 'covered' };
  const finishDate = getStudyDayStart(now, requiredDays - 1);
  return { status: requiredDays <= daysUntilExam ? 'onTrack' : 'behind', finishDate };
}

export function buildDailyPlan(inputs: PlanInputs): DailyPlan {
  const { modules, deck, allowance, lessonProgress, attempts, weakestModuleId, examDate, now } =
    inputs;
  const dayStartMs = getStudyDayStart(now).getTime();
  const isToday = (instant: string | undefined): boolean =>
    instant !== undefined && Date.parse(instant) >= dayStartMs;

  const daysUntilExam = examDate === null ? null : countDaysUntil(examDate, now);
  const overdueCount = deck.seenCards.filter(
    ({ offerMs }) => offerMs > 0 && offerMs < dayStartMs,
  ).length;
  const readTimes = modules
    .flatMap((module) => module.lessons)
    .map(({ id }) => lessonProgress[id]?.readAt);
  const unreadCount = readTimes.filter((readAt) => readAt === undefined).length;
  const readTodayCount = readTimes.filter(isToday).length;
  const lessonsPerDay = getLessonsPerDay(unreadCount + readTodayCount, daysUntilExam);
  const nextLesson = findNextLesson(modules, lessonProgress);

  const countDays = (remainingCount: number, doneTodayCount: number, dailyCount: number): number =>
    remainingCount === 0
      ? 0
      : Math.ceil((remainingCount + Math.min(doneTodayCount, dailyCount)) / dailyCount);
  const requiredDays = Math.max(
    countDays(unreadCount, readTodayCount, lessonsPerDay),
    countDays(
      deck.unseenCards.length,
      allowance.dailyLimit - allowance.remainingCount,
      allowance.dailyLimit,
    ),
  );

  return {
    cards: planCards(inputs, overdueCount > BACKLOG_CARD_COUNT),
    lesson: nextLesson ? { next: nextLesson, isDone: readTodayCount >= lessonsPerDay } : null,
    mock: {
      moduleId: weakestModuleId,
      minutes: getPaperFormat(weakestModuleId).minutes,
      isDone: isToday(attempts.at(-1)?.submittedAt),
    },
    pace: getPace({ daysUntilExam, overdueCount, requiredDays, now }),
  };
}
