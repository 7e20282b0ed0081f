import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { SCENE_COLORS } from '../../../theme/figureColors';
import { FigureCanvas, type CanvasSize } from '../primitives/FigureCanvas';
import { GradientPath } from '../primitives/GradientPath';
import { traceRect } from '../primitives/pathData';
import { FLAG_HEIGHT, getFlagDesign } from './flagDesigns';
import { FlagDrawing } from './FlagDrawing';

const FLAG_GAP = 10;
const MARGIN_SHARE = 0.12;

interface HoistFigureProps {
  /** Top first. */
  flagIds: string[];
  description?: string;
  size?: CanvasSize;
}

/** Draws flags on a halyard against the sky, as large as `size` allows. */
export function HoistFigure({
  flagIds,
  description,
  size = { width: 350, height: flagIds.length > 1 ? 250 : 180 },
}: HoistFigureProps): ReactElement {
  const hoistWidth = Math.max(...flagIds.map((flagId) => getFlagDesign(flagId).width));
  const hoistHeight = flagIds.length * (FLAG_HEIGHT + FLAG_GAP) - FLAG_GAP;
  const scale =
    (1 - 2 * MARGIN_SHARE) * Math.min(size.width / hoistWidth, size.height / hoistHeight);
  const left = (size.width - hoistWidth * scale) / 2;
  const top = (size.height - hoistHeight * scale) / 2;
  return (
    <FigureCanvas size={size} description={description}>
      <GradientPath d={traceRect(0, 0, size.width, size.height)} colors={SCENE_COLORS.day.sky} />
      <Path
        d={`M${left - scale} 0V${size.height}`}
        stroke={SCENE_COLORS.day.line}
        strokeWidth={2 * scale}
      />
      {flagIds.map((flagId, index) => (
        <G
          key={index}
          transform={`translate(${left} ${top + index * (FLAG_HEIGHT + FLAG_GAP) * scale}) scale(${scale})`}
        >
          <FlagDrawing flagId={flagId} />
        </G>
      ))}
    </FigureCanvas>
  );
}
