import { writeSampleHistory } from '../dev/sampleHistory';
import { Grade } from '../src/domain/flashcards/cardState';
import { gradeCard } from '../src/store/cards/thunks';
import { setCurrentAnswer } from '../src/store/mocks/slice';
import { loadAttempt, startMock, submitMock } from '../src/store/mocks/thunks';
import { openStore } from '../src/store/openStore';
import { NOW } from './builders';
import { TestDevice } from './TestDevice';

const CARD = { moduleId: 'colregs', cardId: 'col-head-on-action' };

beforeEach(() => jest.useFakeTimers({ now: NOW }));

/** Lets `writeCount` file writes through, cuts the next one in half and then stops for good. */
function crashAfterWrites(device, writeCount) {
  const { fileSystem } = device.services;
  let remainingCount = writeCount;
  const crashingFileSystem = Object.create(fileSystem);
  crashingFileSystem.writeText = async (path, text) => {
    remainingCount -= 1;
    if (remainingCount >= 0) return fileSystem.writeText(path, text);
    await fileSystem.writeText(path, text.slice(0, text.length / 2));
    return new Promise(() => {});
  };
  return { ...device.services, fileSystem: crashingFileSystem };
}

async function runAndSave(services, action) {
  const { store } = await openStore(services);
  action(store.dispatch);
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

it.each([0, 1, 2, 3, 4, 5])(
  'keeps a paper’s answers exactly once after a crash at write %d of its submission',
  async (writeCount) => {
    const device = new TestDevice();
    await runAndSave(device.services, (dispatch) => {
      dispatch(startMock('colregs'));
      dispatch(setCurrentAnswer(['my answer']));
    });
    await runAndSave(crashAfterWrites(device, writeCount), (dispatch) => dispatch(submitMock()));

    const { store } = await openStore(device.services);
    const { active, history } = store.getState().mocks;
    const attempts = await Promise.all(
      history.summaries.map(({ id }) => store.dispatch(loadAttempt(id))),
    );

    expect([active, ...attempts].filter(Boolean).map((paper) => paper.items[0].given)).toEqual([
      ['my answer'],
    ]);
  },
);

it('keeps the saved grade after a crash in the next grade’s write', async () => {
  const device = new TestDevice();
  await runAndSave(device.services, (dispatch) => dispatch(gradeCard(CARD, Grade.Good)));
  await runAndSave(crashAfterWrites(device, 0), (dispatch) =>
    dispatch(gradeCard(CARD, Grade.Again)),
  );

  const { store } = await openStore(device.services);

  expect(store.getState().cards.colregs['col-head-on-action']).toMatchObject({
    reps: 1,
    lapses: 0,
  });
});

it('loses no progress whichever one file is damaged', async () => {
  const device = new TestDevice();
  await writeSampleHistory(device.services, 3);
  const intactFiles = new Map(device.files.items);
  const selectProgress = ({ cards, lessons, mocks }) => ({ cards, lessons, mocks });
  const expectedProgress = selectProgress((await openStore(device.services)).store.getState());

  for (const [path, text] of intactFiles) {
    device.files.items.clear();
    intactFiles.forEach((intactText, intactPath) => device.files.items.set(intactPath, intactText));
    device.files.items.set(path, text.slice(0, text.length / 2));
    const { store, repository } = await openStore(device.services);
    await repository.close();

    expect(selectProgress(store.getState())).toEqual(expectedProgress);
  }
});

it('rebuilds the mock history from the attempts when both of its copies are damaged', async () => {
  const device = new TestDevice();
  await writeSampleHistory(device.services, 3);
  const expectedHistory = (await openStore(device.services)).store.getState().mocks.history;
  [0, 1].forEach((slot) => device.files.items.set(`progress/1/mockHistory.${slot}.json`, ''));

  expect((await openStore(device.services)).store.getState().mocks.history).toEqual(
    expectedHistory,
  );
});

it('keeps the progress of a card id that the content does not know', async () => {
  const device = new TestDevice();
  await runAndSave(device.services, (dispatch) =>
    dispatch(gradeCard({ ...CARD, cardId: 'retired-card' }, Grade.Good)),
  );
  await runAndSave(device.services, (dispatch) => dispatch(gradeCard(CARD, Grade.Good)));

  expect(Object.keys((await openStore(device.services)).store.getState().cards.colregs)).toEqual([
    'retired-card',
    'col-head-on-action',
  ]);
});
