import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Path, Rect, Text } from 'react-native-svg';
import type { Timeline } from '../../../domain/timelines/timeline';
import { FONT_FAMILIES } from '../../../theme/fonts';
import { LIGHT_COLORS, NIGHT_LABEL_COLOR, SCENE_COLORS } from '../../../theme/figureColors';
import { CanvasLayer, type CanvasSize } from '../primitives/FigureCanvas';
import { mapRange } from '../primitives/pathData';

const TRACK_INSET = 24;
const TRACK_HEIGHT = 16;
/** The track and its scale fill the bottom of the canvas. */
const TRACK_BOTTOM_OFFSET = 50;
const MAX_LABEL_COUNT = 6;

interface TimelineTrackProps<Kind extends string> {
  size: CanvasSize;
  timeline: Timeline<Kind>;
  getColor: (kind: Kind) => string;
}

export function TimelineTrack<Kind extends string>({
  size,
  timeline,
  getColor,
}: TimelineTrackProps<Kind>): ReactElement {
  const top = size.height - TRACK_BOTTOM_OFFSET;
  const width = size.width - 2 * TRACK_INSET;
  const unitsPerSecond = width / timeline.durationSeconds;
  const ticks = mapRange(Math.floor(timeline.durationSeconds) + 1, (second) => ({
    second,
    x: TRACK_INSET + second * unitsPerSecond,
  }));
  const labelStep = [1, 2].find((step) => timeline.durationSeconds / step <= MAX_LABEL_COUNT) ?? 5;
  return (
    <>
      <Rect
        x={TRACK_INSET}
        y={top}
        width={width}
        height={TRACK_HEIGHT}
        rx={3}
        fill={SCENE_COLORS.night.glass}
      />
      {timeline.pulses.map(({ kind, startSeconds, durationSeconds }) => (
        <Rect
          key={startSeconds}
          x={TRACK_INSET + startSeconds * unitsPerSecond}
          y={top}
          width={durationSeconds * unitsPerSecond}
          height={TRACK_HEIGHT}
          rx={2}
          fill={getColor(kind)}
        />
      ))}
      <Path
        d={ticks.map(({ x }) => `M${x} ${top + TRACK_HEIGHT + 3}v4`).join('')}
        stroke={NIGHT_LABEL_COLOR}
      />
      {ticks
        .filter(({ second }) => second % labelStep === 0)
        .map(({ second, x }) => (
          <Text
            key={second}
            x={x}
            y={top + TRACK_HEIGHT + 21}
            fontSize={13}
            fontFamily={FONT_FAMILIES.semibold}
            textAnchor="middle"
            fill={NIGHT_LABEL_COLOR}
          >
            {`${second}s`}
          </Text>
        ))}
    </>
  );
}

interface PlayheadProps {
  size: CanvasSize;
  durationSeconds: number;
  clock: SharedValue<number>;
}

/** An overlay that moves a marker along the `TimelineTrack` of the same canvas. */
export function Playhead({ size, durationSeconds, clock }: PlayheadProps): ReactElement {
  const percentPerSecond = (100 * (size.width - 2 * TRACK_INSET)) / size.width / durationSeconds;
  const offset = useAnimatedStyle(() => ({
    transform: [{ translateX: `${clock.get() * percentPerSecond}%` as const }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, offset]}>
      <CanvasLayer size={size}>
        <Path
          d={`M${TRACK_INSET - 5} ${size.height - TRACK_BOTTOM_OFFSET - 9}h10l-5 7z`}
          fill={LIGHT_COLORS.white}
        />
      </CanvasLayer>
    </Animated.View>
  );
}
