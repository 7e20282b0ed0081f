/** Each genus is a sky and a list of brush passes, painted in order on a 350 by 220 canvas. */
import type { CloudId } from '../../../domain/reference/setItems';
import { CLOUD_COLORS as COLORS } from '../../../theme/cloudColors';
import { traceOval } from '../primitives/pathData';
import {
  layRows,
  paintCloudlets,
  paintHeap,
  paintRain,
  paintWisps,
  pileBillows,
  scatterOvals,
  splitIntoLobes,
  spray,
  traceGrains,
  WHITE,
  type BrushPass,
} from './brushes';

interface Painting {
  sky: string[];
  sea: string[];
  passes: BrushPass[];
}

export const PAINTERS: Record<CloudId, () => Painting> = {
  cirrus: () => ({ sky: COLORS.fair.sky, sea: COLORS.fair.sea, passes: paintWisps() }),
  cirrocumulus: () => ({
    sky: COLORS.fair.sky,
    sea: COLORS.fair.sea,
    passes: [
      spray(WHITE, 0.3, 0.2, [[175, 80, 210, 76]]),
      { kind: 'fill', colors: [WHITE, WHITE], opacities: [0.85, 0.75], path: traceGrains() },
    ],
  }),
  cirrostratus: () => ({
    sky: COLORS.cirrostratus.sky,
    sea: COLORS.fair.sea,
    passes: [
      spray(WHITE, 0.4, 0, scatterOvals(22, [6, 180], 120, 8)),
      spray(COLORS.cirrostratus.insideHalo, 0.3, 0.8, [[175, 88, 68, 68]]),
      ...[16, 9, 4].map((width): BrushPass => ({
        kind: 'stroke',
        color: WHITE,
        opacity: 0.24,
        width,
        path: traceOval([175, 88, 66, 66]),
      })),
      {
        kind: 'stroke',
        color: COLORS.cirrostratus.haloEdge,
        opacity: 0.5,
        width: 1.6,
        path: traceOval([175, 88, 63, 63]),
      },
      spray(COLORS.cirrostratus.sun, 1, 0.22, [[175, 88, 40, 40]]),
    ],
  }),
  altocumulus: () => ({
    sky: COLORS.fair.sky,
    sea: COLORS.fair.sea,
    passes: paintCloudlets(
      splitIntoLobes(layRows(12, 17, 10, 2.2), 3),
      COLORS.altocumulus.shade,
      WHITE,
    ),
  }),
  altostratus: () => ({
    sky: COLORS.altostratus.sky,
    sea: COLORS.overcast.sea,
    passes: [
      spray(COLORS.altostratus.glow, 0.55, 0, [[215, 66, 70, 60]]),
      spray(COLORS.altostratus.sun, 0.8, 0.3, [[215, 66, 22, 22]]),
      spray(COLORS.altostratus.shade, 0.35, 0, scatterOvals(16, [8, 176], 130, 11)),
    ],
  }),
  nimbostratus: () => ({
    sky: COLORS.nimbostratus.sky,
    sea: COLORS.nimbostratus.sea,
    passes: [
      spray(COLORS.nimbostratus.shade, 0.6, 0.1, scatterOvals(14, [4, 84], 90, 26)),
      spray(COLORS.nimbostratus.scud, 0.8, 0.3, scatterOvals(18, [116, 142], 24, 6)),
      paintRain(0, 360, 70, 260),
    ],
  }),
  stratocumulus: () => ({
    sky: COLORS.stratocumulus.sky,
    sea: COLORS.overcast.sea,
    passes: [
      ...paintCloudlets(
        splitIntoLobes(layRows(5, 58, 24, 1.45), 7),
        COLORS.stratocumulus.shade,
        COLORS.stratocumulus.light,
      ),
      spray(COLORS.stratocumulus.shadow, 0.4, 0.1, scatterOvals(12, [10, 140], 60, 10)),
    ],
  }),
  stratus: () => ({
    sky: COLORS.stratus.sky,
    sea: COLORS.overcast.sea,
    passes: [
      {
        kind: 'fill',
        colors: COLORS.stratus.headland,
        path: 'M132 197l22-12 16-4 20-26 22-10 20-28 34-22 40-8 44 4V197z',
      },
      {
        kind: 'fill',
        colors: COLORS.stratus.layer,
        opacities: [1, 1, 1, 1, 0],
        path: 'M0 0H350V164H0z',
      },
      spray(COLORS.stratus.mist, 0.8, 0.1, scatterOvals(9, [134, 150], 70, 10)),
      spray(COLORS.stratus.shade, 0.3, 0, scatterOvals(7, [20, 110], 150, 14)),
    ],
  }),
  cumulus: () => ({
    sky: COLORS.fair.sky,
    sea: COLORS.fair.sea,
    passes: [
      ...paintHeap(48, 172, 24),
      ...paintHeap(206, 176, 18),
      ...paintHeap(304, 168, 28),
      ...paintHeap(280, 92, 46),
      ...paintHeap(124, 126, 84),
    ],
  }),
  cumulonimbus: () => ({
    sky: COLORS.cumulonimbus.sky,
    sea: COLORS.overcast.sea,
    passes: [
      {
        kind: 'fill',
        colors: COLORS.cumulonimbus.rainShaft,
        opacities: [0.95, 0.55],
        path: 'M112 156H236l-14 41H96z',
      },
      paintRain(106, 122, 160, 70),
      {
        kind: 'fill',
        colors: COLORS.cumulonimbus.anvil,
        path: 'M48 26Q110 10 190 12T338 22Q268 36 238 52T212 96H128Q132 58 108 44T48 26z',
      },
      spray(WHITE, 0.8, 0.2, [
        [190, 20, 165, 13],
        [84, 26, 56, 7],
        [292, 23, 58, 7],
      ]),
      {
        kind: 'billows',
        color: COLORS.cumulonimbus.light,
        shadeColor: COLORS.cumulonimbus.shade,
        ovals: pileBillows(170, 158, 96, 100, 17, 0.68),
      },
      spray(COLORS.cumulonimbus.shadow, 0.8, 0.2, [[170, 142, 112, 34]]),
      spray(COLORS.cumulonimbus.base, 1, 0.6, [[170, 156, 112, 12]]),
      {
        kind: 'stroke',
        color: COLORS.cumulonimbus.lightning,
        opacity: 1,
        width: 1.6,
        path: 'M246 160l-7 13 7 2-10 21M246 175l9 9',
      },
    ],
  }),
};
