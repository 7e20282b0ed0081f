import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/atoms/Button';
import { useDoubleTapGuard } from '../../../../hooks/useDoubleTapGuard';

interface AdvanceButtonProps {
  questionIndex: number;
  isLastQuestion: boolean;
  onPress: () => void;
}

/** Next, or Submit on the last question. A double tap neither skips a question nor submits. */
export function AdvanceButton({
  questionIndex,
  isLastQuestion,
  onPress,
}: AdvanceButtonProps): ReactElement {
  const { t } = useTranslation();
  const isLocked = useDoubleTapGuard(questionIndex);
  return (
    <Button
      variant={isLastQuestion ? 'accent' : 'strong'}
      label={t(isLastQuestion ? 'mock.submit' : 'mock.next')}
      isLocked={isLocked}
      style={{ flex: 1 }}
      onPress={onPress}
    />
  );
}
