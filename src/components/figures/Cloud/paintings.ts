/** Each genus is a sky and a list of brush passes, painted in order on a 350 by 220 canvas. */
import type { CloudId } from '../../../domain/reference/setItems';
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

const BLUE_SKY = ['#2A6CC4', '#62A2E2', '#CFE6F7'];
const BLUE_SEA = ['#3C7FB8', '#1F5790'];
const GREY_SEA = ['#66778A', '#3F4F61'];

export const PAINTERS: Record<CloudId, () => Painting> = {
  cirrus: () => ({ sky: BLUE_SKY, sea: BLUE_SEA, passes: paintWisps() }),
  cirrocumulus: () => ({
    sky: BLUE_SKY,
    sea: BLUE_SEA,
    passes: [
      spray(WHITE, 0.3, 0.2, [[175, 80, 210, 76]]),
      { kind: 'fill', colors: [WHITE, WHITE], opacities: [0.85, 0.75], path: traceGrains() },
    ],
  }),
  cirrostratus: () => ({
    sky: ['#7FA9D8', '#B4CEE8', '#E4EDF5'],
    sea: BLUE_SEA,
    passes: [
      spray(WHITE, 0.4, 0, scatterOvals(22, [6, 180], 120, 8)),
      spray('#7C9CC6', 0.3, 0.8, [[175, 88, 68, 68]]),
      ...[16, 9, 4].map((width): BrushPass => ({
        kind: 'stroke',
        color: WHITE,
        opacity: 0.24,
        width,
        path: traceOval([175, 88, 66, 66]),
      })),
      {
        kind: 'stroke',
        color: '#F4B08A',
        opacity: 0.5,
        width: 1.6,
        path: traceOval([175, 88, 63, 63]),
      },
      spray('#FFFDF0', 1, 0.22, [[175, 88, 40, 40]]),
    ],
  }),
  altocumulus: () => ({
    sky: BLUE_SKY,
    sea: BLUE_SEA,
    passes: paintCloudlets(splitIntoLobes(layRows(12, 17, 10, 2.2), 3), '#B4C4DC', WHITE),
  }),
  altostratus: () => ({
    sky: ['#8791A1', '#A7AFBB', '#C4C9D0'],
    sea: GREY_SEA,
    passes: [
      spray('#F6F3E6', 0.55, 0, [[215, 66, 70, 60]]),
      spray('#FBF9EE', 0.8, 0.3, [[215, 66, 22, 22]]),
      spray('#737E90', 0.35, 0, scatterOvals(16, [8, 176], 130, 11)),
    ],
  }),
  nimbostratus: () => ({
    sky: ['#343C4A', '#505A69', '#7D8794'],
    sea: ['#4E5B69', '#2C3744'],
    passes: [
      spray('#262D39', 0.6, 0.1, scatterOvals(14, [4, 84], 90, 26)),
      spray('#2B323E', 0.8, 0.3, scatterOvals(18, [116, 142], 24, 6)),
      paintRain(0, 360, 70, 260),
    ],
  }),
  stratocumulus: () => ({
    sky: ['#6FA0D4', '#B3CDE6', '#EEF0EA'],
    sea: GREY_SEA,
    passes: [
      ...paintCloudlets(splitIntoLobes(layRows(5, 58, 24, 1.45), 7), '#6F7C92', '#DDE2EA'),
      spray('#66738A', 0.4, 0.1, scatterOvals(12, [10, 140], 60, 10)),
    ],
  }),
  stratus: () => ({
    sky: ['#A9B0B9', '#BFC5CC', '#D3D7DB'],
    sea: GREY_SEA,
    passes: [
      {
        kind: 'fill',
        colors: ['#5C6E66', '#3B4C47'],
        path: 'M132 197l22-12 16-4 20-26 22-10 20-28 34-22 40-8 44 4V197z',
      },
      {
        kind: 'fill',
        colors: ['#A9B0B9', '#B4BAC2', '#BCC2C9', '#C4C9CF', '#C9CED3'],
        opacities: [1, 1, 1, 1, 0],
        path: 'M0 0H350V164H0z',
      },
      spray('#C8CDD3', 0.8, 0.1, scatterOvals(9, [134, 150], 70, 10)),
      spray('#9FA7B1', 0.3, 0, scatterOvals(7, [20, 110], 150, 14)),
    ],
  }),
  cumulus: () => ({
    sky: BLUE_SKY,
    sea: BLUE_SEA,
    passes: [
      ...paintHeap(48, 172, 24),
      ...paintHeap(206, 176, 18),
      ...paintHeap(304, 168, 28),
      ...paintHeap(280, 92, 46),
      ...paintHeap(124, 126, 84),
    ],
  }),
  cumulonimbus: () => ({
    sky: ['#24589F', '#5E92CC', '#B9CADB'],
    sea: GREY_SEA,
    passes: [
      {
        kind: 'fill',
        colors: ['#3D485C', '#5D6B80'],
        opacities: [0.95, 0.55],
        path: 'M112 156H236l-14 41H96z',
      },
      paintRain(106, 122, 160, 70),
      {
        kind: 'fill',
        colors: [WHITE, '#E6ECF5', '#B7C4D9'],
        path: 'M48 26Q110 10 190 12T338 22Q268 36 238 52T212 96H128Q132 58 108 44T48 26z',
      },
      spray(WHITE, 0.8, 0.2, [
        [190, 20, 165, 13],
        [84, 26, 56, 7],
        [292, 23, 58, 7],
      ]),
      {
        kind: 'billows',
        color: '#F8FAFD',
        shadeColor: '#A5B3CA',
        ovals: pileBillows(170, 158, 96, 100, 17, 0.68),
      },
      spray('#4D5970', 0.8, 0.2, [[170, 142, 112, 34]]),
      spray('#363F52', 1, 0.6, [[170, 156, 112, 12]]),
      {
        kind: 'stroke',
        color: '#FFF3B0',
        opacity: 1,
        width: 1.6,
        path: 'M246 160l-7 13 7 2-10 21M246 175l9 9',
      },
    ],
  }),
};
