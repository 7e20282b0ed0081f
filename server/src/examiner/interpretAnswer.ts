import { splitWords } from '../marking/words.js';
import { MAX_TRANSCRIPT_LENGTH } from '../limits.js';
import type { RejectionReason } from '../api/socketSchemas.js';
import type { Answer } from './turn.js';

export type Interpretation =
  | { type: 'answer'; answer: Answer }
  | { type: 'repeat' }
  | { type: 'rejected'; reason: RejectionReason };

// Recognisers label noise in brackets, and invent sign-off phrases from silence.
const NOISE_LABEL_PATTERN = /\[[^\]]*\]|\([^)]*\)|\*[^*]*\*/g;
const SILENCE_PATTERN = /^((thank you|thanks)( for watching)? ?|(you|bye|um|uh|er|erm|hmm) ?)*$/;
const DONT_KNOW_PATTERN = /^(sorry )?(i )?(dont know|do not know|(have )?no idea)( sorry)?$/;
const REPEAT_PATTERN =
  /^(sorry )?((can|could) you )?(please )?(repeat( that| the question)?|say (that )?again)( please)?$/;

/** PostgreSQL rejects NUL and unpaired surrogates in text and jsonb values. */
function sanitizeText(text: string): string {
  return text
    .toWellFormed()
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim();
}

function joinWords(text: string): string {
  return splitWords(text)
    .map((word) => word.normalized)
    .join(' ');
}

export function interpretAnswer(rawText: string, source: 'spoken' | 'typed'): Interpretation {
  const answerText = sanitizeText(rawText);
  if (answerText.length > MAX_TRANSCRIPT_LENGTH) {
    return { type: 'rejected', reason: 'answer_too_long' };
  }
  const isSilence =
    source === 'spoken' &&
    SILENCE_PATTERN.test(joinWords(answerText.replace(NOISE_LABEL_PATTERN, ' ')));
  if (isSilence || answerText === '') return { type: 'rejected', reason: 'not_heard' };

  const words = joinWords(answerText);
  if (REPEAT_PATTERN.test(words)) return { type: 'repeat' };
  const answerKind = DONT_KNOW_PATTERN.test(words) ? 'dont_know' : source;
  return { type: 'answer', answer: { answerKind, answerText } };
}
