import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Emblem } from './Emblem';

export function WelcomeStep(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Emblem />
      <AppText role="heading" variant="title">
        {t('onboarding.welcomeTitle')}
      </AppText>
      <AppText color="textSecondary">{t('onboarding.welcomeMessage')}</AppText>
    </>
  );
}
