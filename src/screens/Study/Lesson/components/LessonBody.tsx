import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { DirectionView } from '../../../../components/atoms/DirectionView';
import { GlossarySheet } from '../../../../components/organisms/GlossarySheet';
import type { Lesson } from '../../../../domain/syllabus/types';
import { GUTTER } from '../../../../theme/metrics';
import { useTextScale } from '../../../../theme/textScale';
import { createMarkdownRules } from './createMarkdownRules';
import { useLessonStyles } from './useLessonStyles';

// The typographer would turn the "(c)" of "Rule 14(c)" into a copyright sign.
const MARKDOWN_PARSER = MarkdownIt({ typographer: false });
/** The width per character of a wide word of table text, at a text scale of 1. */
const CHARACTER_WIDTH = 8.8;

export function LessonBody({ lesson }: { lesson: Lesson }): ReactElement {
  const styles = useLessonStyles();
  const { width } = useWindowDimensions();
  const tableLineLength = (width - 2 * GUTTER) / (CHARACTER_WIDTH * useTextScale());
  const [termId, setTermId] = useState<string | null>(null);
  const body = useMemo(
    () => (
      <Markdown
        markdownit={MARKDOWN_PARSER}
        rules={createMarkdownRules({
          moduleId: lesson.moduleId,
          styles,
          tableLineLength,
          openTerm: setTermId,
        })}
      >
        {lesson.bodyMd}
      </Markdown>
    ),
    [lesson, styles, tableLineLength],
  );

  return (
    <>
      <DirectionView direction="ltr">{body}</DirectionView>
      {termId !== null && <GlossarySheet termId={termId} onClose={() => setTermId(null)} />}
    </>
  );
}
