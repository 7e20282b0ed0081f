import { z } from 'zod';
import { CLOUD_IDS, type CloudGenus } from '../../../src/domain/reference/setItems';
import {
  attachEntry,
  getSetFilePath,
  keywords,
  readItems,
  text,
  type LoadedItem,
} from './setSource';

const LEVELS = {
  high: { category: 'High cloud', baseHeight: 'About 5,500 to 14,000 m' },
  medium: { category: 'Medium cloud', baseHeight: 'About 2,000 to 5,500 m' },
  low: { category: 'Low cloud', baseHeight: 'Below about 2,000 m' },
};

const genusSchema = z.strictObject({
  id: z.enum(CLOUD_IDS),
  name: text,
  abbreviation: text,
  summary: text,
  level: z.enum(['high', 'medium', 'low']),
  appearance: text,
  weather: text,
  keywords,
});

export function loadClouds(contentDirectory: string): LoadedItem<CloudGenus>[] {
  return readItems(getSetFilePath(contentDirectory, 'cloud', 'genera'), genusSchema).map(
    ({ keywords, level, ...source }) => {
      const genus = {
        ...source,
        ...LEVELS[level],
        title: `${source.name} · ${LEVELS[level].category}`,
      };
      return attachEntry('cloud', genus, {
        sentences: [genus.appearance, genus.weather],
        keywords: [genus.abbreviation, ...keywords],
      });
    },
  );
}
