import { listFollowUpPoints, listMissedPoints, scoreSelfMarks } from './selfMarking';

const QUESTION = {
  markingPoints: ['bearings', 'signal', 'turn', 'check'].map((id) => ({
    id,
    isCritical: id === 'turn',
  })),
};

it('follows up at most two missed points, the critical one first', () => {
  expect(listFollowUpPoints(QUESTION, ['bearings']).map(({ id }) => id)).toEqual([
    'turn',
    'signal',
  ]);
});

it('does not count a prompted point as missed', () => {
  expect(
    listMissedPoints(QUESTION, { madeIds: ['bearings'], promptedIds: ['turn'] }).map(
      ({ id }) => id,
    ),
  ).toEqual(['signal', 'check']);
});

it('scores a prompted point as a half', () => {
  expect(scoreSelfMarks({ madeIds: ['bearings', 'signal'], promptedIds: ['turn'] })).toBe(2.5);
});
