import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Column } from '../../../../components/atoms/Stack';
import { Hero } from '../../../../components/molecules/Hero';
import { hasPaidAccess } from '../../../../domain/entitlement/entitlement';
import { useFormatters } from '../../../../i18n/useFormatters';
import { PRODUCT_IDS } from '../../../../services/billing/Billing';
import { selectAccessStatus, selectEntitlement } from '../../../../store/entitlement/selectors';
import { useAppSelector } from '../../../../store/hooks';
import { ManageSubscriptionButton } from '../../../Subscription/components/ManageSubscriptionButton';

export function SubscriptionHero(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const status = useAppSelector(selectAccessStatus);
  const entitlement = useAppSelector(selectEntitlement);
  const period = entitlement?.productId === PRODUCT_IDS.annual ? 'annual' : 'monthly';

  function describeStatus(): string {
    if (status === 'free' || status === 'lapsed') return t(`subscription.${status}Message`);
    const planName = t(`paywall.plans.${period}`);
    if (status === 'grace' || !entitlement?.expiresAt) return planName;
    return `${planName}\n${t('subscription.periodEnd', { date: formatDate(entitlement.expiresAt, 'date') })}`;
  }

  return (
    <Hero>
      <Column gap="xs">
        <AppText role="heading" variant="headline">
          {t(`subscription.status.${status}`)}
        </AppText>
        <AppText color="textSecondary">{describeStatus()}</AppText>
      </Column>
      <Column gap="sm">
        {!hasPaidAccess(status) && (
          <Button
            label={t('subscription.seePlans')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        <ManageSubscriptionButton />
      </Column>
    </Hero>
  );
}
