import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Column } from '../../../components/atoms/Stack';
import { StudyText } from '../../../components/molecules/StudyText';
import { SPACING } from '../../../theme/metrics';

interface FactRowProps {
  label: string;
  /** A string is shown as English reference text. */
  children: ReactNode;
}

/** A labelled value, for a `ListPanel`. */
export function FactRow({ label, children }: FactRowProps): ReactElement {
  return (
    <Column accessible gap="xs" align="flex-start" style={{ paddingVertical: SPACING.md }}>
      <AppText variant="overline" color="textSecondary">
        {label}
      </AppText>
      {typeof children === 'string' ? <StudyText>{children}</StudyText> : children}
    </Column>
  );
}
