import type { Pool } from 'pg';
import type { OralQuestion } from './examiner/questionBank.js';
import type { SessionTimeouts } from './limits.js';
import type { AnswerGrader, SpeechRecognizer, SpeechSynthesizer } from './models/interfaces.js';
import type { ReceiptVerifier } from './receipts/ReceiptVerifier.js';

/** Everything that an entry point hands to the application. */
export interface Services {
  pool: Pool;
  questionBank: OralQuestion[];
  recognizer: SpeechRecognizer;
  synthesizer: SpeechSynthesizer;
  grader: AnswerGrader;
  receiptVerifier: ReceiptVerifier;
  /** The HMAC key for purchase hashes. */
  hashSecret: string;
  timeouts: SessionTimeouts;
  getNow: () => Date;
  /** Returns a number in [0, 1). */
  getRandom: () => number;
}
