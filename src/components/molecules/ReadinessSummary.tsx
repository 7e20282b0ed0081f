import type { ReactElement } from 'react';
import { useIsCompactLayout } from '../../theme/textScale';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Stack';
import { ReadinessRing } from './ReadinessRing';

interface ReadinessSummaryProps {
  score: number;
  title: string;
  isTitleEnglish?: boolean;
  subtitle: string;
}

/** A hero's readiness ring and text. In a compact layout `subtitle` goes below the ring. */
export function ReadinessSummary({
  score,
  title,
  isTitleEnglish,
  subtitle,
}: ReadinessSummaryProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const subtitleText = (
    <AppText variant="chip" weight="regular" color="textSecondary">
      {subtitle}
    </AppText>
  );
  return (
    <Column gap="sm">
      <Row gap={isCompact ? 'md' : 'lg'}>
        <ReadinessRing score={score} isLarge={!isCompact} />
        <Column gap="xs" isFlexible>
          <AppText variant={isCompact ? 'label' : 'heading'} isEnglish={isTitleEnglish}>
            {title}
          </AppText>
          {!isCompact && subtitleText}
        </Column>
      </Row>
      {isCompact && subtitleText}
    </Column>
  );
}
