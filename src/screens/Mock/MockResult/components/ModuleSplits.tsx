import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Panel } from '../../../../components/atoms/Panel';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { Row } from '../../../../components/atoms/Stack';
import { PASS_PERCENT, type MarkedItem } from '../../../../domain/mockExams/mockAttempt';
import { getSplitPercent, splitByModule } from '../../../../domain/mockExams/mockHistory';
import { useScopeTitle } from '../../../../hooks/useScopeTitle';
import { useFormatters } from '../../../../i18n/useFormatters';
import { BRAND_COLORS } from '../../../../theme/colors';
import { createThemedStyles } from '../../../../theme/theme';
import { useIsCompactLayout } from '../../../../theme/textScale';

export function ModuleSplits({ items }: { items: MarkedItem[] }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const getScopeTitle = useScopeTitle();
  const splits = splitByModule(items);

  return (
    <Panel>
      {splits.length > 1 && (
        <AppText role="heading" variant="label">
          {t('mock.byModule')}
        </AppText>
      )}
      {splits.map((split) => {
        const percent = getSplitPercent(split);
        return (
          <Row key={split.moduleId} accessible isWrapping={isCompact}>
            <AppText
              variant="chip"
              weight="regular"
              isEnglish
              style={isCompact ? styles.fullWidthName : styles.name}
            >
              {getScopeTitle(split.moduleId)}
            </AppText>
            <View style={styles.bar}>
              <ProgressBar
                progress={percent / 100}
                height={8}
                color={percent >= PASS_PERCENT ? BRAND_COLORS.lime : BRAND_COLORS.coral}
              />
              <View style={styles.passMark} />
            </View>
            <AppText
              variant="caption"
              color="textSecondary"
              isCentered
              isEnglish
              style={styles.count}
            >
              {split.correctCount}/{split.questionCount}
            </AppText>
          </Row>
        );
      })}
      <AppText variant="caption" weight="regular" color="textSecondary">
        {t('mock.passLineNote', { percent: formatPercent(PASS_PERCENT) })}
      </AppText>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  name: { width: 0, flexGrow: 1, minWidth: '40%' },
  fullWidthName: { width: '100%' },
  bar: { width: 0, flexGrow: 1.2 },
  passMark: {
    position: 'absolute',
    start: `${PASS_PERCENT}%`,
    top: -3,
    bottom: -3,
    width: 2,
    backgroundColor: colors.inverse,
  },
  count: { minWidth: 34 },
}));
