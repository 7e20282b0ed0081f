import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { FontScaleContext } from './theme';
import { MAX_COMBINED_FONT_SCALE } from './typography';

/** The least window width, divided by the text scale, at which long words fit in columns. */
const MIN_MULTI_COLUMN_WIDTH = 290;

/** Returns the product of the font size setting and the system's text scale. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(MAX_COMBINED_FONT_SCALE, fontScale * useContext(FontScaleContext));
}

/** Returns true when large text in a narrow window needs a single-column layout. */
export function useIsCompactLayout(): boolean {
  const { width } = useWindowDimensions();
  return width / useTextScale() < MIN_MULTI_COLUMN_WIDTH;
}
