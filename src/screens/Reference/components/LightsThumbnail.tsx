import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';
import { BRAND_COLORS } from '../../../theme/colors';
import { LIGHT_COLORS } from '../../../theme/figureColors';
import { FigureCanvas } from '../../../components/figures/primitives/FigureCanvas';
import type { Aspect } from '../../../domain/figures/parseFigure';
import { listVisibleLights } from '../../../domain/lights/projection';
import type { LightsConfiguration } from '../../../domain/lights/types';

const LIGHT_RADIUS = 7.5;
/** The share of the frame that the lights span, which keeps them clear of its rounded corners. */
const FILL_RATIO = 0.64;
const MIN_HEIGHT = 84;

interface LightsThumbnailProps {
  configuration: LightsConfiguration;
  aspect: Aspect;
  aspectRatio: number;
}

/** The lights seen from `aspect`, enlarged to fill the frame. A whole vessel is illegible this small. */
export function LightsThumbnail({
  configuration,
  aspect,
  aspectRatio,
}: LightsThumbnailProps): ReactElement {
  const lights = listVisibleLights(configuration, aspect);
  const top = Math.max(...lights.map((light) => light.up));
  const bottom = Math.min(...lights.map((light) => light.up));
  const minRight = Math.min(...lights.map((light) => light.right));
  const maxRight = Math.max(...lights.map((light) => light.right));
  const height = Math.max(
    MIN_HEIGHT,
    (top - bottom) / FILL_RATIO,
    (maxRight - minRight) / FILL_RATIO / aspectRatio,
  );
  const width = height * aspectRatio;
  return (
    <FigureCanvas size={{ width, height }}>
      <Rect width={width} height={height} fill={BRAND_COLORS.midnight} />
      {lights.map(({ right, up, colour }, index) => (
        <G
          key={index}
          transform={`translate(${(width - minRight - maxRight) / 2 + right} ${(height + top + bottom) / 2 - up})`}
          fill={LIGHT_COLORS[colour]}
        >
          <Circle r={LIGHT_RADIUS * 1.4} opacity={0.2} />
          <Circle r={LIGHT_RADIUS} />
        </G>
      ))}
    </FigureCanvas>
  );
}
