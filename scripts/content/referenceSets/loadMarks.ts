import { z } from 'zod';
import { buildRhythm } from '../../../src/domain/buoyage/buildRhythm';
import {
  BUOY_SHAPES,
  PAINT_COLOURS,
  REGIONS,
  TOPMARKS,
  type BuoyMark,
} from '../../../src/domain/buoyage/types';
import { LIGHT_COLOURS } from '../../../src/domain/lights/types';
import { readYaml } from '../sourceFiles';
import {
  attachEntry,
  getSetFilePath,
  keywords,
  lookUpIn,
  number,
  readItems,
  text,
  type LoadedItem,
} from './setSource';

const rhythmSchema = z.strictObject({
  character: text,
  periodSeconds: number.positive(),
  isContinuous: z.stringbool().default(false),
  runs: z.array(z.tuple([number.int().positive(), number.positive(), number])).min(1),
});

export function loadMarks(contentDirectory: string): LoadedItem<BuoyMark>[] {
  const rhythmsPath = getSetFilePath(contentDirectory, 'buoyage', 'rhythms');
  const rhythm = lookUpIn(readYaml(rhythmsPath, z.record(text, rhythmSchema)));
  const markSchema = z.strictObject({
    id: text,
    name: text,
    summary: text,
    category: text,
    regions: z.array(z.enum(REGIONS)).min(1),
    shape: z.enum(BUOY_SHAPES),
    pattern: z.enum(['bands', 'stripes']),
    colours: z.array(z.enum(PAINT_COLOURS)).min(1),
    topmark: z.enum(TOPMARKS),
    topmarkColour: z.enum(PAINT_COLOURS),
    lightColours: z.array(z.enum(LIGHT_COLOURS)).min(1),
    rhythms: z.tuple([rhythm], rhythm),
    meaning: text,
    bodyText: text,
    topmarkText: text,
    lightText: text,
    note: text,
    keywords,
  });

  return readItems(getSetFilePath(contentDirectory, 'buoyage', 'marks'), markSchema).map(
    ({ keywords, lightColours, rhythms: [usualRhythm, ...otherRhythms], ...mark }) => {
      const rhythms: BuoyMark['rhythms'] = [
        buildRhythm(usualRhythm, lightColours),
        ...otherRhythms.map((definition) => buildRhythm(definition, lightColours)),
      ];
      const title =
        mark.regions.length === 1 ? `${mark.name}, Region ${mark.regions[0]}` : mark.name;
      return attachEntry(
        'buoyage',
        { ...mark, title, rhythms },
        {
          sentences: [mark.meaning, mark.bodyText, mark.topmarkText, mark.lightText, mark.note],
          keywords: [...keywords, ...rhythms.map(({ label }) => label)],
        },
      );
    },
  );
}
