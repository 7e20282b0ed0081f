import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/molecules/Notice';
import type { CheckoutStatus } from '../hooks/useCheckout';

/** Explains a purchase or restore that ended without a subscription. */
export function CheckoutNotice({ status }: { status: CheckoutStatus }): ReactElement | null {
  const { t } = useTranslation();
  switch (status) {
    case 'cancelled':
    case 'nothingToRestore':
      return <Notice icon={Info} tone="warning" message={t(`paywall.outcomes.${status}`)} />;
    case 'failed':
    case 'restoreFailed':
      return <Notice icon={CircleAlert} tone="error" message={t(`paywall.outcomes.${status}`)} />;
    default:
      return null;
  }
}
