import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type {
  Card,
  Diagram,
  Lesson,
  OralQuestion,
  Question,
} from '../../src/domain/syllabus/types';
import { loadDiagram } from './loadDiagram';
import {
  cardSchema,
  lessonFrontMatterSchema,
  moduleSchema,
  oralQuestionSchema,
  questionSchema,
} from './moduleSchemas';
import { ContentError, getFileId, listFiles, parseYaml, readYaml } from './sourceFiles';

/** An item with the path of the file that defines it, for error messages. */
export type Sourced<T> = T & { filePath: string };

/** `optionConfigurations` names the atlas configuration that each option describes. */
export type SourceQuestion = Question & { optionConfigurations?: string[] };

export interface ModuleSource extends z.infer<typeof moduleSchema> {
  id: string;
  lessons: Sourced<Lesson>[];
  cards: Sourced<Card>[];
  questions: Sourced<SourceQuestion>[];
  oralQuestions: Sourced<OralQuestion>[];
  diagrams: Sourced<Diagram>[];
}

export function listModuleIds(contentDirectory: string): string[] {
  return readdirSync(path.join(contentDirectory, 'modules'));
}

export function listLessonFigures(bodyMd: string): string[] {
  return [...bodyMd.matchAll(/!\[.*?\]\((.+?)\)/g)].map((match) => match[1] ?? '');
}

function loadLesson(filePath: string, moduleId: string): Sourced<Lesson> {
  const [, frontMatter, body] =
    /^---\n(.+?)\n---\n(.+)$/s.exec(readFileSync(filePath, 'utf8')) ?? [];
  if (!frontMatter || !body) throw new ContentError(filePath, 'expected front matter and a body');
  return {
    id: getFileId(filePath),
    moduleId,
    ...parseYaml(frontMatter, lessonFrontMatterSchema, filePath),
    bodyMd: body.trim(),
    diagramIds: listLessonFigures(body)
      .filter((figure) => figure.startsWith('diagram:'))
      .map((figure) => figure.replace('diagram:', '')),
    filePath,
  };
}

export function loadModule(contentDirectory: string, moduleId: string): ModuleSource {
  const directory = path.join(contentDirectory, 'modules', moduleId);
  const lessons = listFiles(path.join(directory, 'lessons'), '.md')
    .map((filePath) => loadLesson(filePath, moduleId))
    .sort((first, second) => first.order - second.order);
  const lessonIds = lessons.map((lesson) => lesson.id);

  /** Reads one YAML list per lesson from `subdirectory`, in lesson order. */
  function loadItems<T>(
    subdirectory: string,
    schema: z.ZodType<T>,
  ): Sourced<T & { moduleId: string; lessonId: string }>[] {
    return listFiles(path.join(directory, subdirectory), '.yaml')
      .flatMap((filePath) => {
        const lessonId = getFileId(filePath);
        if (!lessonIds.includes(lessonId)) {
          throw new ContentError(filePath, `no lesson has id ${lessonId}`);
        }
        const items = readYaml(filePath, z.array(schema));
        return items.map((item) => ({ ...item, moduleId, lessonId, filePath }));
      })
      .sort(
        (first, second) => lessonIds.indexOf(first.lessonId) - lessonIds.indexOf(second.lessonId),
      );
  }

  return {
    id: moduleId,
    ...readYaml(path.join(directory, 'module.yaml'), moduleSchema),
    lessons,
    cards: loadItems('cards', cardSchema),
    questions: loadItems('questions', questionSchema).map((question) => ({
      options: question.type === 'tf' ? ['true', 'false'] : [],
      pairs: [],
      answers: [],
      ...question,
    })),
    oralQuestions: loadItems('oral-questions', oralQuestionSchema),
    diagrams: listFiles(path.join(directory, 'diagrams'), '.svg').map((filePath) => ({
      ...loadDiagram(filePath),
      filePath,
    })),
  };
}
