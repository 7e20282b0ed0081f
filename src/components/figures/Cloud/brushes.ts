import { CLOUD_COLORS as COLORS } from '../../../theme/cloudColors';
import { PAINT_COLORS } from '../../../theme/figureColors';
import { getNoise, mapRange, traceOval, type Oval } from '../primitives/pathData';

export type BrushPass =
  | { kind: 'soft'; color: string; opacity: number; hardness: number; ovals: Oval[] }
  | { kind: 'billows'; color: string; shadeColor: string; ovals: Oval[] }
  | { kind: 'fill'; colors: string[]; opacities?: number[]; path: string }
  | { kind: 'stroke'; color: string; opacity: number; width: number; path: string };

export const WHITE = PAINT_COLORS.white;

export function spray(color: string, opacity: number, hardness: number, ovals: Oval[]): BrushPass {
  return { kind: 'soft', color, opacity, hardness, ovals };
}

/** Scatters `count` ovals of about `radiusX` by `radiusY` between two heights. */
export function scatterOvals(
  count: number,
  [top, bottom]: [number, number],
  radiusX: number,
  radiusY: number,
): Oval[] {
  return mapRange(count, (index) => {
    const scale = 0.6 + getNoise(index, top + 2) * 0.8;
    return [
      ((index + getNoise(index, top)) / count) * 380 - 15,
      top + getNoise(index, top + 1) * (bottom - top),
      radiusX * scale,
      radiusY * scale,
    ];
  });
}

/** Lays cloudlets in rows that shrink and crowd together towards the horizon. */
export function layRows(
  rowCount: number,
  radiusX: number,
  radiusY: number,
  spacing: number,
): Oval[] {
  let y = radiusY * 0.4;
  return mapRange(rowCount, (row) => {
    const scale = 1 - (0.72 * row) / rowCount;
    const step = radiusX * spacing * scale;
    const rowY = y;
    y += radiusY * 2.05 * scale;
    return mapRange(Math.ceil(350 / step) + 1, (column): Oval => {
      const index = row * 97 + column;
      const size = scale * (0.72 + getNoise(index, 3) * 0.5);
      const x = (column + (row % 2) / 2 + getNoise(index, 1) * 0.5 - 0.5) * step;
      const drift = Math.sin(x / 60 + row * 0.5) * 0.5 + getNoise(index, 2) * 0.6;
      return [x, rowY + drift * radiusY * scale, radiusX * size, radiusY * size];
    });
  }).flat();
}

function shiftOvals(ovals: Oval[], shareX: number, shareY: number, scale: number): Oval[] {
  return ovals.map(([x, y, radiusX, radiusY]) => [
    x + radiusX * shareX,
    y + radiusY * shareY,
    radiusX * scale,
    radiusY * scale,
  ]);
}

/** Piles billows from the top down, so that each lower one overlaps the shade of those above. */
export function pileBillows(
  x: number,
  baseY: number,
  halfWidth: number,
  height: number,
  radius: number,
  taper: number,
): Oval[] {
  const rowCount = Math.round(height / (radius * 0.8));
  return mapRange(rowCount, (row) => {
    const level = 1 - (row + 1) / rowCount;
    const reach = (halfWidth - radius) * (1 - taper * level);
    const count = Math.max(2, Math.round((2 * reach) / radius) + 1);
    return mapRange(count, (column): Oval => {
      const index = x + row * 31 + column;
      const size = radius * (0.75 + getNoise(index, 4) * 0.55);
      const centreX =
        x + reach * ((2 * column) / (count - 1) - 1) + (getNoise(index, 5) - 0.5) * radius;
      const lift = level === 0 ? size * 0.62 : radius * (0.4 + getNoise(index, 6) * 0.7);
      return [centreX, baseY - level * height - lift, size * 1.1, level === 0 ? size * 0.7 : size];
    });
  }).flat();
}

export function paintHeap(x: number, baseY: number, halfWidth: number): BrushPass[] {
  return [
    {
      kind: 'billows',
      color: WHITE,
      shadeColor: COLORS.cumulus.shade,
      ovals: pileBillows(x, baseY, halfWidth, halfWidth * 0.8, 4 + halfWidth * 0.13, 0.92),
    },
    spray(COLORS.cumulus.shadow, 0.6, 0.3, [
      [x, baseY - halfWidth * 0.08, halfWidth * 1.04, halfWidth * 0.16],
    ]),
    spray(COLORS.cumulus.base, 0.95, 0.7, [[x, baseY - 1, halfWidth * 1.06, halfWidth * 0.06]]),
  ];
}

