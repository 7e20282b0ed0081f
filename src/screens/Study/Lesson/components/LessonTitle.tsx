import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { Column, Row } from '../../../../components/atoms/Stack';
import { StudyText } from '../../../../components/molecules/StudyText';
import { getModule } from '../../../../content/syllabus';
import type { Lesson } from '../../../../domain/syllabus/types';
import { useAppSelector } from '../../../../store/hooks';
import { SPACING } from '../../../../theme/metrics';

export function LessonTitle({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const module = getModule(lesson.moduleId);
  const minutes = module.lessons.find(({ id }) => id === lesson.id)?.readingMinutes;
  const isRead = useAppSelector((state) => lesson.id in state.lessons);
  return (
    <Column gap="sm" style={{ marginTop: SPACING.sm }}>
      <Row isWrapping>
        <AppText variant="caption" color="textSecondary" isEnglish>
          {module.shortTitle}
        </AppText>
        <Badge label={t('common.minutes', { minutes })} />
        {isRead && <Badge label={t('lesson.read')} tone="success" />}
      </Row>
      <StudyText role="heading" variant="title">
        {lesson.title}
      </StudyText>
    </Column>
  );
}
