import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ToneName } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/textScale';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import { IconTile } from '../atoms/IconTile';
import { Column } from '../atoms/Stack';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: ToneName;
  title: string;
  message: string;
  /** The next step, as buttons. */
  children?: ReactNode;
}

/** An empty, locked, offline or error state: an icon, a sentence and a next step. */
export function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <Column
      gap="sm"
      align="center"
      style={[styles.container, isCompact && styles.compactContainer]}
    >
      {isCompact ? (
        <IconTile icon={icon} tone={tone} size={56} />
      ) : (
        <View style={[styles.ring, styles.outerRing]}>
          <View style={styles.ring}>
            <IconTile icon={icon} tone={tone} size={68} />
          </View>
        </View>
      )}
      <AppText role="heading" variant="headline" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  compactContainer: { paddingHorizontal: 0 },
  ring: {
    padding: SPACING.xl - 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  outerRing: { padding: SPACING.lg, borderWidth: 1, marginBottom: SPACING.md },
  actions: { alignSelf: 'stretch', marginTop: SPACING.lg },
}));
