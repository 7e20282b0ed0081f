import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { BrandMark } from '../../../../components/atoms/BrandMark';
import { Column } from '../../../../components/atoms/Stack';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { ListRow } from '../../../../components/molecules/ListRow';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { APP_VERSION } from '../../../../config/appVersion';
import { SPACING } from '../../../../theme/metrics';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle>{t('settings.about')}</SectionTitle>
      <ListPanel>
        <ListRow title={t('disclaimer.title')} onPress={() => navigation.navigate('Disclaimer')} />
        <ListRow
          title={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Legal', { documentName: 'privacy' })}
        />
        <ListRow
          title={t('legal.terms.title')}
          onPress={() => navigation.navigate('Legal', { documentName: 'terms' })}
        />
        <ListRow title={t('licences.title')} onPress={() => navigation.navigate('Licences')} />
      </ListPanel>
      <Column gap="sm" align="center" style={{ marginTop: SPACING.md }}>
        <BrandMark size={40} />
        <AppText variant="caption" color="textSecondary">
          {t('settings.version', { version: APP_VERSION })}
        </AppText>
      </Column>
    </>
  );
}
