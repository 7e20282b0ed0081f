import type { Aspect, Period } from '../figures/parseFigure';
import type { SetItem } from '../reference/setItems';

export const LIGHT_COLOURS = ['white', 'red', 'green', 'yellow', 'blue'] as const;
export type LightColour = (typeof LIGHT_COLOURS)[number];

export const ARC_IDS = [
  'masthead',
  'starboard',
  'port',
  'stern',
  'all-round',
  'unspecified',
] as const;
export type ArcId = (typeof ARC_IDS)[number];

export const LIGHT_APPEARANCES = ['point', 'deck', 'beam'] as const;

export const DAY_SHAPES = [
  'ball',
  'diamond',
  'cylinder',
  'cone-up',
  'cone-down',
  'two-cones',
  'flag-a',
] as const;
export type DayShape = (typeof DAY_SHAPES)[number];

export const VESSEL_IDS = [
  'motor-yacht',
  'large-yacht',
  'ship',
  'tender',
  'hovercraft',
  'seaplane',
  'tug',
  'composite-unit',
  'barge',
  'submerged-tow',
  'sailing-yacht',
  'sailing-dinghy',
  'rowing-boat',
  'trawler',
  'dredger',
  'minehunter',
  'pilot-boat',
] as const;
export type VesselId = (typeof VESSEL_IDS)[number];

export const SCENERY_IDS = [
  'towline-astern',
  'towline-ahead',
  'barge-ahead',
  'barge-alongside',
  'trawl',
  'anchor-cable',
  'rocks',
] as const;
export type SceneryId = (typeof SCENERY_IDS)[number];

/** A point on a vessel in drawing units, measured from amidships at the waterline. */
export interface Position {
  forward: number;
  starboard: number;
  up: number;
}

/** One light or shape, or several in a vertical line. */
export interface Fitting {
  id: string;
  label: string;
  detail: string;
  /** The point on the mast or structure that carries it. */
  mount: Position;
  /** The centre of its top light or shape. */
  position: Position;
}

export interface LightFitting extends Fitting {
  arc: ArcId;
  colours: LightColour[];
  appearance: (typeof LIGHT_APPEARANCES)[number];
  /** Each light is lit for half of this period; the lights of one line take turns. */
  flashPeriodSeconds?: number;
}

export interface ShapeFitting extends Fitting {
  shapes: DayShape[];
}

export interface LightsConfiguration extends SetItem {
  condition: string;
  vessel: VesselId;
  scenery?: SceneryId;
  citation: string;
  lights: LightFitting[];
  optionalLights: Pick<LightFitting, 'label'>[];
  shapes: ShapeFitting[];
  fogSignalIds: string[];
  note: string;
}

export interface AtlasView {
  configuration: LightsConfiguration;
  aspect: Aspect;
  period: Period;
}
