import { MAX_ANSWER_AUDIO_BYTES } from '../limits.js';

/** Holds one answer's audio in memory. Audio past the size limit is dropped as it arrives. */
export class AnswerAudioBuffer {
  private chunks: Buffer[] = [];
  private byteCount = 0;

  constructor(readonly promptId: number) {}

  append(chunk: Buffer): void {
    this.byteCount += chunk.length;
    if (this.byteCount > MAX_ANSWER_AUDIO_BYTES) this.chunks = [];
    else if (chunk.length > 0) this.chunks.push(chunk);
  }

  /** Returns null when the limit was exceeded. */
  getAudio(): Buffer | null {
    return this.byteCount > MAX_ANSWER_AUDIO_BYTES ? null : Buffer.concat(this.chunks);
  }
}
