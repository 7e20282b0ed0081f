import type { Aspect } from '../figures/parseFigure';
import type { Timeline } from '../timelines/timeline';
import { isArcVisible } from './arcs';
import type { DayShape, LightColour, LightFitting, LightsConfiguration, Position } from './types';

const LIGHT_SPACING = 17;
const SHAPE_SPACING = 24;

/** A point as the observer sees it: `right` of amidships and `up` from the waterline. */
export interface ViewPoint {
  right: number;
  up: number;
}

export interface VisibleLight extends ViewPoint {
  colour: LightColour;
  appearance: LightFitting['appearance'];
  flashing?: Timeline;
}

export interface VisibleShape extends ViewPoint {
  shape: DayShape;
}

export function projectPosition({ forward, starboard, up }: Position, aspect: Aspect): ViewPoint {
  // Subtracting from 0 avoids the negative zero that unary minus gives on the centreline.
  const rightByAspect = {
    ahead: 0 - starboard,
    starboard: forward,
    astern: starboard,
    port: 0 - forward,
  };
  return { right: rightByAspect[aspect], up };
}

function buildFlashing(periodSeconds: number, lineIndex: number): Timeline {
  const durationSeconds = periodSeconds / 2;
  return {
    durationSeconds: periodSeconds,
    pulses: [{ kind: 'flash', startSeconds: (lineIndex % 2) * durationSeconds, durationSeconds }],
  };
}

/** Sorts from top to bottom, then left to right, and keeps one of any points that coincide. */
function arrangePoints<T extends ViewPoint>(points: T[]): T[] {
  return points
    .filter(
      (point, index) =>
        points.findIndex(({ right, up }) => right === point.right && up === point.up) === index,
    )
    .sort((first, second) => second.up - first.up || first.right - second.right);
}

export function listVisibleLights(
  configuration: LightsConfiguration,
  aspect: Aspect,
): VisibleLight[] {
  return arrangePoints(
    configuration.lights
      .filter(({ arc }) => isArcVisible(arc, aspect))
      .flatMap(({ position, colours, appearance, flashPeriodSeconds }) => {
        const { right, up } = projectPosition(position, aspect);
        return colours.map((colour, index) => ({
          colour,
          appearance,
          right,
          up: up - index * LIGHT_SPACING,
          flashing: flashPeriodSeconds ? buildFlashing(flashPeriodSeconds, index) : undefined,
        }));
      }),
  );
}

export function listVisibleShapes(
  configuration: LightsConfiguration,
  aspect: Aspect,
): VisibleShape[] {
  return arrangePoints(
    configuration.shapes.flatMap(({ position, shapes }) => {
      const { right, up } = projectPosition(position, aspect);
      return shapes.map((shape, index) => ({ shape, right, up: up - index * SHAPE_SPACING }));
    }),
  );
}
