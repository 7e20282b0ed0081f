import type { ReactElement } from 'react';
import { I18nManager, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../theme/theme';
import { DirectionView, useDirection } from './DirectionView';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color?: string;
  height?: number;
}

/** Decorative: the text beside it must state the value. */
export function ProgressBar({ progress, color, height = 6 }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  // `Bar` fills from the right by itself when the app was launched in a right-to-left language.
  const isMirrored = (useDirection() === 'rtl') !== Boolean(I18nManager.isRTL);
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={isMirrored ? MIRRORED_STYLE : undefined}>
      <DirectionView direction="ltr">
        <Bar
          progress={progress}
          width={null}
          height={height}
          borderWidth={0}
          borderRadius={height / 2}
          color={color ?? colors.accent}
          unfilledColor={colors.border}
          animated={!isMotionReduced}
          animationType="timing"
        />
      </DirectionView>
    </View>
  );
}
