import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { FREE_MODULE_ID, getModule } from '../../content/syllabus';
import { countDeck, type Deck } from '../../domain/flashcards/deck';
import { listRecentScores, type AttemptSummary } from '../../domain/mockExams/mockHistory';
import type { LessonProgress } from '../../domain/progress/lessonProgress';
import {
  computeModuleReadiness,
  computeOverallReadiness,
  isReady,
  type Readiness,
  type ReadinessInputs,
} from '../../domain/readiness/readiness';
import type { Module } from '../../domain/syllabus/types';
import { selectDeck } from '../cards/selectors';
import type { RootState } from '../createStore';
import { selectUnlockedModules } from '../entitlement/selectors';

export interface ModuleProgress extends ReadinessInputs {
  module: Module;
  readiness: Readiness;
}

export interface OverallProgress {
  readiness: Readiness;
  /** The unlocked modules, weakest first. */
  modules: ModuleProgress[];
  readyCount: number;
  /** The weakest module that has any progress, or the free module before there is one. */
  weakestModuleId: string;
}

const listCachedRecentScores = weakMapMemoize(listRecentScores);

export const selectModuleProgress = createSelector(
  [
    (_state: RootState, moduleId: string): Module => getModule(moduleId),
    (state: RootState, moduleId: string): Deck => selectDeck(state, moduleId),
    (state: RootState): LessonProgress => state.lessons,
    (state: RootState): AttemptSummary[] => state.mocks.history.summaries,
  ],
  (module, deck, lessons, summaries): ModuleProgress => {
    const inputs: ReadinessInputs = {
      readLessonCount: module.lessons.filter((lesson) => lesson.id in lessons).length,
      lessonCount: module.lessons.length,
      matureCardCount: countDeck(deck).matureCount,
      cardCount: deck.seenCards.length + deck.unseenCards.length,
      recentScores: listCachedRecentScores(summaries, module.id),
    };
    return { ...inputs, module, readiness: computeModuleReadiness(inputs) };
  },
);

const summarizeProgress = weakMapMemoize((...modules: ModuleProgress[]): OverallProgress => {
  modules.sort((first, second) => first.readiness.score - second.readiness.score);
  return {
    readiness: computeOverallReadiness(modules.map(({ readiness }) => readiness)),
    modules,
    readyCount: modules.filter(({ readiness }) => isReady(readiness)).length,
    weakestModuleId:
      modules.find(({ readiness }) => readiness.score > 0)?.module.id ?? FREE_MODULE_ID,
  };
});

export function selectOverallProgress(state: RootState): OverallProgress {
  return summarizeProgress(
    ...selectUnlockedModules(state).map(({ id }) => selectModuleProgress(state, id)),
  );
}
