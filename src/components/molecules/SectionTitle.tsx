import type { ReactElement } from 'react';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../atoms/AppText';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="heading" style={{ marginTop: SPACING.sm }}>
      {children}
    </AppText>
  );
}
