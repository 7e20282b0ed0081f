import { describe, expect, it } from 'vitest';
import {
  applyTurn,
  createExaminerState,
  selectFollowUp,
} from '../../src/examiner/examinerState.js';
import { interpretAnswer } from '../../src/examiner/interpretAnswer.js';
import { MODULE_IDS, parseQuestionBank } from '../../src/examiner/questionBank.js';
import { selectQuestions } from '../../src/examiner/selectQuestions.js';
import { buildQuestion, buildQuestions, buildTurn } from '../support/questions.js';

describe('selectFollowUp', () => {
  const question = buildQuestion();

  it('probes a critical point before an earlier ordinary one', () => {
    expect(selectFollowUp(question, [buildTurn()]).id).toBe('speed');
  });

  it('never probes the same point twice', () => {
    expect(selectFollowUp(question, [buildTurn(), buildTurn({ probedPointId: 'speed' })]).id).toBe(
      'starboard',
    );
  });

  it('stops after two follow-ups', () => {
    const turns = [null, 'speed', 'starboard'].map((probedPointId) => buildTurn({ probedPointId }));

    expect(selectFollowUp(question, turns)).toBeNull();
  });

  it('does not probe after "I don\'t know" to the opening question', () => {
    expect(
      selectFollowUp(question, [buildTurn({ answerKind: 'dont_know', marking: null })]),
    ).toBeNull();
  });

  it('probes the next point after "I don\'t know" to a follow-up', () => {
    const turns = [
      buildTurn({ pointIds: ['starboard'] }),
      buildTurn({ probedPointId: 'speed', answerKind: 'dont_know', marking: null }),
    ];

    expect(selectFollowUp(question, turns).id).toBe('signal');
  });
});

describe('applyTurn', () => {
  const fullTurn = buildTurn({ pointIds: ['starboard', 'signal', 'speed'] });

  it('opens the next question with no turns', () => {
    expect(applyTurn(createExaminerState(buildQuestions(2)), fullTurn)).toMatchObject({
      turns: [],
      prompt: { promptId: 2, questionIndex: 1, probedPointId: null },
    });
  });

  it('returns null after the last question', () => {
    expect(applyTurn(createExaminerState(buildQuestions(1)), fullTurn)).toBeNull();
  });
});

describe('interpretAnswer', () => {
  it.each([
    '',
    ' ... ',
    '[BLANK_AUDIO]',
    '(wind blowing)',
    'Thank you.',
    'Thanks for watching!',
    'Um, er.',
  ])('treats the transcript "%s" as not heard', (text) => {
    expect(interpretAnswer(text, 'spoken')).toEqual({ type: 'rejected', reason: 'not_heard' });
  });

  it.each(['Could you repeat the question, please?', 'Say again.'])(
    'treats "%s" as a repeat',
    (text) => {
      expect(interpretAnswer(text, 'spoken')).toEqual({ type: 'repeat' });
    },
  );

  it.each([
    ['Sorry, I don’t know.', 'dont_know'],
    ["I don't know her size, but I give way.", 'spoken'],
    ['Port.', 'spoken'],
  ])('classifies "%s" as %s', (text, answerKind) => {
    expect(interpretAnswer(text, 'spoken').answer).toEqual({ answerKind, answerText: text });
  });

  it('rejects a transcript over 4,000 characters', () => {
    expect(interpretAnswer('x'.repeat(4001), 'spoken').reason).toBe('answer_too_long');
  });
});

describe('selectQuestions', () => {
  const wholeBank = MODULE_IDS.flatMap((moduleId) => buildQuestions(5, { moduleId }));

  function selectIds({ questionBank = wholeBank, scope = [], recentReports = [], seed = 1 }) {
    let state = seed * 7919;
    const getRandom = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
    return selectQuestions({ questionBank, scope, recentReports, getRandom }).map(({ id }) => id);
  }

  function buildReport(questionIds, outcome) {
    const markingPoints = [{ outcome, isCritical: true }];
    return {
      items: questionIds.map((questionId) => ({
        questionId,
        markingPoints,
        maxPoints: 3,
        unsafeActions: [],
      })),
    };
  }

  const getModuleId = (questionId) => questionId.replace(/-\d+$/, '');

  it('starts every whole-syllabus sitting with the four core modules, among 12 distinct ones', () => {
    for (let seed = 1; seed <= 100; seed++) {
      const moduleIds = selectIds({ seed }).map(getModuleId);

      expect(moduleIds.slice(0, 4).sort()).toEqual([
        'buoyage',
        'colregs',
        'firefighting',
        'lights',
      ]);
      expect(new Set(moduleIds).size).toBe(12);
    }
  });

  it('alternates between the modules of a scope', () => {
    const moduleIds = selectIds({ scope: ['stability', 'lights'] }).map(getModuleId);

    expect(moduleIds).toEqual(Array(5).fill(['lights', 'stability']).flat());
  });

  it('orders failed, sitting-only, unseen, older and newer questions', () => {
    const questionBank = [
      buildQuestion({ id: 'newer', isSittingOnly: true }),
      buildQuestion({ id: 'older' }),
      buildQuestion({ id: 'unseen' }),
      buildQuestion({ id: 'sitting-only', isSittingOnly: true }),
      buildQuestion({ id: 'failed' }),
    ];
    const recentReports = [
      buildReport(['newer'], 'made'),
      buildReport(['older'], 'made'),
      buildReport(['failed', 'newer'], 'missed'),
    ];

    expect(selectIds({ questionBank, recentReports })).toEqual([
      'failed',
      'sitting-only',
      'unseen',
      'older',
      'newer',
    ]);
  });

  it('revisits at most three failed questions', () => {
    const questionBank = buildQuestions(30);
    const failedIds = questionBank.slice(0, 10).map(({ id }) => id);

    const selectedIds = selectIds({
      questionBank,
      recentReports: [buildReport(failedIds, 'missed')],
    });

    expect(selectedIds.filter((id) => failedIds.includes(id))).toHaveLength(3);
  });
});

describe('parseQuestionBank', () => {
  it('names a duplicate id', () => {
    expect(() => parseQuestionBank([buildQuestion(), buildQuestion()])).toThrow(
      'Duplicate id "fog"',
    );
  });

  it('names the field that is invalid', () => {
    expect(() => parseQuestionBank([buildQuestion({ markingPoints: [] })])).toThrow(
      '[0].markingPoints',
    );
  });
});
