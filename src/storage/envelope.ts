import { z } from 'zod';

export const FORMAT_VERSION = 1;

/** A later release wrote the record, so this one must neither use nor overwrite it. */
export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`formatVersion ${formatVersion} is newer than the supported ${FORMAT_VERSION}`);
  }
}

const versionSchema = z.object({ formatVersion: z.int() });
const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  sequence: z.int().min(0),
  data: z.unknown(),
});
export type Envelope = z.infer<typeof envelopeSchema>;

export function encodeEnvelope(data: unknown, sequence: number): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, sequence, data });
}

/** Returns null for damaged text, and throws `NewerFormatError` for a later format. */
export function decodeEnvelope(text: string): Envelope | null {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return null;
  }
  const formatVersion = versionSchema.safeParse(json).data?.formatVersion ?? FORMAT_VERSION;
  if (formatVersion > FORMAT_VERSION) throw new NewerFormatError(formatVersion);
  return envelopeSchema.safeParse(json).data ?? null;
}
