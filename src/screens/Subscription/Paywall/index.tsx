import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { Screen } from '../../../components/organisms/Screen';
import type { RootScreenProps } from '../../../navigation/routes';
import { selectHasPaidAccess } from '../../../store/entitlement/selectors';
import { useAppSelector } from '../../../store/hooks';
import { ManageSubscriptionButton } from '../components/ManageSubscriptionButton';
import { Offer } from './components/Offer';
import { useCheckout } from './hooks/useCheckout';

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const checkout = useCheckout();
  const hasPaidAccess = useAppSelector(selectHasPaidAccess);
  const [hadAccessAtOpen] = useState(hasPaidAccess);

  if (!hasPaidAccess && checkout.status !== 'pending') return <Offer checkout={checkout} />;

  return (
    <Screen
      header={<ScreenHeader exit="close" title={t('subscription.title')} />}
      footer={
        <>
          <Button label={t('common.continue')} onPress={() => navigation.goBack()} />
          {hadAccessAtOpen && <ManageSubscriptionButton />}
        </>
      }
    >
      {hasPaidAccess ? (
        <EmptyState
          icon={BadgeCheck}
          tone="success"
          title={t(hadAccessAtOpen ? 'paywall.subscribedTitle' : 'paywall.successTitle')}
          message={t('paywall.unlockedMessage')}
        />
      ) : (
        <EmptyState
          icon={Hourglass}
          tone="warning"
          title={t('paywall.pendingTitle')}
          message={t('paywall.pendingMessage')}
        />
      )}
    </Screen>
  );
}
