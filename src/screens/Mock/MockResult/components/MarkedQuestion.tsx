import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Panel } from '../../../../components/atoms/Panel';
import { CitationChips } from '../../../../components/molecules/CitationChips';
import { ReportMistakeChip } from '../../../../components/molecules/ReportMistakeChip';
import { StudyText } from '../../../../components/molecules/StudyText';
import { VerdictLine } from '../../../../components/molecules/VerdictLine';
import { ZoomableFigure } from '../../../../components/molecules/ZoomableFigure';
import type { MarkedItem } from '../../../../domain/mockExams/mockAttempt';
import { useScopeTitle } from '../../../../hooks/useScopeTitle';

function PairVerdicts({ item: { question, given } }: { item: MarkedItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {question.pairs.map(({ left, right }, index) => (
        <VerdictLine key={left} isCorrect={given[index] === right}>
          <AppText isEnglish>{`${left} → ${right}`}</AppText>
          {given[index] !== right && (
            <AppText variant="chip" weight="regular" tone="error">
              {given[index] ? t('mock.youSaid', { answer: given[index] }) : t('mock.notAnswered')}
            </AppText>
          )}
        </VerdictLine>
      ))}
    </>
  );
}

function AnswerVerdicts({
  item: { question, given, correct },
}: {
  item: MarkedItem;
}): ReactElement {
  const { t } = useTranslation();
  const isTranslated = question.type === 'tf';
  const describeAnswer = (answer: string = ''): string =>
    isTranslated ? t(answer === 'true' ? 'mock.true' : 'mock.false') : answer;
  return (
    <>
      <VerdictLine isCorrect={correct}>
        <AppText>
          {given[0]?.trim()
            ? t('mock.youSaid', { answer: describeAnswer(given[0]) })
            : t('mock.notAnswered')}
        </AppText>
      </VerdictLine>
      {!correct && (
        <VerdictLine isCorrect>
          <AppText weight="semibold" isEnglish={!isTranslated}>
            {describeAnswer(question.answers[0])}
          </AppText>
        </VerdictLine>
      )}
    </>
  );
}

interface MarkedQuestionProps {
  item: MarkedItem;
  questionNumber: number;
}

export function MarkedQuestion({ item, questionNumber }: MarkedQuestionProps): ReactElement {
  const { t } = useTranslation();
  const getScopeTitle = useScopeTitle();
  const { question } = item;
  const labels = [
    t('mock.question', { number: questionNumber }),
    getScopeTitle(question.moduleId),
    item.flagged && t('mock.flagged'),
  ];
  return (
    <Panel style={{ gap: 10 }}>
      <AppText variant="overline" color="textSecondary">
        {labels.filter(Boolean).join(' · ')}
      </AppText>
      {question.figure !== undefined && (
        <ZoomableFigure reference={question.figure} moduleId={question.moduleId} />
      )}
      <StudyText variant="button">{question.stem}</StudyText>
      {question.type === 'match' ? <PairVerdicts item={item} /> : <AnswerVerdicts item={item} />}
      <StudyText color="textSecondary" moduleId={question.moduleId}>
        {question.explanation}
      </StudyText>
      <CitationChips citation={question.citation} lesson={question}>
        <ReportMistakeChip itemId={question.id} text={question.stem} />
      </CitationChips>
    </Panel>
  );
}
