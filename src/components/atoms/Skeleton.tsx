import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface SkeletonProps {
  /** The height of each block, matching the content that is loading. */
  heights: number[];
}

export function Skeleton({ heights }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ gap: SPACING.md }}
    >
      {heights.map((height, index) => (
        <View
          key={index}
          style={{ height, borderRadius: RADIUS.card, backgroundColor: colors.surfaceVariant }}
        />
      ))}
    </View>
  );
}
