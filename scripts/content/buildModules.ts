import type { Module } from '../../src/domain/syllabus/types';
import type { GeneratedFiles } from './generatedFiles';
import type { ModuleSource, Sourced } from './loadModule';
import { countWords } from './moduleStandard';

const WORDS_PER_MINUTE = 160;

export function omitSourcePath<T>({ filePath: _filePath, ...item }: Sourced<T>): object {
  return item;
}

function summarizeModule(source: ModuleSource): Module {
  const { lessons, cards, questions, oralQuestions, diagrams, ...metadata } = source;
  return {
    ...metadata,
    lessons: lessons.map(({ id, moduleId, order, title, subtitle, bodyMd }) => ({
      id,
      moduleId,
      order,
      title,
      subtitle,
      readingMinutes: Math.round(countWords(bodyMd) / WORDS_PER_MINUTE),
      cardIds: cards.filter((card) => card.lessonId === id).map((card) => card.id),
    })),
    questionCount: questions.length,
    oralQuestionCount: oralQuestions.length,
    diagramCount: diagrams.length,
  };
}

/** Emits one file per module and kind, so that a screen evaluates only what it shows. */
export function buildModules(sources: ModuleSource[]): GeneratedFiles {
  const files: GeneratedFiles = { 'syllabus.json': sources.map(summarizeModule) };
  for (const { id, lessons, cards, questions, oralQuestions, diagrams } of sources) {
    files[`modules/${id}/lessons.json`] = lessons.map(omitSourcePath);
    files[`modules/${id}/cards.json`] = cards.map(omitSourcePath);
    files[`modules/${id}/diagrams.json`] = diagrams.map(omitSourcePath);
    files[`modules/${id}/questions.json`] = questions
      .map((question) => ({ ...question, optionConfigurations: undefined }))
      .map(omitSourcePath);
    files[`modules/${id}/practiceQuestions.json`] = oralQuestions
      .filter((question) => !question.isSittingOnly)
      .map(omitSourcePath);
  }
  return files;
}

/** Returns the source of a module that maps each module file to a function that loads it. */
export function buildModuleLoaders(moduleIds: string[]): string {
  const kinds = ['lessons', 'cards', 'diagrams', 'questions', 'practiceQuestions'];
  const entries = moduleIds.map((moduleId) => {
    const loaders = kinds.map(
      (kind) => `${kind}: () => require('./modules/${moduleId}/${kind}.json')`,
    );
    return `  '${moduleId}': { ${loaders.join(', ')} },`;
  });
  return `export const moduleLoaders = {\n${entries.join('\n')}\n};\n`;
}
