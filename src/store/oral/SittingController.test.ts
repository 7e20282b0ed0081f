import { SITTING_ID } from '../../../test/fakes/FakeOralServer';
import { connectSitting } from '../../../test/oralSitting';
import { SUBSCRIPTION, TestDevice } from '../../../test/TestDevice';
import { selectOralQuota, selectPendingReports } from './selectors';

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

function createDevice() {
  return new TestDevice({ subscription: SUBSCRIPTION, spokenAnswer: 'I turn to starboard.' });
}

/** The examiner's audio plays until it is stopped. */
function createDeviceWithEndlessAudio() {
  const device = createDevice();
  device.audioPlayer.play = () => new Promise(() => {});
  return device;
}

async function startSitting(device = createDevice()) {
  const sitting = await connectSitting(device);
  await advanceTime();
  return sitting;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T09:00:00Z') }));

describe('a turn', () => {
  it('uses no sitting while the first question is still playing', async () => {
    const { controller, server } = await startSitting(createDeviceWithEndlessAudio());

    expect(controller.getState().phase).toBe('asking');
    expect(server.used).toBe(0);
  });

  it('counts the sitting and opens the microphone once the question has played', async () => {
    const { device, store } = await startSitting();

    expect(device.audioRecorder.isRecording).toBe(true);
    expect(selectOralQuota(store.getState()).remainingCount).toBe(3);
  });

  it('carries on from the caption when playback fails', async () => {
    const device = createDevice();
    device.audioPlayer.play = () => Promise.reject(new Error('Playback error'));

    expect((await startSitting(device)).controller.getState().phase).toBe('listening');
  });

  it('sends one answer for two taps', async () => {
    const { controller, server } = await startSitting();

    void controller.submitSpokenAnswer();
    void controller.submitSpokenAnswer();
    await advanceTime();

    expect(server.answers).toEqual(['I turn to starboard.']);
  });

  it('asks again after silence, and says why', async () => {
    const { controller, device } = await startSitting();
    device.simulator.update({ spokenAnswer: '' });

    await controller.submitSpokenAnswer();
    await advanceTime();

    expect(controller.getState()).toMatchObject({ phase: 'listening', problem: 'not_heard' });
  });

  it('discards what was said before a repeat', async () => {
    const { controller, device, server } = await startSitting();

    controller.repeatPrompt();
    await advanceTime();
    device.simulator.update({ spokenAnswer: 'I slow down.' });
    await controller.submitSpokenAnswer();

    expect(server.answers).toEqual(['I slow down.']);
  });

  it('keeps the microphone closed for the next prompt after a typed answer', async () => {
    const { controller, device } = await startSitting();

    controller.startAnswer('typed');
    controller.submitTypedAnswer('Rule 19');
    await advanceTime();

    expect(controller.getState()).toMatchObject({ phase: 'typing', prompt: { promptId: 2 } });
    expect(device.audioRecorder.isRecording).toBe(false);
  });

  it('delivers levels to the waveform without notifying the rest of the screen', async () => {
    const { controller } = await startSitting();
    const [onLevel, onStateChange] = [jest.fn(), jest.fn()];
    controller.subscribeToLevels(onLevel);
    controller.subscribe(onStateChange);

    await advanceTime(10_000);

    expect(onLevel).toHaveBeenCalledTimes(100);
    expect(onStateChange).not.toHaveBeenCalled();
  });

  it('submits a spoken answer five seconds before the time limit', async () => {
    const { server } = await startSitting();

    await advanceTime(1_195_000);

    expect(server.answers).toEqual(['I turn to starboard.']);
  });
});

describe('an interruption', () => {
  it('pauses when a phone call silences the level readings', async () => {
    const { controller, device } = await startSitting();

    device.simulator.update({ isMicrophoneBusy: true });
    await advanceTime(2_500);

    expect(controller.getState().phase).toBe('paused');
  });

  it('reports a microphone that the call still holds', async () => {
    const { controller, device } = await startSitting();
    device.simulator.update({ isMicrophoneBusy: true });
    await advanceTime(2_500);

    controller.resume();
    await advanceTime();

    expect(controller.getState()).toMatchObject({ phase: 'paused', problem: 'microphone_failed' });
  });

  it('closes the microphone in the background and leaves it closed on return', async () => {
    const { device } = await startSitting();

    device.lifecycle.emit(false);
    device.lifecycle.emit(true);
    await advanceTime(1_000);

    expect(device.audioRecorder.isRecording).toBe(false);
  });

  it('joins the words from before and after a pause into one answer', async () => {
    const { controller, device, server } = await startSitting();

    device.lifecycle.emit(false);
    device.lifecycle.emit(true);
    device.simulator.update({ spokenAnswer: 'Then I call the Master.' });
    controller.resume();
    await controller.submitSpokenAnswer();

    expect(server.answers).toEqual(['I turn to starboard. Then I call the Master.']);
  });

  it('holds a prompt that arrives in the background and repeats it on request', async () => {
    const { controller, device } = await startSitting();
    controller.submitDontKnow();
    device.lifecycle.emit(false);
    await advanceTime();
    expect(device.audioPlayer.playedClips).toHaveLength(1);

    device.lifecycle.emit(true);
    controller.resume();
    await advanceTime();

    expect(device.audioPlayer.playedClips).toHaveLength(2);
    expect(controller.getState().phase).toBe('listening');
  });
});

describe('the end', () => {
  it('stays connected through a long silence while heartbeats are answered', async () => {
    const { controller } = await startSitting();

    await advanceTime(120_000);

    expect(controller.getState().phase).toBe('listening');
  });

  it('detects a dead connection after 25 seconds', async () => {
    const { controller, server } = await startSitting();
    server.isSocketSilent = true;

    await advanceTime(24_999);
    expect(controller.getState().outcome).toBeNull();
    await advanceTime(1);

    expect(controller.getState().outcome).toEqual({
      reason: 'connection_lost',
      hasReport: false,
      isUncounted: false,
    });
  });

  it('reports no sitting used when the connection drops during the first question', async () => {
    const { controller, server } = await startSitting(createDeviceWithEndlessAudio());

    server.dropConnection();

    expect(controller.getState().outcome).toMatchObject({ isUncounted: true, hasReport: false });
  });

  it('expects a report for an answer that was sent but never acknowledged', async () => {
    const { controller, server, store } = await startSitting();
    server.isSocketSilent = true;

    controller.submitDontKnow();
    server.dropConnection();

    expect(selectPendingReports(store.getState())).toEqual([
      { sittingId: SITTING_ID, startedAt: '2027-01-11T09:00:00.000Z' },
    ]);
  });

  it('expects no report when the server stored no answer', async () => {
    const { controller, device, store } = await startSitting();
    device.simulator.update({ spokenAnswer: '' });
    await controller.submitSpokenAnswer();

    controller.end();
    await advanceTime();

    expect(store.getState().oral.pendingReports).toEqual([]);
  });

  it('releases the microphone and the screen lock when the network goes', async () => {
    const device = createDevice();
    const deactivate = jest.spyOn(device.services.keepAwake, 'deactivate');
    await startSitting(device);

    device.simulator.update({ isOffline: true });

    expect(device.audioRecorder.isRecording).toBe(false);
    expect(deactivate).toHaveBeenCalledTimes(1);
  });
});
