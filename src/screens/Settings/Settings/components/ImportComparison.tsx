import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../../../components/atoms/AppText';
import { Divider } from '../../../../components/atoms/Divider';
import { Column, Row } from '../../../../components/atoms/Stack';
import {
  PROGRESS_COLLECTIONS,
  type ProgressExport,
} from '../../../../domain/progress/progressExport';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useAppSelector } from '../../../../store/hooks';
import { selectProgressCounts } from '../../../../store/userData/selectors';
import { SPACING } from '../../../../theme/metrics';

/** Compares the stored record counts with those of `progress`. */
export function ImportComparison({ progress }: { progress: ProgressExport }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const storedCounts = useAppSelector(selectProgressCounts, shallowEqual);

  return (
    <Column gap="sm" style={styles.table}>
      <Row gap="xs" align="flex-end">
        <Column style={styles.name} />
        <AppText variant="caption" color="textSecondary" isCentered style={styles.count}>
          {t('transfer.onPhone')}
        </AppText>
        <AppText variant="caption" isCentered style={styles.count}>
          {t('transfer.inFile')}
        </AppText>
      </Row>
      {PROGRESS_COLLECTIONS.map((collection) => (
        <Column key={collection} gap="sm">
          <Divider />
          <Row accessible gap="xs">
            <AppText variant="caption" style={styles.name}>
              {t(`transfer.counts.${collection}`)}
            </AppText>
            <AppText color="textSecondary" isCentered style={styles.count}>
              {formatNumber(storedCounts[collection])}
            </AppText>
            <AppText variant="label" isCentered style={styles.count}>
              {formatNumber(progress[collection].length)}
            </AppText>
          </Row>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { marginBottom: SPACING.md },
  name: { flex: 3 },
  count: { flex: 2 },
});
