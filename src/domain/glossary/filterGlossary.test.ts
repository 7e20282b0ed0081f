import { filterGlossary } from './filterGlossary';

const ENTRIES = [
  { id: 'heel', term: 'Heel', aliases: [], definition: 'Gîte causée par le vent, pas une list.' },
  { id: 'list', term: 'List', aliases: [], definition: 'Stały przechył.' },
  { id: 'give-way', term: 'Give-way vessel', aliases: [], definition: 'السَّفينة التي تُفسح الطريق' },
  { id: 'nuc', term: 'Not under command', aliases: ['NUC'], definition: '失去控制的船舶' },
].map((entry) => ({ ...entry, moduleId: 'colregs' }));

function listMatchingIds(query: string) {
  return filterGlossary(ENTRIES, query).map((entry) => entry.id);
}

describe('filterGlossary', () => {
  it('ranks a term above a definition that mentions it', () => {
    expect(listMatchingIds('list')).toEqual(['list', 'heel']);
  });

  it.each([
    ['an alias', 'nuc', 'nuc'],
    ['a space for a hyphen', 'give way', 'give-way'],
    ['French without accents', 'gite causee', 'heel'],
    ['Polish without the stroke', 'przechyl', 'list'],
    ['Arabic without vowel signs', 'السفينة', 'give-way'],
    ['part of a Chinese definition', '控制', 'nuc'],
    ['words in another order', 'vent gite', 'heel'],
  ])('matches %s', (_description, query, expectedId) => {
    expect(listMatchingIds(query)).toEqual([expectedId]);
  });

  it('returns every entry for a blank query', () => {
    expect(listMatchingIds('  ')).toEqual(['heel', 'list', 'give-way', 'nuc']);
  });
});
