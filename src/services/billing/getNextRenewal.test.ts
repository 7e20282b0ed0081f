import { getNextRenewal } from './getNextRenewal';

describe('getNextRenewal', () => {
  it.each([
    ['a month after the purchase', 'monthly', '2027-01-10', '2027-01-10', '2027-02-10'],
    ['a year after the purchase', 'annual', '2027-01-10', '2027-06-01', '2028-01-10'],
    ['the period in progress after renewals', 'monthly', '2026-10-10', '2027-03-25', '2027-04-10'],
    [
      'the next period at the moment of renewal',
      'monthly',
      '2027-01-10',
      '2027-02-10',
      '2027-03-10',
    ],
    ['the last day of a shorter month', 'monthly', '2027-01-31', '2027-02-01', '2027-02-28'],
    ['the earlier day after a shorter month', 'monthly', '2027-01-31', '2027-03-01', '2027-03-28'],
    ['28 February after a leap day', 'annual', '2028-02-29', '2028-03-01', '2029-02-28'],
    [
      'one period when now precedes the purchase',
      'monthly',
      '2027-01-10',
      '2020-01-01',
      '2027-02-10',
    ],
  ] as const)('returns %s', (_title, period, purchaseDate, currentDate, expectedDate) => {
    const renewal = getNextRenewal(
      new Date(`${purchaseDate}T23:30:00Z`),
      period,
      new Date(`${currentDate}T23:30:00Z`),
    );

    expect(renewal.toISOString()).toBe(`${expectedDate}T23:30:00.000Z`);
  });
});
