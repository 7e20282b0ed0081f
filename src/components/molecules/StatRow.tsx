import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/textScale';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import { Panel } from '../atoms/Panel';

interface StatRowProps {
  stats: { value: string; label: string }[];
  onPress?: () => void;
}

/** A panel of two or three figures side by side, or one per row in a compact layout. */
export function StatRow({ stats, onPress }: StatRowProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const dividerStyle = isCompact ? styles.dividedRow : styles.dividedStat;
  return (
    <Panel onPress={onPress} style={isCompact ? styles.compactPanel : styles.panel}>
      {stats.map(({ value, label }, index) => (
        <View
          key={label}
          accessible={!onPress}
          style={[isCompact ? styles.row : styles.stat, index > 0 && dividerStyle]}
        >
          <AppText variant="numeral" isCentered>
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered={!isCompact}
            style={isCompact && styles.rowLabel}
          >
            {label}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.md },
  stat: { flex: 1, paddingHorizontal: SPACING.xs },
  dividedStat: { borderStartWidth: 1, borderColor: colors.border },
  compactPanel: { gap: 0, paddingVertical: 2 },
  row: { flexDirection: 'row-reverse', alignItems: 'center', gap: SPACING.md, paddingVertical: 6 },
  dividedRow: { borderTopWidth: 1, borderColor: colors.border },
  rowLabel: { flex: 1 },
}));
