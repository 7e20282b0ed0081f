import type { ReactElement } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import { useSvgId } from '../../../hooks/useSvgId';
import { PAINT_COLORS, SCENE_COLORS } from '../../../theme/figureColors';
import { getFlagDesign } from './flagDesigns';

/** Draws a flag with the top of its hoist at the origin. */
export function FlagDrawing({ flagId }: { flagId: string }): ReactElement {
  const clipId = useSvgId();
  const { outline, layers } = getFlagDesign(flagId);
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={outline} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        {layers.map(([colour, path], index) => (
          <Path key={index} d={path} fill={PAINT_COLORS[colour]} />
        ))}
      </G>
      <Path
        d={outline}
        fill="none"
        stroke={SCENE_COLORS.day.line}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
    </>
  );
}
