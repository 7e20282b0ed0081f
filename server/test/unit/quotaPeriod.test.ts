import { expect, it } from 'vitest';
import { getQuotaPeriod } from '../../src/quotaPeriod.js';

it.each([
  ['2027-12-31T23:59:59.999Z', '2027-12-01', '2028-01-01'],
  ['2028-01-01T00:00:00.000Z', '2028-01-01', '2028-02-01'],
  ['2027-09-30T21:00:00-04:00', '2027-10-01', '2027-11-01'],
])('puts %s in the period from %s to %s', (time, periodStart, resetDate) => {
  expect(getQuotaPeriod(new Date(time))).toEqual({ periodStart, resetDate });
});
