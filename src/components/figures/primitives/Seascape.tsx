import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Period } from '../../../domain/figures/parseFigure';
import { PAINT_COLORS, SCENE_COLORS } from '../../../theme/figureColors';
import type { CanvasSize } from './FigureCanvas';
import { GradientPath } from './GradientPath';
import { getNoise, mapRange, traceRect } from './pathData';

interface SeascapeProps {
  size: CanvasSize;
  horizonY: number;
  period: Period;
}

const RIPPLE_COUNT = 22;

export function Seascape({ size, horizonY, period }: SeascapeProps): ReactElement {
  const seaHeight = size.height - horizonY;
  const ripples = mapRange(RIPPLE_COUNT, (index) => {
    const nearness = (index + 1) / RIPPLE_COUNT;
    return `M${getNoise(index, 1) * size.width - 10} ${horizonY + 3 + nearness * (seaHeight - 6)}h${8 + nearness * 20}`;
  });
  return (
    <>
      <GradientPath
        d={traceRect(0, 0, size.width, horizonY + 1)}
        colors={SCENE_COLORS[period].sky}
      />
      <GradientPath
        d={traceRect(0, horizonY, size.width, seaHeight)}
        colors={SCENE_COLORS[period].sea}
      />
      {period === 'day' && (
        <Path
          d={ripples.join('')}
          stroke={PAINT_COLORS.white}
          strokeOpacity={0.22}
          strokeLinecap="round"
        />
      )}
    </>
  );
}
