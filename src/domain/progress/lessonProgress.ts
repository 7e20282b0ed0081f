import { z } from 'zod';
import { instantSchema } from '../time/schemas';

export const lessonProgressSchema = z.record(
  z.string(),
  z.object({ lessonId: z.string(), readAt: instantSchema }),
);

/** The lessons that have been read, by lesson id. */
export type LessonProgress = z.infer<typeof lessonProgressSchema>;
