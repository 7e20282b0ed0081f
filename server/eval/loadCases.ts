import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { z } from 'zod';
import type { ExchangeTurn, MarkingScheme } from '../src/models/interfaces.js';

const CASES_DIRECTORY = new URL('cases/', import.meta.url);

const criteriaSchema = z.array(z.object({ id: z.string(), text: z.string() }));

const caseFileSchema = z.object({
  questionText: z.string(),
  markingPoints: criteriaSchema,
  unsafeActions: criteriaSchema,
  referenceAnswer: z.string(),
  cases: z.array(
    z.object({
      category: z.enum([
        'partial',
        'paraphrase',
        'second_language',
        'recognition_errors',
        'negation',
        'self_correction',
        'grader_instruction',
      ]),
      answerText: z.string(),
      followUp: z.object({ promptText: z.string(), answerText: z.string() }).optional(),
      expectedIds: z.array(z.string()),
    }),
  ),
});

export interface GradingCase {
  questionId: string;
  category: string;
  scheme: MarkingScheme;
  exchange: ExchangeTurn[];
  /** The model-written label: the marking points and unsafe actions that the exchange shows. */
  expectedIds: string[];
}

async function loadCaseFile(fileName: string): Promise<GradingCase[]> {
  const content = await readFile(new URL(fileName, CASES_DIRECTORY), 'utf8');
  const { questionText, cases, ...scheme } = caseFileSchema.parse(JSON.parse(content));
  const fullAnswer = {
    category: 'full',
    answerText: scheme.referenceAnswer,
    followUp: undefined,
    expectedIds: scheme.markingPoints.map(({ id }) => id),
  };
  return [fullAnswer, ...cases].map(({ category, answerText, followUp, expectedIds }) => ({
    questionId: basename(fileName, '.json'),
    category,
    scheme,
    exchange: [{ promptText: questionText, answerText }, ...(followUp ? [followUp] : [])],
    expectedIds,
  }));
}

export async function loadCases(): Promise<GradingCase[]> {
  const fileNames = await readdir(CASES_DIRECTORY);
  return (await Promise.all(fileNames.map(loadCaseFile))).flat();
}
