import { buildPaperItem, NOW } from '../../../test/builders';
import { isItemAnswered, isItemCorrect, markPaper } from './markPaper';
import { setPair } from './pairAnswer';

const MATCH_QUESTION = {
  type: 'match',
  pairs: [
    { left: 'One', right: 'Starboard' },
    { left: 'Two', right: 'Port' },
    { left: 'Three', right: 'Astern' },
  ],
};

it('marks a matching question correct when every pair is right', () => {
  expect(isItemCorrect(buildPaperItem(MATCH_QUESTION, ['Starboard', 'Port', 'Astern']))).toBe(true);
});

it('gives nothing for a partly right matching question', () => {
  expect(isItemCorrect(buildPaperItem(MATCH_QUESTION, ['Starboard', 'Astern', 'Port']))).toBe(
    false,
  );
});

it('counts a half-paired matching question as unanswered', () => {
  expect(isItemAnswered(buildPaperItem(MATCH_QUESTION, ['Starboard', '', '']))).toBe(false);
});

it('counts a blank that holds only spaces as unanswered', () => {
  expect(isItemAnswered(buildPaperItem({ type: 'blank' }, ['  ']))).toBe(false);
});

it('moves an option from its old pair to the new one', () => {
  expect(setPair(['Port', '', ''], 3, 1, 'Port')).toEqual(['', 'Port', '']);
});

it('scores an unanswered question as wrong', () => {
  const items = [['Starboard'], ['Port'], [], ['Starboard']].map((given) =>
    buildPaperItem({}, given),
  );

  expect(markPaper({ id: 'mock', scope: 'colregs', items }, 60, NOW).scorePct).toBe(50);
});
