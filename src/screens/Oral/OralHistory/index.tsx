import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { PanelCell } from '../../../components/molecules/PanelCell';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { Screen } from '../../../components/organisms/Screen';
import type { RootScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectPendingReports, selectReportHistory } from '../../../store/oral/selectors';
import { GUTTER, SPACING } from '../../../theme/metrics';
import { HistoryRow } from './components/HistoryRow';
import { ScoreTrend } from './components/ScoreTrend';

export function OralHistoryScreen({ navigation }: RootScreenProps<'OralHistory'>): ReactElement {
  const { t } = useTranslation();
  const history = useAppSelector(selectReportHistory);
  const pendingReports = useAppSelector(selectPendingReports).filter(
    (pending) => !history.some((summary) => summary.sittingId === pending.sittingId),
  );
  const entries = [...pendingReports, ...history];
  return (
    <Screen
      header={<ScreenHeader title={t('oral.history.title')} />}
      isScrollable={false}
      footer={
        <Button
          label={t('oral.history.sit')}
          icon={Mic}
          onPress={() => navigation.popTo('OralLobby')}
        />
      }
    >
      <FlatList
        data={entries}
        keyExtractor={(entry) => entry.sittingId}
        renderItem={({ item, index }) => (
          <PanelCell index={index} cellCount={entries.length}>
            <HistoryRow entry={item} />
          </PanelCell>
        )}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<ScoreTrend history={history} />}
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={
          <EmptyState
            icon={Mic}
            tone="violet"
            title={t('oral.history.emptyTitle')}
            message={t('oral.history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  listHeader: { marginBottom: SPACING.md },
});
