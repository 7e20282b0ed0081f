import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Divider } from '../atoms/Divider';

interface PanelCellProps {
  index: number;
  cellCount: number;
  children: ReactNode;
}

/** One row's slice of a `ListPanel`, for a virtualised list, whose rows have no common parent. */
export function PanelCell({ index, cellCount, children }: PanelCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.cell, index === 0 && styles.first, index === cellCount - 1 && styles.last]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    paddingHorizontal: SPACING.lg,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopStartRadius: RADIUS.card, borderTopEndRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomStartRadius: RADIUS.card,
    borderBottomEndRadius: RADIUS.card,
  },
}));
