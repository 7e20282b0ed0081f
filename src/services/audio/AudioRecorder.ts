export interface RecordingListener {
  /** Receives the next part of an AAC ADTS stream. */
  onAudio(bytes: Uint8Array): void;
  /** Receives the level in dBFS about ten times a second, until the system takes the microphone. */
  onLevel(levelDb: number): void;
}

/** Calls take effect in the order made, together with those to `AudioPlayer`. */
export interface AudioRecorder {
  /** Stops any other recording first. */
  start(listener: RecordingListener): Promise<void>;
  /** Delivers the remaining audio, then removes the recording, even one that a crash left. */
  stop(): Promise<void>;
}
