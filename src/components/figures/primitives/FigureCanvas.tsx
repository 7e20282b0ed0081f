import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { DirectionView } from '../../atoms/DirectionView';

export interface CanvasSize {
  width: number;
  height: number;
}

interface FigureCanvasProps {
  size: CanvasSize;
  /** Without one, the picture is decorative and screen readers skip it. */
  description?: string;
  /** Views stacked over the picture, such as an animated `CanvasLayer`. */
  overlay?: ReactNode;
  children: ReactNode;
}

const styles = StyleSheet.create({ frame: { width: '100%', overflow: 'hidden' } });

export function CanvasLayer({
  size,
  children,
}: Pick<FigureCanvasProps, 'size' | 'children'>): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
        {children}
      </Svg>
    </View>
  );
}

/** Draws SVG `children` at the full available width, in the proportions of `size`. */
export function FigureCanvas({
  size,
  description,
  overlay,
  children,
}: FigureCanvasProps): ReactElement {
  const isDescribed = description !== undefined;
  return (
    <DirectionView
      direction="ltr"
      accessible={isDescribed}
      role={isDescribed ? 'img' : undefined}
      aria-label={description}
      accessibilityLanguage="en"
      style={[styles.frame, { aspectRatio: size.width / size.height }]}
    >
      <CanvasLayer size={size}>{children}</CanvasLayer>
      {overlay}
    </DirectionView>
  );
}
