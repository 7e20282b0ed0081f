import type { ReferenceSet } from './types';

export type IllustratedSet = Exclude<ReferenceSet, 'colregs'>;

/** What every item of an illustrated reference set has. */
export interface SetItem {
  /** Unique within the set. Figure references use it. */
  id: string;
  /** The id of the item's `RefEntry`. Routes use it. */
  entryId: string;
  title: string;
  category: string;
}

export interface CodeFlag extends SetItem {
  name: string;
  summary: string;
  meaning: string;
  appearance: string;
  phonetic?: string;
  morse?: string;
  /** By sound, the letter may be made only as the COLREGs allow. */
  isSoundRestricted: boolean;
}

export interface CodeGroup extends SetItem {
  flagIds: string[];
  meaning: string;
}

export interface VhfChannel extends SetItem {
  summary: string;
  usage: string;
  shipMhz: string;
  /** Absent on a channel that only ships use. */
  coastMhz?: string;
}

export interface SeaSurface {
  waveMetres: number;
  /** 1 is a wind sea; a swell is longer. */
  relativeLength: number;
  /** From 0, for no breaking crests, to 1, for a white sea. */
  foamShare: number;
  isConfused: boolean;
}

/** One step of the Beaufort scale or of a Douglas scale. */
export interface ScaleStep extends SetItem {
  degree: number;
  term: string;
  summary: string;
  measures: { label: string; value: string }[];
  appearance?: string;
  surface: SeaSurface;
}

export const CLOUD_IDS = [
  'cirrus',
  'cirrocumulus',
  'cirrostratus',
  'altocumulus',
  'altostratus',
  'nimbostratus',
  'stratocumulus',
  'stratus',
  'cumulus',
  'cumulonimbus',
] as const;
export type CloudId = (typeof CLOUD_IDS)[number];

export interface CloudGenus extends SetItem {
  id: CloudId;
  name: string;
  abbreviation: string;
  summary: string;
  baseHeight: string;
  appearance: string;
  weather: string;
}
