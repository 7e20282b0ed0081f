import { parseFigure } from '../../src/domain/figures/parseFigure';
import { listLessonFigures, type ModuleSource } from './loadModule';
import { describeFault } from './sourceFiles';

/** Returns one message per figure reference in `modules` that names nothing drawable. */
export function findFigureFaults(_contentDirectory: string, modules: ModuleSource[]): string[] {
  return modules.flatMap((module) => {
    const diagramIds = module.diagrams.map((diagram) => diagram.id);
    const usages = [
      ...module.lessons.flatMap((item) =>
        listLessonFigures(item.bodyMd).map((reference) => ({ item, reference })),
      ),
      ...[...module.cards, ...module.questions, ...module.oralQuestions].flatMap((item) =>
        item.figure ? [{ item, reference: item.figure }] : [],
      ),
    ];
    return usages
      .filter(({ reference }) => {
        const figure = parseFigure(reference);
        return !figure || (figure.kind === 'diagram' && !diagramIds.includes(figure.diagramId));
      })
      .map(({ item, reference }) => describeFault(item, `unknown figure ${reference}`));
  });
}
