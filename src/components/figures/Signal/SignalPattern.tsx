import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import type { Signal } from '../../../domain/signals/types';
import { BRAND_COLORS } from '../../../theme/colors';
import { NIGHT_LABEL_COLOR } from '../../../theme/figureColors';
import { FigureCanvas } from '../primitives/FigureCanvas';
import { traceRect } from '../primitives/pathData';
import { getElementColor } from '.';

const SIZE = { width: 96, height: 60 };
const INSET = 10;
const MAX_UNITS_PER_SECOND = 7.5;
const BAR_HEIGHT = 8;

/** A thumbnail of a signal as dots and dashes. */
export function SignalPattern({ signal }: { signal: Signal }): ReactElement {
  const { durationSeconds, pulses } = signal.timeline;
  const unitsPerSecond = Math.min(MAX_UNITS_PER_SECOND, (SIZE.width - 2 * INSET) / durationSeconds);
  const left = (SIZE.width - durationSeconds * unitsPerSecond) / 2;
  return (
    <FigureCanvas size={SIZE}>
      <Path d={traceRect(0, 0, SIZE.width, SIZE.height)} fill={BRAND_COLORS.midnight} />
      {pulses.length === 0 && (
        <Path
          d="M24 30q6-14 12 0t12 0 12 0 12 0"
          fill="none"
          stroke={NIGHT_LABEL_COLOR}
          strokeWidth={3}
          strokeLinecap="round"
        />
      )}
      {pulses.map((pulse) => (
        <Rect
          key={pulse.startSeconds}
          x={left + pulse.startSeconds * unitsPerSecond}
          y={(SIZE.height - BAR_HEIGHT) / 2}
          width={pulse.durationSeconds * unitsPerSecond}
          height={BAR_HEIGHT}
          rx={Math.min(BAR_HEIGHT, unitsPerSecond * pulse.durationSeconds) / 2}
          fill={getElementColor(pulse.kind)}
        />
      ))}
    </FigureCanvas>
  );
}
