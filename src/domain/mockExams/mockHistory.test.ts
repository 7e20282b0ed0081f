import { buildAttemptSummary } from '../../../test/builders';
import { listRecentScores } from './mockHistory';

function buildModuleMock(scorePct) {
  return buildAttemptSummary({ scorePct });
}

function buildFullPaper(correctCount) {
  return buildAttemptSummary({
    scope: 'full',
    moduleSplits: [{ moduleId: 'colregs', correctCount, questionCount: 4 }],
  });
}

it('uses the last three module mocks', () => {
  expect(listRecentScores([10, 20, 30, 40].map(buildModuleMock), 'colregs')).toEqual([20, 30, 40]);
});

it('ignores a later full paper once there are three module mocks', () => {
  expect(
    listRecentScores([...[20, 30, 40].map(buildModuleMock), buildFullPaper(4)], 'colregs'),
  ).toEqual([20, 30, 40]);
});

it('fills the gap with splits of the latest full papers', () => {
  expect(
    listRecentScores([buildModuleMock(60), ...[1, 2, 3].map(buildFullPaper)], 'colregs'),
  ).toEqual([50, 75, 60]);
});

it('ignores the mocks of other modules', () => {
  expect(listRecentScores([buildModuleMock(60)], 'stability')).toEqual([]);
});
