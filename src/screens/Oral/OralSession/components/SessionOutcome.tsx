import CircleStop from 'lucide-react-native/icons/circle-stop';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/atoms/Button';
import { EmptyState } from '../../../../components/molecules/EmptyState';
import { NavyScreen } from '../../../../components/organisms/NavyScreen';
import type { SittingOutcome } from '../../../../domain/oral/sittingState';

interface SessionOutcomeProps {
  outcome: SittingOutcome;
  onLeave: () => void;
}

/** Explains a sitting that stopped without the candidate or the examiner ending it. */
export function SessionOutcome({ outcome, onLeave }: SessionOutcomeProps): ReactElement {
  const { t } = useTranslation();
  const { reason, hasReport, isUncounted } = outcome;
  const isConnectionLost = reason === 'connection_lost' || reason === 'server_shutdown';
  const noReportKey = isUncounted ? 'oral.session.uncounted' : 'oral.session.unanswered';
  return (
    <NavyScreen
      footer={
        <Button label={t(hasReport ? 'oral.session.seeReport' : 'common.back')} onPress={onLeave} />
      }
    >
      <EmptyState
        icon={isConnectionLost ? WifiOff : CircleStop}
        tone="warning"
        title={t(isConnectionLost ? 'oral.session.connectionLost' : 'oral.session.stopped')}
        message={t(hasReport ? 'oral.session.answersKept' : noReportKey)}
      />
    </NavyScreen>
  );
}
