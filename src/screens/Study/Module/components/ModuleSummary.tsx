import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Column, Row } from '../../../../components/atoms/Stack';
import { Touchable } from '../../../../components/atoms/Touchable';
import { ReadinessRing } from '../../../../components/molecules/ReadinessRing';
import { StatRow } from '../../../../components/molecules/StatRow';
import { StudyText } from '../../../../components/molecules/StudyText';
import { getMean, isReady } from '../../../../domain/readiness/readiness';
import { roundScore } from '../../../../domain/readiness/roundScore';
import { useFormatters } from '../../../../i18n/useFormatters';
import { selectQueueCounts } from '../../../../store/cards/selectors';
import { useAppSelector } from '../../../../store/hooks';
import { selectModuleProgress } from '../../../../store/readiness/selectors';

/** A longer title is set smaller, so that its longest word fits beside the ring. */
const MAX_LARGE_TITLE_LENGTH = 12;

export function ModuleSummary({ moduleId }: { moduleId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const navigation = useNavigation();
  const { module, readiness, readLessonCount, lessonCount, recentScores } = useAppSelector(
    (state) => selectModuleProgress(state, moduleId),
  );
  const { dueCount, newCount } = useAppSelector((state) => selectQueueCounts(state, moduleId));
  const labels = [
    t('module.number', { order: module.order }),
    module.free && t('module.free'),
    isReady(readiness) && t('readiness.ready'),
  ];

  return (
    <>
      <Row gap="md">
        <Column isFlexible>
          <AppText variant="overline" color="textSecondary">
            {labels.filter(Boolean).join(' · ')}
          </AppText>
          <AppText
            role="heading"
            variant={module.title.length > MAX_LARGE_TITLE_LENGTH ? 'numeral' : 'title'}
            isEnglish
          >
            {module.title}
          </AppText>
          <AppText variant="chip" weight="semibold" color="textSecondary">
            {t('module.lessonsRead', { read: readLessonCount, total: lessonCount })}
          </AppText>
        </Column>
        <Touchable onPress={() => navigation.navigate('Readiness', { moduleId })}>
          <ReadinessRing score={readiness.score} />
        </Touchable>
      </Row>
      {readLessonCount === 0 && <StudyText color="textSecondary">{module.description}</StudyText>}
      <StatRow
        stats={[
          { value: formatNumber(newCount), label: t('module.newCards') },
          { value: formatNumber(dueCount), label: t('module.dueCards') },
          {
            value: recentScores.length > 0 ? formatPercent(roundScore(getMean(recentScores))) : '–',
            label: t('module.recentMocks'),
          },
        ]}
      />
    </>
  );
}
