import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { DirectionView } from '../../../../components/atoms/DirectionView';
import { Column, Row } from '../../../../components/atoms/Stack';
import { ChoiceCard } from '../../../../components/molecules/ChoiceCard';
import { StudyText } from '../../../../components/molecules/StudyText';
import { TextField } from '../../../../components/molecules/TextField';
import { ZoomableFigure } from '../../../../components/molecules/ZoomableFigure';
import type { PaperItem } from '../../../../domain/mockExams/mockAttempt';
import { useAppDispatch } from '../../../../store/hooks';
import { setCurrentAnswer } from '../../../../store/mocks/slice';
import { SPACING } from '../../../../theme/metrics';
import { useIsCompactLayout } from '../../../../theme/textScale';
import { MatchAnswer } from './MatchAnswer';

const MAX_BLANK_LENGTH = 80;
/** A longer stem is set smaller, so that its answers stay in view. */
const MAX_HEADLINE_LENGTH = 110;

function AnswerWidget({ item: { question, given } }: { item: PaperItem }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const saveAnswer = (values: string[]): void => void dispatch(setCurrentAnswer(values));

  switch (question.type) {
    case 'mcq':
      return (
        <DirectionView direction="ltr" role="radiogroup" style={{ gap: SPACING.sm }}>
          {question.options.map((option) => (
            <ChoiceCard
              key={option}
              isSelected={given[0] === option}
              onPress={() => saveAnswer([option])}
            >
              <AppText weight="semibold" isEnglish>
                {option}
              </AppText>
            </ChoiceCard>
          ))}
        </DirectionView>
      );
    case 'tf':
      return (
        <Row role="radiogroup" align="stretch">
          {(['true', 'false'] as const).map((option) => (
            <ChoiceCard
              key={option}
              isSelected={given[0] === option}
              onPress={() => saveAnswer([option])}
              style={{ flex: 1, minHeight: 72 }}
            >
              <AppText variant="button">{t(`mock.${option}`)}</AppText>
            </ChoiceCard>
          ))}
        </Row>
      );
    case 'match':
      return <MatchAnswer question={question} given={given} onChange={saveAnswer} />;
    case 'blank':
      return (
        <TextField
          label={t('mock.blankLabel')}
          defaultValue={given[0]}
          maxLength={MAX_BLANK_LENGTH}
          autoCorrect={false}
          spellCheck={false}
          autoComplete="off"
          autoCapitalize="none"
          returnKeyType="done"
          onChangeText={(text) => saveAnswer([text])}
        />
      );
  }
}

interface QuestionViewProps {
  item: PaperItem;
  questionNumber: number;
  questionCount: number;
}

export function QuestionView({
  item,
  questionNumber,
  questionCount,
}: QuestionViewProps): ReactElement {
  const { t } = useTranslation();
  const { id, type, stem, figure, moduleId } = item.question;
  const isCompact =
    useIsCompactLayout() || figure !== undefined || stem.length > MAX_HEADLINE_LENGTH;
  const labels = [
    t('mock.position', { number: questionNumber, total: questionCount }),
    t(`mock.type.${type}`),
    item.flagged && t('mock.flagged'),
  ];
  return (
    <Column key={id} gap="md">
      <AppText variant="overline" color="textSecondary">
        {labels.filter(Boolean).join(' · ')}
      </AppText>
      {figure !== undefined && <ZoomableFigure reference={figure} moduleId={moduleId} />}
      <StudyText role="heading" variant={isCompact ? 'heading' : 'headline'}>
        {stem}
      </StudyText>
      <AnswerWidget item={item} />
    </Column>
  );
}
