import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Column } from '../../../../components/atoms/Stack';
import { SPACING } from '../../../../theme/metrics';

/** Shown until the first question arrives. */
export function Briefing(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column isFlexible style={styles.briefing}>
      <AppText variant="heading" weight="semibold" isCentered>
        {t('oral.session.briefing')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ briefing: { justifyContent: 'center', padding: SPACING.xl } });
