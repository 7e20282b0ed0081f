import { isBlankAnswerCorrect } from './isBlankAnswerCorrect';

it.each([
  [' rule 5 ', 'Rule 5'],
  ['safe   speed', 'safe speed'],
  ['safe\u00A0speed', 'safe speed'],
  ['Starboard.', 'starboard'],
  ['master’s', "master's"],
  ['“mayday”', '"mayday"'],
  ['−0.15', '-0.15'],
  ['look out', 'look-out'],
  ['lookout', 'look-out'],
  ['stand–on', 'stand on'],
  ['not-under command', 'not under-command'],
  ['\u200FRule 19\u200E', 'Rule 19'],
  ['Rule ١٩', 'Rule 19'],
  ['۲۲۵', '225'],
  ['١١٢٫٥', '112.5'],
  ['２２５', '225'],
  ['112,5', '112.5'],
  ['1,852', '1852'],
  ['1852', '1,852'],
  ['0,125', '0.125'],
  ['1,000,000', '1000000'],
  ['225º', '225°'],
])('accepts %j for %j', (givenAnswer, acceptedAnswer) => {
  expect(isBlankAnswerCorrect(givenAnswer, [acceptedAnswer])).toBe(true);
});

it.each([
  ['1125', '112.5'],
  ['16,000', '16'],
  ['0,125', '125'],
  ['1,852', '1.852'],
  ['-0.15', '0.15'],
  ['1-2', '12'],
  ['Rule 15', 'Rule 5'],
  ['starbord', 'starboard'],
  ['', 'starboard'],
  [' . ', '.'],
])('rejects %j for %j', (givenAnswer, acceptedAnswer) => {
  expect(isBlankAnswerCorrect(givenAnswer, [acceptedAnswer])).toBe(false);
});

it('accepts any one of the accepted answers', () => {
  expect(isBlankAnswerCorrect('two', ['2', 'two'])).toBe(true);
});
