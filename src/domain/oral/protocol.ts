import type { components } from './generated/api';

type Schemas = components['schemas'];

export type ClientMessage = Schemas['ClientMessage'];
export type ServerMessage = Schemas['ServerMessage'];
export type Caption = Schemas['CaptionMessage'];
export type EndReason = Schemas['EndReason'];
export type RejectionReason = Schemas['AnswerRejectedMessage']['reason'];
export type ApiErrorBody = Schemas['ErrorBody'];
export type CreatedSitting = Schemas['CreateSittingResponse'];
export type SittingScope = Schemas['CreateSittingRequest']['scope'];

/** The server refuses a longer `typed_answer`. */
export const MAX_TYPED_ANSWER_LENGTH = 2_000;
/** The server closes the socket on a larger frame. */
export const MAX_FRAME_BYTES = 256 * 1024;
/** The server does not transcribe an answer whose peak level is lower. */
export const MIN_AUDIBLE_LEVEL_DB = -50;
