import type { ReactElement } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import type { BuoyMark, BuoyShape, Topmark } from '../../../domain/buoyage/types';
import { useSvgId } from '../../../hooks/useSvgId';
import { PAINT_COLORS, SCENE_COLORS } from '../../../theme/figureColors';
import { GradientPath } from '../primitives/GradientPath';
import { traceOval, traceRect } from '../primitives/pathData';
import { SoftOvals } from '../primitives/SoftOvals';

const HALF_WIDTH = 42;

const BODIES: Record<BuoyShape, { outline: string; height: number }> = {
  can: { outline: 'M-40 0v-12h7v-68q33-5 66 0v68h7V0q-40 8-80 0z', height: 83 },
  cone: { outline: 'M-42 0v-12h4L-4-92h8L38-12h4V0q-42 8-84 0z', height: 92 },
  pillar: { outline: 'M-40 0v-14l16-7 10-79h28l10 79 16 7V0q-40 8-80 0z', height: 100 },
};

function traceCone(baseY: number, pointY: number): string {
  return `M-15 ${baseY}h30L0 ${pointY}z`;
}

/** Each outline rises from y = 0, where its staff ends. */
const TOPMARK_OUTLINES: Record<Topmark, string> = {
  can: traceRect(-12, -30, 24, 30),
  cone: traceCone(0, -28),
  'cones-up': traceCone(0, -25) + traceCone(-28, -53),
  'cones-down': traceCone(-25, 0) + traceCone(-53, -28),
  'cones-base-to-base': traceCone(-25, 0) + traceCone(-29, -54),
  'cones-point-to-point': traceCone(0, -26) + traceCone(-53, -27),
  sphere: traceOval([0, -14, 14, 14]),
  'two-spheres': traceOval([0, -12, 12, 12]) + traceOval([0, -41, 12, 12]),
  saltire: 'M0-9l10 10 5-5L5-14l10-10-5-5L0-19l-10-10-5 5 10 10-10 10 5 5z',
  cross: 'M-4 0v-12h-12v-8h12v-12h8v12h12v8H4V0z',
};
const DOUBLE_TOPMARKS: Topmark[] = [
  'cones-up',
  'cones-down',
  'cones-base-to-base',
  'cones-point-to-point',
  'two-spheres',
];
const STAFF_HEIGHT = 14;

/** Stripes converge upwards, as they do on a tapering body. */
function tracePaint(mark: BuoyMark, index: number, height: number): string {
  const share = index / mark.colours.length;
  if (mark.pattern === 'bands')
    return traceRect(-HALF_WIDTH, -height * (1 - share), 2 * HALF_WIDTH, height + 8);
  const offset = index === 0 ? -4 : 2 * share - 1;
  return `M${offset * 14} ${-height}L${offset * 24} -21 ${offset * 40} -14V8H${HALF_WIDTH}V${-height}z`;
}

/** Draws a buoy by day with the origin at the middle of its waterline. */
export function BuoyDrawing({ mark }: { mark: BuoyMark }): ReactElement {
  const clipId = useSvgId();
  const { outline, height } = BODIES[mark.shape];
  const { black, white } = PAINT_COLORS;
  const staffLength = STAFF_HEIGHT + (DOUBLE_TOPMARKS.includes(mark.topmark) ? 40 : 12);
  return (
    <>
      <SoftOvals ovals={[[0, 8, 66, 13]]} color={SCENE_COLORS.day.glass} opacity={0.6} />
      <Path d={`M0 ${-height}v${-staffLength}`} stroke={SCENE_COLORS.day.line} strokeWidth={2.5} />
      <Defs>
        <ClipPath id={clipId}>
          <Path d={outline} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        {mark.colours.map((colour, index) => (
          <Path key={index} d={tracePaint(mark, index, height)} fill={PAINT_COLORS[colour]} />
        ))}
      </G>
      <GradientPath
        d={outline}
        colors={[white, white, black, black]}
        opacities={[0.04, 0.16, 0, 0.26]}
        isHorizontal
      />
      <Path d={outline} fill="none" stroke={black} strokeOpacity={0.4} />
      <G transform={`translate(0 ${-height - STAFF_HEIGHT})`}>
        <Path
          d={TOPMARK_OUTLINES[mark.topmark]}
          fill={PAINT_COLORS[mark.topmarkColour]}
          stroke={black}
          strokeOpacity={0.5}
          strokeLinejoin="round"
        />
      </G>
      <Path
        d="M-54 2q10 5 22 4M-20 8q22 3 42-1M34 5q12 0 20-4"
        fill="none"
        stroke={white}
        strokeOpacity={0.7}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </>
  );
}
