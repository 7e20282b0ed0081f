import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '../../../../components/atoms/Panel';
import { Row } from '../../../../components/atoms/Stack';
import { SPACING } from '../../../../theme/metrics';
import { FontScaleContext } from '../../../../theme/theme';

/** Two tiles share a row when each can have this width, times the font scale. */
const MIN_TILE_WIDTH = 136;

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row align="stretch" gap="md" style={styles.grid}>
      {children}
    </Row>
  );
}

interface TileProps {
  icon: ReactNode;
  status?: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

export function Tile({ icon, status, onPress, children }: TileProps): ReactElement {
  const minWidth = MIN_TILE_WIDTH * useContext(FontScaleContext);
  return (
    <Panel onPress={onPress} style={[styles.tile, { minWidth }]}>
      <Row style={styles.topRow}>
        {icon}
        {status}
      </Row>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap' },
  tile: { flexGrow: 1, flexBasis: '40%', gap: SPACING.sm, padding: SPACING.md + 2 },
  topRow: { justifyContent: 'space-between' },
});
