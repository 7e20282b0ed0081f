import { z } from 'zod';
import { MODULE_IDS, moduleIdSchema } from '../examiner/questionBank.js';
import { MAX_RECEIPT_TOKEN_LENGTH } from '../limits.js';

const storeSchema = z.enum(['app_store', 'google_play']);
const receiptTokenSchema = z.string().min(1).max(MAX_RECEIPT_TOKEN_LENGTH);

export const receiptSchema = z
  .object({ store: storeSchema, token: receiptTokenSchema })
  .meta({ id: 'Receipt' });
export type Receipt = z.infer<typeof receiptSchema>;

export const receiptHeadersSchema = z
  .object({
    'x-receipt-store': storeSchema.optional(),
    'x-receipt-token': receiptTokenSchema.optional(),
  })
  .refine((headers) => !headers['x-receipt-store'] === !headers['x-receipt-token'], {
    error: 'x-receipt-store and x-receipt-token must be sent together',
  });

export function getHeaderReceipt(headers: z.infer<typeof receiptHeadersSchema>): Receipt | null {
  const { 'x-receipt-store': store, 'x-receipt-token': token } = headers;
  return store && token ? { store, token } : null;
}

export const usedSchema = z.int().min(0).describe('Sittings counted in this UTC month.');
export const resetDateSchema = z.iso.date().describe('The quota resets at 00:00 UTC on this date.');

export const createSittingRequestSchema = z
  .object({
    receipt: receiptSchema,
    scope: z.array(moduleIdSchema).max(MODULE_IDS.length).describe('Empty: the whole syllabus.'),
  })
  .meta({ id: 'CreateSittingRequest' });

export const createSittingResponseSchema = z
  .object({
    sittingId: z.uuid(),
    wsUrl: z.string().describe('Carries a single-use token that expires after 45 seconds.'),
    used: usedSchema,
    resetDate: resetDateSchema,
  })
  .meta({ id: 'CreateSittingResponse' });

export const quotaSchema = z
  .object({
    periodStart: z.iso.date(),
    used: usedSchema,
    limit: z.int(),
    resetDate: resetDateSchema,
  })
  .meta({ id: 'Quota' });

export const reportPendingSchema = z
  .object({ status: z.literal('pending') })
  .meta({ id: 'ReportPending' });

export const sittingParamsSchema = z.object({ id: z.uuid() });
