import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import { Touchable } from '../atoms/Touchable';

interface SegmentedControlProps<T> {
  label: string;
  options: { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

export function SegmentedControl<T>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card - 3,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
  },
  selectedSegment: {
    backgroundColor: colors.surface,
    borderColor: isDark ? colors.outline : colors.border,
  },
}));
