import type { OralQuestion } from '../examiner/questionBank.js';

export interface SpeechRecognizer {
  /** `audio` is AAC ADTS. */
  transcribe(audio: Buffer): Promise<string>;
}

export interface SpeechSynthesizer {
  /** Resolves to MP3 bytes. */
  synthesize(text: string): Promise<Buffer>;
}

export interface ExchangeTurn {
  promptText: string;
  answerText: string;
}

/** A grader's unverified claim that `quotation` shows the marking point or unsafe action `id`. */
export interface Verdict {
  id: string;
  quotation: string;
}

export interface GradingResult {
  coveredPoints: Verdict[];
  /** Only those that the candidate did not withdraw. */
  unsafeActions: Verdict[];
}

export interface AnswerGrader {
  grade(question: OralQuestion, exchange: ExchangeTurn[]): Promise<GradingResult>;
}
