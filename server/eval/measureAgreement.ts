export interface Decision {
  isExpected: boolean;
  isFound: boolean;
}

export interface Agreement {
  decisionCount: number;
  /** Cohen's kappa; NaN when label and model both gave one constant verdict. */
  kappa: number;
  falsePositiveCount: number;
  falseNegativeCount: number;
  /** False positives as a share of the decisions labelled absent; NaN when there is none. */
  falsePositiveRate: number;
}

export function measureAgreement(decisions: Decision[]): Agreement {
  const countDecisions = (isExpected: boolean, isFound: boolean): number =>
    decisions.filter((entry) => entry.isExpected === isExpected && entry.isFound === isFound)
      .length;
  const truePositives = countDecisions(true, true);
  const trueNegatives = countDecisions(false, false);
  const falsePositives = countDecisions(false, true);
  const falseNegatives = countDecisions(true, false);

  const kappa =
    (2 * (truePositives * trueNegatives - falsePositives * falseNegatives)) /
    ((truePositives + falsePositives) * (falsePositives + trueNegatives) +
      (truePositives + falseNegatives) * (falseNegatives + trueNegatives));
  return {
    decisionCount: decisions.length,
    kappa,
    falsePositiveCount: falsePositives,
    falseNegativeCount: falseNegatives,
    falsePositiveRate: falsePositives / (falsePositives + trueNegatives),
  };
}
