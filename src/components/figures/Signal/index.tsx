import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Circle, G, Path } from 'react-native-svg';
import type { Signal, SignalElement } from '../../../domain/signals/types';
import { BRAND_COLORS } from '../../../theme/colors';
import { LIGHT_COLORS, SCENE_COLORS } from '../../../theme/figureColors';
import { FigureCanvas } from '../primitives/FigureCanvas';
import { GradientPath } from '../primitives/GradientPath';
import { traceOval, traceRect } from '../primitives/pathData';
import { SoftOvals } from '../primitives/SoftOvals';
import { PulsingLayer } from '../Timeline/PulsingLayer';
import { Playhead, TimelineTrack } from '../Timeline/TimelineTrack';
import { useTimelineClock } from '../Timeline/useTimelineClock';

const SIZE = { width: 350, height: 190 };
const INSTRUMENT_Y = 66;
const INSTRUMENT_SPACING = 116;

const HORN = { color: BRAND_COLORS.lime, outline: 'M-30-8h10v4Q4-4 22-22h4v44h-4Q4 4-20 4v4h-10z' };
const BELL = {
  color: BRAND_COLORS.amber,
  outline: `M-3-26h6v5Q16-19 17 2q1 9 7 14h-48q6-5 7-14 1-21 14-23z${traceOval([0, 22, 4, 4])}`,
};
const INSTRUMENTS: Record<SignalElement, { color: string; outline: string }> = {
  short: HORN,
  prolonged: HORN,
  stroke: BELL,
  bell: BELL,
  gong: {
    color: BRAND_COLORS.coral,
    outline: [24, 19, 16, 6].map((radius) => traceOval([0, 0, radius, radius])).join(''),
  },
  flash: {
    color: LIGHT_COLORS.white,
    outline: `M-10-22h20l6 8h-32zM-16 14h32v8h-32z${traceOval([0, 0, 11, 11])}`,
  },
};

export function getElementColor(element: SignalElement): string {
  return INSTRUMENTS[element].color;
}

interface SignalFigureProps {
  signal: Signal;
  isPlaying: boolean;
}

/** Draws what makes `signal` above its timeline. Each instrument glows while it sounds. */
export function SignalFigure({ signal, isPlaying }: SignalFigureProps): ReactElement {
  const { durationSeconds, pulses } = signal.timeline;
  const isPlayheadShown = !useReducedMotion() && isPlaying;
  const clock = useTimelineClock(durationSeconds, isPlaying);
  const instruments = [...new Set(pulses.map(({ kind }) => INSTRUMENTS[kind]))].map(
    (instrument, index, all) => ({
      ...instrument,
      origin: `translate(${SIZE.width / 2 + (index - (all.length - 1) / 2) * INSTRUMENT_SPACING} ${INSTRUMENT_Y})`,
      pulses: pulses.filter(({ kind }) => INSTRUMENTS[kind] === instrument),
    }),
  );

  return (
    <FigureCanvas
      size={SIZE}
      description={signal.pattern}
      overlay={
        <>
          {isPlaying &&
            instruments.map(({ origin, outline, color, pulses: instrumentPulses }) => (
              <PulsingLayer key={origin} size={SIZE} pulses={instrumentPulses} clock={clock}>
                <G transform={origin}>
                  <SoftOvals ovals={[[0, 0, 66, 66]]} color={color} opacity={0.6} />
                  <Path d={outline} fill={color} fillRule="evenodd" />
                </G>
              </PulsingLayer>
            ))}
          {isPlayheadShown && (
            <Playhead size={SIZE} durationSeconds={durationSeconds} clock={clock} />
          )}
        </>
      }
    >
      <GradientPath
        d={traceRect(0, 0, SIZE.width, SIZE.height)}
        colors={[BRAND_COLORS.navy, BRAND_COLORS.midnight]}
      />
      {instruments.map(({ origin, outline, color }) => (
        <G key={origin} transform={origin}>
          <Circle r={44} fill={SCENE_COLORS.night.glass} />
          <Path d={outline} fill={color} fillOpacity={isPlaying ? 0.3 : 1} fillRule="evenodd" />
        </G>
      ))}
      <TimelineTrack size={SIZE} timeline={signal.timeline} getColor={getElementColor} />
    </FigureCanvas>
  );
}
