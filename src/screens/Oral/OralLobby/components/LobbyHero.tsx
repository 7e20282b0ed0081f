import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Column, Row } from '../../../../components/atoms/Stack';
import { Hero } from '../../../../components/molecules/Hero';
import { SITTINGS_PER_MONTH, type OralQuota } from '../../../../domain/oral/quota';
import { useFormatters } from '../../../../i18n/useFormatters';
import { BRAND_COLORS } from '../../../../theme/colors';
import { SegmentBar } from '../../components/SegmentBar';

function QuotaMeter({ quota }: { quota: OralQuota }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { remainingCount, limit, resetDate } = quota;
  return (
    <Column gap="sm">
      <SegmentBar
        colors={Array.from({ length: limit }, (_, index) =>
          index < remainingCount ? BRAND_COLORS.lime : null,
        )}
      />
      <Row isWrapping style={styles.captions}>
        <AppText variant="label">
          {t('oral.lobby.sittingsLeft', {
            remaining: formatNumber(remainingCount),
            limit: formatNumber(limit),
          })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('oral.lobby.resets', { date: formatDate(resetDate, 'dateTime') })}
        </AppText>
      </Row>
    </Column>
  );
}

interface LobbyHeroProps {
  quota: OralQuota | null;
  canSubscribe: boolean;
}

export function LobbyHero({ quota, canSubscribe }: LobbyHeroProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  return (
    <Hero>
      <Column gap="sm">
        <AppText role="heading" variant="title">
          {t('oral.lobby.headline')}
        </AppText>
        <AppText color="textSecondary">{t('oral.lobby.summary')}</AppText>
      </Column>
      {quota ? (
        <QuotaMeter quota={quota} />
      ) : (
        <AppText variant="label">
          {t('oral.lobby.sittingsPerMonth', { limit: formatNumber(SITTINGS_PER_MONTH) })}
        </AppText>
      )}
      {canSubscribe && (
        <Button label={t('oral.lobby.seePlans')} onPress={() => navigation.navigate('Paywall')} />
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({
  captions: { justifyContent: 'space-between' },
});
