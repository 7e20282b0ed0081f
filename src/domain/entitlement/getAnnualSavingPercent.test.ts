import { getAnnualSavingPercent } from './getAnnualSavingPercent';

it('rounds a saving of 49.97% down', () => {
  expect(getAnnualSavingPercent(89.99, 14.99)).toBe(49);
});

it('returns 0 when the annual plan costs more', () => {
  expect(getAnnualSavingPercent(130, 10)).toBe(0);
});
