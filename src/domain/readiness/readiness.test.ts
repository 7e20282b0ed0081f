import {
  computeModuleReadiness,
  computeOverallReadiness,
  findLargestGap,
  isReady,
} from './readiness';
import { roundScore } from './roundScore';

function buildReadiness(inputs) {
  return computeModuleReadiness({
    readLessonCount: 0,
    lessonCount: 12,
    matureCardCount: 0,
    cardCount: 100,
    recentScores: [],
    ...inputs,
  });
}

it('weighs lessons 20, mature cards 30 and mocks 50', () => {
  expect(
    buildReadiness({ readLessonCount: 6, matureCardCount: 10, recentScores: [60, 80] }),
  ).toEqual({
    score: 48,
    points: { lessons: 10, cards: 3, mocks: 35 },
  });
});

it('is 0 without any progress', () => {
  expect(buildReadiness({}).score).toBe(0);
});

it('is Ready at exactly 80', () => {
  expect(
    isReady(
      buildReadiness({ readLessonCount: 8, matureCardCount: 100, recentScores: [70, 75, 75] }),
    ),
  ).toBe(true);
});

it('is not Ready at 79.7', () => {
  expect(
    isReady(buildReadiness({ readLessonCount: 12, matureCardCount: 99, recentScores: [60] })),
  ).toBe(false);
});

it('averages the modules for the overall score', () => {
  expect(
    computeOverallReadiness([
      buildReadiness({ readLessonCount: 12 }),
      buildReadiness({ recentScores: [100] }),
    ]).score,
  ).toBe(35);
});

it('names the part with the most points to gain', () => {
  expect(findLargestGap(buildReadiness({ recentScores: [90] }))).toBe('cards');
});

it.each([
  [69.6, 69],
  [70, 70],
  [79.9, 79],
  [80.4, 80],
  [99.7, 99],
  [76.7, 77],
])('displays %d as %d', (score, expectedScore) => {
  expect(roundScore(score)).toBe(expectedScore);
});
