import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { IconTile } from '../../../../components/atoms/IconTile';
import { ListRow } from '../../../../components/molecules/ListRow';
import type { PendingReport, ReportSummary } from '../../../../domain/oral/reportHistory';
import { useFormatters } from '../../../../i18n/useFormatters';
import { GRADE_STYLES } from '../../gradeStyles';

export function HistoryRow({ entry }: { entry: PendingReport | ReportSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const navigation = useNavigation();
  const date = formatDate(entry.startedAt, 'dayMonth');
  const openReport = (): void => navigation.navigate('OralReport', { sittingId: entry.sittingId });
  return 'grade' in entry ? (
    <ListRow
      leading={
        <IconTile icon={GRADE_STYLES[entry.grade].icon} tone={GRADE_STYLES[entry.grade].tone} />
      }
      title={t(GRADE_STYLES[entry.grade].labelKey)}
      subtitle={`${date} · ${t('oral.history.questionCount', { count: entry.questionCount })}`}
      trailing={
        entry.scorePct !== null && (
          <AppText variant="numeral">{formatPercent(entry.scorePct)}</AppText>
        )
      }
      onPress={openReport}
    />
  ) : (
    <ListRow
      leading={<IconTile icon={FilePen} tone="info" />}
      title={t('oral.report.preparing')}
      subtitle={date}
      onPress={openReport}
    />
  );
}
