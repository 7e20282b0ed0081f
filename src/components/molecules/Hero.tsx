import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles, ThemeContext, THEMES } from '../../theme/theme';
import { NavyBackdrop } from '../atoms/NavyBackdrop';

/** The navy card at the top of a screen. Its children take the navy theme. */
export function Hero({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <NavyBackdrop ringRadius={124} />
      <ThemeContext value={THEMES.navy}>{children}</ThemeContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    gap: SPACING.lg,
    padding: SPACING.lg + 2,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: colors.heroBorder,
    overflow: 'hidden',
  },
}));
