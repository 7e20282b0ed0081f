import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/atoms/Stack';
import { RADIUS } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';

/** Equal segments, each filled with its colour or, for null, left empty. It is decorative. */
export function SegmentBar({ colors }: { colors: (string | null)[] }): ReactElement {
  const emptyColor = useTheme().colors.border;
  return (
    <Row aria-hidden gap="xs">
      {colors.map((color, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: color ?? emptyColor }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 8, borderRadius: RADIUS.pill } });
