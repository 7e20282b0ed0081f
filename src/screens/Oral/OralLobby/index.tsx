import { useFocusEffect } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Notice } from '../../../components/molecules/Notice';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { Dialog } from '../../../components/organisms/Dialog';
import { Screen } from '../../../components/organisms/Screen';
import { findStartBlocker } from '../../../domain/oral/findStartBlocker';
import { useServices } from '../../../services/ServicesContext';
import { selectHasPaidAccess } from '../../../store/entitlement/selectors';
import { selectIsOnline } from '../../../store/environment/selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectOralQuota } from '../../../store/oral/selectors';
import { syncWithServer } from '../../../store/oral/thunks';
import { BlockerNotice } from './components/BlockerNotice';
import { LobbyHero } from './components/LobbyHero';
import { LobbyLinks } from './components/LobbyLinks';
import { MicrophoneCheck } from './components/MicrophoneCheck';
import { ScopePicker } from './components/ScopePicker';
import { useMicrophonePermission } from './hooks/useMicrophonePermission';
import { useStartSitting } from './hooks/useStartSitting';

const FAILURE_KEYS = {
  unreachable: 'oral.lobby.failures.unreachable',
  sitting_in_progress: 'oral.lobby.failures.sittingInProgress',
  store_unavailable: 'oral.lobby.failures.storeUnavailable',
  quota_spent: 'oral.lobby.blockers.spent.title',
  rate_limited: 'oral.lobby.failures.rateLimited',
} as const;

export function OralLobbyScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasServer = useServices().oralApi !== null;
  const isSubscribed = useAppSelector(selectHasPaidAccess);
  const isOnline = useAppSelector(selectIsOnline);
  const quota = useAppSelector(selectOralQuota);
  const microphone = useMicrophonePermission();
  const { isStarting, failure, start, dismissFailure } = useStartSitting(microphone.request);
  const [moduleIds, setModuleIds] = useState<string[]>([]);
  const blocker = findStartBlocker({ hasServer, isSubscribed, isOnline, quota });

  useFocusEffect(useCallback(() => void dispatch(syncWithServer()), [dispatch]));

  return (
    <Screen
      header={<ScreenHeader title={t('oral.title')} />}
      footer={
        <Button
          label={t('oral.lobby.start')}
          icon={Mic}
          isDisabled={blocker !== null || microphone.isDenied}
          isLoading={isStarting}
          onPress={() => void start(moduleIds)}
        />
      }
    >
      <LobbyHero quota={isSubscribed ? quota : null} canSubscribe={blocker === 'notSubscribed'} />
      {blocker && <BlockerNotice blocker={blocker} resetDate={quota?.resetDate} />}
      {isSubscribed && microphone.isDenied && (
        <Notice
          icon={MicOff}
          tone="error"
          title={t('oral.microphone.deniedTitle')}
          message={t('oral.microphone.deniedMessage')}
          action={{ label: t('oral.microphone.openSettings'), onPress: microphone.openSettings }}
        />
      )}
      {!blocker && <ScopePicker moduleIds={moduleIds} onChange={setModuleIds} />}
      {!blocker && !microphone.isDenied && (
        // The key remounts a running check, which releases the microphone for the sitting.
        <MicrophoneCheck key={String(isStarting)} requestMicrophone={microphone.request} />
      )}
      <LobbyLinks isPracticeShown={!blocker} />
      <AppText variant="caption" weight="regular" color="textSecondary">
        {t('oral.lobby.rules')} {t('oral.lobby.privacy')}
      </AppText>
      {failure && (
        <Dialog
          title={t('oral.lobby.failureTitle')}
          message={t(FAILURE_KEYS[failure])}
          onCancel={dismissFailure}
        >
          {!blocker && <Button label={t('common.retry')} onPress={() => void start(moduleIds)} />}
          <Button label={t('common.close')} variant="plain" onPress={dismissFailure} />
        </Dialog>
      )}
    </Screen>
  );
}
