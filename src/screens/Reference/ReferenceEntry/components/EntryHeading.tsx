import type { ReactElement } from 'react';
import { Column } from '../../../../components/atoms/Stack';
import { StudyText } from '../../../../components/molecules/StudyText';
import { SPACING } from '../../../../theme/metrics';

interface EntryHeadingProps {
  overline: string;
  title: string;
  lead?: string;
}

export function EntryHeading({ overline, title, lead }: EntryHeadingProps): ReactElement {
  return (
    <Column gap="xs" style={{ marginVertical: SPACING.xs }}>
      <StudyText variant="overline" color="textSecondary">
        {overline}
      </StudyText>
      <StudyText role="heading" variant="headline">
        {title}
      </StudyText>
      {lead !== undefined && <StudyText variant="lesson">{lead}</StudyText>}
    </Column>
  );
}
