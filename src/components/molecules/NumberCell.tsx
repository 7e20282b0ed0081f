import type { ReactElement } from 'react';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import { Touchable } from '../atoms/Touchable';

interface NumberCellProps {
  text: string;
  /** The full value, for screen readers. */
  label: string;
  isSelected: boolean;
  isOutlined?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** One choice in a grid of days or hours. It fills the width of its parent. */
export function NumberCell({
  text,
  label,
  isSelected,
  isOutlined,
  isDisabled,
  onPress,
}: NumberCellProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.cell,
        isOutlined && styles.outlined,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <AppText variant="label" color={isSelected ? 'onAccent' : 'textPrimary'} isCentered>
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    alignSelf: 'stretch',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
  outlined: { borderWidth: 1.5, borderColor: colors.outline },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { opacity: 0.35 },
}));
