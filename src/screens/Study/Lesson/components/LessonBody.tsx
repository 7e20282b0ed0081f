import { useMemo, useState, type ReactElement } from 'react';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { DirectionView } from '../../../../components/atoms/DirectionView';
import { GlossarySheet } from '../../../../components/organisms/GlossarySheet';
import type { Lesson } from '../../../../domain/syllabus/types';
import { createMarkdownRules } from './createMarkdownRules';
import { useLessonStyles } from './useLessonStyles';

// The typographer would turn the "(c)" of "Rule 14(c)" into a copyright sign.
const MARKDOWN_PARSER = MarkdownIt({ typographer: false });

export function LessonBody({ lesson }: { lesson: Lesson }): ReactElement {
  const styles = useLessonStyles();
  const [termId, setTermId] = useState<string | null>(null);
  const body = useMemo(
    () => (
      <Markdown
        markdownit={MARKDOWN_PARSER}
        rules={createMarkdownRules({ moduleId: lesson.moduleId, styles, openTerm: setTermId })}
      >
        {lesson.bodyMd}
      </Markdown>
    ),
    [lesson, styles],
  );

  return (
    <>
      <DirectionView direction="ltr">{body}</DirectionView>
      {termId !== null && <GlossarySheet termId={termId} onClose={() => setTermId(null)} />}
    </>
  );
}
