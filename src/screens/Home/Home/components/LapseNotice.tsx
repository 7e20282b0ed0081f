import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/molecules/Notice';
import { isRecentlyLapsed } from '../../../../domain/entitlement/entitlement';
import { selectEntitlement } from '../../../../store/entitlement/selectors';
import { selectNow } from '../../../../store/environment/selectors';
import { useAppSelector } from '../../../../store/hooks';

export function LapseNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShown = useAppSelector((state) =>
    isRecentlyLapsed(selectEntitlement(state), selectNow(state)),
  );
  if (!isShown) return null;

  return (
    <Notice
      icon={Lock}
      tone="violet"
      title={t('subscription.status.lapsed')}
      message={t('subscription.lapsedMessage')}
      action={{ label: t('common.seePlans'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
