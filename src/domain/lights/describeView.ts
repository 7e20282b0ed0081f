import type { Aspect, Period } from '../figures/parseFigure';
import {
  listVisibleLights,
  listVisibleShapes,
  type ViewPoint,
  type VisibleLight,
} from './projection';
import type { DayShape, LightsConfiguration } from './types';

const SHAPE_NAMES: Record<DayShape, string> = {
  ball: 'a ball',
  diamond: 'a diamond',
  cylinder: 'a cylinder',
  'cone-up': 'a cone point up',
  'cone-down': 'a cone point down',
  'two-cones': 'two cones with their points together',
  'flag-a': 'a white and blue swallowtail board',
};

function getLightName({ colour, appearance, flashing }: VisibleLight): string {
  if (appearance === 'deck') return 'a row of dim lights';
  if (appearance === 'beam') return 'a beam of light';
  return flashing ? `flashing ${colour}` : colour;
}

function describeOffset(point: ViewPoint, topPoint: ViewPoint): string {
  if (point.right === topPoint.right) return '';
  return point.right < topPoint.right ? ' to the left' : ' to the right';
}

function describeRows<T extends ViewPoint>(points: T[], getName: (point: T) => string): string {
  const [topPoint] = points;
  if (!topPoint) return 'none';
  const rows = [...new Set(points.map((point) => point.up))].map((up) => {
    const row = points.filter((point) => point.up === up);
    return row.length > 1
      ? `${row.map(getName).join(' and ')}, side by side from the left`
      : row.map((point) => getName(point) + describeOffset(point, topPoint)).join();
  });
  return rows.join('; below that, ');
}

/** Says what an observer sees, for screen readers, without naming the vessel or the aspect. */
export function describeView(
  configuration: LightsConfiguration,
  aspect: Aspect,
  period: Period,
): string {
  if (period === 'night') {
    return `Lights at night: ${describeRows(listVisibleLights(configuration, aspect), getLightName)}.`;
  }
  const shapes = listVisibleShapes(configuration, aspect);
  return `A vessel by day. Shapes: ${describeRows(shapes, ({ shape }) => SHAPE_NAMES[shape])}.`;
}
