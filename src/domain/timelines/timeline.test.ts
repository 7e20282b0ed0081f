import { hasPulseAt } from './timeline';

it.each([
  [0.99, false],
  [1, true],
  [1.49, true],
  [1.5, false],
])('at %d s a pulse from 1 s to 1.5 s is active: %s', (seconds, expected) => {
  expect(hasPulseAt([{ kind: 'white', startSeconds: 1, durationSeconds: 0.5 }], seconds)).toBe(
    expected,
  );
});
