import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { IconButton } from '../../../components/atoms/IconButton';
import { Hero } from '../../../components/molecules/Hero';
import { Notice } from '../../../components/molecules/Notice';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { StatRow } from '../../../components/molecules/StatRow';
import { RunningMockPanel } from '../../../components/organisms/RunningMockPanel';
import { Screen } from '../../../components/organisms/Screen';
import { getPaperFormat, PASS_PERCENT } from '../../../domain/mockExams/mockAttempt';
import { useFormatters } from '../../../i18n/useFormatters';
import type { RootScreenProps } from '../../../navigation/routes';
import { selectIsUnlocked } from '../../../store/entitlement/selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { startMock } from '../../../store/mocks/thunks';
import { ScopePicker } from './ScopePicker';

export function MockSetupScreen({ route, navigation }: RootScreenProps<'MockSetup'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const dispatch = useAppDispatch();
  const [scope, setScope] = useState(route.params.scope);
  const isUnlocked = useAppSelector((state) => selectIsUnlocked(state, scope));
  const isMockRunning = useAppSelector((state) => state.mocks.active !== null);
  const { questionCount, minutes } = getPaperFormat(scope);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('mock.setupTitle')}
          action={
            <IconButton
              icon={TrendingUp}
              label={t('mock.historyTitle')}
              onPress={() => navigation.navigate('MockHistory')}
            />
          }
        />
      }
      footer={
        <Button
          label={t('mock.start')}
          isDisabled={!isUnlocked || isMockRunning}
          onPress={() => navigation.replace('MockRun', { mockId: dispatch(startMock(scope)) })}
        />
      }
    >
      <RunningMockPanel />
      <Hero>
        <AppText role="heading" variant="headline">
          {t('mock.rulesTitle')}
        </AppText>
        <StatRow
          stats={[
            { value: formatNumber(questionCount), label: t('mock.questions') },
            { value: formatNumber(minutes), label: t('mock.minutes') },
            { value: formatPercent(PASS_PERCENT), label: t('mock.toPass') },
          ]}
        />
      </Hero>
      <ScopePicker scope={scope} onChange={setScope} />
      {!isUnlocked && (
        <Notice
          icon={Lock}
          tone="violet"
          message={t('mock.lockedMessage')}
          action={{ label: t('common.seePlans'), onPress: () => navigation.navigate('Paywall') }}
        />
      )}
      <Notice icon={Timer} tone="neutral" message={t('mock.rulesMessage')} />
    </Screen>
  );
}
