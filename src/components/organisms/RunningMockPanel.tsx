import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { IconTile } from '../atoms/IconTile';
import { ListPanel } from '../molecules/ListPanel';
import { ListRow } from '../molecules/ListRow';
import { MockCountdown } from '../molecules/MockCountdown';

/** Leads back to a paper that the user has left running. Renders nothing otherwise. */
export function RunningMockPanel(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mockId = useAppSelector((state) => state.mocks.active?.id);
  if (mockId === undefined) return null;

  return (
    <ListPanel>
      <ListRow
        title={t('mock.resume')}
        subtitle={t('mock.stillRunning')}
        leading={<IconTile icon={Timer} tone="warning" />}
        trailing={<MockCountdown />}
        onPress={() => navigation.navigate('MockRun', { mockId })}
      />
    </ListPanel>
  );
}
