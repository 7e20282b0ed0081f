import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { Column, Row } from '../../../../components/atoms/Stack';
import { ChoiceCard } from '../../../../components/molecules/ChoiceCard';
import { getAnnualSavingPercent } from '../../../../domain/entitlement/getAnnualSavingPercent';
import { useFormatters } from '../../../../i18n/useFormatters';
import type { PlanPeriod, Product } from '../../../../services/billing/Billing';

interface PlanCardsProps {
  products: Product[];
  selectedPeriod: PlanPeriod;
  onSelect: (period: PlanPeriod) => void;
}

export function PlanCards({ products, selectedPeriod, onSelect }: PlanCardsProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const annual = products.find((product) => product.period === 'annual');
  const monthly = products.find((product) => product.period === 'monthly');
  const savingPercent = annual && monthly ? getAnnualSavingPercent(annual.price, monthly.price) : 0;

  return (
    <Column role="radiogroup" aria-label={t('subscription.title')} gap="sm">
      {[annual, monthly]
        .filter((product) => product !== undefined)
        .map(({ period, displayPrice }) => (
          <ChoiceCard
            key={period}
            isSelected={period === selectedPeriod}
            onPress={() => onSelect(period)}
          >
            <Row isWrapping style={{ justifyContent: 'space-between' }}>
              <AppText variant="heading">{t(`paywall.plans.${period}`)}</AppText>
              {period === 'annual' && savingPercent > 0 && (
                <Badge
                  tone="success"
                  label={t('paywall.saving', { percent: formatPercent(savingPercent) })}
                />
              )}
            </Row>
            <AppText weight="semibold">
              {t(`paywall.price.${period}`, { price: displayPrice })}
            </AppText>
          </ChoiceCard>
        ))}
    </Column>
  );
}
