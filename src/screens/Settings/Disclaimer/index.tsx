import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { DisclaimerPoints } from '../../../components/organisms/DisclaimerPoints';
import { Screen } from '../../../components/organisms/Screen';

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('disclaimer.title')} />}>
      <DisclaimerPoints />
    </Screen>
  );
}
