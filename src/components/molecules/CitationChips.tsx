import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isColregsCitation, splitCitation } from '../../domain/citations/citations';
import { Chip } from '../atoms/Chip';
import { Row } from '../atoms/Stack';
import { useOpenCitation } from '../organisms/CitationSheet/CitationContext';

interface CitationChipsProps {
  citation: string;
  /** Adds a chip for the lesson, which sources outside the COLREGs also open. */
  lesson?: { moduleId: string; lessonId: string };
  /** Further chips for the same row. */
  children?: ReactNode;
}

export function CitationChips({ citation, lesson, children }: CitationChipsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCitation = useOpenCitation();

  function openLesson(): void {
    if (lesson)
      navigation.navigate('Lesson', { moduleId: lesson.moduleId, lessonId: lesson.lessonId });
  }

  return (
    <Row isWrapping>
      {[...new Set(splitCitation(citation))].map((source) => (
        <Chip
          key={source}
          label={source}
          icon={BookOpen}
          tone="info"
          isEnglish
          onPress={isColregsCitation(source) ? () => openCitation(source) : openLesson}
        />
      ))}
      {lesson && <Chip label={t('common.lesson')} icon={GraduationCap} onPress={openLesson} />}
      {children}
    </Row>
  );
}
