import { buildAttemptSummary, buildModule, buildTestDeck, NOW } from '../../../test/builders';
import { getNewCardAllowance } from '../flashcards/newCardPacing';
import { buildDailyPlan } from './dailyPlan';

const MODULES = [
  buildModule({ id: 'navigation', lessonCount: 10 }),
  buildModule({ lessonCount: 10, free: true }),
];
const TWO_WEEK_BACKLOG = buildTestDeck(400, Array(300).fill({ dueAt: '2026-12-28T09:00:00.000Z' }));

function buildPlan({ deck = buildTestDeck(100), examDate = null, ...inputs } = {}) {
  const allowance = getNewCardAllowance(deck, examDate, NOW);
  return buildDailyPlan({
    modules: MODULES,
    deck,
    allowance,
    lessonProgress: {},
    attempts: [],
    weakestModuleId: 'colregs',
    examDate,
    now: NOW,
    ...inputs,
  });
}

function buildLessonProgress(lessonIds, readAt) {
  return Object.fromEntries(lessonIds.map((lessonId) => [lessonId, { lessonId, readAt }]));
}

it('estimates the minutes for the day’s cards', () => {
  expect(buildPlan().cards).toEqual({ count: 20, minutes: 9 });
});

it('starts a new user on the first lesson of the free module', () => {
  expect(buildPlan().lesson.next.id).toBe('colregs-lesson-0');
});

it('continues the module that was read most recently', () => {
  const lessonProgress = buildLessonProgress(['navigation-lesson-0'], '2027-01-10T09:00:00.000Z');

  expect(buildPlan({ lessonProgress }).lesson).toMatchObject({
    next: { id: 'navigation-lesson-1' },
    isDone: false,
  });
});

it('marks the reading done after one lesson when there is no exam date', () => {
  expect(
    buildPlan({ lessonProgress: buildLessonProgress(['colregs-lesson-0'], NOW.toISOString()) })
      .lesson.isDone,
  ).toBe(true);
});

it('asks for more than one lesson a day when the exam is near', () => {
  const lessonProgress = buildLessonProgress(['colregs-lesson-0'], NOW.toISOString());

  expect(buildPlan({ lessonProgress, examDate: '2027-01-25' }).lesson.isDone).toBe(false);
});

it('marks the mock done after a paper in this study day', () => {
  expect(buildPlan({ attempts: [buildAttemptSummary()] }).mock.isDone).toBe(true);
});

it.each([
  [null, 'noDate'],
  ['2027-01-10', 'pastDate'],
  ['2027-01-11', 'examDay'],
  ['2027-01-15', 'behind'],
  ['2027-03-11', 'onTrack'],
])('reports the pace for exam date %s as %s', (examDate, expectedStatus) => {
  expect(buildPlan({ examDate }).pace.status).toBe(expectedStatus);
});

it.each(['2027-01-11T23:00Z', '2027-01-12T01:00Z'])(
  'stays on track at %s when the work ends on the day before the exam',
  (instant) => {
    expect(buildPlan({ examDate: '2027-01-18', now: new Date(instant) }).pace).toEqual({
      status: 'onTrack',
      finishDate: new Date('2027-01-17T04:00Z'),
    });
  },
);

it('dates the finish by the slower of lessons and cards', () => {
  expect(buildPlan({ examDate: '2027-03-11' }).pace.finishDate).toEqual(
    new Date('2027-01-30T04:00Z'),
  );
});

it('reports everything covered when no lesson or card is left', () => {
  expect(
    buildPlan({ modules: [], deck: buildTestDeck(0), examDate: '2027-03-11' }).pace.status,
  ).toBe('covered');
});

it('reports a two-week backlog', () => {
  expect(buildPlan({ deck: TWO_WEEK_BACKLOG }).pace).toEqual({
    status: 'backlog',
    overdueCount: 300,
  });
});

it('asks for one batch of 100 cards during a backlog', () => {
  expect(buildPlan({ deck: TWO_WEEK_BACKLOG }).cards).toEqual({ count: 100, minutes: 20 });
});
