import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';
import { LIGHT_COLORS } from '../../../../theme/figureColors';
import { FigureCanvas } from '../../../../components/figures/primitives/FigureCanvas';
import { listVisibleLights } from '../../../../domain/lights/projection';
import type { LightsConfiguration } from '../../../../domain/lights/types';

const LIGHT_RADIUS = 7;
const MARGIN = 18;
const MIN_HEIGHT = 84;

interface LightsThumbnailProps {
  configuration: LightsConfiguration;
  aspectRatio: number;
}

/** The lights seen head-on, enlarged to fill the frame. A whole vessel is illegible this small. */
export function LightsThumbnail({
  configuration,
  aspectRatio,
}: LightsThumbnailProps): ReactElement {
  const lights = listVisibleLights(configuration, 'ahead');
  const top = Math.max(...lights.map((light) => light.up));
  const bottom = Math.min(...lights.map((light) => light.up));
  const halfWidth = Math.max(...lights.map((light) => Math.abs(light.right)));
  const height = Math.max(
    MIN_HEIGHT,
    top - bottom + 2 * MARGIN,
    (2 * (halfWidth + MARGIN)) / aspectRatio,
  );
  const width = height * aspectRatio;
  return (
    <FigureCanvas size={{ width, height }}>
      {lights.map(({ right, up, colour }, index) => (
        <G
          key={index}
          transform={`translate(${width / 2 + right} ${(height + top + bottom) / 2 - up})`}
          fill={LIGHT_COLORS[colour]}
        >
          <Circle r={LIGHT_RADIUS * 1.8} opacity={0.2} />
          <Circle r={LIGHT_RADIUS} />
        </G>
      ))}
    </FigureCanvas>
  );
}
