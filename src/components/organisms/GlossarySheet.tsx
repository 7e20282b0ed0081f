import type { ReactElement } from 'react';
import { getGlossaryEntry } from '../../content/glossary';
import { getModule } from '../../content/syllabus';
import { useLanguageTag } from '../../i18n/LanguageProvider';
import { AppText } from '../atoms/AppText';
import { Badge } from '../atoms/Badge';
import { Row } from '../atoms/Stack';
import { Sheet } from './Sheet';

interface GlossarySheetProps {
  termId: string;
  onClose: () => void;
}

/** Shows an English term with its definition in the interface language. */
export function GlossarySheet({ termId, onClose }: GlossarySheetProps): ReactElement {
  const { term, abbreviation, moduleId, definition } = getGlossaryEntry(termId, useLanguageTag());
  return (
    <Sheet title={term} isTitleEnglish onClose={onClose}>
      <AppText variant="lesson">{definition}</AppText>
      <Row>
        {abbreviation !== undefined && <Badge label={abbreviation} tone="success" />}
        <Badge label={getModule(moduleId).title} />
      </Row>
    </Sheet>
  );
}
