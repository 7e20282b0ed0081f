import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { DirectionView } from '../../../../components/atoms/DirectionView';
import { Column, Row } from '../../../../components/atoms/Stack';
import { CitationChips } from '../../../../components/molecules/CitationChips';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { StudyText } from '../../../../components/molecules/StudyText';
import type { StudyTopic } from '../../../../domain/oral/report';
import { SPACING } from '../../../../theme/metrics';
import { findLessonLink } from '../../syllabusLookup';
import { IconLine } from './IconLine';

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
      <DirectionView direction="ltr" style={styles.text}>
        <Row isWrapping style={styles.titleRow}>
          <AppText variant="caption" color="textSecondary" isEnglish style={styles.title}>
            {topic.title}
          </AppText>
          {badge && <Badge label={t(badge.key)} tone={badge.tone} />}
        </Row>
        {topic.reason === 'unsafe_action' ? (
          // The text of an unsafe action is the mistake itself, so it must not read as advice.
          <IconLine icon={Ban} tone="error">
            <StudyText variant="label" tone="error">
              {topic.text}
            </StudyText>
          </IconLine>
        ) : (
          <StudyText variant="label">{topic.text}</StudyText>
        )}
      </DirectionView>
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
  text: { gap: SPACING.xs },
  titleRow: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
  topic: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
