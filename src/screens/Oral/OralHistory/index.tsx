import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { Screen, useBottomClearance } from '../../../components/organisms/Screen';
import type { RootScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectPendingReports, selectReportHistory } from '../../../store/oral/selectors';
import { GUTTER, SPACING } from '../../../theme/metrics';
import { HistoryRow } from './components/HistoryRow';

export function OralHistoryScreen({ navigation }: RootScreenProps<'OralHistory'>): ReactElement {
  const { t } = useTranslation();
  const bottomClearance = useBottomClearance();
  const history = useAppSelector(selectReportHistory);
  const pendingReports = useAppSelector(selectPendingReports).filter(
    (pending) => !history.some((summary) => summary.sittingId === pending.sittingId),
  );
  return (
    <Screen header={<ScreenHeader title={t('oral.history.title')} />} isScrollable={false}>
      <FlatList
        data={[...pendingReports, ...history]}
        keyExtractor={(entry) => entry.sittingId}
        renderItem={({ item }) => <HistoryRow entry={item} />}
        contentContainerStyle={[styles.list, { paddingBottom: bottomClearance }]}
        ListEmptyComponent={
          <EmptyState
            icon={Mic}
            tone="violet"
            title={t('oral.history.emptyTitle')}
            message={t('oral.history.emptyMessage')}
          >
            <Button label={t('oral.history.sit')} onPress={() => navigation.popTo('OralLobby')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
});
