import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BUTTON_HEIGHT, RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Icon, type IconProps } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Pick<IconProps, 'icon' | 'tone' | 'isDirectional'> {
  label: string;
  onPress: () => void;
  /** `square` matches the height of a `Button` beside it. */
  shape?: 'circle' | 'square';
  isDisabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  shape = 'circle',
  isDisabled = false,
  ...iconProps
}: IconButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const backgroundColor = iconProps.tone ? tones[iconProps.tone].fill : colors.surfaceVariant;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[shape], { backgroundColor }, isDisabled && styles.disabled]}
    >
      <Icon {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  circle: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADIUS.pill },
  square: { width: BUTTON_HEIGHT, minHeight: BUTTON_HEIGHT, borderRadius: RADIUS.card },
  disabled: { opacity: 0.4 },
});
