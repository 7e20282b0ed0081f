import type { AudioClip, AudioPlayer } from '../../src/services/audio/AudioPlayer';

/** Records each clip and finishes it at once. */
export class FakeAudioPlayer implements AudioPlayer {
  readonly playedClips: AudioClip[] = [];

  async play(clip: AudioClip): Promise<void> {
    this.playedClips.push(clip);
  }

  async stop(): Promise<void> {}
}
