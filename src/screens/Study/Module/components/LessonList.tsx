import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { ListRow } from '../../../../components/molecules/ListRow';
import { StepMarker } from '../../../../components/molecules/StepMarker';
import { getModule } from '../../../../content/syllabus';
import { useAppSelector } from '../../../../store/hooks';

/** Keeps English text in order inside a right-to-left line. */
function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

export function LessonList({ moduleId }: { moduleId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lessonProgress = useAppSelector((state) => state.lessons);
  return (
    <ListPanel>
      {getModule(moduleId).lessons.map(({ id, order, title, subtitle, readingMinutes }) => (
        <ListRow
          key={id}
          title={title}
          isTitleEnglish
          subtitle={`${isolateLeftToRight(subtitle)} · ${t('common.minutes', { minutes: readingMinutes })}`}
          leading={<StepMarker stepNumber={order} isDone={id in lessonProgress} />}
          onPress={() => navigation.navigate('Lesson', { moduleId, lessonId: id })}
        />
      ))}
    </ListPanel>
  );
}
