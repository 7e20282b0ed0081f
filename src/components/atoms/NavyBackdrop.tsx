import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useSvgId } from '../../hooks/useSvgId';
import { BRAND_COLORS } from '../../theme/colors';

const RINGS = [
  { scale: 1, backgroundColor: BRAND_COLORS.ringOuter },
  { scale: 0.55, backgroundColor: BRAND_COLORS.ringInner },
];

interface NavyBackdropProps {
  /** The radius of the outer circle, which is centred on the top end corner. */
  ringRadius: number;
}

/** Fills its parent with the navy gradient and concentric circles. */
export function NavyBackdrop({ ringRadius }: NavyBackdropProps): ReactElement {
  const gradientId = useSvgId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={BRAND_COLORS.navy} />
            <Stop offset="1" stopColor={BRAND_COLORS.midnight} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
      {RINGS.map(({ scale, backgroundColor }) => {
        const radius = ringRadius * scale;
        const geometry = {
          top: -radius,
          end: -radius,
          width: radius * 2,
          height: radius * 2,
          borderRadius: radius,
        };
        return <View key={scale} style={[styles.ring, geometry, { backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
  ring: { position: 'absolute' },
});
