import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { Column, Row } from '../../../../components/atoms/Stack';
import { HighlightedSpans } from '../../../../components/molecules/HighlightedSpans';
import { getModule } from '../../../../content/syllabus';
import type { GlossaryEntry } from '../../../../domain/glossary/types';
import { SPACING } from '../../../../theme/metrics';

interface GlossaryRowProps {
  entry: GlossaryEntry;
  matchPattern: RegExp;
}

export const GlossaryRow = memo(function GlossaryRow({
  entry,
  matchPattern,
}: GlossaryRowProps): ReactElement {
  return (
    <Column accessible gap="xs" style={styles.row}>
      <Row isWrapping style={styles.heading}>
        <Row isWrapping style={styles.shrinkable}>
          <AppText variant="heading" isEnglish style={styles.shrinkable}>
            <HighlightedSpans text={entry.term} pattern={matchPattern} isEnglish />
          </AppText>
          {entry.abbreviation !== undefined && <Badge label={entry.abbreviation} tone="success" />}
        </Row>
        <AppText variant="caption" color="textSecondary" isEnglish>
          {getModule(entry.moduleId).shortTitle}
        </AppText>
      </Row>
      <AppText>
        <HighlightedSpans text={entry.definition} pattern={matchPattern} />
      </AppText>
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md + 2 },
  heading: { justifyContent: 'space-between' },
  shrinkable: { flexShrink: 1 },
});
