import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '../../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  tone?: ToneName;
  /** Set it for a chip that is one of a set of choices. */
  isSelected?: boolean;
  isEnglish?: boolean;
}

/** A pressable pill. Its touch target is taller than the pill itself. */
export function Chip({
  label,
  onPress,
  icon,
  tone = 'neutral',
  isSelected,
  isEnglish,
}: ChipProps): ReactElement {
  const { colors, tones } = useTheme();
  const contentColor = isSelected ? ({ color: 'onInverse' } as const) : { tone };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[styles.pill, { backgroundColor: isSelected ? colors.inverse : tones[tone].fill }]}
      >
        {icon && <Icon icon={icon} size={15} {...contentColor} />}
        <AppText variant="chip" isEnglish={isEnglish} style={styles.label} {...contentColor}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', flexShrink: 1, maxWidth: '100%' },
  pill: {
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.hero,
  },
  label: { flexShrink: 1 },
});
