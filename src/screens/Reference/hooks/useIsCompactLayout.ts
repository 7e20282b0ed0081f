import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { FontScaleContext } from '../../../theme/theme';

/** In points at normal text size. Below it, a word such as Cumulonimbus would break in two. */
const MIN_TWO_COLUMN_WIDTH = 320;

/** Returns whether the window is too narrow for two columns at the current font scale. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * useContext(FontScaleContext)) < MIN_TWO_COLUMN_WIDTH;
}
