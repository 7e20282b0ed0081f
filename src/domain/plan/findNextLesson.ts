import type { LessonProgress } from '../progress/lessonProgress';
import type { LessonSummary, Module } from '../syllabus/types';

function getLastReadMs(module: Module, progress: LessonProgress): number {
  return Math.max(
    0,
    ...module.lessons.map(({ id }) => Date.parse(progress[id]?.readAt ?? '') || 0),
  );
}

/** Returns the first unread lesson of the module read most recently, else of the free module. */
export function findNextLesson(
  modules: Module[],
  progress: LessonProgress,
): LessonSummary | undefined {
  return modules
    .map((module) => ({ module, lastReadMs: getLastReadMs(module, progress) }))
    .sort(
      (first, second) =>
        second.lastReadMs - first.lastReadMs ||
        Number(second.module.free) - Number(first.module.free),
    )
    .flatMap(({ module }) => module.lessons)
    .find(({ id }) => !(id in progress));
}
