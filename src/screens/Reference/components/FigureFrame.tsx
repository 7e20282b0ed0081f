import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';

const THUMBNAIL_WIDTH = 76;
const COMPACT_THUMBNAIL_WIDTH = 52;

interface FigureFrameProps {
  /** A thumbnail sits beside text that names it, so screen readers skip it. */
  isThumbnail?: boolean;
  children: ReactNode;
}

export function FigureFrame({ isThumbnail = false, children }: FigureFrameProps): ReactElement {
  const styles = useStyles();
  const width = useIsCompactLayout() ? COMPACT_THUMBNAIL_WIDTH : THUMBNAIL_WIDTH;
  return (
    <View
      aria-hidden={isThumbnail}
      style={[styles.frame, isThumbnail && [styles.thumbnail, { width }]]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  frame: {
    borderRadius: RADIUS.hero,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  thumbnail: { borderRadius: RADIUS.small },
}));
