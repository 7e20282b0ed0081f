import { Fragment, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Column } from '../../../../components/atoms/Stack';
import { StudyText } from '../../../../components/molecules/StudyText';
import type { Caption } from '../../../../domain/oral/protocol';
import type { AnsweredPrompt } from '../../../../domain/oral/sittingState';
import { useFormatters } from '../../../../i18n/useFormatters';
import { GUTTER, SPACING } from '../../../../theme/metrics';
import { AnswerBubble } from '../../components/AnswerBubble';
import { OralFigure } from '../../components/OralFigure';
import { getModuleLabel } from '../../syllabusLookup';

/** A longer prompt is set smaller, so that it fits above the controls. */
const MAX_HEADLINE_LENGTH = 150;

function PromptLabel({ prompt, isCurrent }: { prompt: Caption; isCurrent: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <AppText variant="overline" color={isCurrent ? 'accentText' : 'textSecondary'}>
      {prompt.kind === 'follow_up'
        ? t('oral.session.followUp')
        : t('oral.questionLabel', {
            number: formatNumber(prompt.questionNumber),
            module: getModuleLabel(prompt.moduleId),
          })}
    </AppText>
  );
}

interface ConversationProps {
  prompt: Caption;
  recentAnswers: AnsweredPrompt[];
}

/** The current prompt in large type, below the exchange that led to it. */
export function Conversation({ prompt, recentAnswers }: ConversationProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const currentAnswer = recentAnswers.find((answer) => answer.prompt.promptId === prompt.promptId);
  const earlierAnswers = recentAnswers.filter((answer) => answer !== currentAnswer);

  function scrollToBlock({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.sm });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {earlierAnswers.map((answer) => (
        <Fragment key={answer.prompt.promptId}>
          {answer.prompt.questionNumber === prompt.questionNumber && (
            <Column gap="sm">
              <PromptLabel prompt={answer.prompt} isCurrent={false} />
              <StudyText color="textSecondary">{answer.prompt.text}</StudyText>
            </Column>
          )}
          <AnswerBubble text={answer.answerText} />
        </Fragment>
      ))}
      <Column key={prompt.promptId} gap="md" onLayout={scrollToBlock} style={styles.prompt}>
        <PromptLabel prompt={prompt} isCurrent />
        <StudyText
          role="heading"
          aria-live="polite"
          variant={prompt.text.length > MAX_HEADLINE_LENGTH ? 'heading' : 'headline'}
          weight="semibold"
        >
          {prompt.text}
        </StudyText>
        {prompt.figure && <OralFigure reference={prompt.figure} moduleId={prompt.moduleId} />}
      </Column>
      {currentAnswer && (
        <Column onLayout={scrollToBlock}>
          <AnswerBubble text={currentAnswer.answerText} />
        </Column>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  prompt: { paddingTop: SPACING.xs },
});
