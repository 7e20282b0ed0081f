import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Chip } from '../../../../components/atoms/Chip';
import { Skeleton } from '../../../../components/atoms/Skeleton';
import { Column, Row } from '../../../../components/atoms/Stack';
import { Notice } from '../../../../components/molecules/Notice';
import { ScreenHeader } from '../../../../components/molecules/ScreenHeader';
import { Screen } from '../../../../components/organisms/Screen';
import type { PlanPeriod } from '../../../../services/billing/Billing';
import type { Checkout } from '../hooks/useCheckout';
import { useProducts } from '../hooks/useProducts';
import { CheckoutNotice } from './CheckoutNotice';
import { OfferHero } from './OfferHero';
import { PlanCards } from './PlanCards';

const PLAN_CARD_HEIGHTS = [72, 72];
const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

export function Offer({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { products, reloadProducts } = useProducts();
  const [period, setPeriod] = useState<PlanPeriod>('annual');
  const product = products?.find((candidate) => candidate.period === period) ?? products?.[0];
  const isStoreUnavailable = products?.length === 0;
  const { status } = checkout;

  const footer = isStoreUnavailable ? (
    <Button label={t('common.retry')} onPress={reloadProducts} />
  ) : (
    <>
      <Button
        label={t('paywall.subscribe')}
        isDisabled={!product || status === 'restoring'}
        isLoading={status === 'purchasing'}
        onPress={() => product && checkout.startPurchase(product.productId)}
      />
      {product && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t(`paywall.renewal.${product.period}`, { price: product.displayPrice })}
        </AppText>
      )}
    </>
  );

  return (
    <Screen
      header={<ScreenHeader exit="close" title={t('subscription.title')} />}
      footer={
        <>
          <CheckoutNotice status={status} />
          {footer}
        </>
      }
    >
      {isStoreUnavailable && (
        <Notice
          icon={CloudOff}
          tone="warning"
          title={t('paywall.unavailableTitle')}
          message={t('paywall.unavailableMessage')}
        />
      )}
      <OfferHero />
      {products === null && <Skeleton heights={PLAN_CARD_HEIGHTS} />}
      {products && product && (
        <PlanCards products={products} selectedPeriod={product.period} onSelect={setPeriod} />
      )}
      <Column>
        <Button
          label={t('paywall.restore')}
          variant="plain"
          isDisabled={status === 'purchasing'}
          isLoading={status === 'restoring'}
          onPress={checkout.startRestore}
        />
        <AppText variant="caption" weight="regular" color="textSecondary" isCentered>
          {t('legal.terms.renewalMessage')}
        </AppText>
        <Row isWrapping style={{ justifyContent: 'center' }}>
          {LEGAL_DOCUMENTS.map((documentName) => (
            <Chip
              key={documentName}
              label={t(`legal.${documentName}.title`)}
              onPress={() => navigation.navigate('Legal', { documentName })}
            />
          ))}
        </Row>
      </Column>
    </Screen>
  );
}
