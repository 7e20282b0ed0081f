import path from 'node:path';
import { z } from 'zod';
import { isWithinCitation, segmentCitations } from '../../src/domain/citations/citations';
import { getParagraphNumbering } from '../../src/domain/colregs/getParagraphNumbering';
import { COLREGS_PARTS, COLREGS_SECTIONS, type ColregsRule } from '../../src/domain/colregs/types';
import type { GeneratedFiles } from './generatedFiles';
import type { Sourced } from './loadModule';
import { ContentError, getFileId, listFiles, readYaml } from './sourceFiles';

const text = z.string().min(1);

const ruleSchema = z.strictObject({
  ref: text,
  part: z.enum(COLREGS_PARTS),
  section: z.enum(COLREGS_SECTIONS).optional(),
  title: text,
  summary: text,
  keywords: z.array(text),
  paragraphs: z
    .array(
      z.strictObject({
        ref: text,
        heading: text.optional(),
        text,
        keywords: z.array(text).default([]),
      }),
    )
    .min(1),
});

export type ColregsSource = Sourced<z.infer<typeof ruleSchema> & { id: string }>;

/** Reads every Rule, then every Annex, in official order. */
export function loadColregs(contentDirectory: string): ColregsSource[] {
  return listFiles(path.join(contentDirectory, 'reference', 'colregs'), '.yaml')
    .map((filePath) => ({ id: getFileId(filePath), filePath, ...readYaml(filePath, ruleSchema) }))
    .sort(
      (first, second) =>
        COLREGS_PARTS.indexOf(first.part) - COLREGS_PARTS.indexOf(second.part) ||
        first.id.localeCompare(second.id, 'en', { numeric: true }),
    );
}

function assertCrossReferencesResolve(rules: ColregsSource[]): void {
  const paragraphRefs = rules.flatMap((rule) => rule.paragraphs.map(({ ref }) => ref));
  for (const rule of rules) {
    for (const paragraph of rule.paragraphs) {
      for (const { paragraphRef: citedRef } of segmentCitations(paragraph.text, 'colregs')) {
        if (citedRef && !paragraphRefs.some((ref) => isWithinCitation(ref, citedRef))) {
          throw new ContentError(rule.filePath, `${paragraph.ref}: "${citedRef}" is no paragraph`);
        }
      }
    }
  }
}

function buildRule(source: ColregsSource): ColregsRule {
  const { id, ref, part, section, title, summary } = source;
  const paragraphRefs = source.paragraphs.map((paragraph) => paragraph.ref);
  const paragraphs = source.paragraphs.map((paragraph) => ({
    ref: paragraph.ref,
    ...getParagraphNumbering(paragraph.ref, ref, paragraphRefs),
    heading: paragraph.heading,
    text: paragraph.text,
  }));
  return { id, ref, part, section, title, summary, paragraphs };
}

export function buildColregs(contentDirectory: string): GeneratedFiles {
  const rules = loadColregs(contentDirectory);
  assertCrossReferencesResolve(rules);
  return { 'reference/colregs.json': rules.map(buildRule) };
}
