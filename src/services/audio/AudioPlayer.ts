export interface AudioClip {
  bytes: Uint8Array;
  format: 'wav' | 'mp3';
}

export interface AudioPlayer {
  /** Stops any other clip, then resolves when this one ends or is stopped. */
  play(clip: AudioClip): Promise<void>;
  stop(): Promise<void>;
}
