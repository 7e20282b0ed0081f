import { buildCardProgress, NOW } from '../../../test/builders';
import { applyGrade, forceCardDue } from './applyGrade';
import { Grade } from './cardState';
import { getOfferMs } from './offerTime';

const TOMORROW = new Date('2027-01-12T09:00:00Z');

function applyGrades(progress, grades, now = NOW) {
  return grades.reduce((current, grade) => applyGrade(current, grade, now), progress);
}

function buildScheduledCard() {
  return buildCardProgress({
    reps: 3,
    intervalDays: 15,
    lastGradedAt: '2027-01-05T09:00:00.000Z',
    dueAt: '2027-01-20T09:00:00.000Z',
  });
}

describe('relearning', () => {
  it('offers a card graded Again at once', () => {
    const progress = applyGrade(buildCardProgress(), Grade.Again, NOW);

    expect(getOfferMs(progress)).toBeLessThanOrEqual(NOW.getTime());
  });

  it('runs SM-2 on the pass that ends it', () => {
    const progress = applyGrades(buildScheduledCard(), [Grade.Again, Grade.Good]);

    expect(progress).toMatchObject({ isRelearning: false, reps: 1, intervalDays: 1 });
  });

  it('counts one lapse for two Again grades in a study day', () => {
    const progress = applyGrades(buildScheduledCard(), [Grade.Again, Grade.Again]);

    expect(progress).toMatchObject({ lapses: 1, ef: expect.closeTo(1.7) });
  });

  it('counts another lapse on the next study day', () => {
    const lapsed = applyGrade(buildScheduledCard(), Grade.Again, NOW);

    expect(applyGrade(lapsed, Grade.Again, TOMORROW).lapses).toBe(2);
  });

  it('keeps the interval at 1 day when a card is failed and passed twice in a day', () => {
    const progress = applyGrades(buildScheduledCard(), [
      Grade.Again,
      Grade.Good,
      Grade.Again,
      Grade.Good,
    ]);

    expect(progress.intervalDays).toBe(1);
  });
});

describe('a forced card', () => {
  it('is offered within 8 hours of its last grade', () => {
    const forced = forceCardDue('card-0', applyGrade(buildCardProgress(), Grade.Good, NOW), NOW);

    expect(getOfferMs(forced)).toBeLessThanOrEqual(NOW.getTime());
  });

  it('keeps its whole schedule when it is passed early', () => {
    const forced = forceCardDue('card-0', buildScheduledCard(), NOW);

    expect(applyGrade(forced, Grade.Easy, NOW)).toEqual(buildScheduledCard());
  });

  it('runs SM-2 when its own schedule offers it too', () => {
    const forced = forceCardDue('card-0', buildScheduledCard(), NOW);

    expect(applyGrade(forced, Grade.Good, new Date('2027-01-20T09:00:00Z')).intervalDays).toBe(38);
  });

  it('lapses on Again', () => {
    const forced = forceCardDue('card-0', buildScheduledCard(), NOW);

    expect(applyGrade(forced, Grade.Again, NOW)).toMatchObject({ lapses: 1, forcedDueAt: null });
  });

  it('does not grow its interval after the first of five passes in one day', () => {
    let progress;
    const intervals = [1, 2, 3, 4, 5].map(() => {
      progress = applyGrade(forceCardDue('card-0', progress, NOW), Grade.Good, NOW);
      return progress.intervalDays;
    });

    expect(intervals).toEqual([1, 1, 1, 1, 1]);
  });
});
