import { getColumnLengths } from './tableLayout';

const ROWS = [
  ['Rule', 'Action'],
  ['14', 'Turn to port'],
];

it('gives each column its longest word and shares the rest by cell length', () => {
  expect(getColumnLengths(ROWS, 22)).toEqual([8, 14]);
});

it('returns null when the longest words do not fit side by side', () => {
  expect(getColumnLengths(ROWS, 13)).toBeNull();
});

it('returns null when a cell would wrap to more than five lines', () => {
  expect(getColumnLengths([['Rule', 'go '.repeat(40)]], 30)).toBeNull();
});
