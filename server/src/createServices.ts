import type { GraderConfig, ServerConfig } from './config.js';
import { createPool } from './database/connection.js';
import type { OralQuestion } from './examiner/questionBank.js';
import { DEFAULT_SESSION_TIMEOUTS } from './limits.js';
import { CachingSpeechSynthesizer } from './models/CachingSpeechSynthesizer.js';
import { HttpAnswerGrader } from './models/HttpAnswerGrader.js';
import { HttpSpeechRecognizer } from './models/HttpSpeechRecognizer.js';
import { HttpSpeechSynthesizer } from './models/HttpSpeechSynthesizer.js';
import type { AnswerGrader } from './models/interfaces.js';
import { APP_STORE_API_URLS, AppStoreReceiptVerifier } from './receipts/AppStoreReceiptVerifier.js';
import {
  GOOGLE_PLAY_API_URL,
  GooglePlayReceiptVerifier,
} from './receipts/GooglePlayReceiptVerifier.js';
import { STORE_TIMEOUT_MS, type ReceiptVerifier } from './receipts/ReceiptVerifier.js';
import type { Services } from './services.js';

export function createGrader(config: GraderConfig): AnswerGrader {
  return new HttpAnswerGrader({
    baseUrl: config.GRADER_BASE_URL,
    apiKey: config.GRADER_API_KEY,
    model: config.GRADER_MODEL,
    timeoutMs: config.GRADER_TIMEOUT_MS,
  });
}

function createReceiptVerifier(config: ServerConfig): ReceiptVerifier {
  const serviceAccount = config.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE;
  const verifiersByStore = {
    app_store: new AppStoreReceiptVerifier({
      rootCertificate: config.APP_STORE_ROOT_CERTIFICATE_FILE,
      appAppleId: config.APP_STORE_APP_ID,
      issuerId: config.APP_STORE_ISSUER_ID,
      keyId: config.APP_STORE_KEY_ID,
      privateKey: config.APP_STORE_PRIVATE_KEY_FILE,
      apiUrls: APP_STORE_API_URLS,
      timeoutMs: STORE_TIMEOUT_MS,
    }),
    google_play: new GooglePlayReceiptVerifier({
      clientEmail: serviceAccount.client_email,
      privateKey: serviceAccount.private_key,
      tokenUrl: serviceAccount.token_uri,
      apiUrl: GOOGLE_PLAY_API_URL,
      timeoutMs: STORE_TIMEOUT_MS,
    }),
  };
  return { verify: (receipt) => verifiersByStore[receipt.store].verify(receipt) };
}

export function createServices(config: ServerConfig, questionBank: OralQuestion[]): Services {
  const synthesizerEndpoint = {
    baseUrl: config.SYNTHESIZER_BASE_URL,
    apiKey: config.SYNTHESIZER_API_KEY,
    model: config.SYNTHESIZER_MODEL,
    timeoutMs: config.SYNTHESIZER_TIMEOUT_MS,
  };
  return {
    pool: createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE),
    questionBank,
    recognizer: new HttpSpeechRecognizer({
      baseUrl: config.RECOGNIZER_BASE_URL,
      apiKey: config.RECOGNIZER_API_KEY,
      model: config.RECOGNIZER_MODEL,
      timeoutMs: config.RECOGNIZER_TIMEOUT_MS,
    }),
    synthesizer: new CachingSpeechSynthesizer(
      new HttpSpeechSynthesizer(synthesizerEndpoint, config.SYNTHESIZER_VOICE),
    ),
    grader: createGrader(config),
    receiptVerifier: createReceiptVerifier(config),
    hashSecret: config.HASH_SECRET,
    timeouts: DEFAULT_SESSION_TIMEOUTS,
    getNow: () => new Date(),
    getRandom: Math.random,
  };
}
