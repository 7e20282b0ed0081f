import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import type { Aspect, Period } from '../../../domain/figures/parseFigure';
import { describeView } from '../../../domain/lights/describeView';
import {
  listVisibleLights,
  listVisibleShapes,
  projectPosition,
} from '../../../domain/lights/projection';
import type { Fitting, LightsConfiguration } from '../../../domain/lights/types';
import { LIGHT_COLORS, SCENE_COLORS } from '../figureColors';
import { FigureCanvas } from '../primitives/FigureCanvas';
import { Seascape } from '../primitives/Seascape';
import { PulsingLayer } from '../Timeline/PulsingLayer';
import { useTimelineClock } from '../Timeline/useTimelineClock';
import { DayShapeDrawing } from './DayShapeDrawing';
import { LightDrawing } from './LightDrawing';
import { SILHOUETTES } from './silhouettes';
import { VesselDrawing } from './VesselDrawing';

const SIZE = { width: 350, height: 262 };
const WATERLINE_Y = 218;
const VESSEL_ORIGIN = `translate(${SIZE.width / 2} ${WATERLINE_Y})`;
const YARD_CLEARANCE = 13;
/** Rays mark a flashing light even when it is drawn still. */
const FLASH_RAYS = 'm8-3l5-2m-5 8l5 2m-21-8l-5-2m5 8l-5 2';

/** Traces a mast under each centreline fitting, and a yard out to any that hangs beside it. */
function traceMasts(fittings: Fitting[], aspect: Aspect, mastFoot = 7): string {
  return fittings
    .filter(({ mount }) => mount.starboard === 0)
    .map(({ mount, position }) => {
      const mast = projectPosition(mount, aspect);
      const { right, up } = projectPosition(position, aspect);
      const yard =
        up < mast.up && right !== mast.right
          ? `M${mast.right} ${-up - YARD_CLEARANCE}H${right}v${YARD_CLEARANCE}`
          : '';
      return `M${mast.right} ${-mastFoot}V${-Math.max(mast.up, up)}${yard}`;
    })
    .join('');
}

interface LightsFigureProps {
  configuration: LightsConfiguration;
  aspect: Aspect;
  period: Period;
  /** Adds what would give an answer away: the night silhouette, and a towline, cable or rocks. */
  isRevealed?: boolean;
}

export function LightsFigure({
  configuration,
  aspect,
  period,
  isRevealed = false,
}: LightsFigureProps): ReactElement {
  const isDay = period === 'day';
  const lights = isDay ? [] : listVisibleLights(configuration, aspect);
  const shapes = isDay ? listVisibleShapes(configuration, aspect) : [];
  const flashSeconds = lights.find((light) => light.flashing)?.flashing?.durationSeconds ?? 0;
  const isAnimated = !useReducedMotion() && flashSeconds > 0;
  const clock = useTimelineClock(flashSeconds, isAnimated);
  const fittings = isDay
    ? [...configuration.lights.filter(({ arc }) => arc === 'masthead'), ...configuration.shapes]
    : configuration.lights;

  return (
    <FigureCanvas
      size={SIZE}
      description={describeView(configuration, aspect, period)}
      overlay={lights.map(
        (light, index) =>
          isAnimated &&
          light.flashing && (
            <PulsingLayer key={index} size={SIZE} pulses={light.flashing.pulses} clock={clock}>
              <G transform={VESSEL_ORIGIN}>
                <LightDrawing light={light} aspect={aspect} />
              </G>
            </PulsingLayer>
          ),
      )}
    >
      <Seascape size={SIZE} horizonY={isDay ? WATERLINE_Y - 8 : WATERLINE_Y} period={period} />
      <G transform={VESSEL_ORIGIN}>
        {(isDay || isRevealed) && (
          <>
            <Path
              d={traceMasts(fittings, aspect, SILHOUETTES[configuration.vessel].mastFoot)}
              fill="none"
              stroke={SCENE_COLORS[period].line}
              strokeWidth={2}
            />
            <VesselDrawing
              vessel={configuration.vessel}
              aspect={aspect}
              period={period}
              scenery={isRevealed ? configuration.scenery : undefined}
            />
          </>
        )}
        {shapes.map(({ shape, right, up }, index) => (
          <G key={index} transform={`translate(${right} ${-up})`}>
            <DayShapeDrawing shape={shape} />
          </G>
        ))}
        {lights.map((light, index) => (
          <G key={index}>
            {light.flashing && (
              <Path
                d={`M${light.right} ${-light.up}${FLASH_RAYS}`}
                stroke={LIGHT_COLORS[light.colour]}
                strokeLinecap="round"
              />
            )}
            {!(isAnimated && light.flashing) && <LightDrawing light={light} aspect={aspect} />}
          </G>
        ))}
      </G>
    </FigureCanvas>
  );
}
