import { isColregsCitation, isWithinCitation, segmentCitations } from './citations';

function listLinks(text, moduleId) {
  return segmentCitations(text, moduleId).flatMap((segment) => segment.paragraphRef ?? []);
}

it('links a Rule down to its sub-paragraph', () => {
  expect(segmentCitations('See Rule 17(a)(ii).', 'safety')).toEqual([
    { text: 'See ' },
    { text: 'Rule 17(a)(ii)', paragraphRef: 'Rule 17(a)(ii)' },
    { text: '.' },
  ]);
});

it('links a bare Annex in a COLREGs module', () => {
  expect(listLinks('Annex IV lists them', 'signals')).toEqual(['Annex IV']);
});

it('does not link a MARPOL Annex to the COLREGs', () => {
  expect(listLinks('MARPOL Annex I, and Annex IV too', 'pollution')).toEqual([]);
});

it('links a named COLREGs Annex in any module', () => {
  expect(listLinks('COLREGs Annex I 2(a) applies', 'tenders')).toEqual(['Annex I 2(a)']);
});

it.each([
  ['Rule 19(d)', true],
  ['Annex III 3', true],
  ['MARPOL Annex I', false],
  ['SOLAS V/34', false],
])('classifies the source %s as COLREGs: %s', (source, expected) => {
  expect(isColregsCitation(source)).toBe(expected);
});

it('does not take Rule 19 for a paragraph of Rule 1', () => {
  expect(isWithinCitation('Rule 19(a)', 'Rule 1')).toBe(false);
});
