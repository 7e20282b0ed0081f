import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { BUTTON_HEIGHT, RADIUS, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/textScale';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'accent' | 'strong' | 'subtle' | 'danger' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorName; text: ColorName }> = {
  accent: { fill: 'accent', text: 'onAccent' },
  strong: { fill: 'strong', text: 'onStrong' },
  subtle: { fill: 'surfaceVariant', text: 'textPrimary' },
  danger: { fill: 'danger', text: 'onInverse' },
  plain: { text: 'textPrimary' },
};
const DISABLED_COLORS = { fill: 'surfaceVariant', text: 'textSecondary' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Left out in a compact layout, where `label` needs the width. */
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Ignores presses without looking disabled, for the moment after a tap. */
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  icon,
  isDisabled = false,
  isLoading = false,
  isLocked = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { fill, text } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || isLocked}
      onPress={onPress}
      style={[
        styles.button,
        fill && variant !== 'plain' ? { backgroundColor: colors[fill] } : styles.plain,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[text]} />
      ) : (
        icon && !isCompact && <Icon icon={icon} color={text} />
      )}
      <AppText variant="button" color={text} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  plain: { minHeight: TOUCH_TARGET },
  label: { flexShrink: 1 },
});
