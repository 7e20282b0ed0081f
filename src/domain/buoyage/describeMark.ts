import type { BuoyMark, LightRhythm } from './types';

const LONG_FLASH_SECONDS = 2;

/** Says what an observer sees by day, for screen readers, without naming the mark. */
export function describeMark({ shape, pattern, colours, topmarkText }: BuoyMark): string {
  const paint =
    pattern === 'stripes'
      ? `in vertical stripes of ${[...new Set(colours)].join(' and ')}`
      : colours.join(' above ');
  const topmark = topmarkText.replace(', if fitted', '').toLowerCase();
  return `A ${shape}-shaped buoy, ${paint}. On top: ${topmark}.`;
}

/** Says what an observer counts at night, without the chart abbreviation. */
export function describeRhythm({ isContinuous, timeline }: LightRhythm): string {
  const { pulses, durationSeconds } = timeline;
  const colours = [...new Set(pulses.map((pulse) => pulse.kind))].join(' then ');
  if (isContinuous) {
    const flashesPerMinute = (pulses.length * 60) / durationSeconds;
    return `A ${colours} light flashing ${flashesPerMinute} times a minute without a break.`;
  }
  const flashes = pulses.map(
    (pulse) =>
      `${pulse.durationSeconds >= LONG_FLASH_SECONDS ? 'long flash' : 'flash'} at ${pulse.startSeconds}`,
  );
  return `A ${colours} light that repeats every ${durationSeconds} seconds: ${flashes.join(', ')} seconds.`;
}
