import type { SpeechSynthesizer } from '../src/models/interfaces.js';

// MPEG-1 Layer III, 32 kbit/s, 44.1 kHz, mono: a frame is 104 bytes and 26 ms.
const SILENT_FRAME = Buffer.concat([Buffer.from([0xff, 0xfb, 0x10, 0xc0])], 104);
const SILENT_MP3 = Buffer.concat(Array.from({ length: 20 }, () => SILENT_FRAME));

/** Returns half a second of silence for every line. */
export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  async synthesize(): Promise<Buffer> {
    return SILENT_MP3;
  }
}
