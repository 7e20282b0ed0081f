import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../../../components/atoms/AppText';
import { Divider } from '../../../../components/atoms/Divider';
import { Icon } from '../../../../components/atoms/Icon';
import { Column, Row } from '../../../../components/atoms/Stack';
import {
  PROGRESS_COLLECTIONS,
  type ProgressExport,
} from '../../../../domain/progress/progressExport';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useAppSelector } from '../../../../store/hooks';
import { selectProgressCounts } from '../../../../store/userData/selectors';
import { SPACING } from '../../../../theme/metrics';

interface ChangeProps {
  before: string;
  after: string;
  variant: 'caption' | 'label';
}

function Change({ before, after, variant }: ChangeProps): ReactElement {
  return (
    <Row style={styles.change}>
      <AppText variant={variant} color="textSecondary" style={styles.value}>
        {before}
      </AppText>
      <Icon icon={ArrowRight} size={14} color="textSecondary" isDirectional />
      <AppText variant={variant} isCentered style={[styles.value, styles.afterValue]}>
        {after}
      </AppText>
    </Row>
  );
}

/** Compares the stored record counts with those of `progress`. */
export function ImportComparison({ progress }: { progress: ProgressExport }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const storedCounts = useAppSelector(selectProgressCounts, shallowEqual);

  return (
    <Column gap="sm" style={styles.table}>
      <Change variant="caption" before={t('transfer.onPhone')} after={t('transfer.inFile')} />
      {PROGRESS_COLLECTIONS.map((collection) => (
        <Column key={collection} gap="sm">
          <Divider />
          <Row accessible isWrapping>
            <AppText style={styles.value}>{t(`transfer.counts.${collection}`)}</AppText>
            <Change
              variant="label"
              before={formatNumber(storedCounts[collection])}
              after={formatNumber(progress[collection].length)}
            />
          </Row>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { marginVertical: SPACING.sm },
  change: { flexGrow: 1, justifyContent: 'flex-end' },
  afterValue: { minWidth: 40 },
  value: { flexShrink: 1 },
});
