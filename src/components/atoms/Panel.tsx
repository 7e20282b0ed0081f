import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Touchable } from './Touchable';

interface PanelProps extends ViewProps {
  onPress?: () => void;
}

/** The rounded card that groups content. With `onPress` the whole card is a button. */
export function Panel({ onPress, style, children, ...viewProps }: PanelProps): ReactElement {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container {...viewProps} onPress={onPress} style={[styles.panel, style]}>
      {children}
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
