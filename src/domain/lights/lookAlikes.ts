import type { Aspect, Period } from '../figures/parseFigure';
import { listVisibleLights, listVisibleShapes, type ViewPoint } from './projection';
import type { LightsConfiguration } from './types';

/** Encodes which points share a row or a column, and leaves out every distance. */
function encodePattern<T extends ViewPoint>(points: T[], getName: (point: T) => string): string {
  const rows = [...new Set(points.map((point) => point.up))];
  const columns = [...new Set(points.map((point) => point.right))];
  return points
    .map((point) => `${getName(point)}@${rows.indexOf(point.up)},${columns.indexOf(point.right)}`)
    .join(' ');
}

function encodeView(configuration: LightsConfiguration, aspect: Aspect, period: Period): string {
  return period === 'day'
    ? encodePattern(listVisibleShapes(configuration, aspect), ({ shape }) => shape)
    : encodePattern(
        listVisibleLights(configuration, aspect),
        ({ colour, appearance, flashing }) => `${colour} ${appearance} ${flashing !== undefined}`,
      );
}

/** Compares lights or shapes only: an observer cannot rely on size, distance or silhouette. */
export function areLookAlikes(
  first: LightsConfiguration,
  second: LightsConfiguration,
  aspect: Aspect,
  period: Period,
): boolean {
  return encodeView(first, aspect, period) === encodeView(second, aspect, period);
}

/** Returns no configuration when `configuration` shows nothing from `aspect`. */
export function listLookAlikes(
  configuration: LightsConfiguration,
  candidates: LightsConfiguration[],
  aspect: Aspect,
  period: Period,
): LightsConfiguration[] {
  const pattern = encodeView(configuration, aspect, period);
  if (pattern === '') return [];
  return candidates.filter(
    (candidate) =>
      candidate.id !== configuration.id && encodeView(candidate, aspect, period) === pattern,
  );
}
