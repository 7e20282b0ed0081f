import { Fragment, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Column } from '../../../../components/atoms/Stack';
import { StudyText } from '../../../../components/molecules/StudyText';
import { ZoomableFigure } from '../../../../components/molecules/ZoomableFigure';
import { parseFigure } from '../../../../domain/figures/parseFigure';
import type { Caption } from '../../../../domain/oral/protocol';
import type { AnsweredPrompt } from '../../../../domain/oral/sittingState';
import { useFormatters } from '../../../../i18n/useFormatters';
import { GUTTER, SPACING } from '../../../../theme/metrics';
import { AnswerBubble } from '../../components/AnswerBubble';
import { FigureBoundary } from '../../components/FigureBoundary';
import { getModuleLabel } from '../../syllabusLookup';
import { useIsWindowShort } from '../hooks/useIsWindowShort';
import { InlineFigureZoom } from './InlineFigureZoom';

/** Past this length, or beside a figure, the prompt is set smaller to fit above the controls. */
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
  const latestBlockY = useRef(0);
  const isWindowShort = useIsWindowShort();
  const [zoomedPromptId, setZoomedPromptId] = useState<number | null>(null);
  // A diagram's labels need the full width.
  const isFigureReduced = isWindowShort && parseFigure(prompt.figure ?? '')?.kind !== 'diagram';
  const isHeadline = !prompt.figure && prompt.text.length <= MAX_HEADLINE_LENGTH && !isWindowShort;
  const currentAnswer = recentAnswers.find((answer) => answer.prompt.promptId === prompt.promptId);
  const earlierAnswers = recentAnswers.filter((answer) => answer !== currentAnswer);

  function scrollToLatestBlock(): void {
    scrollRef.current?.scrollTo({ y: latestBlockY.current - SPACING.sm });
  }

  function handleBlockLayout({ nativeEvent }: LayoutChangeEvent): void {
    latestBlockY.current = nativeEvent.layout.y;
    scrollToLatestBlock();
  }

  if (prompt.figure && zoomedPromptId === prompt.promptId) {
    return (
      <InlineFigureZoom
        reference={prompt.figure}
        moduleId={prompt.moduleId}
        onClose={() => setZoomedPromptId(null)}
      />
    );
  }
  return (
    <ScrollView
      ref={scrollRef}
      onLayout={scrollToLatestBlock}
      persistentScrollbar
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
      <Column key={prompt.promptId} gap="md" onLayout={handleBlockLayout} style={styles.prompt}>
        <PromptLabel prompt={prompt} isCurrent />
        {prompt.figure && (
          <FigureBoundary>
            <View style={isFigureReduced && styles.reducedFigure}>
              <ZoomableFigure
                reference={prompt.figure}
                moduleId={prompt.moduleId}
                onPress={() => setZoomedPromptId(prompt.promptId)}
              />
            </View>
          </FigureBoundary>
        )}
        <StudyText
          role="heading"
          aria-live="polite"
          variant={isHeadline ? 'headline' : 'heading'}
          weight="semibold"
        >
          {prompt.text}
        </StudyText>
      </Column>
      {currentAnswer && (
        <Column onLayout={handleBlockLayout}>
          <AnswerBubble text={currentAnswer.answerText} />
        </Column>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  reducedFigure: { width: '62%' },
  prompt: { paddingTop: SPACING.xs },
});
