import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import { Panel } from '../atoms/Panel';

interface StatRowProps {
  stats: { value: string; label: string }[];
  onPress?: () => void;
}

/** A panel of two or three figures side by side. */
export function StatRow({ stats, onPress }: StatRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Panel onPress={onPress} style={styles.panel}>
      {stats.map(({ value, label }, index) => (
        <View
          key={label}
          accessible={!onPress}
          style={[styles.stat, index > 0 && styles.dividedStat]}
        >
          <AppText variant="numeral" isCentered>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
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
}));
