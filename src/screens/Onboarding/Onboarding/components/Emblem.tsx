import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BrandMark } from '../../../../components/atoms/BrandMark';
import { RADIUS } from '../../../../theme/metrics';
import { useTheme } from '../../../../theme/theme';

const RING_SCALES = [1, 0.78, 0.56];
const MAX_DIAMETER = 290;
/** The height that the header, the text and the footer need. */
const RESERVED_HEIGHT = 550;
const MIN_DIAMETER = 96;

/** The brand mark inside range rings, sized to the height that the text leaves. */
export function Emblem(): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const diameter = Math.min(MAX_DIAMETER, Math.max(MIN_DIAMETER, height - RESERVED_HEIGHT));
  return (
    <View aria-hidden style={[styles.emblem, { minHeight: diameter }]}>
      {RING_SCALES.map((scale) => (
        <View
          key={scale}
          style={[
            styles.ring,
            { width: diameter * scale, height: diameter * scale, borderColor: colors.border },
          ]}
        />
      ))}
      <BrandMark size={Math.round(diameter * 0.37)} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: RADIUS.pill },
});
