import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../../components/atoms/IconTile';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { ListRow } from '../../../../components/molecules/ListRow';
import { useAppSelector } from '../../../../store/hooks';
import { selectPendingReports, selectReportHistory } from '../../../../store/oral/selectors';
import { GRADE_STYLES } from '../../gradeStyles';

export function LobbyLinks({ isPracticeShown }: { isPracticeShown: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [latestReport] = useAppSelector(selectReportHistory);
  const isReportPending = useAppSelector(selectPendingReports).length > 0;
  const historySubtitle = latestReport
    ? t('oral.report.previousGrade', { grade: t(GRADE_STYLES[latestReport.grade].labelKey) })
    : t('oral.history.emptyTitle');
  return (
    <ListPanel>
      <ListRow
        leading={<IconTile icon={FileText} tone="warning" />}
        title={t('oral.lobby.history')}
        subtitle={isReportPending ? t('oral.report.preparing') : historySubtitle}
        onPress={() => navigation.navigate('OralHistory')}
      />
      {isPracticeShown && (
        <ListRow
          leading={<IconTile icon={MessagesSquare} tone="teal" />}
          title={t('oral.lobby.practice')}
          subtitle={t('oral.lobby.practiceHint')}
          onPress={() => navigation.navigate('OralPracticeSetup')}
        />
      )}
    </ListPanel>
  );
}
