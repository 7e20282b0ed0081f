import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { DisclaimerPoints } from '../../../../components/organisms/DisclaimerPoints';
import { SPACING } from '../../../../theme/metrics';

export function DisclaimerStep(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText role="heading" variant="title" style={{ marginBottom: SPACING.sm }}>
        {t('onboarding.disclaimerTitle')}
      </AppText>
      <DisclaimerPoints />
    </>
  );
}
