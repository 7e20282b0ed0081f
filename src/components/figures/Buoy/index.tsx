import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Circle, G } from 'react-native-svg';
import { describeMark, describeRhythm } from '../../../domain/buoyage/describeMark';
import type { BuoyMark, LightRhythm } from '../../../domain/buoyage/types';
import { LIGHT_COLORS, SCENE_COLORS } from '../../../theme/figureColors';
import { FigureCanvas, type CanvasSize } from '../primitives/FigureCanvas';
import { GlowingLight } from '../primitives/GlowingLight';
import { Seascape } from '../primitives/Seascape';
import { PulsingLayer } from '../Timeline/PulsingLayer';
import { Playhead, TimelineTrack } from '../Timeline/TimelineTrack';
import { useTimelineClock } from '../Timeline/useTimelineClock';
import { BuoyDrawing } from './BuoyDrawing';

const SIZE = { width: 350, height: 226 };
const NIGHT_HORIZON_Y = 118;
const LANTERN_Y = 76;
const LANTERN_RADIUS = 9;
const GLOW_RADIUS = 38;
/** With reduced motion, the colours of an alternating light are shown side by side. */
const STILL_LIGHT_SPACING = 44;

export function BuoyDayFigure({
  mark,
  size = SIZE,
}: {
  mark: BuoyMark;
  size?: CanvasSize;
}): ReactElement {
  return (
    <FigureCanvas size={size} description={describeMark(mark)}>
      <Seascape size={size} horizonY={size.height - 52} period="day" />
      <G transform={`translate(${size.width / 2} ${size.height - 34})`}>
        <BuoyDrawing mark={mark} />
      </G>
    </FigureCanvas>
  );
}

/** Flashes the light in real time above its timeline, and shows nothing of the buoy. */
export function BuoyNightFigure({ rhythm }: { rhythm: LightRhythm }): ReactElement {
  const { durationSeconds, pulses } = rhythm.timeline;
  const isAnimated = !useReducedMotion();
  const clock = useTimelineClock(durationSeconds, isAnimated);
  const colours = [...new Set(pulses.map((pulse) => pulse.kind))];
  const lights = colours.map((colour, index) => {
    const offset = isAnimated ? 0 : (index - (colours.length - 1) / 2) * STILL_LIGHT_SPACING;
    return (
      <GlowingLight
        key={colour}
        x={SIZE.width / 2 + offset}
        y={LANTERN_Y}
        radius={LANTERN_RADIUS}
        glowRadius={GLOW_RADIUS}
        colour={colour}
        reflectionY={NIGHT_HORIZON_Y}
      />
    );
  });

  return (
    <FigureCanvas
      size={SIZE}
      description={describeRhythm(rhythm)}
      overlay={
        isAnimated && (
          <>
            {colours.map((colour, index) => (
              <PulsingLayer
                key={colour}
                size={SIZE}
                pulses={pulses.filter(({ kind }) => kind === colour)}
                clock={clock}
              >
                {lights[index]}
              </PulsingLayer>
            ))}
            <Playhead size={SIZE} durationSeconds={durationSeconds} clock={clock} />
          </>
        )
      }
    >
      <Seascape size={SIZE} horizonY={NIGHT_HORIZON_Y} period="night" />
      {isAnimated ? (
        <Circle
          cx={SIZE.width / 2}
          cy={LANTERN_Y}
          r={LANTERN_RADIUS - 1}
          fill="none"
          stroke={SCENE_COLORS.night.line}
        />
      ) : (
        lights
      )}
      <TimelineTrack
        size={SIZE}
        timeline={rhythm.timeline}
        getColor={(colour) => LIGHT_COLORS[colour]}
      />
    </FigureCanvas>
  );
}
