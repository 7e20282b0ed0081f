import { z } from 'zod';
import type { ScaleStep } from '../../../src/domain/reference/setItems';
import {
  attachEntry,
  getSetFilePath,
  keywords,
  number,
  readItems,
  text,
  type LoadedItem,
} from './setSource';

const stepFields = { id: z.string().regex(/^\d+$/), term: text, keywords };

const forceSchema = z.strictObject({
  ...stepFields,
  minKnots: number,
  maxKnots: number.optional(),
  waveMetres: number,
  maxWaveMetres: number.optional(),
  appearance: text,
});

const seaSchema = z.strictObject({
  ...stepFields,
  minMetres: number,
  maxMetres: number.optional(),
});

const swellSchema = z.strictObject({
  ...stepFields,
  length: z.enum(['short', 'short-or-average', 'average', 'long']).optional(),
  height: z.enum(['low', 'moderate', 'heavy']).optional(),
});

/** `drawnValue` is the value within the class that the picture shows. */
const SWELL_LENGTHS = {
  short: { name: 'Short', range: 'under 100 m', drawnValue: 1.2 },
  'short-or-average': { name: 'Short or average', range: 'under 200 m', drawnValue: 1.6 },
  average: { name: 'Average', range: '100–200 m', drawnValue: 2 },
  long: { name: 'Long', range: 'over 200 m', drawnValue: 3.2 },
};
const SWELL_HEIGHTS = {
  low: { name: 'Low', range: 'under 2 m', drawnValue: 1 },
  moderate: { name: 'Moderate', range: '2–4 m', drawnValue: 3 },
  heavy: { name: 'Heavy', range: 'over 4 m', drawnValue: 6 },
};
const CONFUSED_SWELL_DEGREE = 9;

function formatRange(min: number, max: number | undefined, unit: string): string {
  if (max === undefined) return `${min} ${unit} or more`;
  return min === max ? `${min} ${unit}` : `${min}–${max} ${unit}`;
}

/** Crests start to break at force 3, when waves reach about 0.6 m, and the sea is white at 14 m. */
function buildWindSea(waveMetres: number): ScaleStep['surface'] {
  const foamShare = waveMetres < 0.6 ? 0 : Math.min(1, Math.sqrt(waveMetres / 14));
  return { waveMetres, relativeLength: 1, foamShare, isConfused: false };
}

function attachStepEntry(
  set: 'beaufort' | 'douglas',
  step: Omit<ScaleStep, 'entryId'>,
  keywords: string[],
): LoadedItem<ScaleStep> {
  const measures = step.measures.map(({ label, value }) => `${label}: ${value}`);
  return attachEntry(set, step, { sentences: [...measures, step.appearance], keywords });
}

export function loadBeaufort(contentDirectory: string): LoadedItem<ScaleStep>[] {
  return readItems(getSetFilePath(contentDirectory, 'beaufort', 'forces'), forceSchema).map(
    ({ id, term, minKnots, maxKnots, waveMetres, maxWaveMetres, appearance, keywords }) => {
      const wind = maxKnots === 0 ? 'Under 1 knot' : formatRange(minKnots, maxKnots, 'knots');
      const waves = maxKnots === undefined ? `${waveMetres} m or more` : `${waveMetres} m`;
      const measures = [
        { label: 'Mean wind', value: wind },
        { label: 'Probable waves in the open sea', value: waves },
        ...(maxWaveMetres
          ? [{ label: 'Probable highest waves', value: `${maxWaveMetres} m` }]
          : []),
      ];
      const step = {
        id,
        title: `Beaufort force ${id} · ${term}`,
        category: 'Wind force',
        degree: Number(id),
        term,
        summary: wind,
        measures,
        appearance,
        surface: buildWindSea(waveMetres),
      };
      return attachStepEntry('beaufort', step, keywords);
    },
  );
}

function loadSeaStates(contentDirectory: string): LoadedItem<ScaleStep>[] {
  return readItems(getSetFilePath(contentDirectory, 'douglas', 'sea'), seaSchema).map(
    ({ id, term, minMetres, maxMetres, keywords }) => {
      const height = formatRange(minMetres, maxMetres, 'm');
      const step = {
        id: `sea-${id}`,
        title: `Douglas sea state ${id} · ${term}`,
        category: 'Sea state',
        degree: Number(id),
        term,
        summary: height,
        measures: [{ label: 'Wave height', value: height }],
        surface: buildWindSea((minMetres + (maxMetres ?? minMetres)) / 2),
      };
      return attachStepEntry('douglas', step, keywords);
    },
  );
}

function loadSwells(contentDirectory: string): LoadedItem<ScaleStep>[] {
  return readItems(getSetFilePath(contentDirectory, 'douglas', 'swell'), swellSchema).map(
    ({ id, term, keywords, ...classes }) => {
      const length = classes.length && SWELL_LENGTHS[classes.length];
      const height = classes.height && SWELL_HEIGHTS[classes.height];
      const isConfused = Number(id) === CONFUSED_SWELL_DEGREE;
      const unmeasured = isConfused ? 'No clear length or height' : 'None';
      const step = {
        id: `swell-${id}`,
        title: `Douglas swell ${id} · ${term}`,
        category: 'Swell',
        degree: Number(id),
        term,
        summary: length && height ? `${length.name}, ${height.range} high` : unmeasured,
        measures:
          length && height
            ? [
                { label: 'Length', value: `${length.name}, ${length.range}` },
                { label: 'Height', value: `${height.name}, ${height.range}` },
              ]
            : [{ label: 'Swell', value: unmeasured }],
        surface: {
          waveMetres: isConfused ? SWELL_HEIGHTS.moderate.drawnValue : (height?.drawnValue ?? 0),
          relativeLength: length?.drawnValue ?? 1,
          foamShare: 0,
          isConfused,
        },
      };
      return attachStepEntry('douglas', step, keywords);
    },
  );
}

export function loadDouglas(contentDirectory: string): LoadedItem<ScaleStep>[] {
  return [...loadSeaStates(contentDirectory), ...loadSwells(contentDirectory)];
}
