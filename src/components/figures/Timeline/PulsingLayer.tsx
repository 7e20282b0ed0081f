import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { hasPulseAt, type Pulse } from '../../../domain/timelines/timeline';
import { CanvasLayer, type CanvasSize } from '../primitives/FigureCanvas';

interface PulsingLayerProps {
  size: CanvasSize;
  pulses: Pulse[];
  clock: SharedValue<number>;
  children: ReactNode;
}

/** Shows its SVG `children` only while `clock` is inside one of `pulses`. */
export function PulsingLayer({ size, pulses, clock, children }: PulsingLayerProps): ReactElement {
  const visibility = useAnimatedStyle(() => ({ opacity: hasPulseAt(pulses, clock.get()) ? 1 : 0 }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, visibility]}>
      <CanvasLayer size={size}>{children}</CanvasLayer>
    </Animated.View>
  );
}
