import type { ReactElement } from 'react';
import { GUTTER, SPACING } from '../../theme/metrics';
import { AppText } from '../atoms/AppText';
import { ProgressBar } from '../atoms/ProgressBar';
import { Column, Row } from '../atoms/Stack';

interface HeaderProgressProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
}

/** The bar under a header that shows how far a session has come. */
export function HeaderProgress({ progress, label }: HeaderProgressProps): ReactElement {
  return (
    <Row gap="md" style={{ paddingHorizontal: GUTTER, paddingVertical: SPACING.xs }}>
      <Column isFlexible>
        <ProgressBar progress={progress} />
      </Column>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Row>
  );
}
