import { z } from 'zod';

/** Parses JSON text. Unlike JSON.parse's, its error never quotes the input. */
export const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'Expected JSON text' });
    return z.NEVER;
  }
});
