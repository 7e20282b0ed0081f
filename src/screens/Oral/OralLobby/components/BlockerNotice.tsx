import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/molecules/Notice';
import type { StartBlocker } from '../../../../domain/oral/findStartBlocker';
import { useFormatters } from '../../../../i18n/useFormatters';
import type { ToneName } from '../../../../theme/colors';

const BLOCKER_STYLES: Record<StartBlocker, { icon: LucideIcon; tone: ToneName }> = {
  unavailable: { icon: CloudOff, tone: 'warning' },
  notSubscribed: { icon: Lock, tone: 'violet' },
  spent: { icon: CalendarClock, tone: 'info' },
  offline: { icon: WifiOff, tone: 'warning' },
};

interface BlockerNoticeProps {
  blocker: StartBlocker;
  resetDate: string | undefined;
}

export function BlockerNotice({ blocker, resetDate }: BlockerNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  return (
    <Notice
      {...BLOCKER_STYLES[blocker]}
      title={t(`oral.lobby.blockers.${blocker}.title`)}
      message={t(`oral.lobby.blockers.${blocker}.message`, {
        date: resetDate && formatDate(resetDate, 'dateTime'),
      })}
      action={{
        label: t('oral.lobby.practice'),
        onPress: () => navigation.navigate('OralPracticeSetup'),
      }}
    />
  );
}
