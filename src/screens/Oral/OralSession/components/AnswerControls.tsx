import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Button, type ButtonProps } from '../../../../components/atoms/Button';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Column, Row } from '../../../../components/atoms/Stack';
import { TextField } from '../../../../components/molecules/TextField';
import { MAX_TYPED_ANSWER_LENGTH } from '../../../../domain/oral/protocol';
import { isPromptOpen, type SittingState } from '../../../../domain/oral/sittingState';
import { useDoubleTapGuard } from '../../../../hooks/useDoubleTapGuard';
import { useFormatters } from '../../../../i18n/useFormatters';
import type { SittingController } from '../../../../store/oral/SittingController';
import { SessionStatus } from './SessionStatus';

interface AnswerControlsProps {
  controller: SittingController;
  state: SittingState;
}

/** Mount it once for each prompt: the typed draft then survives a repeat or a refusal. */
export function AnswerControls({ controller, state }: AnswerControlsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [draft, setDraft] = useState('');
  const { phase, problem, timer } = state;
  const isLocked = useDoubleTapGuard(phase);
  const isTyping = phase === 'typing';
  const isOpen = isPromptOpen(phase);
  const answerText = draft.trim();
  const isTooLong = answerText.length > MAX_TYPED_ANSWER_LENGTH;

  function getMainAction(): ButtonProps {
    switch (phase) {
      case 'asking':
        return {
          label: t('oral.session.answerNow'),
          variant: 'subtle',
          onPress: () => controller.startAnswer(),
        };
      case 'paused':
        return {
          label: t(problem ? 'oral.session.speak' : 'common.continue'),
          onPress: () => controller.resume(),
        };
      case 'typing':
        return {
          label: t('oral.session.submit'),
          isDisabled: answerText === '' || isTooLong,
          onPress: () => controller.submitTypedAnswer(answerText),
        };
      default:
        return {
          label: t('oral.session.submit'),
          isDisabled: !isOpen,
          onPress: () => void controller.submitSpokenAnswer(),
        };
    }
  }

  return (
    <Column gap="sm">
      {isTyping ? (
        <TextField
          label={t('oral.session.type')}
          value={draft}
          onChangeText={setDraft}
          multiline
          autoFocus
          style={styles.input}
        />
      ) : (
        <SessionStatus
          phase={phase}
          problem={problem}
          subscribeToLevels={controller.subscribeToLevels}
        />
      )}
      {isTyping && isTooLong && (
        <AppText role="alert" variant="caption" tone="error">
          {t('oral.session.tooLong', {
            length: formatNumber(answerText.length),
            limit: formatNumber(MAX_TYPED_ANSWER_LENGTH),
          })}
        </AppText>
      )}
      <Row align="stretch">
        <IconButton
          icon={Repeat}
          label={t('oral.session.repeat')}
          shape="square"
          isDisabled={!isOpen}
          onPress={() => controller.repeatPrompt()}
        />
        <Button {...getMainAction()} isLocked={isLocked} style={styles.mainButton} />
        <IconButton
          icon={isTyping ? Mic : Keyboard}
          label={t(isTyping ? 'oral.session.speak' : 'oral.session.type')}
          shape="square"
          isDisabled={!isOpen}
          onPress={() => controller.startAnswer(isTyping ? 'spoken' : 'typed')}
        />
      </Row>
      {!(isTyping && draft !== '') && (
        <Button
          label={t('oral.dontKnow')}
          variant="plain"
          isDisabled={!isOpen || timer === null}
          isLocked={isLocked}
          onPress={() => controller.submitDontKnow()}
          style={styles.dontKnowButton}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 96, maxHeight: 140, textAlignVertical: 'top' },
  mainButton: { flex: 1 },
  dontKnowButton: { alignSelf: 'center' },
});
