import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/atoms/Button';
import { Chip } from '../../../../components/atoms/Chip';
import { Column, Row } from '../../../../components/atoms/Stack';
import { Notice } from '../../../../components/molecules/Notice';
import { ReportMistakeChip } from '../../../../components/molecules/ReportMistakeChip';
import { getModule } from '../../../../content/syllabus';
import type { Lesson } from '../../../../domain/syllabus/types';
import { useServices } from '../../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { markLessonRead, markLessonUnread } from '../../../../store/lessons/slice';
import { SPACING } from '../../../../theme/metrics';

export function LessonActions({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { id: lessonId, moduleId } = lesson;
  const isRead = useAppSelector((state) => lessonId in state.lessons);
  const nextLesson = getModule(moduleId).lessons.find(({ order }) => order > lesson.order);

  return (
    <Column gap="sm" style={{ marginTop: SPACING.lg }}>
      {isRead ? (
        <Notice icon={Check} tone="success" message={t('lesson.readMessage')} />
      ) : (
        <Button
          icon={Check}
          label={t('lesson.markRead')}
          onPress={() => dispatch(markLessonRead({ lessonId, readAt: clock.now().toISOString() }))}
        />
      )}
      {isRead && (
        <Button
          icon={Layers}
          label={t('module.reviewCards')}
          onPress={() => navigation.dispatch(StackActions.popTo('Flashcards', { moduleId }))}
        />
      )}
      {nextLesson && (
        <Button
          variant="subtle"
          label={t('lesson.next')}
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('Lesson', { moduleId, lessonId: nextLesson.id }),
            )
          }
        />
      )}
      <Row isWrapping style={{ justifyContent: 'center' }}>
        {isRead && (
          <Chip
            icon={Undo2}
            label={t('lesson.markUnread')}
            onPress={() => dispatch(markLessonUnread(lessonId))}
          />
        )}
        <ReportMistakeChip itemId={lessonId} text={lesson.title} />
      </Row>
    </Column>
  );
}
