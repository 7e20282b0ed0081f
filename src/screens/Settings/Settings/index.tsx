import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { ListPanel } from '../../../components/molecules/ListPanel';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import { GraceNotice } from '../../../components/organisms/GraceNotice';
import { Screen } from '../../../components/organisms/Screen';
import { AboutSection } from './components/AboutSection';
import { DeleteRow } from './components/DeleteRow';
import { DisplaySection } from './components/DisplaySection';
import { ExportRow } from './components/ExportRow';
import { ImportRow } from './components/ImportRow';
import { StudySection } from './components/StudySection';
import { SubscriptionHero } from './components/SubscriptionHero';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppText role="heading" variant="title">
        {t('tabs.Settings')}
      </AppText>
      <SubscriptionHero />
      <GraceNotice />
      <StudySection />
      <DisplaySection />
      <SectionTitle>{t('settings.data')}</SectionTitle>
      <ListPanel>
        <ExportRow />
        <ImportRow />
        <DeleteRow />
      </ListPanel>
      <AboutSection />
    </Screen>
  );
}
