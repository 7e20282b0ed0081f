import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/atoms/Button';
import { Touchable } from '../../../../components/atoms/Touchable';
import { Hero } from '../../../../components/molecules/Hero';
import { ReadinessSummary } from '../../../../components/molecules/ReadinessSummary';
import { READY_SCORE } from '../../../../domain/readiness/readiness';
import { roundScore } from '../../../../domain/readiness/roundScore';
import { useFormatters } from '../../../../i18n/useFormatters';
import { selectQueueCounts, selectUnlockedDeck } from '../../../../store/cards/selectors';
import type { RootState } from '../../../../store/createStore';
import { useAppSelector } from '../../../../store/hooks';
import { selectDailyPlan } from '../../../../store/plan/selectors';
import { selectModuleProgress, selectOverallProgress } from '../../../../store/readiness/selectors';

function selectIsNewUser(state: RootState): boolean {
  return (
    selectOverallProgress(state).readiness.score === 0 &&
    selectUnlockedDeck(state).seenCards.length === 0
  );
}

function useHeroText(): { title: string; subtitle: string } {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const isNewUser = useAppSelector(selectIsNewUser);
  const { modules, readyCount, weakestModuleId } = useAppSelector(selectOverallProgress);
  const weakest = useAppSelector((state) => selectModuleProgress(state, weakestModuleId));

  if (isNewUser) return { title: t('home.welcomeTitle'), subtitle: t('home.welcomeMessage') };
  if (modules.length === 1) {
    return {
      title: t(readyCount === 1 ? 'home.freeReady' : 'home.freeInProgress'),
      subtitle: t('home.freeCoverage', { score: READY_SCORE }),
    };
  }
  return {
    title: t('home.modulesReady', { ready: readyCount, total: modules.length }),
    subtitle: t('home.weakest', {
      module: weakest.module.shortTitle,
      percent: formatPercent(roundScore(weakest.readiness.score)),
    }),
  };
}

function NextStepButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNewUser = useAppSelector(selectIsNewUser);
  const { queuedCount } = useAppSelector((state) => selectQueueCounts(state, undefined));
  const nextLesson = useAppSelector((state) => selectDailyPlan(state).lesson?.next);

  if (nextLesson && (isNewUser || queuedCount === 0)) {
    return (
      <Button
        icon={BookOpen}
        label={t(isNewUser ? 'home.startFirstLesson' : 'home.readNextLesson')}
        onPress={() =>
          navigation.navigate('Lesson', { moduleId: nextLesson.moduleId, lessonId: nextLesson.id })
        }
      />
    );
  }
  return (
    <Button
      icon={Layers}
      label={queuedCount > 0 ? t('home.reviewDue', { count: queuedCount }) : t('plan.cardsDone')}
      onPress={() => navigation.navigate('Flashcards', {})}
    />
  );
}

export function ReadinessHero(): ReactElement {
  const navigation = useNavigation();
  const score = useAppSelector((state) => selectOverallProgress(state).readiness.score);
  const { title, subtitle } = useHeroText();
  return (
    <Hero>
      <Touchable onPress={() => navigation.navigate('Readiness', {})}>
        <ReadinessSummary score={score} title={title} subtitle={subtitle} />
      </Touchable>
      <NextStepButton />
    </Hero>
  );
}
