import { MODULES } from '../../content/syllabus';

// A report can outlive the content that it refers to, so an unknown id is not an error here.

export function getModuleLabel(moduleId: string): string {
  return MODULES.find((module) => module.id === moduleId)?.shortTitle ?? moduleId;
}

export function findLessonLink(
  moduleId: string,
  lessonId: string,
): { moduleId: string; lessonId: string } | undefined {
  const lessons = MODULES.find((module) => module.id === moduleId)?.lessons;
  return lessons?.some((lesson) => lesson.id === lessonId) ? { moduleId, lessonId } : undefined;
}
