import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { Aspect, Period } from '../../../domain/figures/parseFigure';
import type { SceneryId, VesselId } from '../../../domain/lights/types';
import { SCENE_COLORS } from '../../../theme/figureColors';
import { SILHOUETTES } from './silhouettes';

/** Open lines and closed shapes around a vessel, in profile and end-on. */
const SCENERY: Record<SceneryId, { line?: string; profile?: string; end?: string }> = {
  'towline-astern': { line: 'M-46-24Q-110-22-176-4' },
  'towline-ahead': { line: 'M116-8Q146-2 176-8' },
  'barge-ahead': { profile: 'M86-24h92V0H90z' },
  'barge-alongside': { end: 'M37-20h84l-2 20H39z' },
  trawl: { line: 'M-90-62L-160 0M-90-62L-146 0' },
  'anchor-cable': { line: 'M84-18Q130-14 168 0' },
  rocks: {
    profile: 'M70 3l16-13 12 4 14-14 16 11 10-4 24 16z',
    end: 'M14 3l14-13 10 4 14-14 14 11 10-3 18 15z',
  },
};

interface VesselDrawingProps {
  vessel: VesselId;
  aspect: Aspect;
  period: Period;
  scenery?: SceneryId;
}

/** Draws a vessel with the origin amidships at her waterline. */
export function VesselDrawing({
  vessel,
  aspect,
  period,
  scenery,
}: VesselDrawingProps): ReactElement {
  const isEndOn = aspect === 'ahead' || aspect === 'astern';
  const { hullColor, profile, end } = SILHOUETTES[vessel];
  const outline = isEndOn ? end : profile;
  const surroundings = scenery ? SCENERY[scenery] : {};
  const sceneryShape = isEndOn ? surroundings.end : surroundings.profile;
  const colors = SCENE_COLORS[period];
  const isReversed = aspect === 'port' || aspect === 'astern';
  return (
    <G transform={`scale(${isReversed ? -1 : 1} 1)`} stroke={colors.line} strokeLinejoin="round">
      {!isEndOn && surroundings.line && (
        <Path d={surroundings.line} fill="none" strokeWidth={1.4} />
      )}
      {outline.structure && <Path d={outline.structure} fill={colors.structure} />}
      <Path d={outline.hull} fill={period === 'day' ? hullColor : colors.structure} />
      {outline.glass && <Path d={outline.glass} fill={colors.glass} stroke="none" />}
      {outline.rigging && <Path d={outline.rigging} fill="none" />}
      {aspect === 'ahead' && end.stem && <Path d={end.stem} fill="none" />}
      {aspect === 'astern' && end.transom && <Path d={end.transom} fill="none" />}
      {sceneryShape && (
        <Path d={sceneryShape} fill={period === 'day' ? colors.line : colors.structure} />
      )}
    </G>
  );
}
