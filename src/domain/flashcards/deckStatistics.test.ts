import { buildTestDeck, NOW } from '../../../test/builders';
import { countDeck } from './deck';
import { forecastReviews, listMostLapsedCards } from './deckStatistics';

it('forecasts 14 days, with overdue cards on the first', () => {
  const dueDates = ['2027-01-02', '2027-01-11', '2027-01-13', '2027-01-24', '2027-01-25'];
  const deck = buildTestDeck(
    5,
    dueDates.map((date) => ({ dueAt: `${date}T12:00:00.000Z` })),
  );

  expect(forecastReviews(deck, NOW).map((day) => day.dueCount)).toEqual([
    2, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1,
  ]);
});

it('lists only lapsed cards, most lapses first', () => {
  const deck = buildTestDeck(3, [{ lapses: 1 }, { lapses: 0 }, { lapses: 4 }]);

  expect(listMostLapsedCards(deck).map((card) => card.cardId)).toEqual(['card-2', 'card-0']);
});

it('counts a card as mature from an interval of 21 days', () => {
  expect(countDeck(buildTestDeck(5, [{ intervalDays: 20 }, { intervalDays: 21 }]))).toEqual({
    newCount: 3,
    learningCount: 1,
    matureCount: 1,
  });
});
