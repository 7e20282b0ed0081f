import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { DayShape } from '../../../domain/lights/types';
import { PAINT_COLORS } from '../../../theme/figureColors';
import { FlagDrawing } from '../Flags/FlagDrawing';
import { traceOval, traceRect } from '../primitives/pathData';

const BLACK_SHAPES: Record<Exclude<DayShape, 'flag-a'>, string> = {
  ball: traceOval([0, 0, 8, 8]),
  diamond: 'M0-10L7 0 0 10-7 0z',
  cylinder: traceRect(-7, -14, 14, 28),
  'cone-up': 'M0-9L9 8H-9z',
  'cone-down': 'M0 9L9-8H-9z',
  'two-cones': 'M-9-16H9L-9 16H9z',
};

/** Draws `shape` centred on the origin. */
export function DayShapeDrawing({ shape }: { shape: DayShape }): ReactElement {
  if (shape !== 'flag-a') return <Path d={BLACK_SHAPES[shape]} fill={PAINT_COLORS.black} />;
  return (
    <G transform="translate(-16 -13) scale(0.32)">
      <FlagDrawing flagId="A" />
    </G>
  );
}
