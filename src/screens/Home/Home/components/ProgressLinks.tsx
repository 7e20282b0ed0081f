import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Gauge from 'lucide-react-native/icons/gauge';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../../components/atoms/IconTile';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { ListRow } from '../../../../components/molecules/ListRow';

export function ProgressLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListPanel>
      <ListRow
        title={t('readiness.title')}
        leading={<IconTile icon={Gauge} tone="success" />}
        onPress={() => navigation.navigate('Readiness', {})}
      />
      <ListRow
        title={t('cards.statisticsTitle')}
        leading={<IconTile icon={ChartColumn} tone="violet" />}
        onPress={() => navigation.navigate('CardStatistics', {})}
      />
      <ListRow
        title={t('mock.historyTitle')}
        leading={<IconTile icon={TrendingUp} tone="info" />}
        onPress={() => navigation.navigate('MockHistory')}
      />
    </ListPanel>
  );
}
