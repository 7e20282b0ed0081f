import path from 'node:path';
import { z } from 'zod';
import {
  isColregsCitation,
  isWithinCitation,
  segmentCitations,
  splitCitation,
} from '../../src/domain/citations/citations';
import type { ModuleSource, Sourced } from './loadModule';
import { describeFault, listFiles, readYaml } from './sourceFiles';
import { findFigureFaults } from './validateFigures';

type Item = Sourced<{ id: string }>;

function findDuplicates<T extends Item>(
  items: T[],
  fieldName: string,
  getKey: (item: T) => string,
): string[] {
  const firstItemByKey = new Map<string, T>();
  return items.flatMap((item) => {
    const key = getKey(item).toLowerCase();
    const firstItem = firstItemByKey.get(key);
    if (firstItem)
      return [describeFault(item, `duplicate ${fieldName}, as in ${firstItem.filePath}`)];
    firstItemByKey.set(key, item);
    return [];
  });
}

function findDuplicateFaults(modules: ModuleSource[]): string[] {
  const itemKinds = ['lessons', 'cards', 'questions', 'oralQuestions', 'diagrams'] as const;
  const cards = modules.flatMap((module) => module.cards);
  const questions = modules.flatMap((module) => module.questions);
  return [
    ...itemKinds.flatMap((kind) =>
      findDuplicates(
        modules.flatMap((module): Item[] => module[kind]),
        'id',
        (item) => item.id,
      ),
    ),
    ...findDuplicates(cards, 'front', (card) => `${card.front} ${card.figure}`),
    ...findDuplicates(questions, 'stem', (question) => `${question.stem} ${question.figure}`),
  ];
}

function findCardLinkFaults(module: ModuleSource): string[] {
  const cardIds = new Set(module.cards.map((card) => card.id));
  const links = [
    ...module.questions.map((item) => ({ item, cardId: item.cardId })),
    ...module.oralQuestions.flatMap((item) =>
      item.markingPoints.map(({ cardId }) => ({ item, cardId })),
    ),
  ];
  return links
    .filter(({ cardId }) => !cardIds.has(cardId))
    .map(({ item, cardId }) => describeFault(item, `module ${module.id} has no card ${cardId}`));
}

function loadParagraphRefs(contentDirectory: string): string[] {
  const schema = z.object({ paragraphs: z.array(z.object({ ref: z.string() })) });
  return listFiles(path.join(contentDirectory, 'reference', 'colregs'), '.yaml').flatMap(
    (filePath) => readYaml(filePath, schema).paragraphs.map((paragraph) => paragraph.ref),
  );
}

function findCitationFaults(module: ModuleSource, paragraphRefs: string[]): string[] {
  function findItemFaults(item: Item, citations: { citation: string }[]): string[] {
    const fieldRefs = citations
      .flatMap(({ citation }) => splitCitation(citation))
      .filter((source) => /^(Rules?|Annex) /.test(source));
    const proseRefs = segmentCitations(JSON.stringify(item), module.id).flatMap(
      (segment) => segment.paragraphRef ?? [],
    );
    return [...new Set([...fieldRefs, ...proseRefs])]
      .filter(
        (citedRef) =>
          !isColregsCitation(citedRef) ||
          !paragraphRefs.some((paragraphRef) => isWithinCitation(paragraphRef, citedRef)),
      )
      .map((citedRef) => describeFault(item, `"${citedRef}" is no COLREGs paragraph`));
  }

  return [
    ...module.lessons.flatMap((lesson) => findItemFaults(lesson, [])),
    ...[...module.cards, ...module.questions].flatMap((item) => findItemFaults(item, [item])),
    ...module.oralQuestions.flatMap((item) =>
      findItemFaults(item, [...item.markingPoints, ...item.unsafeActions]),
    ),
  ];
}

/** Returns one message per duplicate, broken link or unknown citation in `modules`. */
export function validateModules(contentDirectory: string, modules: ModuleSource[]): string[] {
  const paragraphRefs = loadParagraphRefs(contentDirectory);
  return [
    ...findDuplicateFaults(modules),
    ...modules.flatMap(findCardLinkFaults),
    ...modules.flatMap((module) => findCitationFaults(module, paragraphRefs)),
    ...findFigureFaults(contentDirectory, modules),
  ];
}
