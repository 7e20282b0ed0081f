import { parseFigure, type Figure } from '../../src/domain/figures/parseFigure';
import { areLookAlikes } from '../../src/domain/lights/lookAlikes';
import type { LightsConfiguration } from '../../src/domain/lights/types';
import { listLessonFigures, type ModuleSource } from './loadModule';
import { loadClouds } from './referenceSets/loadClouds';
import { loadFlags } from './referenceSets/loadCode';
import { loadLights } from './referenceSets/loadLights';
import { loadMarks } from './referenceSets/loadMarks';
import { describeFault } from './sourceFiles';

type ItemsByKind = Record<Figure['kind'], { id: string }[]>;

function listFigureIds(figure: Figure): string[] {
  switch (figure.kind) {
    case 'diagram':
      return [figure.diagramId];
    case 'lights':
      return [figure.configurationId];
    case 'buoy':
      return [figure.markId];
    case 'flags':
      return figure.flagIds;
    case 'cloud':
      return [figure.cloudId];
  }
}

function isDrawable(reference: string, itemsByKind: ItemsByKind): boolean {
  const figure = parseFigure(reference);
  if (!figure) return false;
  return listFigureIds(figure).every((id) =>
    itemsByKind[figure.kind].some((item) => item.id === id),
  );
}

function findUnknownFigures(module: ModuleSource, itemsByKind: ItemsByKind): string[] {
  const usages = [
    ...module.lessons.flatMap((item) =>
      listLessonFigures(item.bodyMd).map((reference) => ({ item, reference })),
    ),
    ...[...module.cards, ...module.questions, ...module.oralQuestions].flatMap((item) =>
      item.figure ? [{ item, reference: item.figure }] : [],
    ),
  ];
  return usages
    .filter(({ reference }) => !isDrawable(reference, itemsByKind))
    .map(({ item, reference }) => describeFault(item, `unknown figure ${reference}`));
}

function findOptionFaults(
  question: ModuleSource['questions'][number],
  configurations: LightsConfiguration[],
): string[] {
  const optionIds = question.optionConfigurations;
  if (!optionIds) return [];
  const figure = parseFigure(question.figure ?? '');
  if (figure?.kind !== 'lights') return ['optionConfigurations needs a lights figure'];

  const options = optionIds.flatMap((id) => configurations.filter((item) => item.id === id));
  const unknownIds = optionIds.filter((id) => !options.some((option) => option.id === id));
  const { aspect, period } = figure;
  return [
    ...unknownIds.map((id) => `unknown configuration ${id}`),
    ...options.flatMap((first, index) =>
      options
        .slice(index + 1)
        .filter((second) => areLookAlikes(first, second, aspect, period))
        .map((second) => `${first.id} and ${second.id} look alike from ${aspect} by ${period}`),
    ),
  ];
}

/** Returns one message per figure that names nothing drawable, and per pair of look-alike options. */
export function findFigureFaults(contentDirectory: string, modules: ModuleSource[]): string[] {
  const setItems = {
    lights: loadLights(contentDirectory).map(({ item }) => item),
    buoy: loadMarks(contentDirectory).map(({ item }) => item),
    flags: loadFlags(contentDirectory).map(({ item }) => item),
    cloud: loadClouds(contentDirectory).map(({ item }) => item),
  };
  return modules.flatMap((module) => [
    ...findUnknownFigures(module, { ...setItems, diagram: module.diagrams }),
    ...module.questions.flatMap((question) =>
      findOptionFaults(question, setItems.lights).map((detail) => describeFault(question, detail)),
    ),
  ]);
}
