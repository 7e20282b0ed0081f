import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Panel } from '../../../../components/atoms/Panel';
import { Column } from '../../../../components/atoms/Stack';
import { SPACING } from '../../../../theme/metrics';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

interface MeasureGridProps {
  measures: { label: string; value: string }[];
  isLabelEnglish?: boolean;
}

/** Shows `measures` in two columns. With an odd count, the first spans both. */
export function MeasureGrid({ measures, isLabelEnglish }: MeasureGridProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const hasOddCount = measures.length % 2 === 1;
  return (
    <View style={styles.grid}>
      {measures.map(({ label, value }, index) => (
        <Panel
          key={label}
          style={isCompact || (hasOddCount && index === 0) ? styles.fullCell : styles.halfCell}
        >
          <Column accessible>
            <AppText variant="numeral" isEnglish>
              {value}
            </AppText>
            <AppText variant="caption" color="textSecondary" isEnglish={isLabelEnglish}>
              {label}
            </AppText>
          </Column>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  fullCell: { width: '100%' },
  halfCell: { width: '40%', flexGrow: 1 },
});
