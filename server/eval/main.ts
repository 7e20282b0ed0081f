import { graderConfigSchema, parseConfig } from '../src/config.js';
import { createGrader } from '../src/createServices.js';
import type { Finding } from '../src/examiner/turn.js';
import { markExchange } from '../src/marking/markExchange.js';
import { loadCases, type GradingCase } from './loadCases.js';
import { measureAgreement, type Decision } from './measureAgreement.js';

const MIN_KAPPA = 0.85;
const MAX_FALSE_CREDIT_RATE = 0.02;

interface CaseDecision extends Decision {
  gradingCase: GradingCase;
  criterionId: string;
}

function listDecisions(
  gradingCase: GradingCase,
  criteria: { id: string }[],
  findings: Finding[],
): CaseDecision[] {
  return criteria.map(({ id }) => ({
    gradingCase,
    criterionId: `${gradingCase.questionId}/${id}`,
    isExpected: gradingCase.expectedIds.includes(id),
    isFound: findings.some((finding) => finding.id === id),
  }));
}

function printAgreementTable(
  decisions: CaseDecision[],
  getGroup: (decision: CaseDecision) => string,
): void {
  const rows = [...new Set(decisions.map(getGroup))].map((group): [string, object] => {
    const agreement = measureAgreement(decisions.filter((entry) => getGroup(entry) === group));
    return [
      group,
      {
        decisions: agreement.decisionCount,
        kappa: Number(agreement.kappa.toFixed(3)),
        'false credit %': Number((agreement.falsePositiveRate * 100).toFixed(1)),
        'credit withheld': agreement.falseNegativeCount,
      },
    ];
  });
  console.table(Object.fromEntries(rows));
}

async function evaluateGrader(): Promise<boolean> {
  const config = parseConfig(graderConfigSchema, process.env);
  const grader = createGrader(config);
  const cases = await loadCases();
  const pointDecisions: CaseDecision[] = [];
  const unsafeDecisions: CaseDecision[] = [];
  let failureCount = 0;

  console.log(`Marking ${cases.length} model-labelled answers with ${config.GRADER_MODEL}`);
  for (const gradingCase of cases) {
    const { scheme, exchange, questionId, category } = gradingCase;
    try {
      const marking = await markExchange(grader, scheme, exchange);
      pointDecisions.push(...listDecisions(gradingCase, scheme.markingPoints, marking.points));
      unsafeDecisions.push(
        ...listDecisions(gradingCase, scheme.unsafeActions, marking.unsafeActions),
      );
    } catch (error) {
      failureCount++;
      console.error(`Request failed for ${questionId} (${category}): ${String(error)}`);
    }
  }

  for (const decision of [...pointDecisions, ...unsafeDecisions]) {
    if (decision.isExpected === decision.isFound) continue;
    const answers = decision.gradingCase.exchange.map((turn) => turn.answerText).join(' / ');
    console.log(
      `${decision.isFound ? 'Wrongly found' : 'Not found'} ${decision.criterionId}: ${answers}`,
    );
  }
  printAgreementTable(pointDecisions, (decision) => decision.criterionId);
  printAgreementTable(pointDecisions, (decision) => decision.gradingCase.category);
  printAgreementTable(pointDecisions, () => 'all marking points');

  const { kappa, falsePositiveRate } = measureAgreement(pointDecisions);
  const unsafe = measureAgreement(unsafeDecisions);
  const isQualified =
    failureCount === 0 && kappa >= MIN_KAPPA && falsePositiveRate <= MAX_FALSE_CREDIT_RATE;
  console.log(
    `Unsafe actions: ${unsafe.falseNegativeCount} missed, ${unsafe.falsePositiveCount} wrongly found`,
  );
  console.log(`Failed requests: ${failureCount}`);
  console.log(
    `${isQualified ? 'Qualified' : 'Not qualified'} (needs kappa >= ${MIN_KAPPA}, false credit <= ${MAX_FALSE_CREDIT_RATE * 100}%, no failed request)`,
  );
  return isQualified;
}

try {
  process.exitCode = (await evaluateGrader()) ? 0 : 1;
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
