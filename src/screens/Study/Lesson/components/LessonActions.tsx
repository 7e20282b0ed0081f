import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Row } from '../../../../components/atoms/Stack';
import type { Lesson } from '../../../../domain/syllabus/types';
import { useDoubleTapGuard } from '../../../../hooks/useDoubleTapGuard';
import { useServices } from '../../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { markLessonRead, markLessonUnread } from '../../../../store/lessons/slice';

/** The footer of a lesson: "Mark read", and after that its undo and the module's cards. */
export function LessonActions({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { id: lessonId, moduleId } = lesson;
  const isRead = useAppSelector((state) => lessonId in state.lessons);
  const [hasConfirmation, setHasConfirmation] = useState(false);
  const isLocked = useDoubleTapGuard(String(isRead));

  function markRead(): void {
    dispatch(markLessonRead({ lessonId, readAt: clock.now().toISOString() }));
    setHasConfirmation(true);
    AccessibilityInfo.announceForAccessibility(t('lesson.readMessage'));
  }

  if (!isRead) {
    return (
      <Button icon={Check} label={t('lesson.markRead')} isLocked={isLocked} onPress={markRead} />
    );
  }
  return (
    <>
      {hasConfirmation && (
        <AppText variant="caption" color="accentText" isCentered>
          {t('lesson.readMessage')}
        </AppText>
      )}
      <Row align="stretch">
        <IconButton
          shape="square"
          icon={Undo2}
          isDirectional
          label={t('lesson.markUnread')}
          isDisabled={isLocked}
          onPress={() => dispatch(markLessonUnread(lessonId))}
        />
        <Button
          variant="strong"
          icon={Layers}
          label={t('module.reviewCards')}
          isLocked={isLocked}
          style={{ flex: 1 }}
          onPress={() => navigation.dispatch(StackActions.popTo('Flashcards', { moduleId }))}
        />
      </Row>
    </>
  );
}
