import fc from 'fast-check';
import { createSeededRandom } from '../../../dev/fakes/createSeededRandom';
import { buildBank, buildQuestion } from '../../../test/builders';
import { buildPaper } from './buildPaper';

const SYLLABUS_BANKS = Array.from({ length: 16 }, (_, index) =>
  buildBank(`module${index}`, index === 0 ? 600 : 20),
);

function listPaperQuestions(banks, questionCount, { lastCorrectAttempts = {}, seed = 1 } = {}) {
  return buildPaper({
    banks,
    questionCount,
    lastCorrectAttempts,
    random: createSeededRandom(seed),
  }).map((item) => item.question);
}

function countDistinct(questions, fieldName) {
  return new Set(questions.map((question) => question[fieldName])).size;
}

function assertForAnySeed(assertSeed) {
  fc.assert(fc.property(fc.integer({ min: 1, max: 1_000_000 }), assertSeed), {
    seed: 1,
    numRuns: 30,
  });
}

it('builds a full paper of 60 different questions', () => {
  assertForAnySeed((seed) => {
    expect(countDistinct(listPaperQuestions(SYLLABUS_BANKS, 60, { seed }), 'id')).toBe(60);
  });
});

it('covers all sixteen modules however uneven the banks are', () => {
  assertForAnySeed((seed) => {
    expect(countDistinct(listPaperQuestions(SYLLABUS_BANKS, 60, { seed }), 'moduleId')).toBe(16);
  });
});

it('mixes all four question types', () => {
  assertForAnySeed((seed) => {
    expect(
      countDistinct(listPaperQuestions([buildBank('colregs', 80)], 20, { seed }), 'type'),
    ).toBe(4);
  });
});

it('prefers unseen questions, then missed ones, then the one answered longest ago', () => {
  const bank = ['recent', 'old', 'missed', 'unseen'].map((id) => buildQuestion({ id }));
  const lastCorrectAttempts = { recent: 2, old: 1, missed: 0 };

  const papers = [1, 2, 3].map((count) =>
    listPaperQuestions([bank], count, { lastCorrectAttempts })
      .map(({ id }) => id)
      .sort(),
  );

  expect(papers).toEqual([['unseen'], ['missed', 'unseen'], ['missed', 'old', 'unseen']]);
});

it('puts the correct option in every position', () => {
  const questions = listPaperQuestions([buildBank('colregs', 80)], 60).filter(
    ({ type }) => type === 'mcq',
  );

  expect(new Set(questions.map(({ options }) => options.indexOf('Starboard')))).toEqual(
    new Set([0, 1, 2, 3]),
  );
});

it('offers the right-hand sides of a matching question as its options', () => {
  const pairs = [
    { left: 'One', right: 'Starboard' },
    { left: 'Two', right: 'Port' },
    { left: 'Three', right: 'Astern' },
  ];

  const [question] = listPaperQuestions(
    [[buildQuestion({ type: 'match', pairs, options: [] })]],
    1,
  );

  expect([...question.options].sort()).toEqual(['Astern', 'Port', 'Starboard']);
});
