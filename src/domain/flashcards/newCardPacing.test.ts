import { buildCardProgress, buildTestDeck, NOW } from '../../../test/builders';
import { applyGrade } from './applyGrade';
import { Grade } from './cardState';
import { getAllowanceRenewalTime, getNewCardAllowance } from './newCardPacing';

function buildDeckAfterNewCards(cardCount, gradedCount, instant) {
  const progress = applyGrade(buildCardProgress(), Grade.Good, new Date(instant));
  return buildTestDeck(cardCount, Array(gradedCount).fill(progress));
}

it('offers 20 of 800 unseen cards without an exam date', () => {
  expect(getNewCardAllowance(buildTestDeck(800), null, NOW).remainingCount).toBe(20);
});

it.each([
  ['finishes 21 days before the exam', '2027-02-21', 40],
  ['offers at least 10 a day', '2028-01-11', 10],
  ['offers at most 60 a day', '2027-01-15', 60],
  ['offers 20 a day once the exam has passed', '2027-01-10', 20],
])('with 800 unseen cards %s', (_title, examDate, expectedLimit) => {
  expect(getNewCardAllowance(buildTestDeck(800), examDate, NOW).dailyLimit).toBe(expectedLimit);
});

it('keeps the daily limit constant as the day’s cards are graded', () => {
  expect(getNewCardAllowance(buildDeckAfterNewCards(800, 30, NOW), '2027-02-21', NOW)).toEqual({
    dailyLimit: 40,
    remainingCount: 10,
  });
});

it('renews the allowance on the next study day', () => {
  const deck = buildDeckAfterNewCards(800, 20, NOW);

  expect(getNewCardAllowance(deck, null, new Date('2027-01-12T04:00Z')).remainingCount).toBe(20);
});

it.each([
  ['at once', '2027-01-11T10:00Z'],
  ['at 05:00 there', '2027-01-11T13:00Z'],
])(
  'gives no second allowance in Los Angeles %s after finishing at 05:00 in New York',
  (_title, instant) => {
    setTimeZone('America/New_York');
    const deck = buildDeckAfterNewCards(800, 20, '2027-01-11T10:00Z');
    setTimeZone('America/Los_Angeles');

    expect(getNewCardAllowance(deck, null, new Date(instant)).remainingCount).toBe(0);
  },
);

it.each([
  ['America/New_York', '2027-01-12T09:00Z'],
  ['America/Los_Angeles', '2027-01-12T12:00Z'],
])(
  'after finishing at 05:00 in New York, dates the renewal in %s at %s',
  (timeZone, expectedTime) => {
    setTimeZone('America/New_York');
    const deck = buildDeckAfterNewCards(800, 20, '2027-01-11T10:00Z');
    setTimeZone(timeZone);

    expect(getAllowanceRenewalTime(deck, null, new Date('2027-01-11T10:00Z'))).toEqual(
      new Date(expectedTime),
    );
  },
);
