import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { Panel } from '../../../../components/atoms/Panel';
import { Column, Row } from '../../../../components/atoms/Stack';
import { CitationChips } from '../../../../components/molecules/CitationChips';
import { ReportMistakeChip } from '../../../../components/molecules/ReportMistakeChip';
import { StudyText } from '../../../../components/molecules/StudyText';
import { VerdictLine } from '../../../../components/molecules/VerdictLine';
import { AddMissedButton } from '../../../../components/organisms/AddMissedButton';
import {
  listMissedPoints,
  scoreSelfMarks,
  type SelfMarks,
} from '../../../../domain/oralPractice/selfMarking';
import type { OralQuestion } from '../../../../domain/syllabus/types';
import { useFormatters } from '../../../../i18n/useFormatters';

interface PracticeReviewProps {
  question: OralQuestion;
  marks: SelfMarks;
}

export function PracticeReview({ question, marks }: PracticeReviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { moduleId, markingPoints, unsafeActions } = question;
  const missedPoints = listMissedPoints(question, marks);

  return (
    <>
      <Panel>
        <Row>
          <AppText variant="overline" color="textSecondary" style={{ flex: 1 }}>
            {t('practice.selfMarked')}
          </AppText>
          <Badge
            label={t('common.outOf', {
              value: formatNumber(scoreSelfMarks(marks)),
              total: markingPoints.length,
            })}
            tone={missedPoints.length === 0 ? 'success' : 'neutral'}
          />
        </Row>
        <StudyText role="heading" variant="heading">
          {question.title}
        </StudyText>
        {markingPoints.map((point) => (
          <VerdictLine key={point.id} isCorrect={!missedPoints.includes(point)}>
            <StudyText>{point.text}</StudyText>
            {marks.promptedIds.includes(point.id) && (
              <AppText variant="caption" color="textSecondary">
                {t('practice.afterPrompt')}
              </AppText>
            )}
          </VerdictLine>
        ))}
        {missedPoints.length > 0 && (
          <AddMissedButton cards={missedPoints.map(({ cardId }) => ({ moduleId, cardId }))} />
        )}
      </Panel>
      <Panel>
        <AppText role="heading" variant="overline" color="accentText">
          {t('practice.modelAnswer')}
        </AppText>
        <StudyText variant="lesson" moduleId={moduleId}>
          {question.referenceAnswer}
        </StudyText>
        {unsafeActions.length > 0 && (
          <AppText role="heading" variant="overline" tone="error">
            {t('practice.unsafe')}
          </AppText>
        )}
        {unsafeActions.map(({ id, text, consequence }) => (
          <Column key={id}>
            <StudyText weight="semibold">{text}</StudyText>
            <StudyText color="textSecondary">{consequence}</StudyText>
          </Column>
        ))}
        <CitationChips
          citation={markingPoints.map(({ citation }) => citation).join(';')}
          lesson={question}
        >
          <ReportMistakeChip itemId={question.id} text={question.questionText} />
        </CitationChips>
      </Panel>
    </>
  );
}
