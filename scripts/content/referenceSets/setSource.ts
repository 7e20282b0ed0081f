import path from 'node:path';
import { z } from 'zod';
import type { SetItem } from '../../../src/domain/reference/setItems';
import type { RefEntry, ReferenceSet } from '../../../src/domain/reference/types';
import { ContentError, readYaml } from '../sourceFiles';

export const text = z.string().trim().min(1);
export const number = z.coerce.number();
export const keywords = z.array(text).min(1);

/** An item as the app shows it, beside the entry that search indexes. */
export interface LoadedItem<T extends SetItem> {
  item: T;
  entry: RefEntry;
}

export function getSetFilePath(
  contentDirectory: string,
  set: ReferenceSet,
  fileName: string,
): string {
  return path.join(contentDirectory, 'reference', set, `${fileName}.yaml`);
}

/** Reads a list of items, and rejects it if an id repeats. */
export function readItems<T extends { id: string }>(filePath: string, schema: z.ZodType<T>): T[] {
  const items = readYaml(filePath, z.array(schema));
  const ids = items.map((item) => item.id);
  const duplicateId = ids.find((id, index) => ids.indexOf(id) !== index);
  if (duplicateId) throw new ContentError(filePath, `${duplicateId}: duplicate id`);
  return items;
}

/** A schema that replaces a key of `definitions` with its value, and rejects any other text. */
export function lookUpIn<T>(definitions: Record<string, T>): z.ZodType<T & { id: string }> {
  return text.transform((id, context) => {
    const definition = definitions[id];
    if (definition) return { ...definition, id };
    context.addIssue({ code: 'custom', message: `unknown id "${id}"` });
    return z.NEVER;
  });
}

export function attachEntry<T extends Omit<SetItem, 'entryId'>>(
  set: ReferenceSet,
  item: T,
  searchText: { sentences: (string | undefined)[]; keywords: string[] },
): LoadedItem<T & SetItem> {
  const entryId = `${set}-${item.id.toLowerCase().replaceAll(' ', '-')}`;
  const body = searchText.sentences
    .flatMap((sentence) => (sentence ? [sentence.replace(/(?<![.?])$/, '.')] : []))
    .join(' ');
  return {
    item: { ...item, entryId },
    entry: { id: entryId, set, title: item.title, body, keywords: searchText.keywords },
  };
}
