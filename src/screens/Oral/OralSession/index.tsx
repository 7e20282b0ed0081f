import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { Dialog } from '../../../components/organisms/Dialog';
import { NavyScreen } from '../../../components/organisms/NavyScreen';
import { listRecentAnswers, needsExplanation } from '../../../domain/oral/sittingState';
import type { RootScreenProps } from '../../../navigation/routes';
import { AnswerControls } from './components/AnswerControls';
import { Briefing } from './components/Briefing';
import { Conversation } from './components/Conversation';
import { SessionHeader } from './components/SessionHeader';
import { SessionOutcome } from './components/SessionOutcome';
import { useSitting } from './hooks/useSitting';

export function OralSessionScreen({
  navigation,
  route,
}: RootScreenProps<'OralSession'>): ReactElement {
  const { t } = useTranslation();
  const { sittingId, wsUrl } = route.params;
  const { controller, state } = useSitting(sittingId, wsUrl);
  const { prompt, timer, outcome, answeredPrompts } = state;
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const hasAnswered = answeredPrompts.length > 0 || state.phase === 'marking';

  const leave = useCallback(() => {
    if (outcome?.hasReport) navigation.replace('OralReport', { sittingId });
    else navigation.goBack();
  }, [navigation, outcome, sittingId]);

  function requestEnd(): void {
    if (timer === null) controller.end();
    else setIsConfirmingEnd(true);
  }

  function confirmEnd(): void {
    setIsConfirmingEnd(false);
    controller.end();
  }

  usePreventRemove(outcome === null, requestEnd);

  useEffect(() => {
    if (outcome && !needsExplanation(outcome)) leave();
  }, [outcome, leave]);

  if (outcome && needsExplanation(outcome)) {
    return <SessionOutcome outcome={outcome} onLeave={leave} />;
  }
  return (
    <NavyScreen
      isScrollable={false}
      header={<SessionHeader timer={timer} onEnd={requestEnd} />}
      footer={<AnswerControls key={prompt?.promptId} controller={controller} state={state} />}
    >
      {prompt ? (
        <Conversation prompt={prompt} recentAnswers={listRecentAnswers(state)} />
      ) : (
        <Briefing />
      )}
      {isConfirmingEnd && !outcome && (
        <Dialog
          title={t('oral.session.endTitle')}
          message={t(hasAnswered ? 'oral.session.endMessage' : 'oral.session.endUnansweredMessage')}
          onCancel={() => setIsConfirmingEnd(false)}
        >
          <Button label={t('oral.session.keepGoing')} onPress={() => setIsConfirmingEnd(false)} />
          <Button label={t('oral.session.end')} variant="subtle" onPress={confirmEnd} />
        </Dialog>
      )}
    </NavyScreen>
  );
}
