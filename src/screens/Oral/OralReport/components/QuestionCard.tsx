import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Panel } from '../../../../components/atoms/Panel';
import { Column, Row } from '../../../../components/atoms/Stack';
import { CitationChips } from '../../../../components/molecules/CitationChips';
import { Notice } from '../../../../components/molecules/Notice';
import { StudyText } from '../../../../components/molecules/StudyText';
import { ZoomableFigure } from '../../../../components/molecules/ZoomableFigure';
import { type ExchangeLine, type ReportItem } from '../../../../domain/oral/report';
import { formatDuration } from '../../../../domain/time/formatDuration';
import { useFormatters } from '../../../../i18n/useFormatters';
import { SPACING } from '../../../../theme/metrics';
import { AnswerBubble } from '../../components/AnswerBubble';
import { FigureBoundary } from '../../components/FigureBoundary';
import { findLessonLink, getModuleLabel } from '../../syllabusLookup';
import { Disclosure } from './Disclosure';
import { PointGroup } from './PointGroup';
import { ScoreBadge } from './ScoreBadge';
import { UnsafeActionNote } from './UnsafeActionNote';

const STATUS_NOTE_KEYS = {
  scored: 'oral.report.markedLate',
  cut_off: 'oral.report.cutOff',
  unmarked: 'oral.report.unmarkedNote',
} as const;

function StatusNote({
  item: { status, wasMarkedLate },
}: {
  item: ReportItem;
}): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'scored' && !wasMarkedLate) return null;
  return <Notice icon={Info} tone="neutral" message={t(STATUS_NOTE_KEYS[status])} />;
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
  const sortedCitations = [...item.citations].sort((first, second) =>
    first.localeCompare(second, 'en', { numeric: true }),
  );
  return (
    <Panel style={styles.card}>
      <Column gap="xs">
        <Row isWrapping style={styles.labels}>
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
      {item.figure && (
        <FigureBoundary>
          <ZoomableFigure reference={item.figure} moduleId={moduleId} />
        </FigureBoundary>
      )}
      <StatusNote item={item} />
      {item.unsafeActions.map((action) => (
        <UnsafeActionNote key={action.id} action={action} />
      ))}
      <PointGroup group="right" markingPoints={markingPoints} />
      <PointGroup
        group={item.status === 'unmarked' ? 'unmarked' : 'missed'}
        markingPoints={markingPoints}
      />
      <Column>
        <AppText role="heading" variant="overline" color="textSecondary">
          {t('oral.report.ruleToCite')}
        </AppText>
        <CitationChips
          citation={sortedCitations.join('; ')}
          lesson={findLessonLink(moduleId, item.lessonId)}
        />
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
  labels: { justifyContent: 'space-between' },
  label: { flexShrink: 1 },
  disclosures: { marginTop: -SPACING.sm },
});
