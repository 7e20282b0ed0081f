import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles, ThemeContext, THEMES } from '../../theme/theme';
import { NavyBackdrop } from '../atoms/NavyBackdrop';

interface HeroProps {
  /** Takes the height that its siblings leave. */
  isFlexible?: boolean;
  children: ReactNode;
}

/** The navy card at the top of a screen. Its children take the navy theme. */
export function Hero({ isFlexible, children }: HeroProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.hero, isFlexible && styles.flexible]}>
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
  flexible: { flexGrow: 1 },
}));
