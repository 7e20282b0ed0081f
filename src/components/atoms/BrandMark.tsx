import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { BRAND_COLORS } from '../../theme/colors';

const LIGHTS = [
  { cx: 50, cy: 29, color: BRAND_COLORS.mastheadLight },
  { cx: 27, cy: 67, color: BRAND_COLORS.starboardLight },
  { cx: 73, cy: 67, color: BRAND_COLORS.portLight },
];

/** A vessel seen head-on at night: her green light is on the viewer's left. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect
        x={1}
        y={1}
        width={98}
        height={98}
        rx={26}
        fill={BRAND_COLORS.midnight}
        stroke={BRAND_COLORS.ringOuter}
        strokeWidth={2}
      />
      <Path d="M50 30V76" stroke={BRAND_COLORS.ringInner} strokeWidth={4} strokeLinecap="round" />
      {LIGHTS.map(({ cx, cy, color }) => (
        <G key={color} fill={color}>
          <Circle cx={cx} cy={cy} r={13} opacity={0.18} />
          <Circle cx={cx} cy={cy} r={7.5} />
        </G>
      ))}
    </Svg>
  );
}
