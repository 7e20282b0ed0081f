import type { ReactElement } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useSvgId } from '../../../hooks/useSvgId';

interface GradientPathProps {
  d: string;
  /** Evenly spaced from top to bottom. */
  colors: string[];
  opacities?: number[];
  isHorizontal?: boolean;
}

export function GradientPath({
  d,
  colors,
  opacities,
  isHorizontal,
}: GradientPathProps): ReactElement {
  const gradientId = useSvgId();
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          x1={0}
          y1={0}
          x2={isHorizontal ? 1 : 0}
          y2={isHorizontal ? 0 : 1}
        >
          {colors.map((color, index) => (
            <Stop
              key={index}
              offset={index / (colors.length - 1)}
              stopColor={color}
              stopOpacity={opacities?.[index] ?? 1}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${gradientId})`} />
    </>
  );
}
