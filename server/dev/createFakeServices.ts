import { createPool } from '../src/database/connection.js';
import type { OralQuestion } from '../src/examiner/questionBank.js';
import { DEFAULT_SESSION_TIMEOUTS } from '../src/limits.js';
import type { Services } from '../src/services.js';
import { FakeAnswerGrader } from './FakeAnswerGrader.js';
import { FakeReceiptVerifier } from './FakeReceiptVerifier.js';
import { FakeSpeechRecognizer } from './FakeSpeechRecognizer.js';
import { FakeSpeechSynthesizer } from './FakeSpeechSynthesizer.js';

/** Real PostgreSQL with a fake for every model and store. */
export function createFakeServices(databaseUrl: string, questionBank: OralQuestion[]): Services {
  return {
    pool: createPool(databaseUrl),
    questionBank,
    recognizer: new FakeSpeechRecognizer(),
    synthesizer: new FakeSpeechSynthesizer(),
    grader: new FakeAnswerGrader(),
    receiptVerifier: new FakeReceiptVerifier(),
    hashSecret: 'development-only-hash-secret',
    timeouts: DEFAULT_SESSION_TIMEOUTS,
    getNow: () => new Date(),
    getRandom: Math.random,
  };
}
