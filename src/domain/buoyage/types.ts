import type { LightColour } from '../lights/types';
import type { SetItem } from '../reference/setItems';
import type { Timeline } from '../timelines/timeline';

export const REGIONS = ['A', 'B'] as const;
export type Region = (typeof REGIONS)[number];

export const PAINT_COLOURS = ['red', 'green', 'yellow', 'black', 'white', 'blue'] as const;
export type PaintColour = (typeof PAINT_COLOURS)[number];

export const BUOY_SHAPES = ['can', 'cone', 'pillar'] as const;
export type BuoyShape = (typeof BUOY_SHAPES)[number];

export const TOPMARKS = [
  'can',
  'cone',
  'cones-up',
  'cones-down',
  'cones-base-to-base',
  'cones-point-to-point',
  'sphere',
  'two-spheres',
  'saltire',
  'cross',
] as const;
export type Topmark = (typeof TOPMARKS)[number];

export interface LightRhythm {
  /** The chart abbreviation, such as `Fl(2+1)R 10s`. */
  label: string;
  /** A continuous rhythm has no period on the chart; `timeline` is a sample of it. */
  isContinuous: boolean;
  timeline: Timeline<LightColour>;
}

export interface BuoyMark extends SetItem {
  /** The title without its region. */
  name: string;
  summary: string;
  regions: Region[];
  shape: BuoyShape;
  /** Bands are listed from the top and stripes from the left. */
  pattern: 'bands' | 'stripes';
  colours: PaintColour[];
  topmark: Topmark;
  topmarkColour: PaintColour;
  /** The first is the usual rhythm, which figures show. */
  rhythms: [LightRhythm, ...LightRhythm[]];
  meaning: string;
  bodyText: string;
  topmarkText: string;
  lightText: string;
  note: string;
}
