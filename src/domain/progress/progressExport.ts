import { z } from 'zod';
import { cardProgressSchema } from '../flashcards/cardState';
import { mockAttemptSchema } from '../mockExams/mockAttempt';
import { oralReportSchema } from '../oral/report';
import { dateSchema, instantSchema } from '../time/schemas';
import { lessonProgressSchema } from './lessonProgress';

export const EXPORT_FORMAT = 'masthead-progress';
export const EXPORT_FORMAT_VERSION = 1;
export const MAX_IMPORT_MEGABYTES = 50;

/** A module id becomes a file name, so it has no dot or separator. Other file names are UUIDs. */
const contentIdSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,99}$/);

/** Ids are compared in lower case, because some file systems ignore case. */
function createUniqueArraySchema<T>(
  itemSchema: z.ZodType<T>,
  getId: (item: T) => string,
): z.ZodType<T[]> {
  return z.array(itemSchema).superRefine((items, context) => {
    const seenIds = new Set<string>();
    for (const [index, item] of items.entries()) {
      const id = getId(item).toLowerCase();
      if (seenIds.has(id))
        context.addIssue({ code: 'custom', path: [index], message: `Duplicate id ${id}` });
      seenIds.add(id);
    }
  });
}

export const progressExportSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  formatVersion: z.literal(EXPORT_FORMAT_VERSION),
  exportedAt: instantSchema,
  examDate: dateSchema.nullable(),
  cards: createUniqueArraySchema(
    cardProgressSchema.extend({ moduleId: contentIdSchema, cardId: contentIdSchema }),
    (card) => `${card.moduleId}/${card.cardId}`,
  ),
  lessons: createUniqueArraySchema(
    lessonProgressSchema.valueType.extend({ lessonId: contentIdSchema }),
    (lesson) => lesson.lessonId,
  ),
  attempts: createUniqueArraySchema(mockAttemptSchema, (attempt) => attempt.id),
  oralReports: createUniqueArraySchema(oralReportSchema, (report) => report.sittingId),
});

/** Everything that an export holds. It has no entitlement and no credential. */
export type ProgressExport = z.infer<typeof progressExportSchema>;

export const PROGRESS_COLLECTIONS = ['cards', 'lessons', 'attempts', 'oralReports'] as const;
export type ProgressCollection = (typeof PROGRESS_COLLECTIONS)[number];
