import type { SetItem } from '../reference/setItems';
import type { Timeline } from '../timelines/timeline';

/** `bell` is rapid ringing and `stroke` is one distinct stroke on the bell. */
export const SIGNAL_ELEMENTS = ['short', 'prolonged', 'stroke', 'bell', 'gong', 'flash'] as const;
export type SignalElement = (typeof SIGNAL_ELEMENTS)[number];

export interface Signal extends SetItem {
  /** The signal in words, such as `One prolonged, two short`. */
  pattern: string;
  /** When it applies, for a vessel that has more than one fog signal. */
  qualifier?: string;
  summary: string;
  meaning: string;
  citation: string;
  maxIntervalSeconds?: number;
  /** Has no pulses when the Rules prescribe no particular sound. */
  timeline: Timeline<SignalElement>;
}
