import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCitedRule } from '../../../content/colregs';
import { isWithinCitation } from '../../../domain/citations/citations';
import { AppText } from '../../atoms/AppText';
import { Button } from '../../atoms/Button';
import { RuleParagraphs } from '../../molecules/RuleParagraphs';
import { Sheet } from '../Sheet';

interface CitationSheetProps {
  citedRef: string;
  onClose: () => void;
}

/** Shows the cited paragraph with its lead-in and sub-paragraphs, and the whole Rule on request. */
export function CitationSheet({ citedRef, onClose }: CitationSheetProps): ReactElement {
  const { t } = useTranslation();
  const [expandedRef, setExpandedRef] = useState<string | null>(null);
  const rule = getCitedRule(citedRef);
  const allParagraphs = rule?.paragraphs ?? [];
  const paragraphs = allParagraphs.filter(
    ({ ref }) =>
      expandedRef === citedRef ||
      isWithinCitation(ref, citedRef) ||
      isWithinCitation(citedRef, ref),
  );

  return (
    <Sheet title={rule ? `${citedRef} · ${rule.title}` : citedRef} isTitleEnglish onClose={onClose}>
      <RuleParagraphs
        paragraphs={paragraphs}
        highlightedRef={citedRef === rule?.ref ? undefined : citedRef}
      />
      <AppText variant="caption" color="textSecondary">
        {t(rule ? 'citation.studyWording' : 'citation.notFound')}
      </AppText>
      {rule && paragraphs.length < allParagraphs.length && (
        <Button
          variant="subtle"
          label={t('citation.showWhole', { rule: rule.ref })}
          onPress={() => setExpandedRef(citedRef)}
        />
      )}
    </Sheet>
  );
}
