import { z } from 'zod';
import { parseFigure } from '../../src/domain/figures/parseFigure';
import { BLANK_MARKER } from '../../src/domain/syllabus/types';

const slug = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected a kebab-case slug');
const text = z.string().trim().min(1);
const flag = z.stringbool().default(false);
const figure = z
  .string()
  .refine((reference) => parseFigure(reference) !== null, 'expected a figure reference')
  .optional();

function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export const moduleSchema = z.strictObject({
  order: z.coerce.number().int().min(1),
  title: text,
  shortTitle: text,
  description: text,
  free: flag,
});

export const lessonFrontMatterSchema = z.strictObject({
  order: z.coerce.number().int().min(1),
  title: text,
  subtitle: text,
});

export const cardSchema = z.strictObject({
  id: slug,
  front: text,
  back: text,
  detail: text.optional(),
  citation: text,
  figure,
});

const questionFields = {
  id: slug,
  stem: text,
  explanation: text,
  cardId: slug,
  citation: text,
  figure,
};

export const questionSchema = z.discriminatedUnion('type', [
  z
    .strictObject({
      ...questionFields,
      type: z.literal('mcq'),
      options: z.array(text).length(4).refine(hasUniqueValues, 'options repeat'),
      answers: z.tuple([text]),
      optionConfigurations: z.array(slug).length(4).optional(),
    })
    .refine(({ options, answers }) => options.includes(answers[0]), 'answer is not an option'),
  z.strictObject({
    ...questionFields,
    type: z.literal('tf'),
    answers: z.tuple([z.enum(['true', 'false'])]),
  }),
  z.strictObject({
    ...questionFields,
    type: z.literal('match'),
    pairs: z
      .array(z.strictObject({ left: text, right: text }))
      .min(3)
      .max(5)
      .refine((pairs) => hasUniqueValues(pairs.map((pair) => pair.left)), 'left values repeat')
      .refine((pairs) => hasUniqueValues(pairs.map((pair) => pair.right)), 'right values repeat'),
  }),
  z.strictObject({
    ...questionFields,
    type: z.literal('blank'),
    stem: text.refine(
      (stem) => stem.match(/_{2,}/g)?.join() === BLANK_MARKER,
      `expected exactly one ${BLANK_MARKER}`,
    ),
    answers: z.array(text).min(1),
  }),
]);

export const oralQuestionSchema = z.strictObject({
  id: slug,
  title: text,
  questionText: text,
  figure,
  markingPoints: z
    .array(
      z.strictObject({
        id: slug,
        text,
        citation: text,
        isCritical: flag,
        followUpText: text,
        cardId: slug,
      }),
    )
    .min(3)
    .max(6)
    .refine((points) => hasUniqueValues(points.map((point) => point.id)), 'point ids repeat'),
  unsafeActions: z
    .array(z.strictObject({ id: slug, text, consequence: text, citation: text }))
    .default([]),
  referenceAnswer: text,
  isSittingOnly: flag,
});
