import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  not_subscribed: 402,
  not_found: 404,
  sitting_in_progress: 409,
  no_report: 410,
  payload_too_large: 413,
  no_questions_in_scope: 422,
  quota_spent: 429,
  rate_limited: 429,
  internal_error: 500,
  store_unavailable: 503,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string().describe('For developers; the app shows its own text for `code`.'),
    resetDate: z.iso.date().optional().describe('Present with `quota_spent`.'),
  })
  .meta({ id: 'ErrorBody' });

export type ErrorBody = z.infer<typeof errorBodySchema>;

export class ApiError extends Error {
  readonly statusCode: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message: string, details: { resetDate?: string } = {}) {
    super(message);
    this.statusCode = STATUS_BY_ERROR_CODE[code];
    this.body = { code, message, ...details };
  }
}

export const commonErrorResponses = {
  400: errorBodySchema,
  401: errorBodySchema,
  429: errorBodySchema,
  500: errorBodySchema,
};
