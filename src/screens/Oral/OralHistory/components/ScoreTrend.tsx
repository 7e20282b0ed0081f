import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Icon } from '../../../../components/atoms/Icon';
import { Column, Row } from '../../../../components/atoms/Stack';
import { Hero } from '../../../../components/molecules/Hero';
import type { ReportSummary } from '../../../../domain/oral/reportHistory';
import { useFormatters } from '../../../../i18n/useFormatters';
import { navyColors } from '../../../../theme/colors';
import { RADIUS } from '../../../../theme/metrics';
import { FontScaleContext } from '../../../../theme/theme';
import { GRADE_STYLES } from '../../gradeStyles';

const BAR_COUNT = 5;
const TRACK_HEIGHT = 120;
/** Tall enough for the grade's icon. */
const MIN_BAR_HEIGHT = 28;

type ScoredSummary = ReportSummary & { scorePct: number };

function ScoreBar({ summary }: { summary: ScoredSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const { color, icon, labelKey } = GRADE_STYLES[summary.grade];
  const date = formatDate(summary.startedAt, 'dayMonth');
  const score = formatPercent(summary.scorePct);
  const height = Math.max(MIN_BAR_HEIGHT, (TRACK_HEIGHT * summary.scorePct) / 100);
  return (
    <Column
      accessible
      role="img"
      aria-label={`${date}, ${t(labelKey)}, ${score}`}
      gap="xs"
      isFlexible
    >
      <View style={styles.track}>
        <View style={[styles.bar, { height, backgroundColor: color }]}>
          <Icon icon={icon} size={16} color="onAccent" />
        </View>
      </View>
      <Column>
        <AppText variant="chip" isCentered maxFontSizeMultiplier={1}>
          {score}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1}>
          {date}
        </AppText>
      </Column>
    </Column>
  );
}

/** Charts the latest scored sittings, oldest first. `history` is newest first. */
export function ScoreTrend({ history }: { history: ReportSummary[] }): ReactElement | null {
  const { t } = useTranslation();
  const summaries = history
    .filter((summary): summary is ScoredSummary => summary.scorePct !== null)
    .slice(0, BAR_COUNT)
    .reverse();
  if (summaries.length === 0) return null;
  return (
    <Hero>
      <AppText role="heading" variant="heading">
        {t('mock.trend')}
      </AppText>
      <FontScaleContext value={1}>
        <Row align="flex-start" gap="xs">
          {summaries.map((summary) => (
            <ScoreBar key={summary.sittingId} summary={summary} />
          ))}
          {Array.from({ length: BAR_COUNT - summaries.length }, (_, index) => (
            <Column key={index} isFlexible>
              <View style={styles.track} />
            </Column>
          ))}
        </Row>
      </FontScaleContext>
    </Hero>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 40,
    height: TRACK_HEIGHT,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.small,
    backgroundColor: navyColors.surface,
  },
  bar: { alignItems: 'center', paddingTop: 6, borderRadius: RADIUS.small },
});
