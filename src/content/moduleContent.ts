import type { Card, Diagram, Lesson, OralQuestion, Question } from '../domain/syllabus/types';
import { moduleLoaders } from './generated/moduleLoaders';
import { getById } from './getById';

interface ModuleLoader {
  lessons(): Lesson[];
  cards(): Card[];
  diagrams(): Diagram[];
  questions(): Question[];
  practiceQuestions(): OralQuestion[];
}

const loadersByModuleId: Record<string, ModuleLoader> = moduleLoaders;

function getLoader(moduleId: string): ModuleLoader {
  const loader = loadersByModuleId[moduleId];
  if (!loader) throw new Error(`Unknown moduleId "${moduleId}"`);
  return loader;
}

export function getLesson(moduleId: string, lessonId: string): Lesson {
  return getById(getLoader(moduleId).lessons(), lessonId);
}

export function getCard(moduleId: string, cardId: string): Card {
  return getById(getLoader(moduleId).cards(), cardId);
}

export function getDiagram(moduleId: string, diagramId: string): Diagram {
  return getById(getLoader(moduleId).diagrams(), diagramId);
}

export function listQuestions(moduleId: string): Question[] {
  return getLoader(moduleId).questions();
}

/** Returns the oral questions that are not reserved for sittings. */
export function listPracticeQuestions(moduleId: string): OralQuestion[] {
  return getLoader(moduleId).practiceQuestions();
}
