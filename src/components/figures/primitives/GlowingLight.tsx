import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { LightColour } from '../../../domain/lights/types';
import { LIGHT_COLORS } from '../../../theme/figureColors';
import { SoftOvals } from './SoftOvals';

interface GlowingLightProps {
  x: number;
  y: number;
  radius: number;
  glowRadius: number;
  colour: LightColour;
  /** Where its reflection in the water starts. */
  reflectionY: number;
}

const REFLECTION_WIDTHS = [3.4, 2.6, 1.8, 2.4];

export function GlowingLight({
  x,
  y,
  radius,
  glowRadius,
  colour,
  reflectionY,
}: GlowingLightProps): ReactElement {
  const color = LIGHT_COLORS[colour];
  return (
    <>
      {REFLECTION_WIDTHS.map((width, index) => (
        <Path
          key={index}
          d={`M${x - (width * radius) / 2} ${reflectionY + 8 + index * 8}h${width * radius}`}
          stroke={color}
          strokeWidth={1.6}
          strokeOpacity={0.34 - index * 0.07}
          strokeLinecap="round"
        />
      ))}
      <SoftOvals ovals={[[x, y, glowRadius, glowRadius]]} color={color} opacity={0.55} />
      <Circle cx={x} cy={y} r={radius} fill={color} />
      <Circle cx={x} cy={y} r={radius * 0.36} fill={LIGHT_COLORS.white} fillOpacity={0.85} />
    </>
  );
}
