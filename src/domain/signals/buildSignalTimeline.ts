import { schedulePulses, type Timeline } from '../timelines/timeline';
import type { SignalElement } from './types';

/** Rules 32, 34(b) and 35(g). A prolonged blast may last from 4 to 6 seconds. */
const ELEMENT_SECONDS: Record<SignalElement, number> = {
  short: 1,
  prolonged: 5,
  stroke: 0.6,
  bell: 5,
  gong: 5,
  flash: 1,
};

export function buildSignalTimeline(
  sequence: SignalElement[],
  gapSeconds: number,
): Timeline<SignalElement> {
  const pulses = schedulePulses(
    sequence.map((kind) => ({ kind, durationSeconds: ELEMENT_SECONDS[kind], gapSeconds })),
  );
  const endTimes = pulses.map((pulse) => pulse.startSeconds + pulse.durationSeconds);
  return { durationSeconds: Math.max(0, ...endTimes), pulses };
}
