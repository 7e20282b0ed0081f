import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import type { Receipt } from '../../../domain/entitlement/entitlement';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { selectEntitlement } from '../../../store/entitlement/selectors';
import { useAppSelector } from '../../../store/hooks';

const MANAGEMENT_URLS: Record<Receipt['store'], string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the subscriptions page of the store that sold the plan. */
export function ManageSubscriptionButton(): ReactElement | null {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const entitlement = useAppSelector(selectEntitlement);
  if (entitlement === null) return null;

  return (
    <Button
      label={t('subscription.manage')}
      icon={ExternalLink}
      variant="subtle"
      onPress={() => openUrl(MANAGEMENT_URLS[entitlement.receipt.store])}
    />
  );
}