/** Traces the fibres of one mare's tail: they rise to the right and curl into a hook. */
function traceWisp(x: number, y: number, length: number, fibreCount: number): string {
  return mapRange(fibreCount, (index) => {
    const spread = (getNoise(index, x) - 0.5) * length * 0.2;
    const tail = length * (0.5 + getNoise(index, y) * 0.5);
    const hookX = x + (getNoise(index, 7) - 0.5) * length * 0.07;
    return `M${hookX} ${y + getNoise(index, 8) * 8}c${length * 0.05} ${length * 0.17} ${-tail * 0.4} ${length * 0.2 + spread * 0.3} ${-tail} ${length * 0.3 + spread}`;
  }).join('');
}

export function paintWisps(): BrushPass[] {
  const wisps = [
    [170, 14, 165],
    [300, 30, 170],
    [92, 92, 96],
    [238, 108, 120],
    [338, 122, 84],
  ] as const;
  const traceAll = (fibreCount: number): string =>
    wisps.map(([x, y, length]) => traceWisp(x, y, length, fibreCount)).join('');
  return [
    { kind: 'stroke', color: WHITE, opacity: 0.1, width: 9, path: traceAll(14) },
    { kind: 'stroke', color: WHITE, opacity: 0.16, width: 3.4, path: traceAll(20) },
    { kind: 'stroke', color: WHITE, opacity: 0.34, width: 0.7, path: traceAll(30) },
    { kind: 'stroke', color: WHITE, opacity: 0.5, width: 0.9, path: traceAll(7) },
    spray(
      WHITE,
      0.75,
      0,
      wisps.map(([x, y, length]) => [x - 1, y + 7, length * 0.085, length * 0.07]),
    ),
  ];
}

export function paintRain(left: number, width: number, top: number, count: number): BrushPass {
  const streaks = mapRange(
    count,
    (index) =>
      `M${left + getNoise(index, 1) * width} ${top + getNoise(index, 2) * (182 - top)}l-4 18`,
  );
  return {
    kind: 'stroke',
    color: COLORS.overcast.rain,
    opacity: 0.35,
    width: 0.7,
    path: streaks.join(''),
  };
}

/** Keeps the grains that fall on the crests of a ripple pattern inside two patches. */
export function traceGrains(): string {
  return mapRange(46, (ripple) =>
    mapRange(34, (grain) => {
      const index = ripple * 53 + grain;
      const y = 6 + grain * 4.6 + getNoise(index, 1) * 2.4;
      const x =
        ripple * 9.6 -
        70 +
        y * 0.42 +
        Math.sin(y / 17 + ripple * 0.3) * 4 +
        getNoise(index, 2) * 2.6;
      const density = 1.05 - ((x - 175) / 205) ** 2 - ((y - 80 + (x - 175) * 0.14) / 72) ** 2;
      const radius = (1 + getNoise(index, 3) * 1.5) * Math.min(1, density * 1.8);
      return radius > 0.45 ? traceOval([x, y, radius * 1.3, radius]) : '';
    }).join(''),
  ).join('');
}

/** Breaks each oval into `lobeCount` smaller ones, so that its outline is ragged. */
export function splitIntoLobes(ovals: Oval[], lobeCount: number): Oval[] {
  return ovals.flatMap(([x, y, radiusX, radiusY], ovalIndex) =>
    mapRange(lobeCount, (lobe): Oval => {
      const index = ovalIndex * 17 + lobe;
      const size = 0.5 + getNoise(index, 1) * 0.35;
      const across = ((lobe + getNoise(index, 2)) / lobeCount - 0.5) * 1.5;
      return [
        x + across * radiusX,
        y + (getNoise(index, 3) - 0.5) * radiusY * 0.8,
        radiusX * size * (3 / lobeCount) ** 0.7,
        radiusY * size * 1.15,
      ];
    }),
  );
}

/** Paints shaded cloudlets as a few layered paths, which is cheaper than a gradient for each. */
export function paintCloudlets(ovals: Oval[], shadeColor: string, lightColor: string): BrushPass[] {
  const paintLayer = (
    color: string,
    opacity: number,
    shareY: number,
    scale: number,
  ): BrushPass => ({
    kind: 'fill',
    colors: [color, color],
    opacities: [opacity, opacity],
    path: shiftOvals(ovals, shareY / 3, shareY, scale)
      .map(traceOval)
      .join(''),
  });
  return [
    paintLayer(lightColor, 0.2, 0, 1.25),
    paintLayer(shadeColor, 0.9, 0.12, 1),
    paintLayer(lightColor, 0.4, -0.1, 0.94),
    paintLayer(lightColor, 0.45, -0.28, 0.8),
    paintLayer(lightColor, 0.5, -0.44, 0.6),
  ];
}
