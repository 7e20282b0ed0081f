export interface SpeechRecognizer {
  /** `audio` is AAC ADTS. */
  transcribe(audio: Buffer): Promise<string>;
}

export interface SpeechSynthesizer {
  /** Resolves to MP3 bytes. */
  synthesize(text: string): Promise<Buffer>;
}

/** The part of a question that marking needs. */
export interface MarkingScheme {
  markingPoints: { id: string; text: string }[];
  unsafeActions: { id: string; text: string }[];
  referenceAnswer: string;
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
  grade(question: MarkingScheme, exchange: ExchangeTurn[]): Promise<GradingResult>;
}
