import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { DisclaimerPoints } from '../../../../components/organisms/DisclaimerPoints';
import { useDoubleTapGuard } from '../../../../hooks/useDoubleTapGuard';
import { useAppDispatch } from '../../../../store/hooks';
import { updateSettings } from '../../../../store/settings/slice';
import { SPACING } from '../../../../theme/metrics';

/** The button scrolls with the text, so that a small screen shows every point before it. */
export function DisclaimerStep(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLocked = useDoubleTapGuard();
  return (
    <>
      <AppText role="heading" variant="title" style={{ marginBottom: SPACING.sm }}>
        {t('onboarding.disclaimerTitle')}
      </AppText>
      <DisclaimerPoints />
      <Button
        label={t('onboarding.acknowledge')}
        isLocked={isLocked}
        onPress={() => dispatch(updateSettings({ disclaimerAck: true }))}
        style={{ marginTop: 'auto' }}
      />
    </>
  );
}
