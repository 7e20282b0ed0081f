import { mapRange, traceOval, traceRect } from '../primitives/pathData';

export interface Outline {
  hull: string;
  structure?: string;
  glass?: string;
  rigging?: string;
  /** Lines on an end view that are visible only from ahead, or only from astern. */
  stem?: string;
  transom?: string;
}

type Tier = [halfWidth: number, height: number];

export function traceWindows(x: number, y: number, count: number, width = 7): string {
  return mapRange(count, (index) => traceRect(x + index * (width + 3), y, width, 4)).join('');
}

export function tracePerson(x: number, y: number): string {
  return `${traceOval([x, y - 21, 4.5, 4.5])}M${x - 7} ${y}v-10q0-6 7-6t7 6v10z`;
}

/** Stacks deckhouse `tiers` on a hull. Each height is measured from the waterline. */
export function buildEnd([halfBeam, freeboard]: Tier, tiers: Tier[]): Outline {
  const hull = `M${-halfBeam} ${-freeboard}Q0 ${-freeboard - 5} ${halfBeam} ${-freeboard}Q${halfBeam - 2} -8 ${halfBeam * 0.74} 0H${-halfBeam * 0.74}Q${2 - halfBeam} -8 ${-halfBeam} ${-freeboard}z`;
  const decks = tiers.map(([halfWidth, height], index) => {
    const base = tiers[index - 1]?.[1] ?? freeboard - 2;
    return `M${-halfWidth} ${-base}L${2 - halfWidth} ${-height}H${halfWidth - 2}L${halfWidth} ${-base}z`;
  });
  const windows = tiers.map(([halfWidth, height]) => {
    const count = Math.floor((2 * halfWidth - 6) / 10);
    return traceWindows(1.5 - count * 5, 4 - height, count);
  });
  return {
    hull,
    structure: decks.join(''),
    glass: windows.join(''),
    stem: `M0 0V${-freeboard - 2}M${-halfBeam} ${-freeboard}Q-8 ${-freeboard * 0.7} 0 0Q8 ${-freeboard * 0.7} ${halfBeam} ${-freeboard}`,
    transom: traceRect(-halfBeam * 0.55, -freeboard * 0.7, halfBeam * 1.1, freeboard * 0.5),
  };
}
