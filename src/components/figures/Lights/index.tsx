import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import type { Aspect } from '../../../domain/figures/parseFigure';
import { describeView } from '../../../domain/lights/describeView';
import {
  listVisibleLights,
  listVisibleShapes,
  projectPosition,
} from '../../../domain/lights/projection';
import type { AtlasView, Fitting } from '../../../domain/lights/types';
import { LIGHT_COLORS, SCENE_COLORS } from '../../../theme/figureColors';
import { FigureCanvas } from '../primitives/FigureCanvas';
import { Seascape } from '../primitives/Seascape';
import { PulsingLayer } from '../Timeline/PulsingLayer';
import { useTimelineClock } from '../Timeline/useTimelineClock';
import { DayShapeDrawing } from './DayShapeDrawing';
import { LightDrawing } from './LightDrawing';
import { SILHOUETTES } from './silhouettes';
import { VesselDrawing } from './VesselDrawing';

const SIZE = { width: 350, height: 262 };
/** The atlas has more sky, so that its controls cover no masthead light. */
const ATLAS_SIZE = { width: 350, height: 306 };
const SEA_HEIGHT = 44;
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

interface LightsFigureProps extends AtlasView {
  /** Adds what would give an answer away: the night silhouette, and a towline, cable or rocks. */
  isAtlas?: boolean;
}

export function LightsFigure({
  configuration,
  aspect,
  period,
  isAtlas = false,
}: LightsFigureProps): ReactElement {
  const size = isAtlas ? ATLAS_SIZE : SIZE;
  const waterlineY = size.height - SEA_HEIGHT;
  const vesselOrigin = `translate(${size.width / 2} ${waterlineY})`;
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
      size={size}
      description={describeView(configuration, aspect, period)}
      overlay={lights.map(
        (light, index) =>
          isAnimated &&
          light.flashing && (
            <PulsingLayer key={index} size={size} pulses={light.flashing.pulses} clock={clock}>
              <G transform={vesselOrigin}>
                <LightDrawing light={light} aspect={aspect} />
              </G>
            </PulsingLayer>
          ),
      )}
    >
      <Seascape size={size} horizonY={isDay ? waterlineY - 8 : waterlineY} period={period} />
      <G transform={vesselOrigin}>
        {(isDay || isAtlas) && (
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
              scenery={isAtlas ? configuration.scenery : undefined}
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
