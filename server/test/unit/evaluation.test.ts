import { expect, it } from 'vitest';
import { loadCases } from '../../eval/loadCases.js';
import { measureAgreement } from '../../eval/measureAgreement.js';

it('computes kappa and the false-credit rate from a confusion matrix', () => {
  const decisions = [
    ...Array(20).fill({ isExpected: true, isFound: true }),
    ...Array(5).fill({ isExpected: true, isFound: false }),
    ...Array(10).fill({ isExpected: false, isFound: true }),
    ...Array(15).fill({ isExpected: false, isFound: false }),
  ];

  expect(measureAgreement(decisions)).toEqual({
    decisionCount: 50,
    kappa: 0.4,
    falsePositiveCount: 10,
    falseNegativeCount: 5,
    falsePositiveRate: 0.4,
  });
});

it('has at least 100 answers, at least half of them partly right', async () => {
  const cases = await loadCases();

  expect(cases.length).toBeGreaterThanOrEqual(100);
  expect(cases.filter(({ category }) => category === 'partial').length * 2).toBeGreaterThanOrEqual(
    cases.length,
  );
});

it('labels answers only with ids from their own marking scheme', async () => {
  const unknownIds = (await loadCases()).flatMap(({ scheme, expectedIds }) =>
    expectedIds.filter(
      (id) =>
        [...scheme.markingPoints, ...scheme.unsafeActions].filter((entry) => entry.id === id)
          .length !== 1,
    ),
  );

  expect(unknownIds).toEqual([]);
});
