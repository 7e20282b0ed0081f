import { MATURE_INTERVAL_DAYS } from '../flashcards/cardState';
import type { Deck } from '../flashcards/deck';
import type { NewCardAllowance } from '../flashcards/newCardPacing';
import { countReviewQueue, type QueueCounts } from '../flashcards/reviewQueue';
import { getPaperFormat } from '../mockExams/mockAttempt';
import type { AttemptSummary } from '../mockExams/mockHistory';
import type { LessonProgress } from '../progress/lessonProgress';
import type { LessonSummary, Module } from '../syllabus/types';
import { countDaysUntil, getStudyDayStart, toLocalIsoDate } from '../time/studyDay';
import { findNextLesson } from './findNextLesson';

const SECONDS_PER_DUE_CARD = 12;
const SECONDS_PER_NEW_CARD = 25;
const MAX_LESSONS_PER_DAY = 3;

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

function planCards({ queuedCount, newCount }: QueueCounts): DailyPlan['cards'] {
  const seconds = (queuedCount - newCount) * SECONDS_PER_DUE_CARD + newCount * SECONDS_PER_NEW_CARD;
  return { count: queuedCount, minutes: Math.ceil(seconds / 60) };
}

interface PaceInputs {
  examDate: string | null;
  backlogCount: number;
  /** Study days, counting today, that the remaining lessons and new cards need. */
  requiredDays: number;
  now: Date;
}

function getPace({ examDate, backlogCount, requiredDays, now }: PaceInputs): Pace {
  if (examDate !== null && countDaysUntil(examDate, now) < 0) return { status: 'pastDate' };
  if (examDate === toLocalIsoDate(now)) return { status: 'examDay' };
  if (backlogCount > 0) return { status: 'backlog', overdueCount: backlogCount };
  if (examDate === null) return { status: 'noDate' };
  if (requiredDays === 0) return { status: 'covered' };
  const finishDate = getStudyDayStart(now, requiredDays - 1);
  return { status: countDaysUntil(examDate, finishDate) > 0 ? 'onTrack' : 'behind', finishDate };
}

export function buildDailyPlan(inputs: PlanInputs): DailyPlan {
  const { modules, deck, allowance, lessonProgress, attempts, weakestModuleId, examDate, now } =
    inputs;
  const dayStart = getStudyDayStart(now);
  const isToday = (instant: string | undefined): boolean =>
    instant !== undefined && Date.parse(instant) >= dayStart.getTime();

  const daysUntilExam = examDate === null ? null : countDaysUntil(examDate, dayStart);
  const queueCounts = countReviewQueue(deck, allowance.remainingCount, now);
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
    cards: planCards(queueCounts),
    lesson: nextLesson ? { next: nextLesson, isDone: readTodayCount >= lessonsPerDay } : null,
    mock: {
      moduleId: weakestModuleId,
      minutes: getPaperFormat(weakestModuleId).minutes,
      isDone: isToday(attempts.at(-1)?.submittedAt),
    },
    pace: getPace({ examDate, backlogCount: queueCounts.backlogCount, requiredDays, now }),
  };
}
