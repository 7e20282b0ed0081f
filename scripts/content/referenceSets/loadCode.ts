import { z } from 'zod';
import type { CodeFlag, CodeGroup } from '../../../src/domain/reference/setItems';
import {
  attachEntry,
  getSetFilePath,
  keywords,
  readItems,
  text,
  type LoadedItem,
} from './setSource';

const flagSchema = z.strictObject({
  id: text,
  category: text,
  name: text,
  summary: text,
  phonetic: text.optional(),
  morse: z
    .string()
    .regex(/^[.-]+$/)
    .optional(),
  meaning: text,
  appearance: text,
  isSoundRestricted: z.stringbool().default(false),
  keywords,
});

export function loadFlags(contentDirectory: string): LoadedItem<CodeFlag>[] {
  return readItems(getSetFilePath(contentDirectory, 'code', 'flags'), flagSchema).map(
    ({ keywords, ...flag }) =>
      attachEntry(
        'code',
        { ...flag, title: `${flag.name} · ${flag.summary}` },
        {
          sentences: [flag.meaning, flag.appearance],
          keywords: flag.phonetic ? [flag.phonetic, ...keywords] : keywords,
        },
      ),
  );
}

export function loadGroups(contentDirectory: string): LoadedItem<CodeGroup>[] {
  const flags = loadFlags(contentDirectory).map(({ item }) => item);
  const groupSchema = z.strictObject({
    id: text,
    category: text,
    flagIds: z.array(z.enum(flags.map((flag) => flag.id))).min(2),
    meaning: text,
    keywords,
  });
  return readItems(getSetFilePath(contentDirectory, 'code', 'groups'), groupSchema).map(
    ({ keywords, ...group }) => {
      const spelling = [...group.id]
        .map((character) => flags.find((flag) => flag.id === character)?.phonetic)
        .join(' ');
      return attachEntry(
        'code',
        { ...group, title: `Flags ${group.id} · ${group.meaning}` },
        {
          sentences: [`Code group ${group.id}, spoken as ${spelling}`],
          keywords: [group.id, ...keywords],
        },
      );
    },
  );
}
