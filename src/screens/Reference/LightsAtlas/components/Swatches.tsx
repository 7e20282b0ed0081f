import type { ReactElement } from 'react';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { LIGHT_COLORS, SCENE_COLORS } from '../../../../theme/figureColors';
import { DayShapeDrawing } from '../../../../components/figures/Lights/DayShapeDrawing';
import type { DayShape, LightColour } from '../../../../domain/lights/types';
import { BRAND_COLORS } from '../../../../theme/colors';

const WIDTH = 30;
const LIGHT_STEP = 12;
const SHAPE_STEP = 15;

export function LightSwatch({ colours }: { colours: LightColour[] }): ReactElement {
  const height = WIDTH + (colours.length - 1) * LIGHT_STEP;
  return (
    <Svg width={WIDTH} height={height}>
      <Rect width={WIDTH} height={height} rx={WIDTH / 2} fill={BRAND_COLORS.midnight} />
      {colours.map((colour, index) => (
        <Circle
          key={index}
          cx={WIDTH / 2}
          cy={WIDTH / 2 + index * LIGHT_STEP}
          r={4.6}
          fill={LIGHT_COLORS[colour]}
        />
      ))}
    </Svg>
  );
}

export function ShapeSwatch({ shapes }: { shapes: DayShape[] }): ReactElement {
  const height = WIDTH + (shapes.length - 1) * SHAPE_STEP;
  return (
    <Svg width={WIDTH} height={height}>
      <Rect width={WIDTH} height={height} rx={WIDTH / 2} fill={SCENE_COLORS.day.sky[0]} />
      {shapes.map((shape, index) => (
        <G
          key={index}
          transform={`translate(${WIDTH / 2} ${WIDTH / 2 + index * SHAPE_STEP}) scale(0.64)`}
        >
          <DayShapeDrawing shape={shape} />
        </G>
      ))}
    </Svg>
  );
}
