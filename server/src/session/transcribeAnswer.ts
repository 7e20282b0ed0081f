import type { FastifyBaseLogger } from 'fastify';
import { interpretAnswer, type Interpretation } from '../examiner/interpretAnswer.js';
import type { SpeechRecognizer } from '../models/interfaces.js';
import type { SpokenAnswer } from './SessionChannel.js';

/** Recognisers invent phrases from silence, so quieter recordings are not transcribed. */
const MIN_PEAK_LEVEL_DB = -50;

export async function transcribeAnswer(
  recognizer: SpeechRecognizer,
  { audio, peakLevelDb = 0 }: SpokenAnswer,
  logger: FastifyBaseLogger,
): Promise<Interpretation> {
  if (audio === null) return { type: 'rejected', reason: 'answer_too_long' };
  if (audio.length === 0 || peakLevelDb < MIN_PEAK_LEVEL_DB) {
    return { type: 'rejected', reason: 'not_heard' };
  }
  try {
    return interpretAnswer(await recognizer.transcribe(audio), 'spoken');
  } catch (error) {
    logger.warn({ err: error }, 'Transcription failed');
    return { type: 'rejected', reason: 'transcription_failed' };
  }
}
