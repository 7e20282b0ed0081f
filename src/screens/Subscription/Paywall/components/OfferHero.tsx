import Mic from 'lucide-react-native/icons/mic';
import ShipWheel from 'lucide-react-native/icons/ship-wheel';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Icon } from '../../../../components/atoms/Icon';
import { Column, Row } from '../../../../components/atoms/Stack';
import { Hero } from '../../../../components/molecules/Hero';
import { MODULES } from '../../../../content/syllabus';
import { useFormatters } from '../../../../i18n/useFormatters';
import { SPACING } from '../../../../theme/metrics';

export function OfferHero(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const lessons = MODULES.flatMap((module) => module.lessons);
  const totals = [
    { label: t('paywall.lessons'), total: lessons.length },
    { label: t('paywall.cards'), total: lessons.flatMap((lesson) => lesson.cardIds).length },
    {
      label: t('paywall.questions'),
      total: MODULES.reduce((sum, module) => sum + module.questionCount, 0),
    },
  ];
  const benefits = [
    { icon: ShipWheel, text: t('paywall.modules', { count: MODULES.length }) },
    { icon: Timer, text: t('paywall.papers') },
    { icon: Mic, text: t('paywall.orals') },
  ];

  return (
    <Hero>
      <AppText role="heading" variant="title">
        {t('paywall.title')}
      </AppText>
      <Row style={styles.totals}>
        {totals.map(({ label, total }) => (
          <Column key={label} accessible style={styles.total}>
            <AppText variant="numeral" color="accentText">
              {formatNumber(total)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
      <Column gap="sm">
        {benefits.map(({ icon, text }) => (
          <Row key={text} gap="md" align="flex-start">
            <Icon icon={icon} color="accentText" />
            <AppText style={styles.benefit}>{text}</AppText>
          </Row>
        ))}
      </Column>
    </Hero>
  );
}

const styles = StyleSheet.create({
  totals: { flexWrap: 'wrap', rowGap: SPACING.sm },
  total: { flexGrow: 1 },
  benefit: { flex: 1 },
});
