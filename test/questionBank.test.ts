import { listQuestions } from '../src/content/moduleContent';
import { MODULES } from '../src/content/syllabus';
import { isBlankAnswerCorrect } from '../src/domain/mockExams/isBlankAnswerCorrect';
import { startMock, submitMock } from '../src/store/mocks/thunks';
import { openStore } from '../src/store/openStore';
import { TestDevice } from './TestDevice';

async function countDistinctQuestions(scope: string, paperCount: number) {
  const { store } = await openStore(new TestDevice().services);
  const questionIds = new Set();
  for (let paperIndex = 0; paperIndex < paperCount; paperIndex += 1) {
    store.dispatch(startMock(scope));
    store.getState().mocks.active.items.forEach((item) => questionIds.add(item.question.id));
    store.dispatch(submitMock());
  }
  return questionIds.size;
}

it('repeats no question in four full papers', async () => {
  expect(await countDistinctQuestions('full', 4)).toBe(240);
});

it.each(MODULES.map(({ id }) => id))('repeats no question in three %s mocks', async (moduleId) => {
  expect(await countDistinctQuestions(moduleId, 3)).toBe(60);
});

it('accepts the displayed answer of every blank', () => {
  const blanks = MODULES.flatMap(({ id }) => listQuestions(id)).filter(
    ({ type }) => type === 'blank',
  );

  expect(blanks.filter(({ answers }) => !isBlankAnswerCorrect(answers[0], answers))).toEqual([]);
});
