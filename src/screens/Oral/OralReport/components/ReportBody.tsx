import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Notice } from '../../../../components/molecules/Notice';
import type { OralReport } from '../../../../domain/oral/report';
import { ChangePanel } from './ChangePanel';
import { GradeHero } from './GradeHero';
import { ModuleScores } from './ModuleScores';
import { QuestionList } from './QuestionList';
import { StudyNext } from './StudyNext';

interface ReportBodyProps {
  report: OralReport;
  scrollTo: (offsetY: number) => void;
}

export function ReportBody({ report, scrollTo }: ReportBodyProps): ReactElement {
  const { t } = useTranslation();
  const { change, studyNext, modules } = report.summary;
  return (
    <>
      <GradeHero report={report} />
      {report.state === 'failed' && (
        <Notice icon={Unplug} tone="info" message={t('oral.report.interrupted')} />
      )}
      {change && <ChangePanel change={change} />}
      {studyNext.length > 0 && <StudyNext topics={studyNext} />}
      {modules.length > 1 && <ModuleScores modules={modules} />}
      <QuestionList items={report.items} scrollTo={scrollTo} />
      <AppText variant="caption" weight="regular" color="textSecondary">
        {t('oral.report.footnote')}
      </AppText>
    </>
  );
}
