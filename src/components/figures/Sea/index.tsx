import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { SeaSurface } from '../../../domain/reference/setItems';
import { PAINT_COLORS, SCENE_COLORS, SEA_STATE_COLORS } from '../../../theme/figureColors';
import { VesselDrawing } from '../Lights/VesselDrawing';
import { FigureCanvas } from '../primitives/FigureCanvas';
import { GradientPath } from '../primitives/GradientPath';
import { getNoise, mapRange, traceRect } from '../primitives/pathData';

const SIZE = { width: 350, height: 200 };
const HORIZON_Y = 96;
/** At the yacht's distance. Her outline is 242 units long, so she is drawn as 24 m. */
const UNITS_PER_METRE = 4.6;
const YACHT_SCALE = (24 * UNITS_PER_METRE) / 242;
const YACHT_ROW_INDEX = 2;
const SAMPLE_STEP = 2.5;
const STREAK_FOAM_SHARE = 0.5;

/** From the horizon to the foreground. */
const ROWS = [
  { y: 100, scale: 0.45, colors: SEA_STATE_COLORS.horizon },
  { y: 112, scale: 0.7, colors: SEA_STATE_COLORS.far },
  { y: 132, scale: 1, colors: SEA_STATE_COLORS.middle },
  { y: 160, scale: 1.1, colors: SEA_STATE_COLORS.near },
  { y: 188, scale: 1.2, colors: SEA_STATE_COLORS.foreground },
];

/** Returns the y of the water at each x in one row. A wind sea has sharper crests than a swell. */
function buildProfile(
  surface: SeaSurface,
  rowIndex: number,
  y: number,
  scale: number,
): (x: number) => number {
  const height = surface.waveMetres * UNITS_PER_METRE * scale;
  const length =
    (16 + Math.sqrt(surface.waveMetres) * 36 + surface.waveMetres * 11) *
    surface.relativeLength *
    scale;
  const sharpness = 1 + surface.foamShare;
  const crossShare = surface.isConfused ? 0.6 : 0.14;
  return (x) => {
    const phase = (x / length + getNoise(rowIndex, 9)) * 2 * Math.PI;
    const crest =
      ((1 + Math.sin(phase + surface.foamShare * 0.5 * Math.sin(phase))) / 2) ** sharpness;
    return y - height * (crest - 0.5 + (crossShare / 2) * Math.sin(phase * 2.3 + rowIndex));
  };
}

function WaveRow({
  surface,
  rowIndex,
  y,
  scale,
  colors,
}: { surface: SeaSurface; rowIndex: number } & (typeof ROWS)[number]): ReactElement {
  const getY = buildProfile(surface, rowIndex, y, scale);
  const samples = mapRange(SIZE.width / SAMPLE_STEP + 1, (index) => index * SAMPLE_STEP);
  const { foamShare, waveMetres } = surface;
  const foamDepth = (1.5 + waveMetres * 1.1) * scale;
  const foamHalfWidth = (3 + waveMetres * 4) * scale;
  const whitecaps = samples
    .filter((x) => getY(x) < getY(x - SAMPLE_STEP) && getY(x) <= getY(x + SAMPLE_STEP))
    .filter((x) => getNoise(x, rowIndex) < foamShare * 1.7)
    .map((crestX) => {
      const edge = mapRange(13, (index) => crestX + (index / 6 - 1) * foamHalfWidth);
      const top = edge.map((x) => `${x} ${getY(x) - 0.6}`);
      const bottom = edge.map(
        (x, index) =>
          `${x} ${getY(x) + foamDepth * Math.sin((index / 12) * Math.PI) * (0.4 + getNoise(x, 1) * 0.6)}`,
      );
      return `M${[...top, ...bottom.reverse()].join('L')}z`;
    });
  const streaks = mapRange(
    Math.max(0, Math.round((foamShare - STREAK_FOAM_SHARE) * 70 + 2)),
    (index) => {
      const x = getNoise(index, rowIndex + 20) * SIZE.width - 15;
      const depth = 5 + getNoise(index, rowIndex + 30) * 34;
      return `M${mapRange(6, (step) => `${x + step * 6} ${getY(x + step * 6) + depth}`).join('L')}`;
    },
  );
  return (
    <>
      {rowIndex === YACHT_ROW_INDEX && (
        <G
          transform={`translate(175 ${(getY(145) + getY(205)) / 2 + 2}) rotate(${(Math.atan((getY(205) - getY(145)) / 110) * 180) / Math.PI}) scale(${YACHT_SCALE})`}
        >
          <VesselDrawing vessel="motor-yacht" aspect="starboard" period="day" />
        </G>
      )}
      <GradientPath
        d={`M0 ${SIZE.height + 40}${samples.map((x) => `L${x} ${getY(x)}`).join('')}V${SIZE.height + 40}z`}
        colors={colors}
      />
      <Path d={whitecaps.join('')} fill={PAINT_COLORS.white} fillOpacity={0.9} />
      <Path
        d={streaks.join('')}
        fill="none"
        stroke={PAINT_COLORS.white}
        strokeOpacity={0.5}
        strokeLinecap="round"
      />
    </>
  );
}

/** Draws waves to scale beside a 24 m yacht. */
export function SeaFigure({
  surface,
  description,
}: {
  surface: SeaSurface;
  description?: string;
}): ReactElement {
  const canvas = traceRect(0, 0, SIZE.width, SIZE.height);
  const overcast = Math.min(1, surface.foamShare ** 2 * 2);
  const haze = surface.foamShare ** 4 * 0.42;
  const { white } = PAINT_COLORS;
  return (
    <FigureCanvas size={SIZE} description={description}>
      <GradientPath
        d={traceRect(0, 0, SIZE.width, HORIZON_Y * 1.4)}
        colors={SCENE_COLORS.day.sky}
      />
      <GradientPath
        d={traceRect(0, 0, SIZE.width, HORIZON_Y * 1.4)}
        colors={SEA_STATE_COLORS.stormSky}
        opacities={[overcast, overcast]}
      />
      {ROWS.map((row, rowIndex) => (
        <WaveRow key={rowIndex} surface={surface} rowIndex={rowIndex} {...row} />
      ))}
      <GradientPath d={canvas} colors={[white, white, white]} opacities={[0, haze, haze * 0.6]} />
    </FigureCanvas>
  );
}
