import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { Column, Row } from '../../../../components/atoms/Stack';
import { LockMark } from '../../../../components/molecules/LockMark';
import { ModuleIcon } from '../../../../components/molecules/ModuleIcon';
import { MODULES } from '../../../../content/syllabus';
import { READY_SCORE } from '../../../../domain/readiness/readiness';
import { roundScore } from '../../../../domain/readiness/roundScore';
import type { Module } from '../../../../domain/syllabus/types';
import { useFormatters } from '../../../../i18n/useFormatters';
import { selectQueueCounts } from '../../../../store/cards/selectors';
import { selectHasPaidAccess, selectIsUnlocked } from '../../../../store/entitlement/selectors';
import { useAppSelector } from '../../../../store/hooks';
import { selectModuleProgress } from '../../../../store/readiness/selectors';
import { Tile, TileGrid } from './Tile';

function ModuleStatus({
  moduleId,
  score,
}: {
  moduleId: string;
  score: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const dueCount = useAppSelector((state) => selectQueueCounts(state, moduleId).dueCount);
  const hasPaidAccess = useAppSelector(selectHasPaidAccess);
  if (score >= READY_SCORE) return <Badge label={t('readiness.ready')} tone="success" />;
  if (dueCount > 0) return <Badge label={t('home.dueCount', { count: dueCount })} />;
  return hasPaidAccess ? null : <Badge label={t('module.free')} tone="success" />;
}

function ModuleTile({ module }: { module: Module }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const navigation = useNavigation();
  const isUnlocked = useAppSelector((state) => selectIsUnlocked(state, module.id));
  const score = useAppSelector((state) => selectModuleProgress(state, module.id).readiness.score);

  return (
    <Tile
      icon={<ModuleIcon moduleId={module.id} />}
      status={isUnlocked ? <ModuleStatus moduleId={module.id} score={score} /> : <LockMark />}
      onPress={() =>
        isUnlocked
          ? navigation.navigate('Module', { moduleId: module.id })
          : navigation.navigate('Paywall')
      }
    >
      <AppText variant="label" isEnglish style={{ flexGrow: 1 }}>
        {module.title}
      </AppText>
      {isUnlocked || score > 0 ? (
        <Row>
          <Column isFlexible>
            <ProgressBar progress={score / 100} />
          </Column>
          <AppText variant="caption" color="textSecondary">
            {formatPercent(roundScore(score))}
          </AppText>
        </Row>
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t('home.lessonCount', { count: module.lessons.length })}
        </AppText>
      )}
    </Tile>
  );
}

export function ModuleGrid(): ReactElement {
  return (
    <TileGrid>
      {MODULES.map((module) => (
        <ModuleTile key={module.id} module={module} />
      ))}
    </TileGrid>
  );
}
