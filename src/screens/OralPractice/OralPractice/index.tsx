import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { HeaderProgress } from '../../../components/molecules/HeaderProgress';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { ModuleGate } from '../../../components/organisms/ModuleGate';
import { Screen } from '../../../components/organisms/Screen';
import { listPracticeQuestions } from '../../../content/moduleContent';
import { shuffle } from '../../../domain/random/shuffle';
import { useFormatters } from '../../../i18n/useFormatters';
import type { RootScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { PracticeQuestion } from './components/PracticeQuestion';

function PracticeRound({
  moduleId,
  onRestart,
}: {
  moduleId: string;
  onRestart: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const { randomness } = useServices();
  const [questions] = useState(() =>
    shuffle(listPracticeQuestions(moduleId), randomness.getFraction),
  );
  const [scores, setScores] = useState<number[]>([]);
  const question = questions[scores.length];
  const header = <ScreenHeader exit="close" title={t('practice.title')} />;

  if (question) {
    return (
      <PracticeQuestion
        key={question.id}
        question={question}
        header={
          <>
            {header}
            <HeaderProgress
              progress={scores.length / questions.length}
              label={t('common.outOf', { value: scores.length + 1, total: questions.length })}
            />
          </>
        }
        onFinish={(score) => setScores([...scores, score])}
      />
    );
  }

  const score = formatNumber(scores.reduce((sum, value) => sum + value, 0));
  const total = questions.flatMap(({ markingPoints }) => markingPoints).length;
  return (
    <Screen header={header}>
      <EmptyState
        icon={MessagesSquare}
        tone="teal"
        title={t('practice.roundTitle')}
        message={t('practice.roundMessage', { score, total })}
      >
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        <Button variant="subtle" label={t('practice.again')} onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}

export function OralPracticeScreen({ route }: RootScreenProps<'OralPractice'>): ReactElement {
  const { moduleId } = route.params;
  const [roundIndex, setRoundIndex] = useState(0);
  return (
    <ModuleGate moduleId={moduleId}>
      <PracticeRound
        key={roundIndex}
        moduleId={moduleId}
        onRestart={() => setRoundIndex(roundIndex + 1)}
      />
    </ModuleGate>
  );
}
