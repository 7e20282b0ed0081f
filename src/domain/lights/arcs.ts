import type { Aspect } from '../figures/parseFigure';
import type { ArcId } from './types';

/** The arcs of Rule 21, in degrees clockwise from the bow of the vessel that shows the light. */
const ARCS: Record<ArcId, { startDegrees: number; widthDegrees: number }> = {
  masthead: { startDegrees: 247.5, widthDegrees: 225 },
  starboard: { startDegrees: 0, widthDegrees: 112.5 },
  port: { startDegrees: 247.5, widthDegrees: 112.5 },
  stern: { startDegrees: 112.5, widthDegrees: 135 },
  'all-round': { startDegrees: 0, widthDegrees: 360 },
  unspecified: { startDegrees: 0, widthDegrees: 360 },
};

const OBSERVER_BEARINGS: Record<Aspect, number> = {
  ahead: 0,
  starboard: 90,
  astern: 180,
  port: 270,
};

/** Both limits of an arc are inside it, so both sidelights are visible from ahead. */
export function isArcVisible(arcId: ArcId, aspect: Aspect): boolean {
  const { startDegrees, widthDegrees } = ARCS[arcId];
  return (OBSERVER_BEARINGS[aspect] - startDegrees + 360) % 360 <= widthDegrees;
}

/** Returns null for a torch, searchlight or deck light, which has no prescribed arc. */
export function getArcDegrees(arcId: ArcId): number | null {
  return arcId === 'unspecified' ? null : ARCS[arcId].widthDegrees;
}
