import { z } from 'zod';
import { moduleIdSchema } from '../examiner/questionBank.js';
import { MAX_TYPED_ANSWER_LENGTH } from '../limits.js';
import { resetDateSchema, usedSchema } from './httpSchemas.js';

const promptIdSchema = z.int().min(1).describe('The `promptId` of the caption concerned.');

export const endReasonSchema = z
  .enum([
    'completed',
    'time_limit',
    'candidate_ended',
    'connection_lost',
    'start_timeout',
    'quota_spent',
    'cancelled',
    'rate_limited',
    'server_shutdown',
    'server_error',
  ])
  .meta({
    id: 'EndReason',
    description:
      'The first three are normal ends; the others mark the sitting failed. `cancelled`: a newer request replaced the sitting, or it was deleted.',
  });
export type EndReason = z.infer<typeof endReasonSchema>;

export const clientMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('prompt_played'), promptId: promptIdSchema }).meta({
      id: 'PromptPlayedMessage',
      description:
        'The prompt was played, or shown if it has no audio. The first one claims the quota; later ones are ignored.',
    }),
    z.object({ type: z.literal('answer_start'), promptId: promptIdSchema }).meta({
      id: 'AnswerStartMessage',
      description:
        'Discards any buffered audio. Binary frames of AAC ADTS follow, at most 256 KiB each.',
    }),
    z
      .object({
        type: z.literal('answer_end'),
        promptId: promptIdSchema,
        peakLevelDb: z
          .number()
          .optional()
          .describe('The loudest meter reading in dBFS. Below -50 the answer is `not_heard`.'),
      })
      .meta({ id: 'AnswerEndMessage', description: 'Sent after the last binary frame.' }),
    z
      .object({
        type: z.literal('typed_answer'),
        promptId: promptIdSchema,
        text: z.string().trim().min(1).max(MAX_TYPED_ANSWER_LENGTH),
      })
      .meta({ id: 'TypedAnswerMessage' }),
    z
      .object({ type: z.literal('dont_know'), promptId: promptIdSchema })
      .meta({ id: 'DontKnowMessage', description: 'An answer that scores nothing.' }),
    z
      .object({ type: z.literal('repeat'), promptId: promptIdSchema })
      .meta({ id: 'RepeatMessage', description: 'Requests the caption and its audio again.' }),
    z.object({ type: z.literal('heartbeat') }).meta({
      id: 'HeartbeatMessage',
      description: 'Send every 5 seconds. 30 seconds without a frame fails the sitting.',
    }),
    z.object({ type: z.literal('end') }).meta({ id: 'EndMessage' }),
  ])
  .meta({ id: 'ClientMessage' });
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const serverMessageSchema = z
  .discriminatedUnion('type', [
    z
      .object({
        type: z.literal('caption'),
        promptId: promptIdSchema,
        kind: z.enum(['question', 'follow_up']),
        isRepeat: z.boolean(),
        questionId: z.string(),
        questionNumber: z.int().min(1),
        moduleId: moduleIdSchema,
        text: z.string(),
        figure: z.string().optional(),
      })
      .meta({
        id: 'CaptionMessage',
        description:
          'An examiner line. `prompt_audio` follows unless it is answered first. An answer that only asks for a repeat gets this, with `isRepeat`, instead of `transcript`.',
      }),
    z
      .object({
        type: z.literal('prompt_audio'),
        promptId: promptIdSchema,
        mp3Base64: z.string().nullable().describe('Null when synthesis failed.'),
      })
      .meta({ id: 'PromptAudioMessage' }),
    z
      .object({
        type: z.literal('question_spoken'),
        used: usedSchema,
        resetDate: resetDateSchema,
        timeLimitSec: z.number(),
      })
      .meta({
        id: 'QuestionSpokenMessage',
        description: 'Sent once. The sitting now counts, its timer runs and answers are accepted.',
      }),
    z.object({ type: z.literal('transcript'), promptId: promptIdSchema, text: z.string() }).meta({
      id: 'TranscriptMessage',
      description:
        'The answer is stored; `text` is empty for `dont_know`. A `caption` or `ended` follows.',
    }),
    z
      .object({
        type: z.literal('answer_rejected'),
        promptId: promptIdSchema,
        reason: z.enum(['not_heard', 'transcription_failed', 'answer_too_long']),
      })
      .meta({
        id: 'AnswerRejectedMessage',
        description:
          'Sent instead of `transcript`: nothing was stored and the prompt is still open. After `not_heard` the caption is repeated.',
      }),
    z
      .object({
        type: z.literal('error'),
        code: z.enum([
          'invalid_message',
          'not_started',
          'stale_prompt',
          'storage_failed',
          'unexpected_audio',
        ]),
        message: z.string(),
      })
      .meta({ id: 'ErrorMessage', description: 'A message was ignored. The sitting continues.' }),
    z.object({ type: z.literal('heartbeat_ack') }).meta({ id: 'HeartbeatAckMessage' }),
    z
      .object({
        type: z.literal('ended'),
        reason: endReasonSchema,
        answerCount: z.int().min(0).describe('A report is prepared when this is at least 1.'),
      })
      .meta({ id: 'EndedMessage', description: 'The last message before the socket closes.' }),
  ])
  .meta({ id: 'ServerMessage' });
export type ServerMessage = z.infer<typeof serverMessageSchema>;

export type RejectionReason = Extract<ServerMessage, { type: 'answer_rejected' }>['reason'];
export type SocketErrorCode = Extract<ServerMessage, { type: 'error' }>['code'];
