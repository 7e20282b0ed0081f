import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../atoms/Icon';
import { Column, Row } from '../atoms/Stack';

interface VerdictLineProps {
  isCorrect: boolean;
  children: ReactNode;
}

/** A tick or a cross beside an answer. */
export function VerdictLine({ isCorrect, children }: VerdictLineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <View accessible role="img" aria-label={t(isCorrect ? 'common.correct' : 'common.incorrect')}>
        <Icon icon={isCorrect ? CircleCheck : CircleX} tone={isCorrect ? 'teal' : 'error'} />
      </View>
      <Column isFlexible>{children}</Column>
    </Row>
  );
}
