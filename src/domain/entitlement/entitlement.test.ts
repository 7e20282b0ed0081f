import { getAccessStatus, isRecentlyLapsed } from './entitlement';

function buildEntitlement(fields = {}) {
  return {
    active: true,
    expiresAt: '2027-01-10T09:00:00.000Z',
    lastVerifiedAt: '2027-01-01T09:00:00.000Z',
    ...fields,
  };
}

it.each([
  ['2027-01-10T09:00Z', 'active'],
  ['2027-01-10T09:01Z', 'grace'],
  ['2027-01-17T09:00Z', 'grace'],
  ['2027-01-17T09:01Z', 'lapsed'],
])(
  'gives an unchecked subscription that expired on 10 January at %s the status %s',
  (instant, expectedStatus) => {
    expect(getAccessStatus(buildEntitlement(), new Date(instant))).toBe(expectedStatus);
  },
);

it('stays active when the store has confirmed it after expiresAt', () => {
  const entitlement = buildEntitlement({ lastVerifiedAt: '2027-01-12T09:00:00.000Z' });

  expect(getAccessStatus(entitlement, new Date('2027-01-12T10:00Z'))).toBe('active');
});

it.each([
  ['2027-01-24T09:00Z', true],
  ['2027-01-25T09:00Z', false],
])('reports a lapse of 10 January at %s as recent: %s', (instant, expected) => {
  expect(isRecentlyLapsed(buildEntitlement({ active: false }), new Date(instant))).toBe(expected);
});
