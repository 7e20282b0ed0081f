import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Divider } from '../../../../components/atoms/Divider';
import { ProgressRing } from '../../../../components/atoms/ProgressRing';
import { Column, Row } from '../../../../components/atoms/Stack';
import { Hero } from '../../../../components/molecules/Hero';
import {
  ORAL_GRADES,
  type GradeReason,
  type OralGrade,
  type OralReport,
} from '../../../../domain/oral/report';
import { useFormatters } from '../../../../i18n/useFormatters';
import { SegmentBar } from '../../components/SegmentBar';
import { GRADE_STYLES } from '../../gradeStyles';
import { IconLine } from './IconLine';

const RING_SIZE = 92;
/** Below this width, a long grade name does not fit beside the ring at title size. */
const NARROW_WINDOW_WIDTH = 375;

const REASON_KEYS = {
  unsafe_action: 'oral.report.reasons.unsafeAction',
  critical_point_missed: 'oral.report.reasons.criticalPointMissed',
  too_few_questions: 'oral.report.reasons.tooFewQuestions',
  score_too_low: 'oral.report.reasons.scoreTooLow',
  unmarked_answers: 'oral.report.reasons.unmarkedAnswers',
} as const;

function GradeScale({ grade }: { grade: OralGrade }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column aria-hidden gap="xs">
      <SegmentBar
        colors={ORAL_GRADES.map((step) => (step === grade ? GRADE_STYLES[grade].color : null))}
      />
      <Row isWrapping style={styles.spreadRow}>
        {ORAL_GRADES.map((step) => (
          <AppText
            key={step}
            variant="caption"
            color={step === grade ? 'textPrimary' : 'textSecondary'}
          >
            {t(GRADE_STYLES[step].labelKey)}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

function ReasonLine({ reason: { code, actual, required } }: { reason: GradeReason }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  return (
    <IconLine icon={CircleAlert} tone={code === 'unsafe_action' ? 'error' : 'warning'}>
      <AppText>
        {t(REASON_KEYS[code], {
          count: actual,
          actual: formatNumber(actual),
          required: code === 'score_too_low' ? formatPercent(required) : formatNumber(required),
        })}
      </AppText>
    </IconLine>
  );
}

function ScoreRing({ report: { grade, summary } }: { report: OralReport }): ReactElement {
  const scoreText = useFormatters().formatPercent(summary.scorePct);
  return (
    <ProgressRing
      percent={summary.scorePct}
      size={RING_SIZE}
      label={scoreText}
      color={GRADE_STYLES[grade].color}
    >
      <AppText variant="numeral" maxFontSizeMultiplier={1}>
        {scoreText}
      </AppText>
    </ProgressRing>
  );
}

export function GradeHero({ report }: { report: OralReport }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const isWindowNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const { grade, summary, startedAt, durationSec } = report;
  const nextGrade = ORAL_GRADES[ORAL_GRADES.indexOf(grade) + 1];
  const minutes = formatNumber(Math.max(1, Math.round(durationSec / 60)));
  return (
    <Hero>
      <Column gap="md">
        <Row gap="lg">
          {summary.maxPoints > 0 && <ScoreRing report={report} />}
          <Column isFlexible>
            <AppText role="heading" variant={isWindowNarrow ? 'numeral' : 'title'}>
              {t(GRADE_STYLES[grade].labelKey)}
            </AppText>
            {summary.maxPoints > 0 && (
              <AppText variant="chip" weight="semibold">
                {t('oral.report.points', {
                  points: formatNumber(summary.points),
                  maxPoints: formatNumber(summary.maxPoints),
                })}
              </AppText>
            )}
            <AppText variant="chip" weight="regular" color="textSecondary">
              {formatDate(startedAt, 'dayMonth')} · {t('common.minutes', { minutes })}
            </AppText>
          </Column>
        </Row>
        <GradeScale grade={grade} />
        <Divider />
        {nextGrade ? (
          <Column gap="sm">
            <AppText variant="overline" color="textSecondary">
              {t('oral.report.heldBelow', { grade: t(GRADE_STYLES[nextGrade].labelKey) })}
            </AppText>
            {summary.gradeReasons
              .filter(({ code }) => code !== 'score_too_low' || summary.maxPoints > 0)
              .map((reason) => (
                <ReasonLine key={reason.code} reason={reason} />
              ))}
          </Column>
        ) : (
          <AppText>{t('oral.report.readyMessage')}</AppText>
        )}
      </Column>
    </Hero>
  );
}

const styles = StyleSheet.create({
  spreadRow: { justifyContent: 'space-between' },
});
