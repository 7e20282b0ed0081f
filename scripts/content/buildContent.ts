/** Validates `content/`, then writes the app's JSON files and the server's question bank. */
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildColregs } from './buildColregs';
import { buildGlossary, loadGlossary } from './buildGlossary';
import { buildModuleLoaders, buildModules, omitSourcePath } from './buildModules';
import { buildReferenceSets } from './buildReferenceSets';
import { buildSearchIndex } from './buildSearchIndex';
import type { GeneratedFiles } from './generatedFiles';
import { listModuleIds, loadModule } from './loadModule';
import { markModuleLessons } from './markGlossaryTerms';
import { countModuleItems, findStandardShortfalls } from './moduleStandard';
import { CONTENT_DIRECTORY } from './sourceFiles';
import { validateModules } from './validateModules';

const OUTPUT_DIRECTORY = 'src/content/generated';
const QUESTION_BANK_PATH = 'server/data/oral-questions.json';

/** Leaves an unchanged file alone, so that a running bundler does not rebuild it. */
function writeIfChanged(filePath: string, text: string): void {
  if (existsSync(filePath) && readFileSync(filePath, 'utf8') === text) return;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, text);
}

const modules = listModuleIds(CONTENT_DIRECTORY)
  .map((moduleId) => loadModule(CONTENT_DIRECTORY, moduleId))
  .sort((first, second) => first.order - second.order);

const faults = [
  ...validateModules(CONTENT_DIRECTORY, modules),
  ...modules.flatMap(findStandardShortfalls),
];
if (faults.length > 0) {
  console.error(faults.join('\n'));
  process.exit(1);
}

const glossaryTerms = loadGlossary(CONTENT_DIRECTORY);
const files: GeneratedFiles = {
  ...buildModules(modules.map((module) => markModuleLessons(module, glossaryTerms))),
  ...buildColregs(CONTENT_DIRECTORY),
  ...buildReferenceSets(CONTENT_DIRECTORY),
  ...buildGlossary(CONTENT_DIRECTORY),
  ...buildSearchIndex(CONTENT_DIRECTORY),
};
for (const [relativePath, value] of Object.entries(files)) {
  writeIfChanged(path.join(OUTPUT_DIRECTORY, relativePath), JSON.stringify(value));
}
writeIfChanged(
  path.join(OUTPUT_DIRECTORY, 'moduleLoaders.ts'),
  buildModuleLoaders(modules.map((module) => module.id)),
);

const oralQuestions = modules.flatMap((module) => module.oralQuestions.map(omitSourcePath));
writeIfChanged(QUESTION_BANK_PATH, `${JSON.stringify(oralQuestions, null, 2)}\n`);

console.table({
  ...Object.fromEntries(modules.map((module) => [module.id, countModuleItems([module])])),
  total: countModuleItems(modules),
});
