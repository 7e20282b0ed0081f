import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { IconTile } from '../../../../components/atoms/IconTile';
import { Column, Row } from '../../../../components/atoms/Stack';
import { Hero } from '../../../../components/molecules/Hero';
import { StatRow } from '../../../../components/molecules/StatRow';
import {
  summarizeSession,
  type ReviewSession,
  type ReviewStep,
} from '../../../../domain/flashcards/reviewSession';
import { useFormatters } from '../../../../i18n/useFormatters';
import { RADIUS, SPACING } from '../../../../theme/metrics';
import { useTheme } from '../../../../theme/theme';
import { GRADE_OPTIONS } from '../gradeOptions';

function GradeDistribution({ steps }: { steps: ReviewStep[] }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { tones } = useTheme();
  const segments = GRADE_OPTIONS.map(({ name, grade, tone }) => ({
    name,
    backgroundColor: tones[tone].text,
    stepCount: steps.filter((step) => step.grade === grade).length,
  })).filter(({ stepCount }) => stepCount > 0);

  return (
    <Column gap="sm">
      <Row aria-hidden gap="xs">
        {segments.map(({ name, backgroundColor, stepCount }) => (
          <View key={name} style={[styles.segment, { flex: stepCount, backgroundColor }]} />
        ))}
      </Row>
      <Row isWrapping gap="md">
        {segments.map(({ name, backgroundColor, stepCount }) => (
          <Row key={name} accessible gap="xs">
            <View style={[styles.segment, { backgroundColor }]} />
            <AppText variant="caption" color="textSecondary">
              {t(`cards.grade.${name}`)}
            </AppText>
            <AppText variant="caption" weight="bold">
              {formatNumber(stepCount)}
            </AppText>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

interface SessionSummaryProps {
  /** Must have at least one step. */
  session: ReviewSession;
  status: string;
}

export function SessionSummary({ session, status }: SessionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { cardCount, newCardCount, recalledCount } = summarizeSession(session);
  return (
    <Hero>
      <Column gap="xs">
        <Row gap="md">
          <IconTile icon={CircleCheck} tone="success" />
          <AppText role="heading" variant="numeral" style={styles.title}>
            {t('cards.sessionComplete')}
          </AppText>
        </Row>
        <AppText variant="chip" weight="regular" color="textSecondary" style={styles.status}>
          {status}
        </AppText>
      </Column>
      <StatRow
        stats={[
          { value: formatNumber(cardCount), label: t('cards.reviewed') },
          { value: formatNumber(newCardCount), label: t('module.newCards') },
          { value: formatPercent((recalledCount * 100) / cardCount), label: t('cards.recalled') },
        ]}
      />
      <GradeDistribution steps={session.steps} />
    </Hero>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  status: { marginTop: SPACING.xs },
  segment: { minWidth: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
});
