import type { Unsubscribe } from '../Unsubscribe';
import type { AudioRecorder } from './AudioRecorder';

const SILENCE_DB = -160;
/** The recorder reports no interruption, but its level readings stop when a call takes over. */
const LEVEL_TIMEOUT_MS = 2_500;

export type LevelSource = (listener: (levelDb: number) => void) => Unsubscribe;

interface CaptureListener {
  onAudio(bytes: Uint8Array): void;
  onInterrupted(): void;
  onFailed(): void;
}

/** Records one utterance, which may be in several parts, and notices an interruption. */
export class SpeechCapture {
  private readonly levelListeners = new Set<(levelDb: number) => void>();
  private levelTimer: ReturnType<typeof setTimeout> | undefined;
  private activeRecording: object | null = null;
  /** Changes on `discard`, so that the recorder's last bytes are dropped with the rest. */
  private utteranceId = 0;
  peakLevelDb = SILENCE_DB;

  constructor(
    private readonly recorder: AudioRecorder,
    private readonly listener: CaptureListener,
  ) {}

  subscribeToLevels: LevelSource = (listener) => {
    this.levelListeners.add(listener);
    return () => this.levelListeners.delete(listener);
  };

  /** Adds a part to the utterance. ADTS streams can be joined end to end. */
  record(): void {
    const { utteranceId } = this;
    const recording = {};
    this.activeRecording = recording;
    const isActive = (): boolean => this.activeRecording === recording;
    this.recorder
      .start({
        onAudio: (bytes) => utteranceId === this.utteranceId && this.listener.onAudio(bytes),
        onLevel: (levelDb) => isActive() && this.handleLevel(levelDb),
      })
      .then(
        () => isActive() && this.restartLevelTimer(),
        () => isActive() && this.listener.onFailed(),
      );
  }

  /** Resolves to whether all of the recorded audio was delivered. */
  stop(): Promise<boolean> {
    this.activeRecording = null;
    clearTimeout(this.levelTimer);
    return this.recorder.stop().then(
      () => true,
      () => false,
    );
  }

  discard(): void {
    this.utteranceId += 1;
    this.peakLevelDb = SILENCE_DB;
    void this.stop();
  }

  private handleLevel(levelDb: number): void {
    this.peakLevelDb = Math.max(this.peakLevelDb, levelDb);
    this.restartLevelTimer();
    this.levelListeners.forEach((listener) => listener(levelDb));
  }

  private restartLevelTimer(): void {
    clearTimeout(this.levelTimer);
    this.levelTimer = setTimeout(() => this.listener.onInterrupted(), LEVEL_TIMEOUT_MS);
  }
}
