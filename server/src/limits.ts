export const SITTINGS_PER_MONTH = 4;
export const MAX_QUESTIONS_PER_SITTING = 12;
export const MAX_FOLLOW_UPS_PER_QUESTION = 2;

export const MAX_BODY_BYTES = 16 * 1024;
export const MAX_RECEIPT_TOKEN_LENGTH = 12_000;
export const MAX_FRAME_BYTES = 256 * 1024;
export const MAX_ANSWER_AUDIO_BYTES = 3 * 1024 * 1024;
export const MAX_TYPED_ANSWER_LENGTH = 2_000;
export const MAX_TRANSCRIPT_LENGTH = 4_000;
export const MAX_FRAMES_PER_SECOND = 300;
export const MAX_PENDING_MESSAGES = 16;
export const MAX_UNSENT_BYTES = 8 * 1024 * 1024;

export interface SessionTimeouts {
  /** From `question_spoken` to `ended`. */
  sittingMs: number;
  /** From the socket opening to the first `prompt_played`. */
  startMs: number;
  /** The longest gap between client frames. */
  heartbeatMs: number;
  /** The lifetime of the socket token, and of a sitting whose process stops renewing it. */
  leaseMs: number;
}

export const DEFAULT_SESSION_TIMEOUTS: SessionTimeouts = {
  sittingMs: 20 * 60_000,
  startMs: 120_000,
  heartbeatMs: 30_000,
  leaseMs: 45_000,
};
