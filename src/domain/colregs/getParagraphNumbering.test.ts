import { getParagraphNumbering } from './getParagraphNumbering';

describe('getParagraphNumbering', () => {
  it('gives the unnumbered opening of a Rule no label', () => {
    expect(getParagraphNumbering('Rule 6', 'Rule 6', ['Rule 6', 'Rule 6(a)'])).toEqual({
      label: '',
      depth: 0,
    });
  });

  it('indents a sub-paragraph under a parent that has text', () => {
    const refs = ['Rule 6', 'Rule 6(a)', 'Rule 6(a)(ii)'];

    expect(getParagraphNumbering('Rule 6(a)(ii)', 'Rule 6', refs)).toEqual({
      label: '(ii)',
      depth: 1,
    });
  });

  it('keeps a parent that has no text in the label', () => {
    const refs = ['Rule 17(a)(i)', 'Rule 17(a)(ii)'];

    expect(getParagraphNumbering('Rule 17(a)(ii)', 'Rule 17', refs)).toEqual({
      label: '(a)(ii)',
      depth: 0,
    });
  });

  it('does not treat section 1 of an Annex as the parent of section 10', () => {
    const refs = ['Annex I 1', 'Annex I 10(a)'];

    expect(getParagraphNumbering('Annex I 10(a)', 'Annex I', refs)).toEqual({
      label: '10(a)',
      depth: 0,
    });
  });
});
