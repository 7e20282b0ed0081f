import type { AudioRecorder, RecordingListener } from '../../src/services/audio/AudioRecorder';
import type { DeviceSimulator } from './DeviceSimulator';

const LEVEL_INTERVAL_MS = 100;
const SILENCE_DB = -70;

function getSpeechLevelDb(sampleIndex: number): number {
  return -48 + 38 * Math.abs(Math.sin(sampleIndex * 0.55) * Math.cos(sampleIndex * 0.13));
}

/** "Speaks" `spokenAnswer` as UTF-8, which the development server takes as its own transcript. */
export class FakeAudioRecorder implements AudioRecorder {
  private recording: { listener: RecordingListener; timer: ReturnType<typeof setInterval> } | null =
    null;

  constructor(private readonly simulator: DeviceSimulator) {}

  get isRecording(): boolean {
    return this.recording !== null;
  }

  async start(listener: RecordingListener): Promise<void> {
    void this.stop();
    const { isMicrophoneDenied, isMicrophoneBusy } = this.simulator.getConditions();
    if (isMicrophoneDenied || isMicrophoneBusy) throw new Error('The microphone is unavailable');

    let sampleIndex = 0;
    const reportLevel = (): void => {
      const conditions = this.simulator.getConditions();
      if (conditions.isMicrophoneBusy) return;
      sampleIndex += 1;
      listener.onLevel(conditions.spokenAnswer ? getSpeechLevelDb(sampleIndex) : SILENCE_DB);
    };
    this.recording = { listener, timer: setInterval(reportLevel, LEVEL_INTERVAL_MS) };
    reportLevel();
  }

  async stop(): Promise<void> {
    if (this.recording === null) return;
    const { listener, timer } = this.recording;
    this.recording = null;
    clearInterval(timer);
    listener.onAudio(new TextEncoder().encode(`${this.simulator.getConditions().spokenAnswer} `));
  }
}
