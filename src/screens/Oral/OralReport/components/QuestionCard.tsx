import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { Panel } from '../../../../components/atoms/Panel';
import { Column, Row } from '../../../../components/atoms/Stack';
import { CitationChips } from '../../../../components/molecules/CitationChips';
import { Notice } from '../../../../components/molecules/Notice';
import { StudyText } from '../../../../components/molecules/StudyText';
import { getScoreBand, type ExchangeLine, type ReportItem } from '../../../../domain/oral/report';
import { formatDuration } from '../../../../domain/time/formatDuration';
import { useFormatters } from '../../../../i18n/useFormatters';
import { SPACING } from '../../../../theme/metrics';
import { AnswerBubble } from '../../components/AnswerBubble';
import { OralFigure } from '../../components/OralFigure';
import { GRADE_STYLES } from '../../gradeStyles';
import { findLessonLink, getModuleLabel } from '../../syllabusLookup';
import { Disclosure } from './Disclosure';
import { PointGroup } from './PointGroup';
import { UnsafeActionNote } from './UnsafeActionNote';

function ScoreBadge({ item }: { item: ReportItem }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { status, points, maxPoints, unsafeActions } = item;
  if (status !== 'scored') return <Badge label={t('oral.report.notScored')} />;
  return (
    <Badge
      label={t('oral.report.score', {
        points: formatNumber(points),
        maxPoints: formatNumber(maxPoints),
      })}
      tone={unsafeActions.length > 0 ? 'error' : GRADE_STYLES[getScoreBand(points, maxPoints)].tone}
    />
  );
}

function StatusNote({
  item: { status, wasMarkedLate },
}: {
  item: ReportItem;
}): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'scored' && !wasMarkedLate) return null;
  const key = ({ scored: 'markedLate', cut_off: 'cutOff', unmarked: 'unmarkedNote' } as const)[
    status
  ];
  return <Notice icon={Info} tone="neutral" message={t(`oral.report.${key}`)} />;
}

function SpokenLine({ line }: { line: ExchangeLine }): ReactElement {
  const { t } = useTranslation();
  if (line.role === 'candidate') return <AnswerBubble text={line.text} />;
  return (
    <Column gap="xs">
      <AppText variant="caption" color="textSecondary">
        {t('oral.report.examiner')} · {formatDuration(line.t * 1000)}
      </AppText>
      <StudyText>{line.text}</StudyText>
    </Column>
  );
}

export function QuestionCard({ item }: { item: ReportItem }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { moduleId, markingPoints } = item;
  return (
    <Panel style={styles.card}>
      <Column gap="xs">
        <Row>
          <AppText variant="overline" color="textSecondary" style={styles.label}>
            {t('oral.questionLabel', {
              number: formatNumber(item.questionNumber),
              module: getModuleLabel(moduleId),
            })}
          </AppText>
          <ScoreBadge item={item} />
        </Row>
        <StudyText role="heading" variant="heading">
          {item.title}
        </StudyText>
        <StudyText color="textSecondary">{item.question}</StudyText>
      </Column>
      {item.figure && <OralFigure reference={item.figure} moduleId={moduleId} />}
      <StatusNote item={item} />
      {item.unsafeActions.map((action) => (
        <UnsafeActionNote key={action.id} action={action} />
      ))}
      <PointGroup group="right" markingPoints={markingPoints} />
      <PointGroup group="missed" markingPoints={markingPoints} />
      <PointGroup group="unmarked" markingPoints={markingPoints} />
      <Column>
        <AppText role="heading" variant="overline" color="textSecondary">
          {t('oral.report.ruleToCite')}
        </AppText>
        <CitationChips citation={item.ruleCited} lesson={findLessonLink(moduleId, item.lessonId)} />
      </Column>
      <Column style={styles.disclosures}>
        <Disclosure title={t('oral.report.modelAnswer')}>
          <StudyText moduleId={moduleId}>{item.referenceAnswer}</StudyText>
        </Disclosure>
        <Disclosure title={t('oral.report.exchange')}>
          {item.exchange.map((line, index) => (
            <SpokenLine key={index} line={line} />
          ))}
        </Disclosure>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingBottom: 0 },
  label: { flex: 1 },
  disclosures: { marginTop: -SPACING.sm },
});
