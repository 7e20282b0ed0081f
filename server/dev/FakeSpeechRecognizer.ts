import { isUtf8 } from 'node:buffer';
import type { SpeechRecognizer } from '../src/models/interfaces.js';

const SCRIPTED_ANSWER = 'I would keep a proper look-out, slow to a safe speed and call the Master.';

/** Audio that is UTF-8 text is its own transcript; a real recording gets a scripted answer. */
export class FakeSpeechRecognizer implements SpeechRecognizer {
  async transcribe(audio: Buffer): Promise<string> {
    return isUtf8(audio) ? audio.toString() : SCRIPTED_ANSWER;
  }
}
