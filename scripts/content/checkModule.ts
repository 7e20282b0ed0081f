/** Usage: npm run check:content -- <moduleId>... Validates modules without writing anything. */
import { loadModule } from './loadModule';
import { countModuleItems, findStandardShortfalls } from './moduleStandard';
import { CONTENT_DIRECTORY } from './sourceFiles';
import { validateModules } from './validateModules';

const modules = process.argv.slice(2).map((moduleId) => loadModule(CONTENT_DIRECTORY, moduleId));
const faults = [
  ...validateModules(CONTENT_DIRECTORY, modules),
  ...modules.flatMap(findStandardShortfalls),
];

for (const module of modules) console.log(module.id, JSON.stringify(countModuleItems([module])));
for (const fault of faults) console.error(fault);
process.exitCode = faults.length > 0 ? 1 : 0;
