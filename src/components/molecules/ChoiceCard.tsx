import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from '../atoms/Icon';
import { Column } from '../atoms/Stack';
import { Touchable } from '../atoms/Touchable';

interface ChoiceCardProps {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One option of a single or multiple choice. Selection shows as a tick as well as a colour. */
export function ChoiceCard({
  isSelected,
  onPress,
  role = 'radio',
  style,
  children,
}: ChoiceCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard, style]}
    >
      <View style={[styles.indicator, styles[role], isSelected && styles.selectedIndicator]}>
        {isSelected && <Icon icon={Check} size={15} color="onAccent" />}
      </View>
      <Column isFlexible>{children}</Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  radio: { borderRadius: RADIUS.pill },
  checkbox: { borderRadius: 7 },
  selectedIndicator: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
