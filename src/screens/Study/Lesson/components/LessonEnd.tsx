import { StackActions, useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../../components/atoms/IconTile';
import { Column, Row } from '../../../../components/atoms/Stack';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { ListRow } from '../../../../components/molecules/ListRow';
import { ReportMistakeChip } from '../../../../components/molecules/ReportMistakeChip';
import { getModule } from '../../../../content/syllabus';
import type { Lesson } from '../../../../domain/syllabus/types';
import { SPACING } from '../../../../theme/metrics';

/** What follows a lesson's text: the link to the next lesson and the mistake report. */
export function LessonEnd({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { moduleId } = lesson;
  const nextLesson = getModule(moduleId).lessons.find(({ order }) => order > lesson.order);

  return (
    <Column gap="sm" style={{ marginTop: SPACING.lg }}>
      {nextLesson && (
        <ListPanel>
          <ListRow
            title={t('lesson.next')}
            subtitle={nextLesson.title}
            isSubtitleEnglish
            leading={<IconTile icon={BookOpen} tone="info" />}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('Lesson', { moduleId, lessonId: nextLesson.id }),
              )
            }
          />
        </ListPanel>
      )}
      <Row style={{ justifyContent: 'center' }}>
        <ReportMistakeChip itemId={lesson.id} text={lesson.title} />
      </Row>
    </Column>
  );
}
