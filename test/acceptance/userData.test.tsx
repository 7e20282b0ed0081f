import { readFileSync } from 'node:fs';
import { act, screen } from '@testing-library/react-native';
import { writeSampleHistory } from '../../dev/sampleHistory';
import { selectOverallProgress } from '../../src/store/readiness/selectors';
import { selectProgressCounts } from '../../src/store/userData/selectors';
import { advanceTime, LAUNCH_TIME, navigateTo, press, relaunchApp, renderApp } from '../renderApp';
import { readStoredState } from '../revisionSteps';
import { SUBSCRIPTION, TestDevice } from '../TestDevice';

const EXPORT_TEXT = readFileSync('test/fixtures/export-v1.json', 'utf8');

function copyStorage(device) {
  return [new Map(device.files.items), new Map(device.keyValues.items)];
}

async function pickFile(device, text) {
  device.filePicker.nextText = text;
  await press('Settings', 'tab');
  await press(/^Import progress/);
}

async function importFile(device, text) {
  await pickFile(device, text);
  await press('Replace progress');
  await press('Continue');
}

async function exportFile(device) {
  await press('Settings', 'tab');
  await press(/^Export progress/);
  return device.sharing.sharedFiles.at(-1);
}

async function deleteData() {
  await press('Settings', 'tab');
  await press('Delete my data');
  await press('Delete everything');
}

async function launchWithProgress(conditions = {}, settings = {}) {
  const device = await renderApp(new TestDevice(conditions), settings);
  await importFile(device, EXPORT_TEXT);
  return device;
}

describe('deletion', () => {
  it('acceptance check 12: after deletion and a relaunch, onboarding shows and progress is empty', async () => {
    const device = await launchWithProgress();

    await deleteData();
    await relaunchApp(device);

    expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
    expect(selectProgressCounts(await readStoredState(device))).toEqual({
      cards: 0,
      lessons: 0,
      attempts: 0,
      oralReports: 0,
    });
  });

  it('leaves no file, setting, reminder or shared export', async () => {
    const device = await launchWithProgress({}, { reminderTime: '09:00' });
    await exportFile(device);

    await deleteData();

    expect(copyStorage(device)).toEqual([new Map(), new Map()]);
    expect(device.reminders.scheduledReminder).toBeNull();
    expect(device.sharing.sharedFiles).toEqual([]);
  });

  it('says what deletion does not do', async () => {
    await renderApp();
    await press('Settings', 'tab');

    await press('Delete my data');

    expect(screen.getByText(/does not cancel your subscription/)).toBeOnTheScreen();
    expect(screen.getByText(/^Until the month ends, .* scrambled code/)).toBeOnTheScreen();
  });

  it('keeps only the pending request when offline, and sends it on reconnect', async () => {
    const device = await launchWithProgress({ subscription: SUBSCRIPTION });
    act(() => device.simulator.update({ isOffline: true }));
    await deleteData();
    await relaunchApp(device);
    expect([...device.secrets.items.keys(), ...device.keyValues.items.keys()]).toEqual([
      'pendingDeletion',
    ]);

    act(() => device.simulator.update({ isOffline: false }));
    await advanceTime(0);

    expect(device.oralServer.routes.filter((route) => route === 'DELETE /me')).toHaveLength(1);
    expect(device.secrets.items.has('pendingDeletion')).toBe(false);
  });

  it('reports a failure and succeeds on a retry', async () => {
    const device = await launchWithProgress();
    jest.spyOn(device.services.fileSystem, 'remove').mockRejectedValueOnce(new Error('EBUSY'));
    await deleteData();
    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();

    await press('Delete everything');

    expect(device.files.items.size).toBe(0);
  });
});

describe('export and import', () => {
  it('imports export-v1.json and exports the same data, without a receipt or credential', async () => {
    const device = await launchWithProgress({ subscription: SUBSCRIPTION });

    const { fileName, text } = await exportFile(device);

    expect(fileName).toBe('masthead-progress-2027-01-11.json');
    expect(JSON.parse(text)).toEqual({
      ...JSON.parse(EXPORT_TEXT),
      exportedAt: '2027-01-11T09:00:00.000Z',
    });
  });

  it('has the same cards, attempts, reports and readiness after export, deletion and import', async () => {
    const device = await launchWithProgress({ subscription: SUBSCRIPTION });
    screen.unmount();
    jest.setSystemTime(new Date('2027-01-20T09:00:00Z'));
    await writeSampleHistory(device.services, 7);
    await relaunchApp(device);
    const stateBefore = await readStoredState(device);
    const { text } = await exportFile(device);

    await deleteData();
    for (const label of ['Continue', 'I have no date yet', 'I understand']) await press(label);
    await importFile(device, text);

    const stateAfter = await readStoredState(device);
    expect(stateAfter.mocks.history.summaries).toHaveLength(8);
    const { cards, lessons, mocks, oral, settings } = stateBefore;
    expect(stateAfter).toMatchObject({ cards, lessons, mocks, oral, settings });
    expect(selectOverallProgress(stateAfter)).toEqual(selectOverallProgress(stateBefore));
  });

  it('grants no access for an entitlement in the file', async () => {
    const device = await renderApp(new TestDevice({ isOffline: true }));
    const entitlement = { ...SUBSCRIPTION, active: true, lastVerifiedAt: LAUNCH_TIME };

    await importFile(device, JSON.stringify({ ...JSON.parse(EXPORT_TEXT), entitlement }));

    expect((await readStoredState(device)).entitlement.cached).toBeNull();
  });

  it('changes nothing when the preview is cancelled', async () => {
    const device = await renderApp();
    const storageBefore = copyStorage(device);
    await pickFile(device, EXPORT_TEXT);
    expect(screen.getByText(/exported on 9 January 2027/)).toBeOnTheScreen();

    await press('Cancel');

    expect(copyStorage(device)).toEqual(storageBefore);
  });

  it.each([
    ['{}', () => '{}', /not a Masthead export/],
    [
      'a newer format',
      () => EXPORT_TEXT.replace('"formatVersion": 1', '"formatVersion": 2'),
      /newer version/,
    ],
    ['a file over 50 MB', () => EXPORT_TEXT.padEnd(50_000_001), /over the 50 MB limit/],
    ['a damaged card', () => EXPORT_TEXT.replace('"reps": 2', '"reps": -2'), /at cards\[0\]\.reps/],
  ])('names the cause and changes nothing for %s', async (_name, createText, expectedText) => {
    const device = await launchWithProgress();
    const storageBefore = copyStorage(device);

    await pickFile(device, createText());

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(copyStorage(device)).toEqual(storageBefore);
  });

  it('changes nothing, including the exam date, when the disk is full', async () => {
    const device = await launchWithProgress();
    const storageBefore = copyStorage(device);
    await pickFile(device, EXPORT_TEXT.replace('2027-03-15', '2027-06-01'));
    device.files.isFull = true;

    await press('Replace progress');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(copyStorage(device)).toEqual(storageBefore);
  });
});

it('keeps progress and opens a saved report after a lapse', async () => {
  const device = await launchWithProgress({ subscription: SUBSCRIPTION });

  act(() => device.simulator.update({ subscription: null }));
  await advanceTime(0);
  await navigateTo('OralReport', { sittingId: 'c4d2a9f0-1e6b-4a83-b5d7-90f3e8a1c266' });

  expect(screen.getByText('By sight and hearing')).toBeOnTheScreen();
  expect(selectProgressCounts(await readStoredState(device))).toEqual({
    cards: 2,
    lessons: 1,
    attempts: 1,
    oralReports: 1,
  });
});
