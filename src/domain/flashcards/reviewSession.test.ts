import { buildCardProgress, NOW } from '../../../test/builders';
import { Grade } from './cardState';
import { advanceSession, summarizeSession, undoLastStep } from './reviewSession';

function buildSession(cardIds: string) {
  return { queue: [...cardIds].map((cardId) => ({ moduleId: 'colregs', cardId })), steps: [] };
}

function formatQueue(session) {
  return session.queue.map((card) => card.cardId).join('');
}

it('removes a passed card from the queue', () => {
  expect(formatQueue(advanceSession(buildSession('abc'), Grade.Hard, undefined))).toBe('bc');
});

it('returns a card graded Again after three others', () => {
  expect(formatQueue(advanceSession(buildSession('abcdef'), Grade.Again, undefined))).toBe(
    'bcdaef',
  );
});

it('repeats the last card until it is passed', () => {
  expect(formatQueue(advanceSession(buildSession('a'), Grade.Again, undefined))).toBe('a');
});

it('restores the queue on undo', () => {
  expect(undoLastStep(advanceSession(buildSession('abcde'), Grade.Again, undefined))).toEqual(
    buildSession('abcde'),
  );
});

it('counts a relearnt card once in the summary', () => {
  const seen = buildCardProgress({ lastGradedAt: NOW.toISOString() });
  const afterAgain = advanceSession(buildSession('ab'), Grade.Again, undefined);
  const session = advanceSession(advanceSession(afterAgain, Grade.Good, seen), Grade.Good, seen);

  expect(summarizeSession(session)).toEqual({ cardCount: 2, newCardCount: 1, recalledCount: 1 });
});
