import type { ReactElement } from 'react';
import { Divider } from '../../../components/atoms/Divider';
import { CitationChips } from '../../../components/molecules/CitationChips';
import { ReportMistakeChip } from '../../../components/molecules/ReportMistakeChip';
import { StudyText } from '../../../components/molecules/StudyText';
import type { Card } from '../../../domain/syllabus/types';

/** A longer answer is set smaller, so that it fits on the card. */
const MAX_HEADLINE_LENGTH = 90;

/** The question, its answer and the links to the rule and the lesson. */
export function CardAnswer({ card }: { card: Card }): ReactElement {
  return (
    <>
      <StudyText color="textSecondary">{card.front}</StudyText>
      <Divider />
      <StudyText variant={card.back.length > MAX_HEADLINE_LENGTH ? 'heading' : 'headline'}>
        {card.back}
      </StudyText>
      {card.detail !== undefined && <StudyText moduleId={card.moduleId}>{card.detail}</StudyText>}
      <CitationChips citation={card.citation} lesson={card}>
        <ReportMistakeChip itemId={card.id} text={`${card.front}\n${card.back}`} />
      </CitationChips>
    </>
  );
}
