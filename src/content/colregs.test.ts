import { getCitedRule, listColregsRules } from './colregs';

describe('listColregsRules', () => {
  it('lists Rules 1 to 41 and then the four Annexes', () => {
    const refs = listColregsRules().map((rule) => rule.ref);

    expect([refs[0], refs[9], ...refs.slice(40)]).toEqual([
      'Rule 1',
      'Rule 10',
      'Rule 41',
      'Annex I',
      'Annex II',
      'Annex III',
      'Annex IV',
    ]);
  });

  it('has all 388 paragraphs', () => {
    expect(listColregsRules().flatMap((rule) => rule.paragraphs)).toHaveLength(388);
  });
});

describe('getCitedRule', () => {
  it.each([
    ['Rule 1', 'rule-1'],
    ['Rule 17(a)', 'rule-17'],
    ['Annex II', 'annex-2'],
    ['Annex I 2(a)', 'annex-1'],
    ['Rule 5(a)', undefined],
    ['Rule 42', undefined],
  ])('resolves %s to %s', (citedRef, expectedId) => {
    expect(getCitedRule(citedRef)?.id).toBe(expectedId);
  });
});
