import Unplug from 'lucide-react-native/icons/unplug';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Notice } from '../../../../components/molecules/Notice';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import type { OralReport } from '../../../../domain/oral/report';
import { ChangePanel } from './ChangePanel';
import { GradeHero } from './GradeHero';
import { ModuleScores } from './ModuleScores';
import { QuestionCard } from './QuestionCard';
import { QuestionIndex } from './QuestionIndex';
import { StudyNext } from './StudyNext';

const MIN_INDEXED_ITEM_COUNT = 3;

interface ReportBodyProps {
  report: OralReport;
  scrollTo: (offsetY: number) => void;
}

export function ReportBody({ report, scrollTo }: ReportBodyProps): ReactElement {
  const { t } = useTranslation();
  const { change, studyNext, modules } = report.summary;
  const cardOffsets = useRef(new Map<number, number>());
  return (
    <>
      <GradeHero report={report} />
      {report.state === 'failed' && (
        <Notice icon={Unplug} tone="info" message={t('oral.report.interrupted')} />
      )}
      {change && <ChangePanel change={change} />}
      {report.items.length >= MIN_INDEXED_ITEM_COUNT && (
        <QuestionIndex
          items={report.items}
          onSelect={(questionNumber) => scrollTo(cardOffsets.current.get(questionNumber) ?? 0)}
        />
      )}
      {studyNext.length > 0 && <StudyNext topics={studyNext} />}
      {modules.length > 1 && <ModuleScores modules={modules} />}
      <SectionTitle>{t('oral.report.questions')}</SectionTitle>
      {report.items.map((item) => (
        <View
          key={item.questionNumber}
          onLayout={({ nativeEvent }) =>
            cardOffsets.current.set(item.questionNumber, nativeEvent.layout.y)
          }
        >
          <QuestionCard item={item} />
        </View>
      ))}
      <AppText variant="caption" weight="regular" color="textSecondary">
        {t('oral.report.footnote')}
      </AppText>
    </>
  );
}
