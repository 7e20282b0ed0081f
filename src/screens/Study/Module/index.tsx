import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { IconTile } from '../../../components/atoms/IconTile';
import { Row } from '../../../components/atoms/Stack';
import { ListPanel } from '../../../components/molecules/ListPanel';
import { ListRow } from '../../../components/molecules/ListRow';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import { ModuleGate } from '../../../components/organisms/ModuleGate';
import { Screen } from '../../../components/organisms/Screen';
import type { RootScreenProps } from '../../../navigation/routes';
import { LessonList } from './components/LessonList';
import { ModuleSummary } from './components/ModuleSummary';

const ACTION_STYLE = { flexGrow: 1, flexShrink: 1 };

function ModuleOverview({ moduleId }: { moduleId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      <ModuleSummary moduleId={moduleId} />
      <Row align="stretch" style={{ flexWrap: 'wrap' }}>
        <Button
          variant="strong"
          label={t('module.reviewCards')}
          style={ACTION_STYLE}
          onPress={() => navigation.navigate('Flashcards', { moduleId })}
        />
        <Button
          variant="subtle"
          label={t('module.drillMock')}
          style={ACTION_STYLE}
          onPress={() => navigation.navigate('MockSetup', { scope: moduleId })}
        />
      </Row>
      <SectionTitle>{t('module.lessons')}</SectionTitle>
      <LessonList moduleId={moduleId} />
      <ListPanel>
        <ListRow
          title={t('practice.title')}
          subtitle={t('practice.tagline')}
          leading={<IconTile icon={MessagesSquare} tone="teal" />}
          onPress={() => navigation.navigate('OralPractice', { moduleId })}
        />
        <ListRow
          title={t('cards.statisticsTitle')}
          leading={<IconTile icon={ChartColumn} tone="violet" />}
          onPress={() => navigation.navigate('CardStatistics', { moduleId })}
        />
        <ListRow
          title={t('mock.historyTitle')}
          leading={<IconTile icon={TrendingUp} tone="info" />}
          onPress={() => navigation.navigate('MockHistory')}
        />
      </ListPanel>
    </Screen>
  );
}

export function ModuleScreen({ route }: RootScreenProps<'Module'>): ReactElement {
  return (
    <ModuleGate moduleId={route.params.moduleId}>
      <ModuleOverview moduleId={route.params.moduleId} />
    </ModuleGate>
  );
}
