import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../../components/atoms/Badge';
import { Column, Row } from '../../../../components/atoms/Stack';
import { CitationChips } from '../../../../components/molecules/CitationChips';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { StudyText } from '../../../../components/molecules/StudyText';
import type { StudyTopic } from '../../../../domain/oral/report';
import { SPACING } from '../../../../theme/metrics';
import { findLessonLink } from '../../syllabusLookup';

const REASON_BADGES = {
  unsafe_action: { key: 'oral.report.unsafe', tone: 'error' },
  critical_point_missed: { key: 'oral.report.critical', tone: 'error' },
  point_missed: null,
  point_prompted: { key: 'oral.report.prompted', tone: 'neutral' },
} as const;

function TopicRow({ topic }: { topic: StudyTopic }): ReactElement {
  const { t } = useTranslation();
  const badge = REASON_BADGES[topic.reason];
  return (
    <Column gap="xs" style={styles.topic}>
      <Row isWrapping style={styles.titleRow}>
        <Column style={styles.title}>
          <StudyText variant="label">{topic.title}</StudyText>
        </Column>
        {badge && <Badge label={t(badge.key)} tone={badge.tone} />}
      </Row>
      <StudyText color="textSecondary">{topic.text}</StudyText>
      <CitationChips
        citation={topic.citations.join('; ')}
        lesson={findLessonLink(topic.moduleId, topic.lessonId)}
      />
    </Column>
  );
}

export function StudyNext({ topics }: { topics: StudyTopic[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('oral.report.studyNext')}</SectionTitle>
      <ListPanel>
        {topics.map((topic) => (
          <TopicRow key={`${topic.questionId}/${topic.text}`} topic={topic} />
        ))}
      </ListPanel>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
  topic: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
