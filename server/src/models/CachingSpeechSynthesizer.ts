import { LRUCache } from 'lru-cache';
import type { SpeechSynthesizer } from './interfaces.js';

const MAX_CACHE_BYTES = 256 * 1024 * 1024;

/** Examiner lines are a finite set. Concurrent requests for one line share a single call. */
export class CachingSpeechSynthesizer implements SpeechSynthesizer {
  private readonly cache: LRUCache<string, Buffer>;

  constructor(synthesizer: SpeechSynthesizer) {
    this.cache = new LRUCache({
      maxSize: MAX_CACHE_BYTES,
      sizeCalculation: (audio) => audio.length,
      fetchMethod: (text) => synthesizer.synthesize(text),
    });
  }

  synthesize(text: string): Promise<Buffer> {
    return this.cache.forceFetch(text);
  }
}
