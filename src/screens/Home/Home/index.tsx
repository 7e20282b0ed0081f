import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import { GraceNotice } from '../../../components/organisms/GraceNotice';
import { RunningMockPanel } from '../../../components/organisms/RunningMockPanel';
import { Screen } from '../../../components/organisms/Screen';
import { DailyPlanPanel } from './components/DailyPlanPanel';
import { ExamTiles } from './components/ExamTiles';
import { HomeHeader } from './components/HomeHeader';
import { LapseNotice } from './components/LapseNotice';
import { ModuleGrid } from './components/ModuleGrid';
import { ProgressLinks } from './components/ProgressLinks';
import { ReadinessHero } from './components/ReadinessHero';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <HomeHeader />
      <GraceNotice />
      <LapseNotice />
      <RunningMockPanel />
      <ReadinessHero />
      <ExamTiles />
      <SectionTitle>{t('plan.title')}</SectionTitle>
      <DailyPlanPanel />
      <SectionTitle>{t('home.modules')}</SectionTitle>
      <ModuleGrid />
      <SectionTitle>{t('home.progress')}</SectionTitle>
      <ProgressLinks />
    </Screen>
  );
}
