import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../theme/theme';
import { DirectionView } from './DirectionView';

interface ProgressRingProps {
  /** From 0 to 100. */
  percent: number;
  size: number;
  label: string;
  color?: string;
  children: ReactNode;
}

export function ProgressRing({
  percent,
  size,
  label,
  color,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <DirectionView direction="ltr">
        <Circle
          progress={percent / 100}
          size={size}
          thickness={Math.round(size / 11)}
          borderWidth={0}
          fill="none"
          strokeCap={percent > 0 ? 'round' : 'butt'}
          color={color ?? colors.accent}
          unfilledColor={colors.border}
          animated={!isMotionReduced}
          style={{ width: size }}
        />
      </DirectionView>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
