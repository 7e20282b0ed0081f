import { z } from 'zod';
import { dateSchema } from '../time/schemas';

export const LANGUAGE_TAGS = [
  'af',
  'ar',
  'zh-Hans',
  'hr',
  'nl',
  'en',
  'fr',
  'de',
  'el',
  'it',
  'pl',
  'pt-BR',
  'pt-PT',
  'ru',
  'es',
  'uk',
] as const;
export type LanguageTag = (typeof LANGUAGE_TAGS)[number];

export const FONT_SCALES = [1, 1.1, 1.2, 1.3] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  lang: z.enum(LANGUAGE_TAGS),
  theme: z.enum(THEME_PREFERENCES),
  fontScale: z.literal(FONT_SCALES),
  /** Local time as `HH:mm`. */
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
  examDate: dateSchema.nullable(),
  disclaimerAck: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(lang: LanguageTag): Settings {
  return {
    lang,
    theme: 'system',
    fontScale: 1,
    reminderTime: null,
    examDate: null,
    disclaimerAck: false,
  };
}
