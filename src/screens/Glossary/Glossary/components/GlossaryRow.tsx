import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { Column, Row } from '../../../../components/atoms/Stack';
import type { GlossaryEntry } from '../../../../domain/glossary/types';
import { SPACING } from '../../../../theme/metrics';

export function GlossaryRow({ entry }: { entry: GlossaryEntry }): ReactElement {
  return (
    <Column accessible gap="xs" style={styles.row}>
      <Row isWrapping>
        <AppText variant="button" isEnglish style={styles.term}>
          {entry.term}
        </AppText>
        {entry.abbreviation !== undefined && <Badge label={entry.abbreviation} tone="success" />}
      </Row>
      <AppText color="textSecondary">{entry.definition}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md + 2 },
  term: { flexShrink: 1 },
});
