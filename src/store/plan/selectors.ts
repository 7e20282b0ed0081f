import { createSelector } from '@reduxjs/toolkit';
import type { AttemptSummary } from '../../domain/mockExams/mockHistory';
import { buildDailyPlan } from '../../domain/plan/dailyPlan';
import type { LessonProgress } from '../../domain/progress/lessonProgress';
import { selectNewCardAllowance, selectUnlockedDeck } from '../cards/selectors';
import type { RootState } from '../createStore';
import { selectUnlockedModules } from '../entitlement/selectors';
import { selectNow } from '../environment/selectors';
import { selectOverallProgress } from '../readiness/selectors';

export const selectDailyPlan = createSelector(
  [
    selectUnlockedModules,
    selectUnlockedDeck,
    selectNewCardAllowance,
    (state: RootState): LessonProgress => state.lessons,
    (state: RootState): AttemptSummary[] => state.mocks.history.summaries,
    (state: RootState): string => selectOverallProgress(state).weakestModuleId,
    (state: RootState): string | null => state.settings.examDate,
    selectNow,
  ],
  (modules, deck, allowance, lessonProgress, attempts, weakestModuleId, examDate, now) =>
    buildDailyPlan({
      modules,
      deck,
      allowance,
      lessonProgress,
      attempts,
      weakestModuleId,
      examDate,
      now,
    }),
);
