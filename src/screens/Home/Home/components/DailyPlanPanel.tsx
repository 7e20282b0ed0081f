import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { Column } from '../../../../components/atoms/Stack';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { ListRow } from '../../../../components/molecules/ListRow';
import { StepMarker } from '../../../../components/molecules/StepMarker';
import { getModule, MODULES } from '../../../../content/syllabus';
import type { Pace } from '../../../../domain/plan/dailyPlan';
import { useFormatters } from '../../../../i18n/useFormatters';
import { selectUnlockedModules } from '../../../../store/entitlement/selectors';
import { useAppSelector } from '../../../../store/hooks';
import { selectDailyPlan } from '../../../../store/plan/selectors';
import { SPACING } from '../../../../theme/metrics';

const PACE_BADGES = {
  onTrack: { key: 'plan.onTrack', tone: 'success' },
  covered: { key: 'plan.onTrack', tone: 'success' },
  behind: { key: 'plan.behind', tone: 'warning' },
  backlog: { key: 'plan.catchingUp', tone: 'warning' },
  noDate: null,
  pastDate: null,
  examDay: null,
} as const;

function PaceSummary({ pace }: { pace: Pace }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const badge = PACE_BADGES[pace.status];
  const unlockedCount = useAppSelector(selectUnlockedModules).length;

  function describePace(): string {
    if (pace.status === 'backlog') return t('plan.pace.backlog', { count: pace.overdueCount });
    if ('finishDate' in pace)
      return t(`plan.pace.${pace.status}`, { date: formatDate(pace.finishDate, 'dayMonth') });
    return t(`plan.pace.${pace.status}`);
  }

  return (
    <Column gap="xs" align="flex-start" style={{ paddingVertical: SPACING.md }}>
      {badge && <Badge label={t(badge.key)} tone={badge.tone} />}
      <AppText variant="chip" weight="regular" color="textSecondary">
        {describePace()}
      </AppText>
      {badge && unlockedCount < MODULES.length && (
        <AppText variant="chip">
          {t('readiness.coverage', { covered: unlockedCount, total: MODULES.length })}
        </AppText>
      )}
    </Column>
  );
}

export function DailyPlanPanel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cards, lesson, mock, pace } = useAppSelector(selectDailyPlan);

  return (
    <ListPanel>
      <ListRow
        title={cards.count > 0 ? t('plan.cards', { count: cards.count }) : t('plan.cardsDone')}
        subtitle={cards.count > 0 ? t('common.minutes', { minutes: cards.minutes }) : undefined}
        leading={<StepMarker stepNumber={1} isDone={cards.count === 0} />}
        onPress={() => navigation.navigate('Flashcards', {})}
      />
      {lesson && (
        <ListRow
          title={lesson.isDone ? t('plan.lessonDone') : lesson.next.title}
          isTitleEnglish={!lesson.isDone}
          subtitle={
            lesson.isDone
              ? t('plan.upNext', { title: lesson.next.title })
              : t('plan.lessonMinutes', { minutes: lesson.next.readingMinutes })
          }
          leading={<StepMarker stepNumber={2} isDone={lesson.isDone} />}
          onPress={() =>
            navigation.navigate('Lesson', {
              moduleId: lesson.next.moduleId,
              lessonId: lesson.next.id,
            })
          }
        />
      )}
      <ListRow
        title={
          mock.isDone
            ? t('plan.mockDone')
            : t('plan.mock', { module: getModule(mock.moduleId).shortTitle })
        }
        subtitle={mock.isDone ? undefined : t('common.minutes', { minutes: mock.minutes })}
        leading={<StepMarker stepNumber={lesson ? 3 : 2} isDone={mock.isDone} />}
        onPress={() => navigation.navigate('MockSetup', { scope: mock.moduleId })}
      />
      <PaceSummary pace={pace} />
    </ListPanel>
  );
}
