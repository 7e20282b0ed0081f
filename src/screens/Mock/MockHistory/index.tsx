import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { Screen } from '../../../components/organisms/Screen';
import type { RootScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectOverallProgress } from '../../../store/readiness/selectors';
import { AttemptList } from './components/AttemptList';

export function MockHistoryScreen({ navigation }: RootScreenProps<'MockHistory'>): ReactElement {
  const { t } = useTranslation();
  const summaries = useAppSelector((state) => state.mocks.history.summaries);
  const scope = useAppSelector((state) => selectOverallProgress(state).weakestModuleId);
  const isEmpty = summaries.length === 0;

  return (
    <Screen isScrollable={isEmpty} header={<ScreenHeader title={t('mock.historyTitle')} />}>
      {isEmpty ? (
        <EmptyState icon={Timer} title={t('mock.emptyTitle')} message={t('mock.emptyMessage')}>
          <Button
            label={t('mock.choosePaper')}
            onPress={() => navigation.popTo('MockSetup', { scope })}
          />
        </EmptyState>
      ) : (
        <AttemptList summaries={summaries} />
      )}
    </Screen>
  );
}
