import FileX from 'lucide-react-native/icons/file-x';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Skeleton } from '../../../components/atoms/Skeleton';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { AddMissedButton } from '../../../components/organisms/AddMissedButton';
import { Screen } from '../../../components/organisms/Screen';
import { listMissedCards } from '../../../domain/oral/report';
import { useUnlockedCards } from '../../../hooks/useUnlockedCards';
import type { RootScreenProps } from '../../../navigation/routes';
import { PendingReport } from './components/PendingReport';
import { ReportBody } from './components/ReportBody';
import { useStoredReport } from './hooks/useStoredReport';

export function OralReportScreen({
  navigation,
  route,
}: RootScreenProps<'OralReport'>): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const report = useStoredReport(route.params.sittingId);
  const isLoaded = typeof report === 'object';
  const missedCards = useUnlockedCards(isLoaded ? listMissedCards(report) : []);
  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('oral.report.title')} />}
      footer={missedCards.length > 0 && <AddMissedButton cards={missedCards} variant="strong" />}
    >
      {report === 'loading' && <Skeleton heights={[220, 64, 320]} />}
      {report === 'pending' && <PendingReport />}
      {report === 'missing' && (
        <EmptyState
          icon={FileX}
          tone="warning"
          title={t('oral.report.missingTitle')}
          message={t('oral.report.missingMessage')}
        >
          <Button label={t('common.ok')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
      {isLoaded && (
        <ReportBody report={report} scrollTo={(y) => scrollRef.current?.scrollTo({ y })} />
      )}
    </Screen>
  );
}
