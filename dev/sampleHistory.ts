import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { Grade } from '../src/domain/flashcards/cardState';
import { buildReviewQueue } from '../src/domain/flashcards/reviewQueue';
import { FULL_SCOPE } from '../src/domain/mockExams/mockAttempt';
import type { Question } from '../src/domain/syllabus/types';
import type { Services } from '../src/services/Services';
import { selectDeck, selectNewCardAllowance } from '../src/store/cards/selectors';
import { gradeCard } from '../src/store/cards/thunks';
import type { AppStore } from '../src/store/createStore';
import { selectHasPaidAccess, selectUnlockedModules } from '../src/store/entitlement/selectors';
import { refreshEntitlement } from '../src/store/entitlement/thunks';
import { setNow } from '../src/store/environment/slice';
import { markLessonRead } from '../src/store/lessons/slice';
import { setCurrentAnswer, setCurrentIndex } from '../src/store/mocks/slice';
import { startMock, submitMock } from '../src/store/mocks/thunks';
import { openStore } from '../src/store/openStore';
import { createSeededRandom } from './fakes/createSeededRandom';
import { writeSampleReports } from './writeSampleReports';

const MOCK_DURATION_MS = 14 * millisecondsInMinute;
const FULL_PAPER_INTERVAL_DAYS = 7;

export function getCorrectAnswer(question: Question): string[] {
  return question.type === 'match'
    ? question.pairs.map((pair) => pair.right)
    : question.answers.slice(0, 1);
}

function getWrongAnswer(question: Question): string[] {
  if (question.type === 'match') return getCorrectAnswer(question).reverse();
  return question.options.filter((option) => !question.answers.includes(option)).slice(0, 1);
}

function readLessons(store: AppStore, lessonCount: number, now: Date): void {
  const lessons = selectUnlockedModules(store.getState()).flatMap((module) => module.lessons);
  for (const { id } of lessons
    .slice(0, lessonCount)
    .filter(({ id }) => !(id in store.getState().lessons))) {
    store.dispatch(markLessonRead({ lessonId: id, readAt: now.toISOString() }));
  }
}

function reviewCards(store: AppStore, random: () => number, now: Date): void {
  const state = store.getState();
  for (const card of buildReviewQueue(
    selectDeck(state),
    selectNewCardAllowance(state).remainingCount,
    now,
  )) {
    const fraction = random();
    if (fraction < 0.1) store.dispatch(gradeCard(card, Grade.Again));
    store.dispatch(gradeCard(card, fraction > 0.75 ? Grade.Easy : Grade.Good));
  }
}

function chooseScope(store: AppStore, dayIndex: number): string {
  const state = store.getState();
  if (selectHasPaidAccess(state) && (dayIndex + 1) % FULL_PAPER_INTERVAL_DAYS === 0)
    return FULL_SCOPE;
  const modules = selectUnlockedModules(state);
  return modules[dayIndex % modules.length]?.id ?? FULL_SCOPE;
}

function answerMock(store: AppStore, accuracy: number, random: () => number): void {
  for (const [index, { question }] of (store.getState().mocks.active?.items ?? []).entries()) {
    store.dispatch(setCurrentIndex(index));
    store.dispatch(
      setCurrentAnswer(random() < accuracy ? getCorrectAnswer(question) : getWrongAnswer(question)),
    );
  }
}

/** Stores the result of studying every day for `dayCount` days, up to yesterday. */
export async function writeSampleHistory(
  services: Services,
  dayCount: number,
  seed: number = 1,
): Promise<void> {
  const random = createSeededRandom(seed);
  const startMs = services.clock.now().getTime() - dayCount * millisecondsInDay;
  let now = new Date(startMs);
  const { store, repository } = await openStore({
    ...services,
    clock: { now: () => now },
    randomness: { ...services.randomness, getFraction: random },
  });
  await store.dispatch(refreshEntitlement());

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    now = new Date(startMs + dayIndex * millisecondsInDay);
    store.dispatch(setNow(now.getTime()));
    const lessonsPerDay = selectHasPaidAccess(store.getState()) ? 1.5 : 0.18;
    readLessons(store, Math.ceil((dayIndex + 1) * lessonsPerDay), now);
    reviewCards(store, random, now);
    store.dispatch(startMock(chooseScope(store, dayIndex)));
    answerMock(store, 0.55 + (0.35 * dayIndex) / dayCount, random);
    now = new Date(now.getTime() + MOCK_DURATION_MS);
    store.dispatch(submitMock());
  }
  if (dayCount > 0 && selectHasPaidAccess(store.getState())) {
    writeSampleReports(repository, services.clock.now());
  }
  await repository.flush();
  await repository.close();
}
