import { readFile } from 'node:fs/promises';
import { z } from 'zod';

export const MODULE_IDS = [
  'navigation',
  'colregs',
  'lights',
  'buoyage',
  'watchkeeping',
  'meteorology',
  'stability',
  'construction',
  'ship-handling',
  'tenders',
  'safety',
  'firefighting',
  'pollution',
  'compliance',
  'communications',
  'signals',
] as const;

export const moduleIdSchema = z.enum(MODULE_IDS).meta({ id: 'ModuleId' });
export type ModuleId = z.infer<typeof moduleIdSchema>;

export const QUESTION_BANK_URL = new URL('../../data/oral-questions.json', import.meta.url);

const textSchema = z.string().trim().min(1);

function checkUniqueIds(items: { id: string }[], context: z.RefinementCtx): void {
  const seenIds = new Set<string>();
  for (const { id } of items) {
    if (seenIds.has(id)) context.addIssue({ code: 'custom', message: `Duplicate id "${id}"` });
    seenIds.add(id);
  }
}

const markingPointSchema = z.object({
  id: textSchema,
  text: textSchema,
  citation: textSchema,
  isCritical: z.boolean(),
  followUpText: textSchema,
  cardId: textSchema,
});

const unsafeActionSchema = z.object({
  id: textSchema,
  text: textSchema,
  consequence: textSchema,
  citation: textSchema,
});

const oralQuestionSchema = z.object({
  id: textSchema,
  moduleId: moduleIdSchema,
  lessonId: textSchema,
  title: textSchema,
  questionText: textSchema,
  figure: textSchema.optional(),
  markingPoints: z.array(markingPointSchema).min(3).max(6).superRefine(checkUniqueIds),
  unsafeActions: z.array(unsafeActionSchema).superRefine(checkUniqueIds),
  referenceAnswer: textSchema,
  isSittingOnly: z.boolean(),
});

const questionBankSchema = z.array(oralQuestionSchema).min(1).superRefine(checkUniqueIds);

export type MarkingPoint = z.infer<typeof markingPointSchema>;
export type OralQuestion = z.infer<typeof oralQuestionSchema>;

export function parseQuestionBank(json: unknown): OralQuestion[] {
  const result = questionBankSchema.safeParse(json);
  if (!result.success) throw new Error(`Invalid question bank:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export async function loadQuestionBank(fileUrl: URL): Promise<OralQuestion[]> {
  return parseQuestionBank(JSON.parse(await readFile(fileUrl, 'utf8')));
}
