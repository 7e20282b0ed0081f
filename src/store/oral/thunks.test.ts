import { SAMPLE_REPORTS } from '../../../dev/writeSampleReports';
import { openSubscriberStore } from '../../../test/oralSitting';
import { TestDevice } from '../../../test/TestDevice';
import { getReportRecord } from '../../storage/records';
import { setNow } from '../environment/slice';
import { openStore } from '../openStore';
import { selectOralQuota, selectPendingReports, selectReportHistory } from './selectors';
import { requestServerDeletion } from './serverDeletion';
import { addPendingReport } from './slice';
import { createSitting, downloadPendingReports, syncWithServer } from './thunks';

const [REPORT] = SAMPLE_REPORTS;
const PENDING_REPORT = { sittingId: REPORT.sittingId, startedAt: REPORT.startedAt };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T09:00:00Z') }));

describe('the quota', () => {
  it('is null before the server has been asked', async () => {
    const { store } = await openSubscriberStore();

    expect(selectOralQuota(store.getState())).toBeNull();
  });

  it('keeps the last known count across an offline relaunch', async () => {
    const { device, repository, server, store } = await openSubscriberStore();
    server.used = 3;
    await store.dispatch(syncWithServer());
    await repository.flush();
    device.simulator.update({ isOffline: true });

    const relaunched = await openSubscriberStore(device);
    await relaunched.store.dispatch(syncWithServer());

    expect(selectOralQuota(relaunched.store.getState())).toEqual({
      remainingCount: 1,
      limit: 4,
      resetDate: '2027-02-01',
    });
  });

  it.each([
    ['2027-01-31T23:59:59Z', 0, '2027-02-01'],
    ['2027-02-01T00:00:00Z', 4, '2027-03-01'],
    ['2027-12-31T12:00:00Z', 4, '2028-01-01'],
  ])('follows the UTC month in Antigua at %s', async (now, remainingCount, resetDate) => {
    setTimeZone('America/Antigua');
    const { server, store } = await openSubscriberStore();
    server.used = 4;
    await store.dispatch(syncWithServer());

    store.dispatch(setNow(Date.parse(now)));

    expect(selectOralQuota(store.getState())).toEqual({ remainingCount, limit: 4, resetDate });
  });

  it('is never requested for a free user', async () => {
    const { server, store } = await openSubscriberStore(new TestDevice());

    await store.dispatch(syncWithServer());

    expect(server.routes).toEqual([]);
  });

  it('is not spent by a rate limit, which shares status 429', async () => {
    const { server, store } = await openSubscriberStore();
    await store.dispatch(syncWithServer());
    server.refuseWith(429, 'rate_limited');

    expect(await store.dispatch(createSitting([]))).toEqual({ failure: 'rate_limited' });
    expect(selectOralQuota(store.getState()).remainingCount).toBe(4);
  });
});

describe('a pending report', () => {
  async function openWithPendingReport() {
    const opened = await openSubscriberStore();
    opened.store.dispatch(addPendingReport(PENDING_REPORT));
    opened.server.report = REPORT;
    return opened;
  }

  it('is indexed once when two downloads overlap', async () => {
    const { store } = await openWithPendingReport();

    await Promise.all([1, 2].map(() => store.dispatch(downloadPendingReports())));

    expect(selectReportHistory(store.getState())).toHaveLength(1);
    expect(selectPendingReports(store.getState())).toEqual([]);
  });

  it('stays pending while the disk is full', async () => {
    const { device, store } = await openWithPendingReport();
    device.files.isFull = true;

    await store.dispatch(downloadPendingReports());

    expect(selectPendingReports(store.getState())).toEqual([PENDING_REPORT]);
  });

  it.each([
    [410, 'no_report', 0],
    [404, 'not_found', 0],
    [500, 'internal_error', 1],
  ])('after status %d (%s) leaves %d pending', async (status, code, pendingCount) => {
    const { server, store } = await openWithPendingReport();
    server.refuseWith(status, code);

    await store.dispatch(downloadPendingReports());

    expect(selectPendingReports(store.getState())).toHaveLength(pendingCount);
  });
});

it('rebuilds the report index, newest first, from the report files alone', async () => {
  const { device, repository } = await openSubscriberStore();
  for (const report of SAMPLE_REPORTS) repository.write(getReportRecord(report.sittingId), report);
  await repository.flush();

  const { store } = await openStore(device.services);

  expect(selectReportHistory(store.getState()).map(({ grade }) => grade)).toEqual([
    'ready',
    'borderline',
    'not_yet',
  ]);
});

describe('deletion', () => {
  /** Deletes the data of a subscriber who has contacted the server, then relaunches. */
  async function deleteAndRelaunch() {
    const { device, repository, server, store } = await openSubscriberStore();
    await store.dispatch(syncWithServer());
    await store.dispatch(requestServerDeletion());
    await repository.deleteAll();
    const originalAuthorization = server.requests.pop().headers.get('authorization');
    return { ...(await openSubscriberStore(device)), originalAuthorization };
  }

  it('causes no request for a user who never contacted the server', async () => {
    const { server, store } = await openSubscriberStore(new TestDevice());

    await store.dispatch(requestServerDeletion());
    await store.dispatch(syncWithServer());

    expect(server.routes).toEqual([]);
  });

  it('is sent with the old install id and the receipt, before a new sitting', async () => {
    const { originalAuthorization, server, store } = await deleteAndRelaunch();

    await store.dispatch(createSitting([]));

    const [deletion, creation] = server.requests;
    expect(server.routes).toEqual(['DELETE /me', 'POST /oral/sittings']);
    expect(deletion.headers.get('authorization')).toBe(originalAuthorization);
    expect(deletion.headers.get('x-receipt-token')).toBe('fake:test-purchase');
    expect(creation.headers.get('authorization')).not.toBe(originalAuthorization);
  });

  it('blocks a new sitting while it fails', async () => {
    const { server, store } = await deleteAndRelaunch();
    server.refuseWith(500, 'internal_error');

    expect(await store.dispatch(createSitting([]))).toEqual({ failure: 'unreachable' });
    expect(server.routes).toEqual(['DELETE /me']);
  });

  it("stays pending when a marina's captive portal answers 200", async () => {
    const { device, server, store } = await deleteAndRelaunch();
    server.override = () => Response.json({ login: 'required' });

    await store.dispatch(syncWithServer());

    expect(await device.secrets.getAllKeys()).toEqual(['pendingDeletion']);
  });
});
