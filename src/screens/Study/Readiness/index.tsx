import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Badge } from '../../../components/atoms/Badge';
import { Hero } from '../../../components/molecules/Hero';
import { ListPanel } from '../../../components/molecules/ListPanel';
import { ListRow } from '../../../components/molecules/ListRow';
import { ModuleIcon } from '../../../components/molecules/ModuleIcon';
import { Notice } from '../../../components/molecules/Notice';
import { ReadinessSummary } from '../../../components/molecules/ReadinessSummary';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import { Screen } from '../../../components/organisms/Screen';
import { getModule, MODULES } from '../../../content/syllabus';
import { PASS_PERCENT } from '../../../domain/mockExams/mockAttempt';
import {
  findLargestGap,
  isReady,
  READINESS_PARTS,
  READY_SCORE,
} from '../../../domain/readiness/readiness';
import { roundScore } from '../../../domain/readiness/roundScore';
import { useFormatters } from '../../../i18n/useFormatters';
import type { RootScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectModuleProgress, selectOverallProgress } from '../../../store/readiness/selectors';
import { ReadinessPartRow } from './ReadinessPartRow';

export function ReadinessScreen({ route, navigation }: RootScreenProps<'Readiness'>): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { moduleId } = route.params;
  const overall = useAppSelector(selectOverallProgress);
  const { readiness } = useAppSelector((state) =>
    moduleId === undefined ? selectOverallProgress(state) : selectModuleProgress(state, moduleId),
  );

  return (
    <Screen header={<ScreenHeader title={t('readiness.title')} />}>
      <Hero>
        <ReadinessSummary
          score={readiness.score}
          title={
            moduleId === undefined
              ? t('readiness.coverage', { covered: overall.modules.length, total: MODULES.length })
              : getModule(moduleId).shortTitle
          }
          isTitleEnglish={moduleId !== undefined}
          subtitle={t('readiness.readyLine', { score: READY_SCORE })}
        />
        {readiness.score < 100 && (
          <AppText>{t(`readiness.advice.${findLargestGap(readiness)}`)}</AppText>
        )}
      </Hero>
      <ListPanel>
        {READINESS_PARTS.map((part) => (
          <ReadinessPartRow key={part} part={part} points={readiness.points[part]} />
        ))}
      </ListPanel>
      <Notice
        icon={Info}
        tone="info"
        message={t('mock.passLineNote', { percent: formatPercent(PASS_PERCENT) })}
      />
      {moduleId === undefined && (
        <>
          <SectionTitle>{t('mock.byModule')}</SectionTitle>
          <ListPanel>
            {overall.modules.map(({ module, readiness: moduleReadiness }) => (
              <ListRow
                key={module.id}
                title={module.shortTitle}
                isTitleEnglish
                leading={<ModuleIcon moduleId={module.id} />}
                trailing={
                  <Badge
                    label={formatPercent(roundScore(moduleReadiness.score))}
                    tone={isReady(moduleReadiness) ? 'success' : 'neutral'}
                  />
                }
                onPress={() => navigation.navigate('Module', { moduleId: module.id })}
              />
            ))}
          </ListPanel>
        </>
      )}
    </Screen>
  );
}
