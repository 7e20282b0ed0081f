import { loadAttempt } from '../src/store/mocks/thunks';
import { openStore } from '../src/store/openStore';
import { readReports } from '../src/store/oral/loadOralState';
import storageVersion1 from './fixtures/storage-v1.json';
import { TestDevice } from './TestDevice';

describe('storage format version 1', () => {
  let store;
  let repository;

  beforeEach(async () => {
    const device = new TestDevice();
    for (const location of ['keyValues', 'files']) {
      for (const [key, record] of Object.entries(storageVersion1[location])) {
        device[location].items.set(key, JSON.stringify(record));
      }
    }
    ({ store, repository } = await openStore(device.services));
  });

  it('opens without damage', () => {
    expect(repository.getStatus().damage).toBeNull();
  });

  it('loads the settings', () => {
    expect(store.getState().settings).toEqual({
      lang: 'fr',
      theme: 'dark',
      fontScale: 1.2,
      reminderTime: '19:30',
      examDate: '2027-03-15',
      disclaimerAck: true,
    });
  });

  it('loads the entitlement', () => {
    expect(store.getState().entitlement.cached).toMatchObject({
      active: true,
      expiresAt: '2028-01-11T09:00:00.000Z',
    });
  });

  it('loads the read lessons', () => {
    expect(Object.keys(store.getState().lessons)).toEqual(['col-head-on-and-crossing']);
  });

  it('loads the cards', () => {
    expect(store.getState().cards.colregs).toMatchObject({
      'col-head-on-action': { reps: 1, dueAt: '2027-01-11T09:00:00.000Z' },
      'col-head-on-doubt': { lapses: 1, isRelearning: true },
    });
  });

  it('loads a marked attempt through the history', async () => {
    const [{ id }] = store.getState().mocks.history.summaries;

    expect(await store.dispatch(loadAttempt(id))).toMatchObject({ scorePct: 50, durationSec: 300 });
  });

  it('loads the running paper with its timer', () => {
    expect(store.getState().mocks).toMatchObject({
      active: { items: [{ given: ['starb'], flagged: true }, { given: [] }] },
      timer: { remainingMs: 1_140_000 },
    });
  });

  it('loads an oral report through the history', async () => {
    const [report] = await readReports(
      repository,
      store.getState().oral.history.map(({ sittingId }) => sittingId),
    );

    expect(report.items[0].title).toBe('Look-out');
  });

  it('loads the quota and the pending report', () => {
    expect(store.getState().oral).toMatchObject({
      quotaUsage: { used: 2, resetDate: '2027-02-01' },
      pendingReports: [{ sittingId: '33333333-3333-4333-8333-333333333333' }],
    });
  });
});
