import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Badge } from '../../../components/atoms/Badge';
import { Column } from '../../../components/atoms/Stack';
import { Hero } from '../../../components/molecules/Hero';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import { ModuleList } from '../../../components/organisms/ModuleList';
import { Screen } from '../../../components/organisms/Screen';
import type { RootScreenProps } from '../../../navigation/routes';

export function OralPracticeSetupScreen({
  navigation,
}: RootScreenProps<'OralPracticeSetup'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('practice.title')} />}>
      <Hero>
        <Column gap="sm" align="flex-start">
          <Badge label={t('practice.selfMarked')} tone="success" />
          <AppText variant="headline">{t('practice.heroTitle')}</AppText>
          <AppText color="textSecondary">{t('practice.heroMessage')}</AppText>
        </Column>
      </Hero>
      <SectionTitle>{t('practice.chooseModule')}</SectionTitle>
      <ModuleList
        onSelect={({ id }, isUnlocked) =>
          isUnlocked
            ? navigation.navigate('OralPractice', { moduleId: id })
            : navigation.navigate('Paywall')
        }
      />
    </Screen>
  );
}
