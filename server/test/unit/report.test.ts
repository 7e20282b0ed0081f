import { describe, expect, it } from 'vitest';
import { buildReport } from '../../src/report/buildReport.js';
import { decideGrade } from '../../src/report/decideGrade.js';
import { buildQuestion, buildTurn, STARTED_AT } from '../support/questions.js';

const ALL_POINT_IDS = ['starboard', 'signal', 'speed'];

function createReport(turns, earlierReports = []) {
  const questions = ['colregs', 'lights', 'buoyage'].map((moduleId) =>
    buildQuestion({ id: moduleId, moduleId }),
  );
  const sitting = {
    id: 'sitting-1',
    state: 'ended',
    scope: [],
    questions,
    startedAt: STARTED_AT,
    endedAt: new Date('2027-01-09T10:19:00Z'),
    endReason: 'candidate_ended',
  };
  return buildReport(sitting, turns, earlierReports);
}

const buildDontKnowTurn = (overrides) =>
  buildTurn({ answerKind: 'dont_know', answerText: '', marking: null, ...overrides });

describe('decideGrade', () => {
  const minimumForReady = {
    scorePct: 80,
    scoredQuestionCount: 5,
    criticalMissCount: 0,
    unsafeActionCount: 0,
    unmarkedQuestionCount: 0,
  };

  it('gives ready at 80% over five questions', () => {
    expect(decideGrade(minimumForReady)).toEqual({ grade: 'ready', gradeReasons: [] });
  });

  it.each([
    ['scorePct', 79, 'borderline', 'score_too_low', 80],
    ['scorePct', 60, 'borderline', 'score_too_low', 80],
    ['scorePct', 59, 'not_yet', 'score_too_low', 60],
    ['scoredQuestionCount', 4, 'borderline', 'too_few_questions', 5],
    ['scoredQuestionCount', 3, 'borderline', 'too_few_questions', 5],
    ['scoredQuestionCount', 2, 'not_yet', 'too_few_questions', 3],
    ['criticalMissCount', 1, 'borderline', 'critical_point_missed', 0],
    ['unmarkedQuestionCount', 1, 'borderline', 'unmarked_answers', 0],
    ['unsafeActionCount', 1, 'not_yet', 'unsafe_action', 0],
  ])('with %s %i gives %s because of %s', (field, actual, grade, code, required) => {
    expect(decideGrade({ ...minimumForReady, [field]: actual })).toEqual({
      grade,
      gradeReasons: [{ code, actual, required }],
    });
  });
});

describe('buildReport', () => {
  it('scores a prompted point as 0.5 and rounds the percentage down', () => {
    const report = createReport([
      buildTurn({ pointIds: ['starboard'] }),
      buildTurn({ probedPointId: 'speed', pointIds: ALL_POINT_IDS, turnIndex: 1 }),
    ]);

    expect(report.summary).toMatchObject({ points: 2, maxPoints: 3, scorePct: 66 });
  });

  it('gives the full point when a later marking finds it in the opening answer', () => {
    const report = createReport([
      buildTurn({ pointIds: ['starboard', 'signal'] }),
      buildTurn({ probedPointId: 'speed', pointIds: ['speed'], turnIndex: 0 }),
    ]);

    expect(report.summary.points).toBe(3);
  });

  it('leaves a question cut off before its follow-up out of the score', () => {
    const report = createReport([
      buildTurn({ pointIds: ALL_POINT_IDS }),
      buildTurn({ questionIndex: 1, pointIds: ['signal'] }),
    ]);

    expect(report.items.map((item) => item.status)).toEqual(['scored', 'cut_off']);
    expect(report.summary).toMatchObject({
      maxPoints: 3,
      scoredQuestionCount: 1,
      criticalMissCount: 0,
    });
  });

  it('scores "I don\'t know" as nothing', () => {
    expect(createReport([buildDontKnowTurn()]).summary).toMatchObject({
      points: 0,
      maxPoints: 3,
      scoredQuestionCount: 1,
      criticalMissCount: 1,
    });
  });

  it('reports an unsafe action with its consequence and evidence', () => {
    expect(createReport([buildTurn({ unsafeIds: ['port'] })]).items[0].unsafeActions).toEqual([
      {
        id: 'port',
        text: 'Turn to port',
        consequence: 'You turn into her path.',
        evidence: 'words for port',
        citations: ['Rule 19(d)(i)'],
      },
    ]);
  });

  it('drops an unsafe action that a later answer withdrew', () => {
    const report = createReport([
      buildTurn({ unsafeIds: ['port'] }),
      buildTurn({ probedPointId: 'speed' }),
    ]);

    expect(report.summary.unsafeActionCount).toBe(0);
  });

  it('keeps an unsafe action after "I don\'t know" to the follow-up', () => {
    const report = createReport([
      buildTurn({ unsafeIds: ['port'] }),
      buildDontKnowTurn({ probedPointId: 'speed' }),
    ]);

    expect(report.summary.unsafeActionCount).toBe(1);
  });

  it('lists modules weakest first', () => {
    const report = createReport([
      buildTurn({ pointIds: ALL_POINT_IDS }),
      buildDontKnowTurn({ questionIndex: 1 }),
    ]);

    expect(report.summary.modules).toEqual([
      { moduleId: 'lights', points: 0, maxPoints: 3 },
      { moduleId: 'colregs', points: 3, maxPoints: 3 },
    ]);
  });

  it('puts unsafe actions, then critical misses, in the three things to study', () => {
    const report = createReport([
      buildDontKnowTurn(),
      buildTurn({ questionIndex: 1, pointIds: ALL_POINT_IDS, unsafeIds: ['port'] }),
    ]);

    expect(report.summary.studyNext.map(({ reason, questionId }) => [reason, questionId])).toEqual([
      ['unsafe_action', 'lights'],
      ['critical_point_missed', 'colregs'],
      ['point_missed', 'colregs'],
    ]);
  });

  it('times the exchange from the start of the sitting', () => {
    expect(createReport([buildTurn()]).items[0].exchange).toEqual([
      { role: 'examiner', kind: 'question', text: 'What do you do?', t: 0 },
      { role: 'candidate', kind: 'typed', text: 'An answer', t: 30 },
    ]);
  });

  it('does not compare with a sitting that had no scored question', () => {
    const unscoredReport = createReport([buildTurn()]);

    expect(
      createReport([buildTurn({ pointIds: ALL_POINT_IDS })], [unscoredReport]).summary.change,
    ).toBeNull();
  });
});
