import { buildCardProgress, buildModule, buildTestDeck, NOW } from '../../../test/builders';
import { applyGrade } from './applyGrade';
import { Grade } from './cardState';
import { buildDeck } from './deck';
import { buildReviewQueue, getNextOfferTime } from './reviewQueue';

const RENEWAL_TIME = new Date('2027-01-12T04:00Z');

function listQueueIds(deck, newCardLimit, now) {
  return buildReviewQueue(deck, newCardLimit, new Date(now)).map((card) => card.cardId);
}

function buildDeckGradedGoodAt(instant) {
  return buildTestDeck(1, [applyGrade(buildCardProgress(), Grade.Good, new Date(instant))]);
}

it('offers a new card graded Good on Monday 22:00 on Tuesday 08:00', () => {
  expect(listQueueIds(buildDeckGradedGoodAt('2027-01-11T22:00Z'), 0, '2027-01-12T08:00Z')).toEqual([
    'card-0',
  ]);
});

it('does not offer a card within 8 hours of its last grade', () => {
  expect(listQueueIds(buildDeckGradedGoodAt('2027-01-11T22:00Z'), 0, '2027-01-12T05:59Z')).toEqual(
    [],
  );
});

it('does not offer a card before 04:00 on its due day', () => {
  expect(listQueueIds(buildDeckGradedGoodAt('2027-01-11T09:00Z'), 0, '2027-01-12T03:59Z')).toEqual(
    [],
  );
});

it('starts the study day at 04:00 in the local time zone', () => {
  setTimeZone('America/Antigua');

  expect(getNextOfferTime(buildDeckGradedGoodAt('2027-01-11T14:00Z'), RENEWAL_TIME)).toEqual(
    new Date('2027-01-12T08:00Z'),
  );
});

it('reports the moment at which the next card is really offered', () => {
  expect(getNextOfferTime(buildDeckGradedGoodAt('2027-01-11T22:00Z'), RENEWAL_TIME)).toEqual(
    new Date('2027-01-12T06:00Z'),
  );
});

it('reports the renewal of the allowance while unseen cards remain', () => {
  const deck = buildTestDeck(2, [{ dueAt: '2027-02-01T09:00:00.000Z' }]);

  expect(getNextOfferTime(deck, RENEWAL_TIME)).toEqual(new Date('2027-01-12T04:00Z'));
});

it('puts due cards, longest overdue first, before new ones', () => {
  const deck = buildTestDeck(3, [
    { dueAt: '2027-01-10T09:00:00.000Z' },
    { dueAt: '2027-01-02T09:00:00.000Z' },
  ]);

  expect(listQueueIds(deck, 5, NOW)).toEqual(['card-1', 'card-0', 'card-2']);
});

it.each([
  [60, 80],
  [61, 61],
  [300, 100],
])('with %d overdue cards and 20 new ones allowed, queues %d', (overdueCount, expectedLength) => {
  const deck = buildTestDeck(400, Array(overdueCount).fill({ dueAt: '2026-12-28T09:00:00.000Z' }));

  expect(listQueueIds(deck, 20, NOW)).toHaveLength(expectedLength);
});

it('takes new cards from read lessons first', () => {
  const lessonProgress = {
    'colregs-lesson-1': { lessonId: 'colregs-lesson-1', readAt: NOW.toISOString() },
  };
  const deck = buildDeck(buildModule({ lessonCount: 3, cardsPerLesson: 2 }), {}, lessonProgress);

  expect(listQueueIds(deck, 3, NOW)).toEqual(['card-2', 'card-3', 'card-0']);
});

it('leaves out progress for a card that the module does not contain', () => {
  const deck = buildDeck(buildModule(), { removed: buildCardProgress({ cardId: 'removed' }) }, {});

  expect(listQueueIds(deck, 0, NOW)).toEqual([]);
});
